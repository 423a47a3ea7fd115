// The lines of a member's requests behind a category's figures.
import { isInPeriod, PENDING_STATES, sumOf, USED_STATES, yearOf } from '@beneficiary/rules';

const USED = { states: USED_STATES, cents: 'refundedCents', acts: 'refundedQuantity' };
const PENDING = { states: PENDING_STATES, cents: 'claimedCents', acts: 'quantity' };

function ledger(lines, { states, cents, acts }) {
  const entries = lines
    .filter(({ refund }) => states.includes(refund.state))
    .map((entry) => ({ ...entry, cents: entry.line[cents], acts: entry.line[acts] }));
  return { entries, cents: sumOf(entries, 'cents'), acts: sumOf(entries, 'acts') };
}

/** `unlisted` is the part of a figure for which there is no line. */
const beside = (listed, cents, acts) => ({
  entries: listed.entries,
  cents,
  acts,
  unlisted: { cents: cents - listed.cents, acts: acts - listed.acts },
});

/** The most years that any of a category's figures reaches over. */
export const longestPeriod = (usage) =>
  Math.max(...[usage, ...usage.careTypes].map((each) => each.periodYears));

/**
 * `used` and `pending` are the category's period. `earlier` is what was used before it, and still counts in a care
 * type's own, longer one.
 */
export function ledgersOf(refunds, usage) {
  const lines = [...refunds]
    .sort((first, second) => (first.careDate < second.careDate ? 1 : -1))
    .flatMap((refund) =>
      refund.lineItems.map((line, index) => ({ key: `${refund.id} ${index}`, refund, line })),
    )
    .filter(({ line }) => line.category === usage.category);
  const countsIn = ({ periodYears }, { refund }) =>
    isInPeriod(yearOf(refund.careDate), usage.year, periodYears);
  const inPeriod = lines.filter((entry) => countsIn(usage, entry));
  const earlier = lines.filter(
    (entry) =>
      !countsIn(usage, entry) &&
      usage.careTypes.some((own) => own.code === entry.line.careTypeCode && countsIn(own, entry)),
  );
  return {
    used: beside(ledger(inPeriod, USED), usage.usedCents, usage.usedQty),
    pending: beside(ledger(inPeriod, PENDING), usage.pendingCents, usage.pendingQty),
    earlier: ledger(earlier, USED),
  };
}
