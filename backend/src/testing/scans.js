// Made-up scans, as large as scanners make them. Every maker resolves to a Buffer, but for `scanPage`.
import { fileTypeOf } from '@beneficiary/rules';
import { PDFDocument } from '@cantoo/pdf-lib';
import { addNoise, toImage, toPicture } from './distortions.js';
import { makePlainPdf, printPage } from './invoices.js';

export const A4_PIXELS_PER_DPI = 11.69;

/** A PDF's first page as a colour sharp image, on tinted paper. */
export async function scanPage(pdf, dpi) {
  const page = await printPage(pdf, Math.round(dpi * A4_PIXELS_PER_DPI));
  return page.tint('#e8dcc0').toColourspace('srgb');
}

/** A PDF with each JPEG or PNG as a page. */
export async function makePdfOfImages(images) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const image of images) {
    const bytes = new Uint8Array(image);
    const embedding = fileTypeOf(bytes) === 'image/png' ? document.embedPng(bytes) : document.embedJpg(bytes);
    const page = document.addPage();
    page.drawImage(await embedding, page.getSize());
  }
  return Buffer.from(await document.save());
}

/** Two grainy pages at 300 dpi: each is drawn, searched and retouched in vain. */
export async function makeScanWithNoCode() {
  const page = await toPicture(await scanPage(await makePlainPdf(), 300));
  const jpeg = await toImage(addNoise(page, 8, Math.random))
    .jpeg()
    .toBuffer();
  return makePdfOfImages([jpeg, jpeg]);
}
