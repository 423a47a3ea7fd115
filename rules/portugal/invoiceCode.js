// The QR code on a Portuguese invoice (Portaria 195/2020): `CODE:value` fields joined by `*`.
import { isDate } from '../dates.js';
import { isSameInvoice } from '../invoices.js';
import { parseAmount } from '../money.js';
import { ANONYMOUS_BUYER_TAX_ID, checkTaxId, tidyTaxId } from './taxId.js';

const RECEIPTS = ['RC', 'RG'];
const INVOICES_AND_RECEIPTS = ['FT', 'FS', 'FR', ...RECEIPTS];
const OTHER_DOCUMENTS = new Map([
  ['NC', 'credit_note'],
  ['PF', 'quote'],
  ['OR', 'quote'],
]);
const ANNULLED = 'A';

function readFields(text) {
  const fields = new Map();
  for (const field of text.split('*')) {
    const colon = field.indexOf(':');
    if (colon > 0) fields.set(field.slice(0, colon).trim(), field.slice(colon + 1).trim());
  }
  return fields;
}

/** The invoice that a QR code's text describes, or null when it is some other code. */
export function parseInvoiceCode(text) {
  const fields = readFields(text);
  const date = fields.get('F')?.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const total = parseAmount(fields.get('O'));
  if (checkTaxId(fields.get('A')) || !isDate(date) || !fields.get('G') || total.error) return null;

  const buyerTaxId = fields.get('B');
  const documentType = fields.get('D') || null;
  return {
    providerTaxId: tidyTaxId(fields.get('A')),
    buyerTaxId: buyerTaxId && buyerTaxId !== ANONYMOUS_BUYER_TAX_ID ? buyerTaxId : null,
    date,
    invoiceNumber: fields.get('G'),
    totalCents: total.cents,
    documentType,
    usable: INVOICES_AND_RECEIPTS.includes(documentType) && fields.get('E') !== ANNULLED,
  };
}

/** Why a document read cannot be claimed: `annulled`, `credit_note`, `quote` or `not_an_invoice`; else null. */
export function unusableReason({ usable, documentType }) {
  if (usable) return null;
  if (INVOICES_AND_RECEIPTS.includes(documentType)) return 'annulled';
  return OTHER_DOCUMENTS.get(documentType) ?? 'not_an_invoice';
}

const isReceipt = ({ documentType }) => RECEIPTS.includes(documentType);

/** Whether two documents read are copies of one, or an invoice and its receipt. Equal totals alone prove neither. */
export function isOneInvoice(first, second) {
  const agree = ['providerTaxId', 'buyerTaxId', 'totalCents', 'usable'].every(
    (field) => first[field] === second[field],
  );
  return agree && (isSameInvoice(first, second) || (first.usable && isReceipt(first) !== isReceipt(second)));
}

/** The one to claim of the documents read: the invoice before its receipt. Null if none, or if they are not one. */
export function mainInvoice(invoices) {
  const areOne = invoices.every((first) => invoices.every((second) => isOneInvoice(first, second)));
  return areOne ? (invoices.find((invoice) => !isReceipt(invoice)) ?? invoices[0] ?? null) : null;
}
