// A sent request's short name, to read out on the telephone: `R1042-76`. Its last two digits check the others, as in an
// IBAN, so that a slip of the finger names no request, and not a neighbour's.
import { withoutSpaces } from './text.js';

const checkDigits = (serial) => String(98 - ((serial * 100) % 97)).padStart(2, '0');

export const referenceOf = (serial) => `R${serial}-${checkDigits(serial)}`;

/** The serial number in a reference as it is typed, or null. */
export function serialOfReference(text) {
  const [, serial, check] =
    /^r?(\d{1,12})(\d\d)$/i.exec(withoutSpaces(text).replace(/[.\p{Pd}]/gu, '')) ?? [];
  return serial && check === checkDigits(Number(serial)) ? Number(serial) : null;
}
