import { compact } from '../text.js';

/** What an invoice carries when the buyer gave no tax number. */
export const ANONYMOUS_BUYER_TAX_ID = '999999990';

export const tidyTaxId = (text) =>
  compact(text)
    .replace(/^((nif|nipc):?)?(pt)?/i, '')
    .replace(/[.-]/g, '');

export function taxIdCheckDigit(firstEightDigits) {
  const weighted = [...firstEightDigits].reduce((sum, digit, index) => sum + Number(digit) * (9 - index), 0);
  const remainder = weighted % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

/** The error code for a tax number, or null. */
export function checkTaxId(text) {
  const taxId = tidyTaxId(text);
  if (taxId === '') return 'required';
  if (!/^\d{9}$/.test(taxId)) return 'tax_id_length';
  const valid = taxId[0] !== '0' && taxIdCheckDigit(taxId.slice(0, 8)) === Number(taxId[8]);
  return valid ? null : 'tax_id_invalid';
}
