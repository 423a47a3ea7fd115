// What a refund request must hold. Each check returns an error code, or null.
import { earliestCareDate } from './claimWindow.js';
import { isDate } from './dates.js';
import { parseAmount } from './money.js';
import { ANONYMOUS_BUYER_TAX_ID, checkTaxId, tidyTaxId } from './portugal/taxId.js';
import { fieldErrors, hasControlCharacters, singleSpaced, withoutSpaces } from './text.js';

export const MAX_CLAIM_CENTS = 1_000_000;
export const MAX_INVOICE_NUMBER_LENGTH = 60;

/** What the holder states in a request, in the wizard's order. */
export const REQUEST_FIELDS = [
  'beneficiaryId',
  'careTypeCode',
  'careDate',
  'providerTaxId',
  'invoiceNumber',
  'amountClaimedCents',
];

/** Those fields alone, from anything that has them. */
export const requestFields = (source) =>
  Object.fromEntries(REQUEST_FIELDS.map((field) => [field, source[field]]));

export function checkCareDate(careDate, today) {
  if (!careDate) return 'required';
  if (!isDate(careDate)) return 'date_invalid';
  if (careDate > today) return 'care_date_future';
  return careDate < earliestCareDate(today) ? 'care_date_too_old' : null;
}

export function checkClaimedAmount(cents) {
  if (cents === null || cents === undefined) return 'required';
  if (!Number.isInteger(cents)) return 'amount_invalid';
  if (cents <= 0) return 'amount_not_positive';
  return cents > MAX_CLAIM_CENTS ? 'amount_too_high' : null;
}

/** Reads a typed price. Returns `{ cents }`, or `{ error }`. */
export function parseClaimedAmount(text) {
  const parsed = parseAmount(text);
  const error = parsed.error ?? checkClaimedAmount(parsed.cents);
  return error ? { error } : parsed;
}

export function checkProviderTaxId(text, patientTaxId) {
  const taxId = tidyTaxId(text);
  const isBuyers = taxId === ANONYMOUS_BUYER_TAX_ID || taxId === patientTaxId;
  return checkTaxId(taxId) ?? (isBuyers ? 'tax_id_is_buyers' : null);
}

export function checkInvoiceNumber(text) {
  const invoiceNumber = singleSpaced(text);
  if (invoiceNumber === '') return 'required';
  if (hasControlCharacters(invoiceNumber)) return 'invalid_characters';
  return invoiceNumber.length > MAX_INVOICE_NUMBER_LENGTH ? 'too_long' : null;
}

/** Two invoice numbers are the same when their keys are. */
export const invoiceKey = (invoiceNumber) => withoutSpaces(invoiceNumber).toUpperCase();

/** A request's fields as they are stored. */
export const tidyRefundRequest = (request) => ({
  ...request,
  providerTaxId: tidyTaxId(request.providerTaxId),
  invoiceNumber: singleSpaced(request.invoiceNumber),
});

/** Whether `request`, as typed, states just what the `stored` one does. */
export function isSameRequest(request, stored) {
  const tidied = tidyRefundRequest(request);
  return REQUEST_FIELDS.every((field) => tidied[field] === stored[field]);
}

const checkChoice = (chosen, found, goneCode) => (chosen ? (found ? null : goneCode) : 'required');

/**
 * Every fault of a request, as `[{ field, code }]` in the wizard's order. `member` and `careType` are what the
 * request's ids lead to, if they still exist; the care type is that of the care date's year.
 */
export function validateRefundRequest(request, { today, member, careType }) {
  return fieldErrors({
    beneficiaryId: checkChoice(request.beneficiaryId, member, 'unknown_member'),
    careTypeCode: checkChoice(request.careTypeCode, careType, 'unknown_care_type'),
    careDate: checkCareDate(request.careDate, today),
    providerTaxId: checkProviderTaxId(request.providerTaxId, member?.taxId),
    invoiceNumber: checkInvoiceNumber(request.invoiceNumber),
    amountClaimedCents: checkClaimedAmount(request.amountClaimedCents),
  });
}

/** Where a refund is paid, from the accepted IBANs; null when there is none. */
export const payoutIban = (memberIban, holderIban) => memberIban || holderIban || null;

/**
 * How an earlier sent request of the household bears on a new one: it is the `duplicate` that blocks it, a
 * `similar` one to point out (an invoice and its receipt have different numbers), or null.
 */
export function invoiceRelation(request, earlier) {
  if (earlier.id === request.id || earlier.providerTaxId !== tidyTaxId(request.providerTaxId)) return null;
  const sameNumber = invoiceKey(earlier.invoiceNumber) === invoiceKey(request.invoiceNumber);
  if (sameNumber && earlier.beneficiaryId === request.beneficiaryId && !earlier.resendable)
    return 'duplicate';
  const sameCare =
    earlier.careDate === request.careDate && earlier.amountClaimedCents === request.amountClaimedCents;
  return sameNumber || sameCare ? 'similar' : null;
}
