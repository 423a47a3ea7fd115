import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { claimOfLine } from '@beneficiary/rules';
import { bodyOf } from '../../backend/src/testing/index.js';
import { sha256 } from './load.js';

// Worked out from the stored rows alone, with none of the code that enforces the limits.
const LIMITS_EXCEEDED = `
  with used as (
    select r.member_id, r.care_year, line.*, c.category, c.annual_qty_limit
    from refunds r join refund_lines line on line.refund_id = r.id join care_types c on c.code = line.care_type_code
    where r.state in ('approved', 'paid')
  )
  select member_id from used group by member_id, care_year, care_type_code, annual_qty_limit
  having sum(refunded_quantity) > annual_qty_limit
  union all
  select member_id from used join category_limits l using (category)
  group by member_id, care_year, category, l.limit_qty, l.limit_cents
  having sum(refunded_quantity) > l.limit_qty or sum(refunded_cents) > l.limit_cents`;

const TOTALS_THAT_DIFFER = `
  select r.id from refunds r left join refund_lines on refund_id = r.id group by r.id
  having (amount_claimed_cents, amount_refunded_cents) is distinct from (sum(claimed_cents), sum(refunded_cents))`;

/** Everything in the ledger is there, exactly once, with nothing else beside it and no limit exceeded → its counts. */
export async function assertMatchesLedger({ db, node }, ledger) {
  for (const { id, token, files, lineItems, states, amountRefundedCents } of ledger) {
    const client = node.client(token);
    const refund = await bodyOf(client.get(`/refunds/${id}`));
    assert.deepEqual(
      refund.timeline.map(({ state }) => state),
      states,
    );
    assert.deepEqual([refund.state, refund.amountRefundedCents], [states.at(-1), amountRefundedCents]);
    assert.deepEqual(refund.lineItems.map(claimOfLine), lineItems);
    const stored = {};
    for (const document of refund.documents) {
      stored[document.id] = sha256(await bodyOf(client.get(`/refunds/${id}/documents/${document.id}`)));
    }
    assert.deepEqual(stored, files);
  }

  const [counts] = await db.query(`
    select (select count(*) from refunds) as requests, (select count(*) from documents) as files,
      (select count(*) from movements) as transitions`);
  assert.deepEqual(counts, {
    requests: ledger.length,
    files: ledger.flatMap(({ files }) => Object.keys(files)).length,
    transitions: ledger.flatMap(({ states }) => states).length,
  });
  assert.deepEqual(await db.query(LIMITS_EXCEEDED), []);
  assert.deepEqual(await db.query(TOTALS_THAT_DIFFER), []);
  const [{ inRuns, paid }] = await db.query(`
    select (select sum(total_cents)::bigint from payment_runs) as "inRuns",
      (select sum(amount_refunded_cents) from refunds where state = 'paid') as paid`);
  assert.equal(inRuns, paid);
  return counts;
}

export const namedKeys = async (db) =>
  (await db.query('select object_key from documents where object_key is not null order by 1')).map(
    (row) => row.object_key,
  );

/** Once the nodes' own sweep has run, the bucket holds just the objects that documents name → how many it took. */
export async function assertNoOrphan(db, bucket) {
  const before = await bucket.keys();
  await db.query('update loose_objects set sweep_at = now()');
  while ((await db.query('select key from loose_objects limit 1')).length > 0) await pause(500);
  const after = await bucket.keys();
  assert.deepEqual(after, await namedKeys(db));
  return before.length - after.length;
}
