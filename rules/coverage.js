// What can really still be refunded, once rates, caps and the limits of both category and care type are counted.
// `facts` is `{ careDate, tariff, usage }`, as for an estimate. Null is no limit.
import { yearOf } from './dates.js';
import { allowanceFor } from './estimate.js';
import { limitStatus } from './limits.js';
import { tightest } from './periods.js';

const WORST_FIRST = ['used_up', 'nearly_used', 'available', 'no_limit'];
const NOTHING = { actsLeft: 0, centsLeft: 0, moreAvailableIn: null };

const latest = (years) => (years.includes(null) ? null : Math.max(...years));

/**
 * A member's cover for one care type. `status` is `not_covered`, `used_up`, `available` or `no_limit`, and
 * `centsLeft` is the category's. What is used up comes free only when every limit that holds it back has room.
 */
export function coverOfCareType(careType, facts) {
  const { isCovered, careTypeQty, categoryQty, categoryCents } = allowanceFor(careType, facts);
  if (!isCovered || !careType.active) return { status: 'not_covered', ...NOTHING };

  const category = facts.usage.find((each) => each.category === careType.category);
  const own = category?.careTypes.find(({ code }) => code === careType.code);
  const [ownMoreIn, categoryMoreIn] = [own?.moreAvailableIn ?? null, category?.moreAvailableIn ?? null];
  const blockedUntil = [
    ...(careTypeQty === 0 ? [ownMoreIn] : []),
    ...(categoryQty === 0 || categoryCents === 0 ? [categoryMoreIn] : []),
  ];
  if (blockedUntil.length > 0)
    return { status: 'used_up', ...NOTHING, moreAvailableIn: latest(blockedUntil) };

  const actsLeft = tightest(careTypeQty, categoryQty);
  return {
    status: tightest(actsLeft, categoryCents) === null ? 'no_limit' : 'available',
    actsLeft,
    centsLeft: categoryCents,
    moreAvailableIn: careTypeQty !== null && careTypeQty === actsLeft ? ownMoreIn : categoryMoreIn,
  };
}

const orNoLimit = (amount) => (amount === Infinity ? null : amount);

/**
 * A member's cover for the category of the LimitUsage `usage`. `careTypes` are those that can be claimed in it, the
 * highest cap first, so that the acts left are spent on what refunds most and a long list is seldom read far.
 * `actsLeft` counts the care types' own limits too. `mostCents` is the most that those acts can bring back.
 */
export function coverOfCategory(usage, careTypes, facts) {
  const spent = [];
  let [acts, cents] = [0, 0];
  for (const careType of careTypes) {
    const cover = coverOfCareType(careType, facts);
    if (cover.status === 'used_up') spent.push(cover);
    const taken = Math.min(cover.actsLeft ?? Infinity, (usage.remainingQty ?? Infinity) - acts);
    acts += taken;
    cents += taken * careType.capPerActCents;
    if (acts > 0 && acts === (usage.remainingQty ?? Infinity)) break;
  }
  if (acts === 0) {
    const moreAvailableIn = tightest(...spent.map((cover) => cover.moreAvailableIn));
    return {
      status: spent.length > 0 ? 'used_up' : 'not_covered',
      ...NOTHING,
      mostCents: 0,
      moreAvailableIn,
    };
  }

  const [actsLeft, centsLeft] = [orNoLimit(acts), usage.remainingCents];
  const statuses = [
    actsLeft === null ? 'no_limit' : limitStatus(usage.usedQty + actsLeft, usage.usedQty),
    centsLeft === null ? 'no_limit' : limitStatus(usage.usedCents + centsLeft, usage.usedCents),
  ];
  return {
    status: WORST_FIRST.find((status) => statuses.includes(status)),
    actsLeft,
    centsLeft,
    mostCents: tightest(orNoLimit(cents), centsLeft),
    moreAvailableIn: usage.moreAvailableIn,
  };
}

/** Whether more coming free in that year is news: a yearly limit always starts again in the next. */
export const isLongWait = (moreAvailableIn, careDate) => moreAvailableIn > yearOf(careDate) + 1;
