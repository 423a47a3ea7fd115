// How requests are fetched. Whatever arrives goes through the known rows.
import { api } from '../../../shared/services/apiClient';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { fitsFilters, forgetRefunds, rememberRefunds } from './knownRefunds';

const LISTS = ['refunds'];
const CHANGED_WITH_A_REQUEST = [LISTS, ['movements'], ['limits'], ['globalPosition']];

export const listKey = (filters) => [...LISTS, filters];
const refundKey = (id) => ['refund', id];

export const idsIn = (list) => list?.pages.flatMap(({ ids }) => ids) ?? [];

/** A reply that comes after its holder has signed out must not be kept for the next one. */
async function forSameHolder(call) {
  const { holderId } = useSessionStore.getState();
  const reply = await call;
  if (useSessionStore.getState().holderId !== holderId) throw new Error('The holder has signed out');
  return reply;
}

/** A row that the pages so far should have had, and did not, has left that state or was withdrawn. */
function forgetUnlisted(client, filters, { items, next }, askedAt) {
  const isWithinPages = ({ createdAt }) => next === null || createdAt > items.at(-1).createdAt;
  const forgotten = forgetRefunds(
    client,
    (row) => row.seenAt < askedAt && fitsFilters(row, filters) && isWithinPages(row),
  );
  if (forgotten.length === 0) return;
  const namesOne = ({ state }) => idsIn(state.data).some((id) => forgotten.includes(id));
  client.invalidateQueries({ queryKey: LISTS, predicate: namesOne, refetchType: 'none' });
}

/** Each page is `{ ids, next, askedAt }`, where `askedAt` is when the first of them was asked for. */
export const listQuery = (filters) => ({
  queryKey: listKey(filters),
  initialPageParam: null,
  getNextPageParam: ({ next, askedAt }) => next && { cursor: next, askedAt },
  async queryFn({ client, pageParam }) {
    const askedAt = pageParam?.askedAt ?? Date.now();
    const page = await forSameHolder(api.listRefunds({ ...filters, cursor: pageParam?.cursor }));
    rememberRefunds(client, page.items);
    forgetUnlisted(client, filters, page, askedAt);
    return { ids: page.items.map(({ id }) => id), next: page.next, askedAt };
  },
});

export const refundQuery = (id) => ({
  queryKey: refundKey(id),
  staleTime: 0,
  async queryFn({ client }) {
    const refund = await forSameHolder(api.getRefund(id));
    rememberRefunds(client, [refund]);
    return refund;
  },
});

/** Shows a request just sent everywhere at once, and refreshes what it affects. */
export function cacheRefund(client, refund) {
  rememberRefunds(client, [refund]);
  client.setQueryData(refundKey(refund.id), refund);
  for (const queryKey of CHANGED_WITH_A_REQUEST) client.invalidateQueries({ queryKey });
}
