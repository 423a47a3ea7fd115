// Requests in the query cache: what the phone already knows, and what a reply changes.
import { yearOf } from '@beneficiary/rules';
import { itemsIn } from '../../../shared/hooks/useHolderQuery';

const LISTS = ['refunds'];
const CHANGED_WITH_A_REQUEST = [LISTS, ['movements'], ['limits'], ['globalPosition']];

export const listKey = (filters) => [...LISTS, filters];
export const refundKey = (id) => ['refund', id];

function fits(refund, filters) {
  const facts = { ...refund, year: yearOf(refund.careDate) };
  return Object.entries(filters).every(([name, value]) => !value || String(facts[name]) === String(value));
}

/** A filtered list, as far as the unfiltered one tells it. An empty result is trusted only if every page is loaded. */
export function knownList(client, filters) {
  const all = client.getQueryData(listKey({}));
  const items = itemsIn(all).filter((refund) => fits(refund, filters));
  const isKnown = items.length > 0 || all?.pages.at(-1).next === null;
  return isKnown ? { pages: [{ items, next: null }], pageParams: [null] } : undefined;
}

/** The newest copy of a request in any list. */
export const knownRow = (client, id) =>
  client
    .getQueriesData({ queryKey: LISTS })
    .flatMap(([, list]) => itemsIn(list).filter((refund) => refund.id === id))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))[0];

/** The list with the request's new state in it. One that it did not have joins at the top, if it is the newest. */
function withRefund(list, refund, filters) {
  const listed = itemsIn(list);
  const joins = !listed.some(({ id, createdAt }) => id === refund.id || createdAt > refund.createdAt);
  const pages = list.pages.map((page, index) => ({
    ...page,
    items: [...(joins && index === 0 ? [refund] : []), ...page.items]
      .map((item) => (item.id === refund.id ? refund : item))
      .filter((item) => fits(item, filters)),
  }));
  return { ...list, pages };
}

/** Shows a request just sent everywhere at once, and refreshes what it affects. */
export function cacheRefund(client, refund) {
  client.setQueryData(refundKey(refund.id), refund);
  for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: LISTS })) {
    const patch = (list) => list && withRefund(list, refund, queryKey[1]);
    client.setQueryData(queryKey, patch, { updatedAt: state.dataUpdatedAt });
  }
  for (const queryKey of CHANGED_WITH_A_REQUEST) client.invalidateQueries({ queryKey });
}
