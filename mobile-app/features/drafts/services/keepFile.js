// Checks a picked file, compresses it if it is a photo, and saves it among the draft files.
import { checkDocument, FILE_HEAD_BYTES, fileTypeOf, MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';
import { digestOf, discardCopy, peek, saveDraftFile } from './draftFiles';
import { encodePhoto } from './encodePhoto';
import { mayBeTransparent, nameFor, PDF } from './fileTypes';

const SHRINK_STEP = 0.8;

async function describe(uri) {
  const { head, sizeBytes } = await peek(uri, FILE_HEAD_BYTES);
  return { uri, head, sizeBytes, mimeType: fileTypeOf(head) };
}

async function compress({ uri, head }, copies) {
  // JPEG paints a clear background black, which would hide black print.
  const format = mayBeTransparent(head) ? 'png' : 'jpeg';
  for (let shrink = 1; ; shrink *= SHRINK_STEP) {
    copies.push(await encodePhoto(uri, format, shrink));
    const copy = await describe(copies.at(-1));
    if (copy.sizeBytes <= MAX_DOCUMENT_BYTES) return copy;
  }
}

async function keep({ uri, name }, attached, copies) {
  const digest = await digestOf(uri);
  if (attached.some((file) => file.digest === digest)) return { refusal: { name, code: 'file_repeated' } };

  const picked = await describe(uri);
  const asItIs = picked.mimeType === PDF || picked.sizeBytes === 0;
  const ready = asItIs ? picked : await compress(picked, copies).catch(() => null);
  if (!ready) return { refusal: { name, code: picked.mimeType ? 'file_damaged' : 'file_type' } };
  const code = checkDocument(ready);
  if (code) return { refusal: { name, code } };

  const { mimeType, sizeBytes } = ready;
  const file = { id: randomUUID(), name: nameFor(name, mimeType), mimeType, sizeBytes, digest };
  await saveDraftFile(ready.uri, file);
  return { file };
}

/** Takes `{ uri, name }`, to join `attached` up to `most`. Resolves to `{ file }`, or to `{ refusal: { name, code } }`. */
export async function keepFile(picked, attached, most) {
  const copies = [picked.uri];
  try {
    if (attached.length >= most) return { refusal: { name: picked.name, code: 'file_over_count', most } };
    return await keep(picked, attached, copies);
  } catch {
    return { refusal: { name: picked.name, code: 'file_not_kept' } };
  } finally {
    await Promise.allSettled(copies.map(async (uri) => discardCopy(uri)));
  }
}
