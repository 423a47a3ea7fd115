import { referenceOf } from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { PAYEE_RETIRED } from '../refunds/index.js';
import { lockRuns, readRun } from './runs.js';

const MAX_HELD_BACK_NAMED = 1000;

const UNPAID = `r.state = 'approved' and r.payment_run_id is null`;

/** Why `refunds r` must wait for an operator, as SQL. */
const HOLDS = {
  // Taking the household's present account does not lift this when that is the same account.
  transfer_returned: `exists (
    select from returned_transfers t where t.refund_id = r.id and t.iban = r.iban and 'account_confirmed' <> (
      select event from movements
      where refund_id = t.refund_id and event in ('transfer_returned', 'account_changed', 'account_confirmed')
      order by id desc limit 1))`,
  payee_retired: `${PAYEE_RETIRED} and 'payee_retired' <> all (r.checked_flags)`,
};

export const HOLD_REASONS = Object.keys(HOLDS);

const HOLD_REASON = `case ${HOLD_REASONS.map((reason) => `when ${HOLDS[reason]} then '${reason}'`).join(' ')} end`;

// The update waits for a request that is being corrected or paid, and then judges it as it has become.
const START = `
  with fixed as (
    update refunds r set payment_run_id = (select coalesce(max(id), 0) + 1 from payment_runs)
    where ${UNPAID} and ${HOLD_REASON} is null returning payment_run_id, amount_refunded_cents
  )
  insert into payment_runs (id, started_at, started_by, transfer_count, total_cents)
  select payment_run_id, $1::timestamptz, $2::text, count(*), sum(amount_refunded_cents)
  from fixed group by payment_run_id returning id`;

const HELD_BACK = `
  select r.id, r.seq, r.iban, r.amount_refunded_cents as "amountCents", ${HOLD_REASON} as reason,
    (select full_name from members where id = r.payee_id) as "payeeName", count(*) over () as total
  from refunds r where ${UNPAID} and ${HOLD_REASON} is not null order by r.seq limit ${MAX_HELD_BACK_NAMED}`;

/** Puts the approved requests that are in no run into a new one. With nothing to pay, `run` is null. */
export const startRun = ({ db, clock }, operator) =>
  db.transaction(async (tx) => {
    await lockRuns(tx);
    const [started] = await tx.query(START, [clock.instant(), operatorActor(operator)]);
    const held = await tx.query(HELD_BACK);
    return {
      run: started ? await readRun(tx, started.id) : null,
      heldBack: held.map((refund) => ({ ...refund, reference: referenceOf(refund.seq) })),
      heldBackCount: held[0]?.total ?? 0,
    };
  });
