// A request's lines: `{ careTypeCode, quantity, claimedCents }`. Each check returns an error code, or null.
import { parseAmount } from './money.js';

export const MAX_LINE_ITEMS = 20;
export const MAX_QUANTITY = 1000;
export const MAX_CLAIM_CENTS = 1_000_000;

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

export function checkQuantity(quantity) {
  if (quantity === null || quantity === undefined) return 'required';
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY ? null : 'quantity_invalid';
}

/** Reads a typed number of acts. Returns `{ quantity }`, or `{ error }`. */
export function parseQuantity(text) {
  const typed = text.trim();
  if (typed === '') return { error: 'required' };
  const quantity = /^\d+$/.test(typed) ? Number(typed) : NaN;
  const error = checkQuantity(quantity);
  return error ? { error } : { quantity };
}

/** How a line's field is named in an error: `lineItems.1.quantity`. */
export const lineField = (index, field) => `lineItems.${index}.${field}`;

/** A line without what was worked out from it. */
export const claimOfLine = ({ careTypeCode, quantity, claimedCents }) => ({
  careTypeCode,
  quantity,
  claimedCents,
});

export const areSameLines = (first, second) =>
  JSON.stringify(first.map(claimOfLine)) === JSON.stringify(second.map(claimOfLine));

/** The error codes of the lines, by field. `isOffered` says whether a care type's code can be claimed. */
export function checkLineItems(lineItems, isOffered) {
  if (lineItems.length === 0) return { lineItems: 'required' };
  if (lineItems.length > MAX_LINE_ITEMS) return { lineItems: 'too_many_lines' };
  return Object.fromEntries(
    lineItems.flatMap(({ careTypeCode, quantity, claimedCents }, index) => [
      [
        lineField(index, 'careTypeCode'),
        careTypeCode ? !isOffered(careTypeCode) && 'unknown_care_type' : 'required',
      ],
      [lineField(index, 'quantity'), checkQuantity(quantity)],
      [lineField(index, 'claimedCents'), checkClaimedAmount(claimedCents)],
    ]),
  );
}
