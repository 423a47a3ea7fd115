import { EVIDENCE_KINDS, FLAGS, REFUND_STATES } from '@beneficiary/rules';
import {
  array,
  boolean,
  date,
  integer,
  nullable,
  object,
  oneOf,
  string,
  text,
  uuid,
} from '../../../shared/schemas.js';
import { invoiceSchema } from '../../invoices/index.js';
import { limitUsageSchema } from '../../limits/index.js';
import { careTypeSchema } from '../../tariff/index.js';
import {
  calculationFields,
  claimedLineFields,
  detailFields,
  listedRefund,
  refundFields,
  timelineFields,
} from './schemas.js';

const flags = array(oneOf(FLAGS));
const message = text(2000);

const member = object({
  id: uuid,
  role: string,
  active: boolean,
  fullName: string,
  beneficiaryNumber: string,
  birthDate: date,
  cardValidUntil: date,
  taxId: nullable(string),
});

const estimate = object({
  payableCents: integer,
  outOfPocketCents: integer,
  lineItems: array(
    object({
      ...claimedLineFields,
      ...calculationFields,
      refundedQuantity: integer,
      refundedCents: integer,
      tariffCents: integer,
      actsLeft: nullable(integer),
      centsLeft: nullable(integer),
    }),
  ),
});

export const queuedRefund = object({
  ...refundFields,
  iban: nullable(string),
  paymentRunId: nullable(integer),
  flags,
  filesRead: { ...boolean, description: 'Until they are, `flags` may be incomplete' },
});

const decidedFields = { ...detailFields, checkedFlags: flags, paymentRunId: nullable(integer) };

export const decidedRefund = object(decidedFields);

export const refundForDecision = object({
  ...decidedFields,
  timeline: array(object({ ...timelineFields, actor: string })),
  member,
  careType: { ...careTypeSchema, description: "The first line's" },
  limits: { ...limitUsageSchema, description: "The first line's" },
  categoryLimits: array(limitUsageSchema),
  estimate: nullable(estimate),
  flags,
  missingEvidence: array(oneOf(EVIDENCE_KINDS)),
  invoices: { ...array(invoiceSchema), description: "The codes in the request's files" },
  invoiceTotalCents: nullable(integer),
  approvedElsewhereCents: {
    ...integer,
    description: 'How much of the invoice other approved requests have claimed',
  },
  sameInvoice: { ...array(listedRefund), description: 'Other requests for the invoice, in any household' },
  similar: array(listedRefund),
});

// Only the types: the rules judge the values, and name each fault.
const approvalFields = {
  lineItems: nullable(array(object(claimedLineFields, { refundedCents: nullable(integer) }))),
  quantity: nullable(integer),
  amountRefundedCents: nullable(integer),
  checked: nullable(flags),
};

export const decision = object(
  { to: oneOf(REFUND_STATES) },
  {
    ...approvalFields,
    message: nullable(message),
    rejectionReason: nullable(message),
    resendable: nullable(boolean),
  },
);

export const resumption = object({ message });

export const correction = object(
  { message },
  {
    ...approvalFields,
    resendable: nullable(boolean),
    account: {
      ...nullable(oneOf(['same', 'current'])),
      description:
        "`same` confirms an account whose owner has left or whose transfer came back; `current` takes the household's present one",
    },
  },
);
