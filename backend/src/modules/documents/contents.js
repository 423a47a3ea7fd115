// Writes and reads documents' bytes, wherever they are kept. Deleting a document's row deletes them.
import { Readable } from 'node:stream';
import { notFound } from '../../shared/errors.js';
import { openNamelessFile } from '../../shared/tempFiles.js';
import { abandonObjects, putObject, readObject } from './objects.js';

const SLICE_BYTES = 512 * 1024;

const INSERT = `
  insert into documents (refund_id, id, file_name, mime_type, uploaded_at, size_bytes, content, object_key, sha256)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9)`;

const DESCRIBE = `
  select file_name as "fileName", mime_type as "mimeType", size_bytes as "sizeBytes", object_key as key, sha256
  from documents where refund_id = $1 and id = $2`;

const SLICE = `
  select substring(content from $3::integer + 1 for ${SLICE_BYTES}) as bytes, object_key as key, sha256
  from documents where refund_id = $1 and id = $2`;

/**
 * Runs `work(tx, insert)` in a transaction, where `insert(refundId, document, at)` stores one of `documents`, each
 * `{ id, fileName, mimeType, read() }`. An object store has them all before the transaction begins.
 */
export async function storingDocuments(context, documents, work) {
  const { db, objectStore } = context;
  const objects = new Map();
  let inserted = 0;

  async function insert(tx, refundId, { id, fileName, mimeType, read }, at) {
    const object = objects.get(id);
    const content = object ? null : await read();
    const { key = null, sha256 = null, sizeBytes = content.length } = object ?? {};
    await tx.query(INSERT, [refundId, id, fileName, mimeType, at, sizeBytes, content, key, sha256]);
    inserted += 1;
  }

  // Not awaited, and may fail: the sweep takes them within the hour in any case.
  const abandonRest = () => objects.size > 0 && abandonObjects(db, [...objects.values()]).catch(() => {});
  try {
    for (const { id, read } of objectStore ? documents : [])
      objects.set(id, await putObject(context, await read()));
    await db.transaction((tx) => work(tx, (...what) => insert(tx, ...what)));
    if (inserted < objects.size) abandonRest();
  } catch (error) {
    abandonRest();
    throw error;
  }
}

/** Checked whole before its first byte is given out. A large one waits on disk, as the caller may be slow. */
async function openObject(context, object, sizeBytes, start = 0) {
  if (sizeBytes <= SLICE_BYTES)
    return Readable.from(await readObject(context, object), { objectMode: false });
  const file = await openNamelessFile();
  await readObject(context, object, file).catch(async (error) => {
    await file.close();
    throw error;
  });
  return file.createReadStream({ start });
}

/** A document whose `content` is a stream. The caller has checked who may read it. */
export async function openDocument(context, refundId, id) {
  const { db } = context;
  const [stored] = await db.query(DESCRIBE, [refundId, id]);
  if (!stored) throw notFound();
  const { fileName, mimeType, sizeBytes } = stored;

  async function* slices() {
    for (let start = 0; start < sizeBytes; start += SLICE_BYTES) {
      const [slice] = await db.query(SLICE, [refundId, id, start]);
      if (!slice) throw notFound();
      // It was moved to the object store while it was being read.
      if (slice.key) return yield* await openObject(context, slice, sizeBytes, start);
      yield slice.bytes;
    }
  }
  const content = stored.key
    ? await openObject(context, stored, sizeBytes)
    : Readable.from(slices(), { objectMode: false });
  return { fileName, mimeType, sizeBytes, content };
}
