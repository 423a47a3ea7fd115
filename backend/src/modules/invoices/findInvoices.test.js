import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { mainInvoice } from '@beneficiary/rules';
import sharp from 'sharp';
import { CORPUS_KINDS, invoiceCorpus } from '../../testing/invoiceCorpus.js';
import { SAMPLE_INVOICE, makeInvoicePdf, makeInvoicePhoto, printPage } from '../../testing/invoices.js';
import { makePdfOfImages, scanPage } from '../../testing/scans.js';
import { createFileReader } from './index.js';

const reader = createFileReader();
after(() => reader.close());

const SAMPLE_READING = { ...SAMPLE_INVOICE, usable: true };
const read = async (file) => (await reader.readInvoices(await file)).invoices;

test('every kind of distorted invoice is read, field for field', async () => {
  const kinds = [];
  for await (const { kind, bytes, expected } of invoiceCorpus({ seed: 1, perKind: 2 })) {
    assert.deepEqual(await read(bytes), [expected], kind);
    kinds.push(kind);
  }
  assert.deepEqual(kinds, [...CORPUS_KINDS, ...CORPUS_KINDS]);
});

const TOO_POOR_FOR_A_FIRST_LOOK = {
  'out of focus': (photo) => photo.blur({ sigma: 3, precision: 'float' }),
  faint: (photo) => photo.linear(0.055, 100),
};
for (const [name, spoil] of Object.entries(TOO_POOR_FOR_A_FIRST_LOOK)) {
  test(`a photo that is ${name} is retouched and read`, async () => {
    const bytes = await spoil(sharp(await makeInvoicePhoto())).toBuffer();
    assert.deepEqual(await read(bytes), [SAMPLE_READING]);
  });
}

const CASES = new URL('../../testing/cases/', import.meta.url);
for (const name of readdirSync(CASES)) {
  test(`${name} is read`, async () => {
    const invoice = mainInvoice(await read(readFileSync(new URL(name, CASES))));
    assert.deepEqual(
      [invoice.providerTaxId, invoice.date, invoice.totalCents],
      ['599990015', '2027-01-04', 1577],
    );
    assert.match(invoice.documentType, /^F/);
  });
}

test('a colour scan at 600 dpi is read, in the forms that take the most memory', async () => {
  const page = await scanPage(await makeInvoicePdf(), 600);
  const jpeg = await page.clone().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const png = await page.png({ progressive: true, compressionLevel: 1 }).toBuffer();
  for (const file of [png, jpeg, makePdfOfImages([jpeg])])
    assert.deepEqual(await read(file), [SAMPLE_READING]);
});

test('a long screenshot keeps its width', async () => {
  const page = await printPage(await makeInvoicePdf(), 1528);
  const screenshot = await page
    .extend({ bottom: 7200 - 1528, background: 'white' })
    .png()
    .toBuffer();
  assert.deepEqual(await read(screenshot), [SAMPLE_READING]);
});
