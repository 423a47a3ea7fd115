import { DECIDERS, EVIDENCE_KINDS, REFUND_STATES, SENT_STATES, TIMELINE_EVENTS } from '@beneficiary/rules';
import {
  array,
  boolean,
  date,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
  uuid,
} from '../../../shared/schemas.js';

export const idParams = object({ id: uuid });
export const sentState = oneOf(SENT_STATES);
export const evidence = object({}, Object.fromEntries(EVIDENCE_KINDS.map((kind) => [kind, nullable(uuid)])));

export const claimedLineFields = { careTypeCode: string, quantity: integer, claimedCents: integer };
const namedLineFields = { ...claimedLineFields, careTypeName: string, category: string };
const lineFields = {
  ...namedLineFields,
  refundedQuantity: nullable(integer),
  refundedCents: nullable(integer),
};

/** Null until approved, and for a refund that was imported or approved by 0.1.0. */
export const calculationFields = {
  decidedBy: nullable(oneOf(DECIDERS)),
  refundRate: nullable(number),
  capPerActCents: nullable(integer),
  formulaCents: { ...nullable(integer), description: 'By the rate and the cap, for the acts covered' },
  allowedCents: { ...nullable(integer), description: 'The same, within the money that was left' },
};

export const refundFields = {
  id: uuid,
  reference: nullable(string),
  beneficiaryId: uuid,
  beneficiaryName: string,
  state: oneOf(REFUND_STATES),
  source: oneOf(['app', 'import']),
  careTypeCode: string,
  careTypeName: string,
  category: string,
  careDate: date,
  providerTaxId: string,
  invoiceNumber: string,
  quantity: integer,
  lineItems: array(object(lineFields)),
  amountClaimedCents: integer,
  amountRefundedCents: nullable(integer),
  rejectionReason: nullable(string),
  resendable: boolean,
  replacesId: nullable(uuid),
  replacedById: nullable(uuid),
  createdAt: instant,
  updatedAt: instant,
};

const stepFields = {
  state: sentState,
  event: nullable(oneOf(TIMELINE_EVENTS)),
  amountCents: nullable(integer),
  at: instant,
};

export const timelineFields = { ...stepFields, message: nullable(string) };

const document = object({
  id: uuid,
  refundId: uuid,
  fileName: string,
  mimeType: string,
  sizeBytes: integer,
  uploadedAt: instant,
});

export const detailFields = {
  ...refundFields,
  iban: nullable(string),
  payeeName: nullable(string),
  timeline: array(object(timelineFields)),
  lineItems: array(object({ ...lineFields, ...calculationFields })),
  claimedLineItems: {
    ...nullable(array(object(namedLineFields))),
    description: "The holder's own lines, if the back office restated them",
  },
  documents: array(document),
  evidence,
};

export const listedRefund = object(refundFields);

export const holdersRefund = object({
  ...detailFields,
  expected: {
    ...nullable(object({ outcome: oneOf(['decided', 'paid']), by: date })),
    description: 'When four in five like it were decided or paid, over the last 90 days',
  },
});

export const movement = object({
  id: string,
  refundId: uuid,
  beneficiaryId: uuid,
  beneficiaryName: string,
  careTypeName: string,
  lineCount: integer,
  kind: oneOf(['submitted', 'state_change', 'payment']),
  ...stepFields,
});
