// A member's use of a category's limits, arranged for display.
import { firstToRunOut, limitStatus } from '@beneficiary/rules';

const WORST_FIRST = ['not_covered', 'used_up', 'nearly_used', 'available', 'no_limit'];

export const STATUS_TONES = {
  not_covered: 'secondary',
  used_up: 'error',
  nearly_used: 'warning',
  available: 'primary',
  no_limit: 'primary',
};

const measure = (kind, limit, used, pending, left) => ({
  kind,
  limit,
  used,
  pending,
  left,
  status: limitStatus(limit, used),
});

function outlookOf(usage, status, measures) {
  if (status === 'not_covered') return 'not_covered';
  if (status === 'used_up') return `${measures.find((each) => each.status === status).kind}_used_up`;
  if (measures.some(({ limit }) => limit === null)) return null;
  return `${firstToRunOut(usage) ?? 'neither'}_first`;
}

/**
 * A LimitUsage as its two `measures`, money and quantity. The category's `status` is the worse of theirs, since both
 * apply; `outlook` names the one that has ended the refunds, or will.
 */
export function summarizeUsage(usage) {
  const measures = [
    measure('money', usage.limitCents, usage.usedCents, usage.pendingCents, usage.remainingCents),
    measure('quantity', usage.limitQty, usage.usedQty, usage.pendingQty, usage.remainingQty),
  ];
  const status = WORST_FIRST.find((worst) => measures.some((each) => each.status === worst));
  const closed = status === 'used_up' || status === 'not_covered';
  // A category that is not covered has nothing to count, unless requests were made in it all the same.
  const hasFigures = status !== 'not_covered' || usage.usedQty + usage.pendingQty > 0;
  return { measures, status, closed, hasFigures, outlook: outlookOf(usage, status, measures) };
}

/** The category's care types that are in the tariff, each with the member's own use of it. */
export const careTypesIn = (usage, tariff = []) =>
  tariff.flatMap((careType) => {
    const use = usage.careTypes.find(({ code }) => code === careType.code);
    return use ? [{ ...careType, ...use, status: limitStatus(use.limitQty, use.usedQty) }] : [];
  });
