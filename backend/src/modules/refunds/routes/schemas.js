import { REFUND_STATES, SENT_STATES } from '@beneficiary/rules';
import {
  array,
  boolean,
  date,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  string,
  uuid,
} from '../../../shared/schemas.js';

export const idParams = object({ id: uuid });
export const sentState = oneOf(SENT_STATES);

export const refundFields = {
  id: uuid,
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
  amountClaimedCents: integer,
  amountRefundedCents: nullable(integer),
  rejectionReason: nullable(string),
  resendable: boolean,
  createdAt: instant,
  updatedAt: instant,
};

export const timelineFields = { state: sentState, at: instant, message: nullable(string) };

const lineItem = object({
  careTypeCode: string,
  careTypeName: string,
  quantity: integer,
  claimedCents: integer,
  refundedCents: nullable(integer),
});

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
  timeline: array(object(timelineFields)),
  lineItems: array(lineItem),
  documents: array(document),
};

export const listedRefund = object(refundFields);
export const refundDetail = object(detailFields);

export const movement = object({
  id: string,
  refundId: uuid,
  beneficiaryId: uuid,
  beneficiaryName: string,
  careTypeName: string,
  kind: oneOf(['submitted', 'state_change', 'payment']),
  state: sentState,
  amountCents: nullable(integer),
  at: instant,
});
