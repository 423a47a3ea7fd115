// The one calculation behind the simulator, the wizard's Review and approval.
import { yearOf } from './dates.js';
import { remaining } from './limits.js';
import { applyRate, sumOf } from './money.js';
import { tightest, usedInPeriod } from './periods.js';

/** What can decide a line's refund. `operator` is the back office paying less than the rest allow. */
export const DECIDERS = [
  'rate',
  'cap',
  'care_type_quantity',
  'category_quantity',
  'category_money',
  'not_covered',
  'operator',
];

/** What a member has left for a care type, as it stands on the care date. Null is no limit. */
export function allowanceFor(careType, { careDate, tariff, usage }) {
  const year = yearOf(careDate);
  const limits = tariff.limitsIn(careType.category, year);
  const category = usage.find((candidate) => candidate.category === careType.category);
  const own = usage.flatMap(({ careTypes }) => careTypes).find(({ code }) => code === careType.code);
  const ownUsed = usedInPeriod(own?.usedQtyByYear ?? {}, year, careType.periodYears);
  const leftLater = own
    ? own.remainingInLaterPeriods
    : tightest(...usage.map(({ laterCareTypeLimits }) => laterCareTypeLimits?.[careType.code] ?? null));
  const { refundRate, capPerActCents, annualQtyLimit } = careType;
  return {
    isCovered: ![refundRate, capPerActCents, annualQtyLimit, limits.limitQty, limits.limitCents].includes(0),
    careTypeQty: tightest(remaining(annualQtyLimit, ownUsed), leftLater),
    categoryQty: category ? category.remainingQty : limits.limitQty,
    categoryCents: category ? category.remainingCents : limits.limitCents,
    hasPendingAgainstLimit:
      (annualQtyLimit !== null && own?.pendingQty > 0) ||
      (tightest(limits.limitQty, limits.limitCents) !== null && category?.pendingQty > 0),
  };
}

function estimateLine(
  { careTypeCode, quantity, claimedCents, refundedCents: asked },
  careType,
  allowance,
  earlier,
) {
  const { category, refundRate, capPerActCents } = careType;
  const ofType = earlier.filter((line) => line.careTypeCode === careTypeCode);
  const ofCategory = earlier.filter((line) => line.category === category);
  const typeActsLeft = remaining(allowance.careTypeQty, sumOf(ofType, 'refundedQuantity'));
  const categoryActsLeft = remaining(allowance.categoryQty, sumOf(ofCategory, 'refundedQuantity'));
  const centsLeft = remaining(allowance.categoryCents, sumOf(ofCategory, 'refundedCents'));

  const byRate = (acts) => applyRate(claimedCents, refundRate, acts, quantity);
  const formulaFor = (acts) => Math.min(byRate(acts), capPerActCents * acts);
  const covered = tightest(quantity, typeActsLeft, categoryActsLeft);
  const formulaCents = formulaFor(covered);
  const allowedCents = tightest(formulaCents, centsLeft);
  const refundedCents = asked ?? allowedCents;

  function decidedBy() {
    if (!allowance.isCovered) return 'not_covered';
    if (refundedCents < allowedCents) return 'operator';
    if (allowedCents < formulaCents) return 'category_money';
    if (covered < quantity) return covered === typeActsLeft ? 'care_type_quantity' : 'category_quantity';
    return formulaCents < byRate(covered) ? 'cap' : 'rate';
  }

  return {
    ...{ careTypeCode, category, quantity, claimedCents, refundRate, capPerActCents },
    ...{ tariffCents: formulaFor(quantity), formulaCents, allowedCents, refundedCents },
    refundedQuantity: refundedCents > 0 ? covered : 0,
    decidedBy: decidedBy(),
    actsLeft: tightest(typeActsLeft, categoryActsLeft),
    centsLeft,
    pendingMayReduce: allowance.hasPendingAgainstLimit,
  };
}

/**
 * Takes the lines in order, each using up limits for the next. `usage` is the member's LimitUsage rows for the care
 * date's year; a category without one is unused. A line with `refundedCents` is paid that, as an operator asks.
 *
 * Each line gets `tariffCents` (the rate and the cap alone), `formulaCents` (the same, for the acts covered),
 * `allowedCents` (that, within the money left), `refundedCents`, `refundedQuantity` and `decidedBy`.
 */
export function estimateRefund({ lineItems, careDate }, { tariff, usage }) {
  const lines = [];
  for (const line of lineItems) {
    const careType = tariff.careTypeOn(line.careTypeCode, careDate);
    lines.push(estimateLine(line, careType, allowanceFor(careType, { careDate, tariff, usage }), lines));
  }
  const payableCents = sumOf(lines, 'refundedCents');
  return {
    lineItems: lines,
    year: yearOf(careDate),
    payableCents,
    outOfPocketCents: sumOf(lines, 'claimedCents') - payableCents,
    pendingMayReduce: lines.some((line) => line.pendingMayReduce),
  };
}
