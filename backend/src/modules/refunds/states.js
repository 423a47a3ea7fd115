import { canTransition } from '@beneficiary/rules';
import { Problem, notFound } from '../../shared/errors.js';
import { CLAIM_COLUMNS, ONE_IN_SCOPE } from './rows.js';

const FIND = `
  select ${CLAIM_COLUMNS}, r.attempt_id as "attemptId", r.closed_attempt_ids as "closedAttemptIds",
    r.checked_flags as "checkedFlags", r.payment_run_id as "paymentRunId"
  from refunds r where ${ONE_IN_SCOPE}`;
const LOCK = `${FIND} for no key update`;

/** A request's own row, without its lines; or undefined. */
export const findRefund = async (db, scope, id) => (await db.query(FIND, [id, scope]))[0];

/** Every change starts here, so that one request is never changed twice at once. */
export async function lockRefund(tx, scope, id) {
  const [refund] = await tx.query(LOCK, [id, scope]);
  if (!refund) throw notFound();
  return refund;
}

export const wrongState = (title) => new Problem(409, 'wrong_state', title);

export function assertTransition({ state }, to, role) {
  if (!canTransition(state, to, role))
    throw wrongState(`The ${role} cannot take a request from ${state} to ${to}`);
}

/** The bank may already have the run's file. */
export function assertNotInPaymentRun({ paymentRunId }) {
  if (paymentRunId !== null) throw wrongState(`The request is in payment run ${paymentRunId}`);
}

/**
 * The only way that sent requests change: one statement writes their `state`, the columns in `set`, and a movement
 * for each. An `event` says what happened when the state stays as it was.
 */
export function recordStep(tx, ids, { state, at, actor, message, event, set = {} }) {
  const values = [ids, state, at, actor, message?.trim() || null, event ?? null];
  const assignments = Object.keys(set).map((column, index) => `, ${column} = $${values.length + index + 1}`);
  return tx.query(
    `with changed as (
       update refunds set state = $2, updated_at = $3 ${assignments.join('')} where id = any ($1::uuid[])
       returning id, household_id, member_id, seq
     )
     insert into movements (refund_id, household_id, member_id, state, at, actor, message, event)
     select id, household_id, member_id, $2, $3, $4, $5, $6 from changed order by seq`,
    [...values, ...Object.values(set)],
  );
}
