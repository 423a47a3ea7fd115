import { toPage } from '../../shared/paging.js';

const TRAIL_PAGE_SIZE = 100;

/** Newest first. */
export async function listAuditEntries(db, { actor = null, subject = null, cursor }) {
  const rows = await db.query(
    `select id, at, actor, action, subject, details, status from audit_entries
     where id < $1 and ($2::text is null or actor = $2) and ($3::text is null or subject = lower($3))
     order by id desc limit ${TRAIL_PAGE_SIZE + 1}`,
    [cursor ?? Number.MAX_SAFE_INTEGER, actor, subject],
  );
  return toPage(rows, TRAIL_PAGE_SIZE, ({ id }) => id);
}
