// A member's contact data: how each field is tidied, and what it must then look like.
import { isValidIBAN } from 'ibantools';
import { isDate } from './dates.js';
import { isMobile, isPostcode, tidyMobile, tidyPostcode } from './portugal/contactFormats.js';
import { compact, fieldErrors, hasControlCharacters, plainHyphens, singleSpaced } from './text.js';

export const ID_DOCUMENT_TYPES = ['citizen_card', 'passport', 'other'];
export const MAX_CONTACT_FIELD_LENGTH = 254;

const compactUpperCase = (text) => compact(text).toUpperCase();
const tidyEmail = (text) =>
  plainHyphens(singleSpaced(text))
    .toLowerCase()
    .replace(/^mailto: ?/, '');
const isEmail = (email) => /^[^\s@,;<>]+@([^\s@,;<>.]+\.)+[^\s@,;<>.]{2,}$/.test(email);

const FIELDS = {
  email: { tidy: tidyEmail, isValid: isEmail, error: 'email_invalid' },
  mobile: { tidy: tidyMobile, isValid: isMobile, error: 'mobile_invalid' },
  addressLine: {},
  postcode: { tidy: tidyPostcode, isValid: isPostcode, error: 'postcode_invalid' },
  town: {},
  iban: {
    tidy: (text) => compactUpperCase(text).replace(/^IBAN:?|[.-]/g, ''),
    isValid: isValidIBAN,
    error: 'iban_invalid',
  },
  idDocType: { isValid: (type) => ID_DOCUMENT_TYPES.includes(type), error: 'id_doc_type_invalid' },
  idDocNumber: { tidy: compactUpperCase },
  idDocExpiry: { isValid: isDate, error: 'date_invalid' },
};

/** Fields that mean something only together, by the error of leaving one out. */
const GROUPS = {
  address_incomplete: ['addressLine', 'postcode', 'town'],
  id_doc_incomplete: ['idDocType', 'idDocNumber', 'idDocExpiry'],
};

export const CONTACT_FIELDS = Object.keys(FIELDS);

/** The value as it is stored; null when empty. */
export const tidyContactField = (field, text) => (FIELDS[field].tidy ?? singleSpaced)(text) || null;

/** The error code for a tidied value's form, or null. */
export function checkContactField(field, value) {
  if (value.length > MAX_CONTACT_FIELD_LENGTH) return 'too_long';
  if (hasControlCharacters(value)) return 'invalid_characters';
  const { isValid, error } = FIELDS[field];
  return isValid && !isValid(value) ? error : null;
}

/** The tidied fields of `edited` that differ from the accepted data. Null empties a field. */
export function contactChanges(accepted, edited) {
  const tidied = CONTACT_FIELDS.filter((field) => edited[field] !== undefined).map((field) => [
    field,
    tidyContactField(field, edited[field]),
  ]);
  return Object.fromEntries(tidied.filter(([field, value]) => value !== (accepted[field] ?? null)));
}

/**
 * Only what changes is checked, so an expired ID card does not block a new e-mail. An address or a document changes as
 * one: it must then be whole, or gone, and the document must not have expired.
 */
export function validateContactChanges(changes, { accepted, today }) {
  const result = { ...accepted, ...changes };
  function check(field) {
    const [gap, group = [field]] = Object.entries(GROUPS).find(([, fields]) => fields.includes(field)) ?? [];
    const value = result[field];
    if (!group.some((one) => one in changes)) return null;
    if (!value) return group.some((one) => result[one]) ? gap : null;
    const fault = field in changes && checkContactField(field, value);
    return fault || (field === 'idDocExpiry' && value <= today && 'expiry_not_future');
  }
  return fieldErrors(Object.fromEntries(CONTACT_FIELDS.map((field) => [field, check(field)])));
}

/** An IBAN to read, in groups of four. */
export const formatIban = (iban) => iban.replace(/.{4}(?=.)/g, '$& ');
