// Steps ahead are named for what happens, not for a state, so that none promises an approval.
const FROM_REVIEW = ['review', 'decision', 'payment'];
const STEPS_AHEAD = {
  draft: ['sending', ...FROM_REVIEW],
  submitted: FROM_REVIEW,
  under_review: ['decision', 'payment'],
  awaiting_documents: FROM_REVIEW,
  approved: ['transfer'],
};

export const stepsAhead = (state) => STEPS_AHEAD[state] ?? [];

/** The states entered, oldest first. The present one is there even if a list told of it before the timeline did. */
export function statesEntered({ timeline = [], state, updatedAt }) {
  return timeline.at(-1)?.state === state ? timeline : [...timeline, { state, at: updatedAt, message: null }];
}

/** The entry whose message matters now: the last, unless an earlier one says which documents are still missing. */
export const entryWithMessage = (refund) =>
  statesEntered(refund).findLast(({ event }) => !event || refund.state !== 'awaiting_documents');

/** The name of an entry's look and text: its event, or else its state. */
export function stepName({ state, event, message }, previous) {
  // The holder's answer has no message, and the back office cannot resume a request without one.
  if (state === 'under_review' && previous?.state === 'awaiting_documents' && message) return 'resumed';
  return event ?? state;
}

/** The entry that set the amount: the approval, or its last correction. */
const lastApproval = (refund) =>
  statesEntered(refund).findLast(
    ({ state, event }) => state === 'approved' && (!event || event === 'corrected'),
  );

/** The entry whose message says why the scheme changed the lines, or paid less; undefined if it did neither. */
export function entryExplainingLines(refund) {
  const isChanged =
    refund.claimedLineItems || refund.lineItems.some(({ decidedBy }) => decidedBy === 'operator');
  return isChanged ? lastApproval(refund) : undefined;
}

const ACCOUNT_EVENTS = ['transfer_returned', 'account_changed', 'account_confirmed'];

/** Whether the bank sent the money back, and the scheme has neither changed nor confirmed the account since. */
export const isTransferReturned = ({ state, timeline = [] }) =>
  state === 'approved' &&
  timeline.findLast(({ event }) => ACCOUNT_EVENTS.includes(event))?.event === 'transfer_returned';
