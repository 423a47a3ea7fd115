// An attempt is the calls that follow one tap. One that was held up on the network could arrive after the app had said
// "not submitted", so the app closes it first, and from then on its calls are refused.
import { Problem } from '../../shared/errors.js';
import { lockRefund } from './states.js';

const KEPT_CLOSED_ATTEMPTS = 100;

export const attemptClosed = () =>
  new Problem(409, 'attempt_closed', 'This attempt was closed, or another has taken its place');

export function assertAttemptOpen(refund, attemptId) {
  if (refund.closedAttemptIds.includes(attemptId)) throw attemptClosed();
}

/** Waits for a call of the attempt that is being committed, so the request's state is final for it afterwards. */
export const closeAttempt = (db, holder, id, attemptId) =>
  db.transaction(async (tx) => {
    const { closedAttemptIds } = await lockRefund(tx, holder.householdId, id);
    const kept = [...new Set([...closedAttemptIds, attemptId])].slice(-KEPT_CLOSED_ATTEMPTS);
    await tx.query('update refunds set closed_attempt_ids = $2 where id = $1', [id, kept]);
  });
