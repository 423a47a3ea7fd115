import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { addHousehold, startTestApp } from '../../testing/index.js';
import {
  SAMPLE_INVOICE,
  invoiceCodeText,
  makeInvoicePdf,
  makeInvoicePhoto,
  makeLockedPdf,
  makePdf,
  makePlainPdf,
} from '../../testing/invoices.js';

const server = await startTestApp();
after(server.close);
const holder = await server.signIn((await addHousehold(server.db)).holder);

function read(files, client = holder) {
  const form = new FormData();
  for (const bytes of files) form.append('file', new Blob([bytes]), 'fatura.pdf');
  return client.post('/invoice-readings', form);
}

test("an invoice's fields come back, whatever the file is called, and nothing is stored", async () => {
  const { status, body } = await read([await makeInvoicePhoto({ buyerTaxId: '299990010' })]);
  const invoice = { ...SAMPLE_INVOICE, buyerTaxId: '299990010', usable: true };
  assert.deepEqual([status, body], [200, { invoice, invoices: [invoice] }]);
  assert.deepEqual(await server.db.query('select id from documents'), []);
});

test('a credit note is read as not usable, and a page with no code as null', async () => {
  const { invoice } = (await read([await makeInvoicePhoto({ documentType: 'NC' })])).body;
  assert.deepEqual([invoice.documentType, invoice.usable], ['NC', false]);
  assert.deepEqual((await read([await makePlainPdf()])).body, { invoice: null, invoices: [] });
});

test('of an invoice and its receipt the invoice is the one to claim, and of two invoices neither', async () => {
  async function numbersRead(...documents) {
    const pages = documents.map((fields) => [{ text: invoiceCodeText(fields) }]);
    const { invoice, invoices } = (await read([await makePdf({ pages })])).body;
    return [invoice?.invoiceNumber, invoices.length];
  }
  const first = { documentType: 'FT', invoiceNumber: 'FT A/1' };
  assert.deepEqual(await numbersRead({ documentType: 'RG', invoiceNumber: 'RG A/1' }, first), ['FT A/1', 2]);
  assert.deepEqual(await numbersRead(first, { ...first, invoiceNumber: 'FT A/2' }), [undefined, 2]);
});

test('a pile of 20 files sent at once is read, each as itself', async () => {
  const totals = Array.from({ length: 20 }, (_, index) => 100 + index);
  const pile = await Promise.all(
    totals.map((totalCents) => makeInvoicePdf({ totalCents }, { paddingBytes: 2_000_000 })),
  );
  const replies = await Promise.all(pile.map((bytes) => read([bytes])));
  assert.deepEqual(
    replies.map(({ body }) => body.invoice.totalCents),
    totals,
  );
});

test('what an upload would refuse is refused, naming the file and the cause', async () => {
  const refusal = async (...files) => {
    const { status, body } = await read(files);
    return [status, body.code];
  };
  assert.equal((await read([await makeLockedPdf()])).body.title, 'fatura.pdf needs a password to open');
  assert.deepEqual(await refusal(Buffer.alloc(0)), [422, 'file_empty']);
  assert.deepEqual(await refusal(Buffer.from('plain text')), [422, 'file_type']);
  assert.deepEqual(await refusal(await makePlainPdf({ paddingBytes: MAX_DOCUMENT_BYTES })), [
    413,
    'file_too_large',
  ]);
  assert.deepEqual(await refusal(await makePlainPdf(), await makePlainPdf()), [422, 'too_many_documents']);
});

test('a visitor cannot have a file read', async () => {
  assert.equal((await read([await makePlainPdf()], server.visitor)).status, 401);
});
