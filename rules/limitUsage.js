// Adds up a member's care against the limits, for the backend and the stand-in.
import { remaining } from './limits.js';
import { PENDING_STATES, USED_STATES } from './refundStates.js';

const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

function totalsOf(care) {
  const used = care.filter(({ state }) => USED_STATES.includes(state));
  const pending = care.filter(({ state }) => PENDING_STATES.includes(state));
  return {
    usedQty: sum(used, 'quantity'),
    usedCents: sum(used, 'amountRefundedCents'),
    pendingQty: sum(pending, 'quantity'),
    pendingCents: sum(pending, 'amountClaimedCents'),
  };
}

/**
 * A member's LimitUsage for one category and year. `careTypes` are the category's, and `care` is the member's
 * requests of that year, in any category.
 */
export function limitUsage({ beneficiaryId, year, category, limitQty, limitCents, careTypes, care }) {
  const careOf = (codes) => care.filter(({ careTypeCode }) => codes.includes(careTypeCode));
  const totals = totalsOf(careOf(careTypes.map(({ code }) => code)));
  return {
    ...{ beneficiaryId, year, category, limitQty, limitCents, ...totals },
    remainingQty: remaining(limitQty, totals.usedQty),
    remainingCents: remaining(limitCents, totals.usedCents),
    careTypes: careTypes.map(({ code, annualQtyLimit }) => {
      const { usedQty, pendingQty } = totalsOf(careOf([code]));
      return { code, limitQty: annualQtyLimit, usedQty, pendingQty };
    }),
  };
}
