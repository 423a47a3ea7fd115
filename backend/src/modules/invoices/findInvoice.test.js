import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { CORPUS_KINDS, invoiceCorpus } from '../../testing/invoiceCorpus.js';
import { SAMPLE_INVOICE, makeInvoicePhoto } from '../../testing/invoices.js';
import { createFileReader } from './index.js';

const reader = createFileReader();
after(() => reader.close());

test('every kind of distorted invoice is read, field for field', async () => {
  const kinds = [];
  for await (const { kind, bytes, expected } of invoiceCorpus({ seed: 1, perKind: 2 })) {
    assert.deepEqual((await reader.readInvoice(bytes)).invoice, expected, kind);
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
    assert.deepEqual((await reader.readInvoice(bytes)).invoice, { ...SAMPLE_INVOICE, usable: true });
  });
}
