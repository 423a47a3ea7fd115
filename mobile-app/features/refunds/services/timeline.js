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

/** What the back office wrote with the present state, or null. */
export const latestMessage = (refund) => statesEntered(refund).at(-1).message;
