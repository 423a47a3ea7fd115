// Changes to a decision that keep the request's state. Each needs a message, and shows in the timeline.
import { PENDING_STATES, statesAmounts } from '@beneficiary/rules';
import { invalid } from '../../shared/errors.js';
import { approveLines } from './approving.js';
import { assertHasMessage, takeStep } from './deciding.js';
import { findFlags } from './flags.js';
import { currentAccount } from './payee.js';
import { readSentInvoices } from './sentInvoices.js';
import { assertNotInPaymentRun, wrongState } from './states.js';

function makeResendable(tx, { state, resendable }) {
  if (state !== 'rejected' || resendable) throw wrongState('Only a final rejection can be made resendable');
  return { event: 'made_resendable', set: { resendable: true } };
}

/**
 * `same` confirms an account whose owner has left, or whose transfer came back. `current` takes the one that the
 * household gives now.
 */
async function chooseAccount(tx, refund, { account }) {
  if (![...PENDING_STATES, 'approved'].includes(refund.state)) throw wrongState('Nothing is left to pay');
  const others = refund.checkedFlags.filter((flag) => flag !== 'payee_retired');
  if (account === 'current') {
    return {
      event: 'account_changed',
      set: { checked_flags: others, ...(await currentAccount(tx, refund)) },
    };
  }
  // Only if it is raised: a flag confirmed in advance would never be looked at.
  const { flags } = (await findFlags(tx, [refund.id])).get(refund.id);
  const confirmed = flags.filter((flag) => flag === 'payee_retired');
  return { event: 'account_confirmed', set: { checked_flags: [...others, ...confirmed] } };
}

const KEEP_EARLIER_AMOUNT = `
  update movements set replaced_cents = (select amount_refunded_cents from refunds where id = $1)
  where refund_id = $1 and state = 'approved' and replaced_cents is null`;

async function approveAgain(tx, refund, correction, clock) {
  if (refund.state !== 'approved') throw wrongState('Only an approval that is not yet paid can be corrected');
  await tx.query(KEEP_EARLIER_AMOUNT, [refund.id]);
  return { event: 'corrected', set: await approveLines(tx, clock, refund, correction) };
}

function correctorOf(correction) {
  const asked = [
    correction.resendable && makeResendable,
    correction.account && chooseAccount,
    statesAmounts(correction) && approveAgain,
  ].filter(Boolean);
  if (asked.length !== 1) {
    throw invalid(
      [{ field: 'body', code: 'needs_one_correction' }],
      'Name one thing to correct: the amounts, the account or the rejection',
    );
  }
  return asked[0];
}

/** `correction` has a `message`, and one of `resendable`, `account`, or an approval's amounts. */
export async function correctRefund(context, operator, id, correction) {
  const correct = correctorOf(correction);
  if (correct === approveAgain) await readSentInvoices(context, id, operator);

  await takeStep(context, operator, id, async (tx, refund) => {
    assertNotInPaymentRun(refund);
    assertHasMessage(correction.message);
    const step = await correct(tx, refund, correction, context.clock);
    return { ...step, state: refund.state, message: correction.message };
  });
}
