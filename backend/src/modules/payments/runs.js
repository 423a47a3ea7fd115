import { allowLongStatements } from '../../shared/database/index.js';
import { Problem } from '../../shared/errors.js';
import { PAGE_SIZE, toPage } from '../../shared/paging.js';

const RUNS = `
  select id, started_at as "startedAt", started_by as "startedBy", transfer_count as "transferCount",
    total_cents as "totalCents", paid_on as "paidOn", returned.*
  from payment_runs p cross join lateral (
    select count(*) as "returnedCount", coalesce(sum(amount_cents), 0) as "returnedCents"
    from returned_transfers where payment_run_id = p.id
  ) returned`;

export async function readRun(db, id) {
  const [run] = await db.query(`${RUNS} where id = $1`, [id]);
  if (!run) throw new Problem(404, 'not_found', `There is no payment run ${id}`);
  return run;
}

/** Newest first. */
export async function listRuns(db, { cursor = null }) {
  const rows = await db.query(
    `${RUNS} where $1::integer is null or id < $1 order by id desc limit ${PAGE_SIZE + 1}`,
    [cursor],
  );
  return toPage(rows, PAGE_SIZE, ({ id }) => id);
}

/** Starting and finishing each lock many requests, so they take turns and cannot deadlock. */
export async function lockRuns(tx) {
  await allowLongStatements(tx);
  await tx.exec(`select pg_advisory_xact_lock(hashtext('payment runs'))`);
}

const BATCH_SIZE = 2000;

const TRANSFERS = `
  select r.id, r.seq, r.iban, r.amount_refunded_cents as "amountCents",
    (select full_name from members where id = r.payee_id) as "payeeName"
  from refunds r where r.payment_run_id = $1 and r.seq > $2 order by r.seq limit ${BATCH_SIZE}`;

/** A run's transfers, a batch at a time, so that memory does not grow with the run. */
export async function* transferBatches(db, runId) {
  let batch = await db.query(TRANSFERS, [runId, 0]);
  while (batch.length > 0) {
    yield batch;
    batch = await db.query(TRANSFERS, [runId, batch.at(-1).seq]);
  }
}
