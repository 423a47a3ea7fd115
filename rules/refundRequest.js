// What a refund request must hold. Each check returns an error code, or null.
import { earliestCareDate } from './claimWindow.js';
import { isDate } from './dates.js';
import { areSameLines, checkClaimedAmount, checkLineItems, claimOfLine, lineField } from './lineItems.js';
import { sumOf } from './money.js';
import { ANONYMOUS_BUYER_TAX_ID, checkTaxId, tidyTaxId } from './portugal/taxId.js';
import { fieldErrors, hasControlCharacters, singleSpaced } from './text.js';

export const MAX_INVOICE_NUMBER_LENGTH = 60;

/** What the holder states in a request besides its `lineItems`, in the wizard's order. */
export const REQUEST_FIELDS = [
  'beneficiaryId',
  'careTypeCode',
  'careDate',
  'providerTaxId',
  'invoiceNumber',
  'amountClaimedCents',
];

/** The lines that the holder claimed. A request that lists none is one act. */
export const claimedLines = ({ claimedLineItems, lineItems, careTypeCode, amountClaimedCents }) =>
  (claimedLineItems ?? lineItems ?? [{ careTypeCode, quantity: 1, claimedCents: amountClaimedCents }]).map(
    claimOfLine,
  );

/** What the holder stated, from a request in any form: as typed, or as the server gives it. */
export function requestFields(source) {
  const fields = Object.fromEntries(REQUEST_FIELDS.map((field) => [field, source[field]]));
  const lineItems = claimedLines(source);
  // A restated request's own `careTypeCode` is that of the scheme's first line.
  return {
    ...fields,
    lineItems,
    ...(source.claimedLineItems && { careTypeCode: lineItems[0].careTypeCode }),
  };
}

export function checkCareDate(careDate, today, member) {
  if (!careDate) return 'required';
  if (!isDate(careDate)) return 'date_invalid';
  if (careDate > today) return 'care_date_future';
  if (careDate < earliestCareDate(today)) return 'care_date_too_old';
  if (member && careDate < member.birthDate) return 'care_before_birth';
  return member && careDate > member.cardValidUntil ? 'care_after_card' : null;
}

/** `members` are the household's: their numbers are on the invoice too, as the buyer's. */
export function checkProviderTaxId(text, members) {
  const taxId = tidyTaxId(text);
  const isBuyers = taxId === ANONYMOUS_BUYER_TAX_ID || members.some((member) => member.taxId === taxId);
  return checkTaxId(taxId) ?? (isBuyers ? 'tax_id_is_buyers' : null);
}

export function checkInvoiceNumber(text) {
  const invoiceNumber = singleSpaced(text);
  if (invoiceNumber === '') return 'required';
  if (hasControlCharacters(invoiceNumber)) return 'invalid_characters';
  return invoiceNumber.length > MAX_INVOICE_NUMBER_LENGTH ? 'too_long' : null;
}

/** A request's fields as they are stored. */
export const tidyRefundRequest = (request) => ({
  ...request,
  lineItems: claimedLines(request),
  providerTaxId: tidyTaxId(request.providerTaxId),
  invoiceNumber: singleSpaced(request.invoiceNumber),
});

/** Whether `request`, as typed, states just what the holder stated in the `stored` one. */
export function isSameRequest(request, stored) {
  const [typed, sent] = [tidyRefundRequest(request), requestFields(stored)];
  return (
    REQUEST_FIELDS.every((field) => typed[field] === sent[field]) &&
    areSameLines(typed.lineItems, sent.lineItems)
  );
}

/** The first line's care type, and an only line's amount, are at fault under the spec's names for them. */
function checkLines(request, careDate, tariff) {
  const lineItems = claimedLines(request);
  const isOffered = (code) => !tariff || tariff.careTypeOn(code, careDate)?.active;
  const { [lineField(0, 'careTypeCode')]: firstType, ...others } = checkLineItems(lineItems, isOffered);
  if (others.lineItems) return { lines: others };

  const totalError = checkClaimedAmount(request.amountClaimedCents);
  if (totalError && lineItems.length === 1) delete others[lineField(0, 'claimedCents')];
  const hasAmounts = !totalError && lineItems.every(({ claimedCents }) => !checkClaimedAmount(claimedCents));
  const addsUp = !hasAmounts || sumOf(lineItems, 'claimedCents') === request.amountClaimedCents;
  return {
    careType: firstType || (request.careTypeCode === lineItems[0].careTypeCode ? null : 'lines_disagree'),
    lines: others,
    amount: totalError ?? (addsUp ? null : 'lines_disagree'),
  };
}

/**
 * Every fault of a request, as `[{ field, code }]`. `members` are the household's active ones. Without a `tariff`,
 * care types are taken on trust.
 */
export function validateRefundRequest(request, { today, members, tariff }) {
  const member = members.find(({ id }) => id === request.beneficiaryId);
  const dateError = checkCareDate(request.careDate, today, member);
  const { careType, lines, amount } = checkLines(request, dateError ? today : request.careDate, tariff);
  return fieldErrors({
    beneficiaryId: !member && (request.beneficiaryId ? 'unknown_member' : 'required'),
    careTypeCode: careType,
    ...lines,
    careDate: dateError,
    providerTaxId: checkProviderTaxId(request.providerTaxId, members),
    invoiceNumber: checkInvoiceNumber(request.invoiceNumber),
    amountClaimedCents: amount,
  });
}

/**
 * Whose account a refund is paid to, of a member and their holder, each with an accepted `iban` or none. An IBAN that
 * both have is the holder's.
 */
export function payeeOf(member, holder) {
  if (member?.iban && member.iban !== holder?.iban) return member;
  return holder?.iban ? holder : null;
}
