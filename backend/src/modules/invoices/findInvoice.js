import { isDeepStrictEqual } from 'node:util';
import { parseInvoiceCode } from '@beneficiary/rules';
import { decodeImage, versionsOf } from './images.js';

async function invoicesOn(picture, call) {
  if (!picture) return [];
  for await (const { data, width, height } of versionsOf(picture)) {
    const texts = await call('scanCodes', data, { width, height });
    const invoices = texts.map(parseInvoiceCode).filter(Boolean);
    if (invoices.length > 0) return invoices;
  }
  return [];
}

/** Copies of one invoice agree. Between different ones there is no telling which is meant. */
const theOnlyOne = ([first = null, ...others]) =>
  others.every((other) => isDeepStrictEqual(other, first)) ? first : null;

export const findInvoiceInImage = async (bytes, call) =>
  theOnlyOne(await invoicesOn(await decodeImage(bytes), call));

/** The law puts the code on the first or the last page. */
export async function findInvoiceInPdf(bytes, pageCount, call) {
  const invoices = [];
  for (const pageIndex of new Set([0, pageCount - 1])) {
    const { picture } = await call('renderPdfPage', bytes, { pageIndex });
    invoices.push(...(await invoicesOn(picture, call)));
  }
  return theOnlyOne(invoices);
}
