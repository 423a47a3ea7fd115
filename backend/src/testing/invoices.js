// Made-up invoice files. Every maker resolves to a Buffer.
import { ANONYMOUS_BUYER_TAX_ID, formatPlainAmount } from '@beneficiary/rules';
import { PDFDocument, StandardFonts, rgb } from '@cantoo/pdf-lib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import QRCode from 'qrcode';
import sharp from 'sharp';

const POINTS_PER_MM = 72 / 25.4;
const A4 = [595, 842];

/** The fields that a maker uses where it is given none. */
export const SAMPLE_INVOICE = {
  providerTaxId: '599990015',
  buyerTaxId: null,
  date: '2026-03-10',
  invoiceNumber: 'FR 2026/118',
  totalCents: 4500,
  documentType: 'FR',
};

/** The text of an invoice's QR code. `fields` are those of SAMPLE_INVOICE, and `annulled`. */
export function invoiceCodeText(fields) {
  const invoice = { ...SAMPLE_INVOICE, ...fields };
  const total = formatPlainAmount(invoice.totalCents, 'en');
  return [
    `A:${invoice.providerTaxId}*B:${invoice.buyerTaxId ?? ANONYMOUS_BUYER_TAX_ID}*C:PT`,
    `D:${invoice.documentType}*E:${invoice.annulled ? 'A' : 'N'}*F:${invoice.date.replaceAll('-', '')}`,
    `G:${invoice.invoiceNumber}*H:JFX7T5HD-118*I1:PT*I2:${total}*N:0.00*O:${total}*Q:kLp0*R:9999`,
  ].join('*');
}

/** `x` and `y` are the code's top left corner, in points from the page's bottom left. */
function drawCode(page, { text, x = 420, y = 190, sizeMm = 32 }) {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'M' }).modules;
  const squares = [...data].map((dark, at) => (dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : ''));
  page.drawSvgPath(squares.join(''), { x, y, scale: (sizeMm * POINTS_PER_MM) / size, color: rgb(0, 0, 0) });
}

function drawWords(page, font, fields) {
  const invoice = { ...SAMPLE_INVOICE, ...fields };
  const lines = [
    `NIF ${invoice.providerTaxId} · Rua da Amostra 10, Coimbra`,
    `Documento ${invoice.invoiceNumber} de ${invoice.date}`,
    `Contribuinte: ${invoice.buyerTaxId ?? 'Consumidor final'}`,
    'Cuidados de saúde, isentos de IVA',
    `Total: ${formatPlainAmount(invoice.totalCents, 'pt')} €`,
    'Documento fictício, sem valor fiscal',
  ];
  page.drawText('Clínica Exemplo', { x: 56, y: 770, size: 22, font });
  page.drawText(lines.join('\n'), { x: 56, y: 730, size: 12, lineHeight: 34, font });
}

/**
 * A vector PDF. `pages` lists the codes of each page, as `{ text, x?, y?, sizeMm? }`. `security` is pdf-lib's.
 * `paddingBytes` makes the file that much larger.
 */
export async function makePdf({ fields, pages = [[]], security, paddingBytes = 0 } = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const [index, codes] of pages.entries()) {
    const page = document.addPage(A4);
    if (index === 0) drawWords(page, font, fields);
    for (const code of codes) drawCode(page, code);
  }
  if (paddingBytes > 0) document.context.register(document.context.stream(Buffer.alloc(paddingBytes, 'x')));
  if (security) document.encrypt(security);
  return Buffer.from(await document.save());
}

export const makeInvoicePdf = (fields, options) =>
  makePdf({ fields, pages: [[{ text: invoiceCodeText(fields) }]], ...options });

/** An invoice with no QR code. */
export const makePlainPdf = (options) => makePdf(options);

export const makeLockedPdf = (fields) =>
  makeInvoicePdf(fields, { security: { userPassword: 'open', ownerPassword: 'owner' } });

export const makePrintRestrictedPdf = (fields) =>
  makeInvoicePdf(fields, {
    security: { ownerPassword: 'owner', permissions: { printing: false, copying: false } },
  });

let pdfium;

/** A PDF's first page as a sharp image, `longSide` pixels high. */
export async function printPage(pdf, longSide) {
  pdfium ??= PDFiumLibrary.init();
  const document = await (await pdfium).loadDocument(pdf);
  const { data, width, height } = await document
    .getPage(0)
    .render({ scale: longSide / A4[1], colorSpace: 'Gray', render: 'bitmap' });
  document.destroy();
  return sharp(data, { raw: { width, height, channels: 1 } });
}

/** A JPEG of about 2,000 pixels: the invoice lying a little askew on a table. */
export async function makeInvoicePhoto(fields) {
  const page = await printPage(await makeInvoicePdf(fields), 1900);
  return page.rotate(4, { background: '#666' }).linear(0.8, 20).jpeg({ quality: 70 }).toBuffer();
}
