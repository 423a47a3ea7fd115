// Amounts are integer cents and rates integer basis points, so that no sum passes through a float.
import { singleSpaced } from './text.js';

export const BASIS_POINTS_IN_WHOLE = 10_000;
const MAX_EURO_DIGITS = 11;

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;

/** Splits a typed number at its decimal mark: the last of a comma and a point, unless that one repeats. */
function splitAtDecimalMark(digits) {
  const at = Math.max(digits.lastIndexOf(','), digits.lastIndexOf('.'));
  const groupsOnly = at < 0 || digits.indexOf(digits[at]) !== at;
  return groupsOnly ? [digits, ''] : [digits.slice(0, at), digits.slice(at + 1)];
}

/** Reads an amount as people type it. Returns `{ cents }`, or `{ error }` with a code. */
export function parseAmount(text) {
  const typed = singleSpaced(text)
    .replace(/^(€|eur)|(€|eur|euros?)$/gi, '')
    .trim();
  if (typed === '') return { error: 'required' };
  if (/^[-−] ?[\d.,]/.test(typed)) return { error: 'amount_not_positive' };
  if (!/^[\d., ]+$/.test(typed) || !/\d/.test(typed)) return { error: 'amount_invalid' };
  if (/^\d+[.,]\d{3}$/.test(typed)) return { error: 'amount_ambiguous' };

  const [whole, fraction] = splitAtDecimalMark(typed);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED_THOUSANDS.test(whole)) && /^\d{0,2}$/.test(fraction);
  if (!wellFormed) return { error: 'amount_invalid' };

  const euros = whole.replace(/\D/g, '');
  if (euros.length > MAX_EURO_DIGITS) return { error: 'amount_too_high' };
  return { cents: Number(euros + fraction.padEnd(2, '0')) };
}

const marksOf = (language) => (language === 'pt' ? ['\u00a0', ','] : [',', '.']);

function splitCents(cents) {
  const digits = String(cents).padStart(3, '0');
  return [digits.slice(0, -2), digits.slice(-2)];
}

/** An amount as it stands in an input or a table: `1234.50`, or `1234,50` in Portuguese. */
export const formatPlainAmount = (cents, language) => splitCents(cents).join(marksOf(language)[1]);

/** An amount to read: `€1,234.50`, or `1 234,50 €` in Portuguese. */
export function formatEuros(cents, language) {
  const [groupMark, decimalMark] = marksOf(language);
  const [whole, fraction] = splitCents(cents);
  const number = whole.replace(/\B(?=(\d{3})+$)/g, groupMark) + decimalMark + fraction;
  return language === 'pt' ? `${number}\u00a0€` : `€${number}`;
}

/** Integer division, rounded half-up. */
export const divideHalfUp = (dividend, divisor) =>
  Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));

/** The API carries a rate as a fraction (0.8); arithmetic and storage use basis points (8000). */
export const toBasisPoints = (rate) => Math.round(rate * BASIS_POINTS_IN_WHOLE);
export const fromBasisPoints = (basisPoints) => basisPoints / BASIS_POINTS_IN_WHOLE;

/** The rate of an amount, or of `share` out of its `shares` equal parts, rounded once. */
export const applyRate = (cents, rate, share = 1, shares = 1) =>
  divideHalfUp(BigInt(cents) * BigInt(toBasisPoints(rate) * share), BASIS_POINTS_IN_WHOLE * shares);

export const sumOf = (items, field) => items.reduce((total, item) => total + item[field], 0);

/** A rate to read: `80%`, `72.5%`. */
export const formatRate = (rate, language) =>
  `${formatPlainAmount(toBasisPoints(rate), language).replace(/[.,]00$|0$/, '')}%`;
