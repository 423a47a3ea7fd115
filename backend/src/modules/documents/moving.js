import { buffer } from 'node:stream/consumers';
import PQueue from 'p-queue';
import { Problem } from '../../shared/errors.js';
import { openDocument } from './contents.js';
import { checkObject, putObject } from './objects.js';

const BATCH_FILES = 100;
const BATCH_BYTES = 100 * 1024 * 1024;
const AT_ONCE = 4;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const NEXT_BATCH = `
  select refund_id as "refundId", id from (
    select *, sum(size_bytes) over (order by refund_id, id) as so_far from (
      select refund_id, id, size_bytes from documents where refund_id >= $1 and object_key is null
      order by refund_id, id limit ${BATCH_FILES}
    ) files
  ) sized where so_far <= ${BATCH_BYTES} order by refund_id, id`;

// A draft's file may have been deleted, and another sent under its id.
const POINT_AT_OBJECT = `
  update documents set content = null, object_key = $3, sha256 = $4
  where refund_id = $1 and id = $2 and sha256(content) = $4`;

/** The database keeps its copy until the store has given the same bytes back. */
async function moveDocument(context, { refundId, id }) {
  const { content } = await openDocument(context, refundId, id);
  const object = await putObject(context, await buffer(content));
  await checkObject(context, object);
  await context.db.query(POINT_AT_OBJECT, [refundId, id, object.key, object.sha256]);
}

function unlessDeleted(error) {
  if (error.status !== 404) throw error;
}

export const countUnmoved = async (db) =>
  (await db.query('select count(*) from documents where object_key is null'))[0].count;

/** Moves some of the database's files to the object store → how many, and the cursor of the `next` call, or null. */
export async function moveBatch(context, cursor) {
  if (!context.objectStore) {
    throw new Problem(
      409,
      'no_object_store',
      'This node has no object store. Set S3_URL on every node first',
    );
  }
  const batch = await context.db.query(NEXT_BATCH, [cursor ?? FIRST_ID]);
  const queue = new PQueue({ concurrency: AT_ONCE });
  await queue
    .addAll(batch.map((document) => () => moveDocument(context, document).catch(unlessDeleted)))
    .finally(() => (queue.clear(), queue.onIdle()));
  return { moved: batch.length, next: batch.at(-1)?.refundId ?? null };
}
