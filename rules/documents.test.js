import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FILE_HEAD_BYTES, checkDocument, checkDocumentCount, fileTypeOf } from './documents.js';

test('a file has from 1 to 10,485,760 bytes', () => {
  const check = (sizeBytes) => checkDocument({ mimeType: 'application/pdf', sizeBytes });
  assert.deepEqual([0, 1, 10_485_760, 10_485_761].map(check), ['file_empty', null, null, 'file_too_large']);
});

test('a file is a PDF, a JPEG or a PNG', () => {
  const check = (mimeType) => checkDocument({ mimeType, sizeBytes: 9 });
  assert.deepEqual(['image/jpeg', 'image/png', 'image/heic', undefined].map(check), [
    null,
    null,
    'file_type',
    'file_type',
  ]);
});

test('a sending has from 1 to 5 files', () => {
  assert.deepEqual([0, 1, 5, 6].map(checkDocumentCount), ['no_documents', null, null, 'too_many_documents']);
});

const typeOf = (text) =>
  fileTypeOf(Uint8Array.from(Buffer.from(text, 'latin1').subarray(0, FILE_HEAD_BYTES)));

test('a PDF may have up to 1,024 bytes before its header', () => {
  for (const before of ['', '\r\n', '\xef\xbb\xbf', 'Warning: no session\n', '\0'.repeat(1024)])
    assert.equal(typeOf(`${before}%PDF-1.7`), 'application/pdf');
  assert.equal(fileTypeOf(Buffer.from(`${' '.repeat(1025)}%PDF-1.7`)), null);
});

test("a picture is known by its first bytes, even with a PDF's header in it", () => {
  assert.equal(typeOf('\xff\xd8\xff\xe1 from %PDF-1.7'), 'image/jpeg');
  assert.equal(typeOf('\x89PNG\r\n\x1a\n from %PDF-1.7'), 'image/png');
  for (const other of ['', '\xff\xd8', ' \xff\xd8\xff', '\x89PNG', 'GIF89a', '<html>%PDF</html>'])
    assert.equal(typeOf(other), null);
});
