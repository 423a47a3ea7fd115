import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_DOCUMENT_BYTES, mainInvoice } from '@beneficiary/rules';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import sharp from 'sharp';
import { makeUnpackingPdf, withClaimedSide } from '../../testing/hostileFiles.js';
import {
  SAMPLE_INVOICE,
  invoiceCodeText,
  makeInvoicePdf,
  makeInvoicePhoto,
  makeLockedPdf,
  makePdf,
  makePlainPdf,
  makePrintRestrictedPdf,
  printPage,
} from '../../testing/invoices.js';
import { MAX_PAGES } from './caps.js';
import { createFileReader } from './index.js';

const reader = createFileReader();
after(() => reader.close());

const SAMPLE_READING = { ...SAMPLE_INVOICE, usable: true };
const sampleCode = { text: invoiceCodeText() };
const otherCode = { text: invoiceCodeText({ invoiceNumber: 'FR 2026/119', totalCents: 900 }), x: 80 };

const read = async (file) => mainInvoice((await reader.readInvoices(await file)).invoices);
const totalsIn = async (file) =>
  (await reader.readInvoices(await file)).invoices.map(({ totalCents }) => totalCents);
const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);
const makePng = async () => (await printPage(await makeInvoicePdf(), 1600)).png().toBuffer();

describe('inspect', () => {
  const accepted = {
    'a PDF': [makePlainPdf, 'application/pdf'],
    'a PDF with only print and copy limits': [makePrintRestrictedPdf, 'application/pdf'],
    'a PDF after blank lines': [
      async () => Buffer.concat([Buffer.from('\r\n\n'), await makePlainPdf()]),
      'application/pdf',
    ],
    'a JPEG': [makeInvoicePhoto, 'image/jpeg'],
    'a JPEG with data after its end': [
      async () => Buffer.concat([await makeInvoicePhoto(), Buffer.alloc(999, 1)]),
      'image/jpeg',
    ],
    'a PNG': [makePng, 'image/png'],
  };
  for (const [name, [make, mimeType]] of Object.entries(accepted)) {
    test(`accepts ${name}`, async () => assert.deepEqual(await reader.inspect(await make()), { mimeType }));
  }

  const refused = {
    'an empty file': [() => Buffer.alloc(0), 'file_empty'],
    text: [() => Buffer.from('Fatura 118'), 'file_type'],
    'a WebP image': [
      async () =>
        sharp(await makePng())
          .resize(50)
          .webp()
          .toBuffer(),
      'file_type',
    ],
    'a PDF that needs a password': [makeLockedPdf, 'pdf_locked'],
    'a PDF in name only': [() => Buffer.from('%PDF-1.7\nnothing follows'), 'file_damaged'],
    'half a PDF': [async () => firstHalf(await makeInvoicePdf()), 'file_damaged'],
    'half a JPEG': [async () => firstHalf(await makeInvoicePhoto()), 'file_damaged'],
    'half a PNG': [async () => firstHalf(await makePng()), 'file_damaged'],
  };
  for (const [name, [make, error]] of Object.entries(refused)) {
    test(`refuses ${name}, and so does a reading`, async () => {
      const bytes = await make();
      assert.deepEqual(await reader.inspect(bytes), { error });
      assert.deepEqual(await reader.readInvoices(bytes), { error });
    });
  }

  test('takes exactly 10 MB and no byte more', async () => {
    const pdf = await makePlainPdf({ paddingBytes: MAX_DOCUMENT_BYTES - 2000 });
    const ofSize = (size) => Buffer.concat([pdf, Buffer.alloc(size - pdf.length, ' ')]);
    assert.deepEqual(await reader.inspect(ofSize(MAX_DOCUMENT_BYTES)), { mimeType: 'application/pdf' });
    assert.deepEqual(await reader.inspect(ofSize(MAX_DOCUMENT_BYTES + 1)), { error: 'file_too_large' });
  });
});

describe('readInvoices', () => {
  test('reads a PDF, a restricted PDF, a photo and a PNG', async () => {
    for (const make of [makeInvoicePdf, makePrintRestrictedPdf, makeInvoicePhoto, makePng]) {
      assert.deepEqual(await read(make()), SAMPLE_READING);
    }
  });

  test('reads a 16-bit PNG whose paper is transparent', async () => {
    const { data, info } = await sharp(await makePng())
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const blackWithAlpha = Buffer.alloc(data.length * 2).map((_, at) => (at % 2 ? 255 - data[at >> 1] : 0));
    const png = await sharp(blackWithAlpha, { raw: { ...info, channels: 2 } })
      .png()
      .toBuffer();
    assert.deepEqual(await read(sharp(png).toColourspace('rgb16').png().toBuffer()), SAMPLE_READING);
  });

  test('tells a file with no code from one that it gave up on', async () => {
    assert.deepEqual(await reader.readInvoices(await makePlainPdf()), {
      mimeType: 'application/pdf',
      invoices: [],
      gaveUp: false,
    });
  });

  test('passes over other codes', async () => {
    const link = { text: 'https://example.org/pay', x: 80 };
    assert.deepEqual(await read(makePdf({ pages: [[link, sampleCode]] })), SAMPLE_READING);
    assert.equal(await read(makePdf({ pages: [[link]] })), null);
  });

  test('reads a PDF with the longest run of bytes allowed before its header', async () => {
    assert.deepEqual(
      await read(Buffer.concat([Buffer.alloc(1024, 'x'), await makeInvoicePdf()])),
      SAMPLE_READING,
    );
  });

  test('gives each different invoice once', async () => {
    assert.deepEqual(await totalsIn(makePdf({ pages: [[sampleCode], [sampleCode]] })), [4500]);
    assert.deepEqual(await totalsIn(makePdf({ pages: [[sampleCode], [otherCode]] })), [4500, 900]);
    assert.deepEqual((await totalsIn(makePdf({ pages: [[sampleCode, otherCode]] }))).sort(), [4500, 900]);
  });

  test('looks at every page of a short PDF, and at the leading and last pages of a long one', async () => {
    const pages = [...Array(MAX_PAGES - 2).fill([]), [otherCode], []];
    assert.deepEqual(await totalsIn(makePdf({ pages })), [900]);
    const long = [[], [sampleCode], ...Array(2000).fill([]), [otherCode], []];
    assert.deepEqual(await totalsIn(makePdf({ pages: long })), [4500]);
  });

  test('keeps files read at once apart', async () => {
    const totals = [101, 202, 303];
    const readings = await Promise.all(totals.map((totalCents) => read(makeInvoicePdf({ totalCents }))));
    assert.deepEqual(
      readings.map(({ totalCents }) => totalCents),
      totals,
    );
  });
});

describe('caps', () => {
  test('a PNG of huge dimensions is not decoded', async () => {
    const png = withClaimedSide(await makePng(), 60_000);
    assert.deepEqual(await reader.readInvoices(png), { mimeType: 'image/png', invoices: [], gaveUp: true });
  });

  test('pictures and pages of any shape have no code, and break nothing', async () => {
    for (const [width, height] of [
      [1, 1],
      [1, 100_000],
      [2_000_000, 2],
    ]) {
      const png = await sharp({ create: { width, height, channels: 3, background: 'white' } })
        .png()
        .toBuffer();
      const document = await PDFDocument.create();
      document.addPage([width / 100, height / 100]);
      for (const bytes of [png, Buffer.from(await document.save())]) {
        assert.deepEqual((await reader.readInvoices(bytes)).invoices, [], `${width} by ${height}`);
      }
    }
  });

  test('a PDF that unpacks past the memory cap is given up, and the next file is read', async () => {
    const { invoices, gaveUp } = await reader.readInvoices(await makeUnpackingPdf(400_000_000));
    assert.deepEqual([invoices, gaveUp], [[], true]);
    assert.deepEqual(await read(makeInvoicePdf()), SAMPLE_READING);
  });

  test('files with bytes spoiled at random are refused, unread or read right', async () => {
    const spoilings = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
    for (const original of [await makeInvoicePdf(), await makeInvoicePhoto(), await makePng()]) {
      for (const spoiling of fc.sample(spoilings, { seed: 3, numRuns: 6, unbiased: true })) {
        const bytes = Buffer.from(original);
        for (const [at, value] of spoiling) bytes[at % bytes.length] = value;
        const { error, invoices } = await reader.readInvoices(bytes);
        if (error) assert.match(error, /^file_(damaged|type)$/);
        else if (invoices.length > 0) assert.deepEqual(invoices, [SAMPLE_READING]);
      }
    }
  });

  test('a file that runs out of time keeps what was found', async (t) => {
    const hurried = createFileReader({ maxFileCpuMs: 1 });
    t.after(() => hurried.close());
    const { invoices, gaveUp } = await hurried.readInvoices(
      await makePdf({ pages: [[sampleCode], [otherCode]] }),
    );
    assert.deepEqual([invoices, gaveUp], [[SAMPLE_READING], true]);
  });
});
