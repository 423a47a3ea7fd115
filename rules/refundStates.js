import { fieldErrors } from './text.js';

/** For each state, where it may go and who may take it there. */
const TRANSITIONS = {
  draft: { submitted: 'holder' },
  submitted: { under_review: 'operator' },
  under_review: { awaiting_documents: 'operator', approved: 'operator', rejected: 'operator' },
  awaiting_documents: { under_review: 'holder' },
  approved: { paid: 'operator' },
  paid: {},
  rejected: {},
};

export const REFUND_STATES = Object.keys(TRANSITIONS);
export const SENT_STATES = REFUND_STATES.filter((state) => state !== 'draft');
/** Shown apart from what is used, and never counted against a limit. */
export const PENDING_STATES = ['submitted', 'under_review', 'awaiting_documents'];
export const USED_STATES = ['approved', 'paid'];

/** `actor` is `holder` or `operator`. */
export const canTransition = (from, to, actor) => TRANSITIONS[from]?.[to] === actor;

/** The kind of movement that entering a state writes. */
export const movementKind = (state) => ({ submitted: 'submitted', paid: 'payment' })[state] ?? 'state_change';

function checkApprovedAmount(cents, claimedCents) {
  if (cents === null || cents === undefined) return null;
  if (cents <= 0) return 'amount_not_positive';
  return cents > claimedCents ? 'amount_above_claimed' : null;
}

/** What the back office's decision lacks, as `[{ field, code }]`. */
export function validateDecision({ to, message, rejectionReason, amountRefundedCents }, refund) {
  return fieldErrors({
    message: to === 'awaiting_documents' && !message?.trim() && 'required',
    rejectionReason: to === 'rejected' && !rejectionReason?.trim() && 'required',
    amountRefundedCents:
      to === 'approved' && checkApprovedAmount(amountRefundedCents, refund.amountClaimedCents),
  });
}
