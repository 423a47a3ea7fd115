// "When will I be paid?": the date by which four in five requests like this one were decided, or paid.
import { PENDING_STATES } from './refundStates.js';

export const EXPECTATION_HISTORY_DAYS = 90;
const MIN_HISTORY = 20;
const MINUTE_MS = 60_000;

function fourInFive(minutes) {
  const sorted = [...minutes].sort((first, second) => first - second);
  return sorted[Math.ceil((sorted.length * 4) / 5) - 1];
}

/**
 * `history` is `[{ kind, minutes }]`: how long each recent `decision`, `decision_after_asking` and `payment` took.
 * Gives the usual wait of each kind that has enough of them.
 */
export const waitsOf = (history) =>
  Object.fromEntries(
    history
      .filter(({ minutes }) => minutes.length >= MIN_HISTORY)
      .map(({ kind, minutes }) => [kind, fourInFive(minutes)]),
  );

/** `{ outcome, by }`, where the outcome is `decided` or `paid`; or null. `dateAt` gives the day of an instant. */
export function expectationFor({ state, timeline }, waits, dateAt) {
  const entered = (wanted) => timeline.find((entry) => entry.state === wanted);
  const after = (start, outcome, minutes) =>
    minutes === undefined
      ? null
      : { outcome, by: dateAt(Date.parse(entered(start).at) + minutes * MINUTE_MS) };

  if (state === 'approved') return after('approved', 'paid', waits.payment);
  if (!PENDING_STATES.includes(state)) return null;
  return after(
    'submitted',
    'decided',
    entered('awaiting_documents') ? waits.decision_after_asking : waits.decision,
  );
}
