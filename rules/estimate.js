// The one calculation behind the simulator, the wizard's Review and approval.
import { remaining } from './limits.js';
import { applyRate } from './money.js';

/** The tighter of the care type's and the category's quantity limits. */
function tightestQuantity(careType, usage) {
  const ownUsed = usage.careTypes.find(({ code }) => code === careType.code)?.usedQty ?? 0;
  const limits = [
    { name: 'care_type_quantity', left: remaining(careType.annualQtyLimit ?? null, ownUsed) },
    { name: 'category_quantity', left: remaining(usage.limitQty, usage.usedQty) },
  ].filter(({ left }) => left !== null);
  return limits.sort((first, second) => first.left - second.left)[0];
}

/**
 * `careType` is the tariff of the care date's year. `usage` is the member's LimitUsage for its category in that
 * year; without it, limits are left out.
 *
 * - `tariffCents`: the rate and the cap alone.
 * - `formulaCents`: the same, or 0 when the acts do not fit in a quantity limit.
 * - `payableCents`: the formula's figure within the money left. It is the one to expect.
 * - `decidedBy`: `rate`, `cap`, `care_type_quantity`, `category_quantity`, `category_money` or `not_covered`.
 */
export function estimateRefund({ priceCents, careType, usage, quantity = 1 }) {
  const byRate = applyRate(priceCents, careType.refundRate);
  const tariffCents = Math.min(byRate, careType.capPerActCents * quantity);

  const acts = usage && tightestQuantity(careType, usage);
  const actsFit = !acts || acts.left >= quantity;
  const formulaCents = actsFit ? tariffCents : 0;

  const centsLeft = usage ? remaining(usage.limitCents, usage.usedCents) : null;
  const payableCents = Math.min(formulaCents, centsLeft ?? formulaCents);

  let decidedBy = tariffCents < byRate ? 'cap' : 'rate';
  if (payableCents < formulaCents) decidedBy = 'category_money';
  if (!actsFit) decidedBy = acts.name;
  if (usage && [usage.limitQty, usage.limitCents, careType.annualQtyLimit].includes(0)) {
    decidedBy = 'not_covered';
  }

  return {
    tariffCents,
    formulaCents,
    payableCents,
    outOfPocketCents: priceCents - payableCents,
    decidedBy,
    actsLeft: acts?.left ?? null,
    centsLeft,
    limitsConsidered: Boolean(usage),
    pendingMayReduce: Boolean(usage?.pendingQty) && (Boolean(acts) || centsLeft !== null),
  };
}

/**
 * What an approval pays, given its estimate: `{ cents }`, or `{ error }` with `amount_above_tariff` or
 * `limit_exceeded`. With no amount asked for, it pays the most allowed.
 */
export function approvedAmount(estimate, askedCents) {
  const cents = askedCents ?? estimate.payableCents;
  if (cents > estimate.tariffCents) return { error: 'amount_above_tariff' };
  return cents > 0 && cents <= estimate.payableCents ? { cents } : { error: 'limit_exceeded' };
}
