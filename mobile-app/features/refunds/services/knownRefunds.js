// The one home of each request's newest known row. Every reply adds to it, and a list holds only ids, so no two
// screens can disagree on a request's state.
import { yearOf } from '@beneficiary/rules';

export const KNOWN_REFUNDS_KEY = ['knownRefunds'];

const DETAIL_ONLY = [
  'timeline',
  'documents',
  'evidence',
  'iban',
  'payeeName',
  'claimedLineItems',
  'expected',
];

const rowOf = (refund) =>
  Object.fromEntries(Object.entries(refund).filter(([field]) => !DETAIL_ONLY.includes(field)));

/** Notes what the server said of these requests. A reply that was overtaken by a newer one changes no row. */
export function rememberRefunds(client, refunds) {
  client.setQueryData(KNOWN_REFUNDS_KEY, (before) => {
    const known = { ...before };
    for (const refund of refunds.filter(({ state }) => state !== 'draft')) {
      const newest = known[refund.id]?.updatedAt > refund.updatedAt ? known[refund.id] : rowOf(refund);
      known[refund.id] = { ...newest, seenAt: Date.now() };
    }
    return known;
  });
}

/** Gives the ids of the rows that it removed. */
export function forgetRefunds(client, isOutdated) {
  const known = { ...client.getQueryData(KNOWN_REFUNDS_KEY) };
  const ids = Object.keys(known).filter((id) => isOutdated(known[id]));
  for (const id of ids) delete known[id];
  if (ids.length > 0) client.setQueryData(KNOWN_REFUNDS_KEY, known);
  return ids;
}

/** Whether the server would list a request under these filters. */
export const fitsFilters = (refund, { state, beneficiaryId, category, year }) =>
  (!state || refund.state === state) &&
  (!beneficiaryId || refund.beneficiaryId === beneficiaryId) &&
  (!year || yearOf(refund.careDate) === Number(year)) &&
  (!category || refund.lineItems.some((line) => line.category === category));
