import { Readable } from 'node:stream';
import { notFound } from '../../shared/errors.js';
import { ONE_IN_SCOPE } from './rows.js';

const SLICE_BYTES = 512 * 1024;

const DESCRIBE = `
  select d.file_name as "fileName", d.mime_type as "mimeType", d.size_bytes as "sizeBytes"
  from refunds r join documents d on d.refund_id = r.id
  where ${ONE_IN_SCOPE} and d.id = $3`;

const SLICE = `
  select substring(content from $3::integer + 1 for ${SLICE_BYTES}) as bytes
  from documents where refund_id = $1 and id = $2`;

/** A document whose `content` is read a slice at a time, as fast as the caller takes it. */
export async function openDocument(db, scope, refundId, documentId) {
  const [document] = await db.query(DESCRIBE, [refundId, scope, documentId]);
  if (!document) throw notFound();

  async function* slices() {
    for (let start = 0; start < document.sizeBytes; start += SLICE_BYTES) {
      const [slice] = await db.query(SLICE, [refundId, documentId, start]);
      if (!slice) throw notFound();
      yield slice.bytes;
    }
  }
  return { ...document, content: Readable.from(slices(), { objectMode: false }) };
}
