// Each parser turns a cell's trimmed text into the value that is stored, or into a Fault. It is also given
// the values of the columns before it.
import {
  BASIS_POINTS_IN_WHOLE,
  checkContactField,
  checkInvoiceNumber,
  checkTaxId,
  EVIDENCE_KINDS,
  foldText,
  hasControlCharacters,
  MAX_PERIOD_YEARS,
  parseAmount,
  parseClaimedAmount,
  singleSpaced,
  tidyContactField,
  tidyNationalId,
  tidyTaxId,
  withoutSpaces,
} from '@beneficiary/rules';
import { Fault } from '../faults.js';

const MAX_CENTS = 2_000_000_000;
const MAX_QUANTITY = 100_000;
const ONE_PERCENT = 100;
const YES = ['yes', 'y', 'true', '1', 'sim', 's', 'verdadeiro'];
const NO = ['no', 'n', 'false', '0', 'nao', 'falso'];

const checked = (value, code) => (code ? new Fault(code) : value);

function checkText(value, maxLength) {
  if (hasControlCharacters(value.replace(/[\n\t]/g, ''))) return 'invalid_characters';
  return value.length > maxLength ? 'too_long' : null;
}

const textUpTo = (maxLength, tidy) => (cell) => {
  const value = tidy(cell);
  return checked(value, checkText(value, maxLength));
};

export const identifier = textUpTo(64, singleSpaced);
export const line = textUpTo(500, singleSpaced);
export const paragraphs = textUpTo(50_000, (cell) => cell.replace(/\r\n?/g, '\n'));

/** A spreadsheet that took digits for a number may have grouped them or added `.0`. */
const plainDigits = (cell) =>
  withoutSpaces(cell)
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}([.,])\d{3}(\1\d{3})*$/, (grouped) => grouped.replace(/\D/g, ''));

/** Its leading zeros may have been dropped. */
export function beneficiaryNumber(cell) {
  const digits = plainDigits(cell);
  return checked(digits.padStart(9, '0'), !/^\d{1,9}$/.test(digits) && 'beneficiary_number_invalid');
}

/** Spreadsheets drop leading zeros, so 0012 and 12 must be the same household. */
export const householdNumber = (cell) => identifier(cell.replace(/^0+(?=\d+$)/, ''));

export const nationalId = (cell) => tidyNationalId(plainDigits(cell)) ?? new Fault('national_id_invalid');

export function phone(cell) {
  const value = singleSpaced(cell).replace(/^(\d+)[.,]0{1,2}$/, '$1');
  return checked(value, !/^\+?\d{3,15}$/.test(value.replace(/[ ().-]/g, '')) && 'phone_invalid');
}

export function taxId(cell) {
  const value = tidyTaxId(plainDigits(cell));
  return checked(value, checkTaxId(value));
}

export const invoiceNumber = (cell) => checked(singleSpaced(cell), checkInvoiceNumber(cell));

export const contactField = (field) => (cell) => {
  const value = tidyContactField(field, cell);
  return value && checked(value, checkContactField(field, value));
};

export const mobile = (cell) => contactField('mobile')(plainDigits(cell));

export function euros(cell) {
  const { cents, error } = parseAmount(cell);
  return checked(cents, error ?? (cents > MAX_CENTS && 'amount_too_high'));
}

export function claimedEuros(cell) {
  const { cents, error } = parseClaimedAmount(cell);
  return checked(cents, error);
}

/** In basis points. Without its sign, 0.8 or 1 may be a fraction or a percentage. */
export function percentage(cell) {
  const number = cell.replace(/%$/, '').trimEnd();
  const { cents: basisPoints, error } = parseAmount(number);
  if (/^0?[.,]\d*[1-9]/.test(cell) && number === cell) return new Fault('rate_ambiguous');
  if (error || /[^\d.,]/.test(number) || basisPoints > BASIS_POINTS_IN_WHOLE)
    return new Fault('rate_invalid');
  return checked(basisPoints, number === cell && basisPoints === ONE_PERCENT && 'rate_ambiguous');
}

const wholeNumber = (least, most, code) => (cell) => {
  const number = Number(/^(\d+)([.,]0{1,2})?$/.exec(withoutSpaces(cell))?.[1]);
  return number >= least && number <= most ? number : new Fault(code);
};

export const quantityLimit = wholeNumber(0, MAX_QUANTITY, 'quantity_invalid');
export const quantity = wholeNumber(1, MAX_QUANTITY, 'quantity_invalid');
export const year = wholeNumber(1900, 2200, 'year_invalid');

export const periodYears = wholeNumber(1, MAX_PERIOD_YEARS, 'period_invalid');

/** As the database writes a list. */
export function evidenceKinds(cell) {
  const words = foldText(cell).split(/(?:[\s,;|+&/]|\band\b)+/);
  const named = words.flatMap((word) => ({ both: EVIDENCE_KINDS, none: [], '': [] })[word] ?? word);
  if (!named.every((word) => EVIDENCE_KINDS.includes(word))) {
    return new Fault('choice_invalid', `${EVIDENCE_KINDS.join(', ')}, both`);
  }
  return `{${EVIDENCE_KINDS.filter((kind) => named.includes(kind))}}`;
}

export const degrees = (most) => (cell) => {
  const text = cell.replace('−', '-').replace(',', '.').replace(/°$/, '');
  const isCoordinate = /^[+-]?(\d{1,3}(\.\d*)?|\.\d+)$/.test(text) && Math.abs(Number(text)) <= most;
  return isCoordinate ? Number(text) : new Fault('coordinate_invalid');
};

/** "Home support" is `home_support`. */
export const oneOf = (choices) => (cell) => {
  const choice = foldText(cell).replace(/[ -]/g, '_');
  return choices.includes(choice) ? choice : new Fault('choice_invalid', choices.join(', '));
};

export function yesOrNo(cell) {
  const answer = foldText(cell);
  if (YES.includes(answer)) return true;
  return NO.includes(answer) ? false : new Fault('choice_invalid', 'yes, no');
}
