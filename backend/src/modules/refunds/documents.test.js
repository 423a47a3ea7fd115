import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import {
  aFile,
  advanceTo,
  assertRefused,
  bodyOf,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  uploadFiles,
} from '../../testing/index.js';
import {
  makeInvoicePhoto,
  makeLockedPdf,
  makePlainPdf,
  makePrintRestrictedPdf,
} from '../../testing/invoices.js';
import { MAX_STAGED_FILES } from './attaching.js';

const server = await startWithTariff();
const { client, child } = await server.family();

const newDraft = async () => (await bodyOf(client.post('/refunds', refundFields(child)))).id;
const read = (id) => bodyOf(client.get(`/refunds/${id}`));
const someFiles = (length) => Promise.all(Array.from({ length }, () => aFile()));

async function pdfOfSize(sizeBytes) {
  const pdf = await makePlainPdf({ paddingBytes: sizeBytes - 5000 });
  return Buffer.concat([pdf, Buffer.alloc(sizeBytes - pdf.length, '\n')]);
}

test('a file of exactly 10 MB comes back byte for byte; one byte more is refused', async () => {
  const id = await newDraft();
  const file = await aFile({ bytes: await pdfOfSize(MAX_DOCUMENT_BYTES) });
  await bodyOf(uploadFiles(client, id, [file]));
  const { body, headers } = await client.get(`/refunds/${id}/documents/${file.id}`);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.ok(body.equals(file.bytes));

  for (const extraBytes of [1, MAX_DOCUMENT_BYTES]) {
    const large = await aFile({ bytes: Buffer.concat([file.bytes, Buffer.alloc(extraBytes)]) });
    await assertRefused(uploadFiles(client, id, [large, await aFile()]), 413, 'file_too_large', large.id);
  }
  assert.equal((await read(id)).documents.length, 1);
});

test('a file is judged by its content, and each refusal names the file and the cause', async () => {
  const id = await newDraft();
  const refused = {
    file_empty: Buffer.alloc(0),
    file_type: Buffer.from('<html>not a PDF</html>'),
    file_damaged: Buffer.from('%PDF-1.7 and nothing else'),
    pdf_locked: await makeLockedPdf(),
  };
  for (const [code, bytes] of Object.entries(refused)) {
    const file = await aFile({ bytes, name: 'fatura.pdf' });
    const { title } = await assertRefused(uploadFiles(client, id, [file]), 422, code, file.id);
    assert.match(title, /^fatura\.pdf /);
  }
  const accepted = [
    await aFile({ bytes: await makePrintRestrictedPdf() }),
    await aFile({ bytes: await makeInvoicePhoto() }),
  ];
  const { documents } = await bodyOf(uploadFiles(client, id, accepted));
  assert.deepEqual(
    documents.map(({ mimeType }) => mimeType),
    ['application/pdf', 'image/jpeg'],
  );
});

test('a download is an attachment whose name fits its content', async () => {
  const id = await newDraft();
  const file = await aFile({ name: "../recibo (João's); v2.html" });
  const { documents } = await bodyOf(uploadFiles(client, id, [file]));
  assert.equal(documents[0].fileName, "recibo (João's); v2.html");
  const { headers } = await client.get(`/refunds/${id}/documents/${file.id}`);
  assert.equal(
    headers.get('content-disposition'),
    `attachment; filename="recibo _Jo_o_s__ v2.html.pdf"; filename*=UTF-8''recibo%20%28Jo%C3%A3o%27s%29%3B%20v2.html.pdf`,
  );
});

test('an upload takes 1 to 5 files, each under its own id, as multipart', async () => {
  const id = await newDraft();
  const path = `/refunds/${id}/documents`;
  const file = await aFile();
  await assertRefused(uploadFiles(client, id, []), 422, 'no_documents', 'documents');
  for (const count of [6, 9]) {
    await assertRefused(
      uploadFiles(client, id, await someFiles(count)),
      422,
      'too_many_documents',
      'documents',
    );
  }
  await assertRefused(uploadFiles(client, id, [{ ...file, id: 'file' }]), 422, 'invalid', 'documents');
  await assertRefused(uploadFiles(client, id, [file, file]), 422, 'invalid', 'documents');
  await assertRefused(client.post(path, { file: 'x' }), 422, 'invalid', 'documents');
  const cutShort = `--b\r\ncontent-disposition: form-data; name="${file.id}"; filename="a.pdf"\r\n\r\n${file.bytes}`;
  for (const body of [cutShort, 'no parts here', '']) {
    const { status } = await client.post(path, body, { 'content-type': 'multipart/form-data; boundary=b' });
    assert.equal(status, 422);
  }
  assert.deepEqual((await read(id)).documents, []);
  assert.equal((await bodyOf(uploadFiles(client, id, await someFiles(5)))).documents.length, 5);
});

test('a repeated upload stores nothing twice, and a draft keeps only its latest files', async () => {
  const { id, file } = await stageWithFile(client, refundFields(child));
  await Promise.all([1, 2].map(() => bodyOf(uploadFiles(client, id, [file]))));
  assert.equal((await read(id)).documents.length, 1);

  const later = await someFiles(MAX_STAGED_FILES);
  for (const each of later) await bodyOf(uploadFiles(client, id, [each]));
  assert.deepEqual(
    (await read(id)).documents.map((each) => each.id),
    later.map((each) => each.id),
  );
});

test('stalled uploads hold up nobody, and store nothing when they drop', async () => {
  const id = await newDraft();
  const headers = {
    authorization: `Bearer ${client.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const stalled = Array.from({ length: 10 }, () => {
    const upload = httpRequest(`${server.url}/api/refunds/${id}/documents`, { method: 'POST', headers });
    upload.on('error', () => {});
    upload.write(
      `--b\r\ncontent-disposition: form-data; name="${randomUUID()}"; filename="a.pdf"\r\n\r\n%PDF-`,
    );
    return upload;
  });
  await sendRefund(client, child);
  for (const upload of stalled) upload.destroy();
  assert.deepEqual((await read(id)).documents, []);
});

test('an answer to Awaiting documents is all or nothing, and moves the request once', async () => {
  const { id } = await advanceTo(server.operator, await sendRefund(client, child), 'awaiting_documents');
  const answer = await someFiles(5);
  await assertRefused(
    uploadFiles(client, id, [answer[0], await aFile({ bytes: Buffer.alloc(0) })]),
    422,
    'file_empty',
  );
  const waiting = await read(id);
  assert.deepEqual([waiting.state, waiting.documents.length], ['awaiting_documents', 1]);

  await Promise.all([1, 2].map(() => bodyOf(uploadFiles(client, id, answer))));
  const { timeline, documents } = await read(id);
  assert.deepEqual(
    timeline.map(({ state }) => state),
    ['submitted', 'under_review', 'awaiting_documents', 'under_review'],
  );
  assert.equal(documents.length, 6);
});

test('a sent request takes no new file unless it is awaiting documents', async () => {
  for (const state of ['submitted', 'under_review', 'approved', 'paid', 'rejected']) {
    const { id } = await advanceTo(server.operator, await sendRefund(client, child), state);
    await assertRefused(uploadFiles(client, id, [await aFile()]), 409, 'wrong_state');
  }
});
