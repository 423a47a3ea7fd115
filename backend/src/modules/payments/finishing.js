import { serialOfReference } from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { Problem, fieldProblem } from '../../shared/errors.js';
import { isUuid } from '../../shared/uuid.js';
import { recordStep } from '../refunds/index.js';
import { lockRuns, readRun, transferBatches } from './runs.js';

const NAMED_IN_RUN = `
  select r.id, r.seq, t.refund_id is not null as "isReturned"
  from refunds r left join returned_transfers t on t.payment_run_id = $1 and t.refund_id = r.id
  where (r.id = any ($2::uuid[]) or r.seq = any ($3::bigint[])) and $1 in (r.payment_run_id, t.payment_run_id)`;

/** `names` are ids or references. Each must be of a request that was in the run's file. */
async function findNamed(tx, run, names) {
  const keys = names.map((name) => (isUuid(name) ? name.toLowerCase() : serialOfReference(name)));
  const refunds = await tx.query(NAMED_IN_RUN, [run.id, names.filter(isUuid), keys.filter(Number.isInteger)]);
  const found = new Set(refunds.flatMap(({ id, seq }) => [id, seq]));
  const strangers = names.filter((_, index) => !found.has(keys[index]));
  if (strangers.length > 0) {
    throw fieldProblem(
      422,
      'not_in_run',
      'returned',
      `Payment run ${run.id} does not hold ${strangers.join(', ')}`,
    );
  }
  return refunds;
}

function assertIsRepeat(run, paidOn, returned) {
  if ((paidOn ?? run.paidOn) === run.paidOn && returned.every(({ isReturned }) => isReturned)) return;
  throw new Problem(
    409,
    'wrong_state',
    `Payment run ${run.id} was recorded as paid on ${run.paidOn}, which is final`,
  );
}

function assertPossibleDate(clock, run, paidOn) {
  const startedOn = clock.today(Date.parse(run.startedAt));
  if (paidOn > clock.today())
    throw fieldProblem(422, 'date_in_future', 'paidOn', `${paidOn} is in the future`);
  if (paidOn < startedOn) {
    throw fieldProblem(
      422,
      'date_before_run',
      'paidOn',
      `${paidOn} is before the run, which began on ${startedOn}`,
    );
  }
}

/** Now, or for an earlier day its noon; but never before a step that the payments must follow. */
async function paymentInstant(tx, clock, run, paidOn) {
  const utcNoon = Date.parse(`${paidOn}T12:00:00Z`);
  const wanted = paidOn === clock.today() ? clock.now() : utcNoon - clock.utcOffsetMinutes(utcNoon) * 60_000;
  const [{ at }] = await tx.query(
    'select greatest($2::timestamptz, max(updated_at)) as at from refunds where payment_run_id = $1',
    [run.id, new Date(wanted).toISOString()],
  );
  return at;
}

async function takeOutReturned(tx, returned, step) {
  const ids = returned.map(({ id }) => id);
  await tx.query(
    `insert into returned_transfers (payment_run_id, refund_id, iban, amount_cents)
     select payment_run_id, id, iban, amount_refunded_cents from refunds where id = any ($1::uuid[])`,
    [ids],
  );
  await recordStep(tx, ids, {
    ...step,
    state: 'approved',
    event: 'transfer_returned',
    set: { payment_run_id: null },
  });
}

async function recordPayments(tx, clock, actor, run, paidOn, returned) {
  assertPossibleDate(clock, run, paidOn);
  await takeOutReturned(tx, returned, { actor, at: clock.instant() });
  const step = { state: 'paid', actor, at: await paymentInstant(tx, clock, run, paidOn) };
  for await (const batch of transferBatches(tx, run.id))
    await recordStep(
      tx,
      batch.map(({ id }) => id),
      step,
    );
  await tx.query('update payment_runs set paid_on = $2 where id = $1', [run.id, paidOn]);
}

/** Records a run as paid, today unless `paidOn` says. Its `returned` requests stay Approved, and leave it. */
export const finishRun = ({ db, clock }, operator, id, { paidOn, returned: names }) =>
  db.transaction(async (tx) => {
    await lockRuns(tx);
    const run = await readRun(tx, id);
    const returned = await findNamed(tx, run, names ?? []);
    if (run.paidOn) assertIsRepeat(run, paidOn, returned);
    else await recordPayments(tx, clock, operatorActor(operator), run, paidOn ?? clock.today(), returned);
    return readRun(tx, id);
  });
