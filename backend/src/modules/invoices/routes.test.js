import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { addHousehold, startTestApp } from '../../testing/index.js';
import { SAMPLE_INVOICE, makeInvoicePhoto, makeLockedPdf, makePlainPdf } from '../../testing/invoices.js';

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
  assert.deepEqual(
    [status, body],
    [200, { invoice: { ...SAMPLE_INVOICE, buyerTaxId: '299990010', usable: true } }],
  );
  assert.deepEqual(await server.db.query('select id from documents'), []);
});

test('a credit note is read as not usable, and a page with no code as null', async () => {
  const { invoice } = (await read([await makeInvoicePhoto({ documentType: 'NC' })])).body;
  assert.deepEqual([invoice.documentType, invoice.usable], ['NC', false]);
  assert.deepEqual((await read([await makePlainPdf()])).body, { invoice: null });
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
