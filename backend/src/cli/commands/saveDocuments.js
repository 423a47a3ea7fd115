import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { foldText } from '@beneficiary/rules';
import { FILE_EXTENSIONS } from '../../shared/fileNames.js';

const MAX_STEM_LENGTH = 60;

/** The sender chose the name, so only its letters and digits are kept, and the content decides the extension. */
function safeName(refundId, { fileName, mimeType }, index) {
  const words = foldText(fileName.replace(/\.\w{1,5}$/, '')).match(/[a-z0-9]+/g) ?? ['document'];
  return `${refundId}-${index + 1}-${words.join('-').slice(0, MAX_STEM_LENGTH)}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Writes a request's files into `dir`, and returns its documents with `savedAs`. They are fetched `under` a path. */
export async function saveDocuments(client, refund, dir, under = '') {
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const saved = [];
  for (const [index, document] of refund.documents.entries()) {
    const savedAs = join(dir, safeName(refund.id, document, index));
    const content = await client.download(`${under}/refunds/${refund.id}/documents/${document.id}`);
    await writeFile(savedAs, content, { mode: 0o600 });
    saved.push({ ...document, savedAs });
  }
  return saved;
}
