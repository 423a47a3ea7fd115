import { isDeepStrictEqual } from 'node:util';
import { parseInvoiceCode } from '@beneficiary/rules';
import { decodeImage, versionsOf } from './images.js';
import { renderPdfPage } from './pdf.js';
import { scanCodes } from './qrCodes.js';

async function invoicesOn(picture) {
  if (!picture) return [];
  for await (const version of versionsOf(picture)) {
    const invoices = (await scanCodes(version)).map(parseInvoiceCode).filter(Boolean);
    if (invoices.length > 0) return invoices;
  }
  return [];
}

/** Copies of one invoice agree. Between different ones there is no telling which is meant. */
const theOnlyOne = ([first = null, ...others]) =>
  others.every((other) => isDeepStrictEqual(other, first)) ? first : null;

export const findInvoiceInImage = async (bytes) => theOnlyOne(await invoicesOn(await decodeImage(bytes)));

/** The law puts the code on the first or the last page. */
export async function findInvoiceInPdf(bytes, pageCount) {
  const invoices = [];
  for (const pageIndex of new Set([0, pageCount - 1])) {
    const { picture } = await renderPdfPage(bytes, pageIndex);
    invoices.push(...(await invoicesOn(picture)));
  }
  return theOnlyOne(invoices);
}
