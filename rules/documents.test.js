import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDocument, checkDocumentCount } from './documents.js';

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
