// A limit is a whole number of acts or cents, or null for none.

const NEARLY_USED_PERCENT = 85;

export const remaining = (limit, used) => (limit === null ? null : Math.max(0, limit - used));

/** `no_limit`, `not_covered`, `used_up`, `nearly_used` or `available`. */
export function limitStatus(limit, used) {
  if (limit === null) return 'no_limit';
  if (limit === 0) return 'not_covered';
  if (used >= limit) return 'used_up';
  return used * 100 > limit * NEARLY_USED_PERCENT ? 'nearly_used' : 'available';
}

/**
 * Which of a category's limits runs out first at the pace so far: `quantity`, `money`, or null when it has
 * none, or both are equally far along.
 */
export function firstToRunOut({ limitQty, usedQty, limitCents, usedCents }) {
  if (limitQty === null) return limitCents === null ? null : 'money';
  if (limitCents === null) return 'quantity';
  const share = (limit, used) => (used >= limit ? 1 : used / limit);
  const lead = share(limitQty, usedQty) - share(limitCents, usedCents);
  if (lead === 0) return null;
  return lead > 0 ? 'quantity' : 'money';
}
