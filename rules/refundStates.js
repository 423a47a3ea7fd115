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

/** What the timeline shows besides a change of state. */
export const TIMELINE_EVENTS = [
  'corrected',
  'made_resendable',
  'account_confirmed',
  'account_changed',
  'transfer_returned',
];

/** `actor` is `holder` or `operator`. */
export const canTransition = (from, to, actor) => TRANSITIONS[from]?.[to] === actor;

/** The kind of movement that entering a state writes. */
export const movementKind = (state, event) =>
  (!event && { submitted: 'submitted', paid: 'payment' }[state]) || 'state_change';

/** What the back office's decision lacks, as `[{ field, code }]`. An approval has rules of its own. */
export const validateDecision = ({ to, message, rejectionReason }) =>
  fieldErrors({
    message: to === 'awaiting_documents' && !message?.trim() && 'required',
    rejectionReason: to === 'rejected' && !rejectionReason?.trim() && 'required',
  });
