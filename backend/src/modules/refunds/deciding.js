// The back office takes a request from one state to the next.
import { fieldErrors, validateDecision } from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { assertValid } from '../../shared/errors.js';
import { approveLines } from './approving.js';
import { BACK_OFFICE } from './rows.js';
import { readSentInvoices } from './sentInvoices.js';
import { assertNotInPaymentRun, assertTransition, lockRefund, recordStep, wrongState } from './states.js';

/** Locks a request, and records the step that `decide(tx, refund)` resolves to. */
export const takeStep = ({ db, clock }, operator, id, decide) =>
  db.transaction(async (tx) => {
    const step = await decide(tx, await lockRefund(tx, BACK_OFFICE, id));
    await recordStep(tx, [id], { ...step, at: clock.instant(), actor: operatorActor(operator) });
  });

export const assertHasMessage = (message) =>
  assertValid(fieldErrors({ message: !message?.trim() && 'required' }));

/** Fields meant for another decision are ignored. */
export async function decideRefund(context, operator, id, decision) {
  const { to, message, rejectionReason, resendable } = decision;
  if (to === 'approved') await readSentInvoices(context, id, operator);

  await takeStep(context, operator, id, async (tx, refund) => {
    assertTransition(refund, to, 'operator');
    assertNotInPaymentRun(refund);
    assertValid(validateDecision(decision));
    const columnsFor = {
      approved: () => approveLines(tx, context.clock, refund, decision),
      rejected: () => ({ rejection_reason: rejectionReason.trim(), resendable: Boolean(resendable) }),
    };
    return { state: to, message, set: await columnsFor[to]?.() };
  });
}

/** Goes on without the holder's answer: the papers came another way, or none will come. */
export const resumeRefund = (context, operator, id, { message }) =>
  takeStep(context, operator, id, (tx, { state }) => {
    if (state !== 'awaiting_documents')
      throw wrongState('Only a request that awaits documents can be resumed');
    assertHasMessage(message);
    return { state: 'under_review', message };
  });
