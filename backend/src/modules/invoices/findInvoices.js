import { parseInvoiceCode } from '@beneficiary/rules';
import { decodeImage, versionsOf } from './images.js';
import { renderPdfPage } from './pdf.js';
import { scanCodes } from './qrCodes.js';

/** The invoices on a PDF's page, or in an image if there is no `pageIndex`. */
export async function findInvoices({ bytes, pageIndex, retouch }) {
  const picture = await (pageIndex === undefined ? decodeImage(bytes) : renderPdfPage(bytes, pageIndex));
  if (!picture) return [];
  for await (const version of retouch ? versionsOf(picture) : [picture]) {
    const invoices = (await scanCodes(version)).map(parseInvoiceCode).filter(Boolean);
    if (invoices.length > 0) return invoices;
  }
  return [];
}
