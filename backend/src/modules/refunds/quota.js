import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { Problem } from '../../shared/errors.js';

export const QUOTA_BYTES = 100 * MAX_DOCUMENT_BYTES;
const QUOTA_MS = 7 * 86_400_000;

// Sent files count too, or submitting each draft would make room for the next.
const BYTES_USED = `
  select coalesce(sum((
    select sum(size_bytes) from documents where refund_id = r.id and (r.state = 'draft' or uploaded_at > $2)
  )), 0)::bigint as bytes
  from refunds r where household_id = $1 and (state = 'draft' or updated_at > $2)`;

/** Call it once the new files are written. A household may hold this much in its drafts and its last week's files. */
export async function assertWithinQuota(tx, clock, householdId) {
  // Uploads to two requests would otherwise not see each other's files.
  await tx.query(`select pg_advisory_xact_lock(hashtextextended('quota ' || $1, 0))`, [householdId]);
  const [{ bytes }] = await tx.query(BYTES_USED, [
    householdId,
    new Date(clock.now() - QUOTA_MS).toISOString(),
  ]);
  if (bytes <= QUOTA_BYTES) return;
  throw new Problem(
    429,
    'quota_exceeded',
    `A household may upload ${QUOTA_BYTES / 2 ** 20} MB of files in 7 days`,
  );
}
