import { useQueryClient } from '@tanstack/react-query';
import { useHolderPages, useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';
import { knownList, knownRow, listKey, refundKey } from '../services/refundCache';

const LATEST_MOVEMENTS = 5;
const SHORT_LIST_PAGES = 5;
const LONG_LIST_FRESH_MS = 5 * 60_000;

/**
 * The paged query of sent requests, newest first, by `state`, `beneficiaryId`, `category` and `year`.
 * `itemsIn(query.data)` gives its rows.
 */
export function useRefundPages(filters = {}) {
  const client = useQueryClient();
  return useHolderPages({
    queryKey: listKey(filters),
    queryFn: ({ pageParam }) => api.listRefunds({ ...filters, cursor: pageParam ?? undefined }),
    initialData: () => knownList(client, filters),
    initialDataUpdatedAt: () => client.getQueryState(listKey({}))?.dataUpdatedAt,
    // Rows copied from the unfiltered list may be incomplete, so they refresh at once. A long list waits, because a
    // refresh fetches every page again.
    staleTime: ({ state }) => (state.data?.pages.length > SHORT_LIST_PAGES ? LONG_LIST_FRESH_MS : 0),
  });
}

/** `refund` is the newest that the phone knows. From a list's row alone, it lacks the timeline and the files. */
export function useRefund(id) {
  const row = knownRow(useQueryClient(), id);
  const query = useHolderQuery({ queryKey: refundKey(id), queryFn: () => api.getRefund(id), staleTime: 0 });
  const rowIsNewer = row && (!query.data || row.updatedAt > query.data.updatedAt);
  return { query, refund: rowIsNewer ? { ...query.data, ...row } : query.data };
}

export const useLatestMovements = () =>
  useHolderQuery({ queryKey: ['movements'], queryFn: () => api.listMovements(LATEST_MOVEMENTS) });
