import { useQueryClient } from '@tanstack/react-query';
import { useHolderPages, useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';
import { knownList, listKey } from './refundCache';

const LATEST_MOVEMENTS = 5;

/**
 * The paged query of sent requests, newest first, by `state`, `beneficiaryId`, `category` and `year`.
 * `refundsIn(query.data)` gives its rows.
 */
export function useRefundPages(filters = {}) {
  const client = useQueryClient();
  return useHolderPages({
    queryKey: listKey(filters),
    queryFn: ({ pageParam }) => api.listRefunds({ ...filters, cursor: pageParam ?? undefined }),
    initialData: () => knownList(client, filters),
    initialDataUpdatedAt: () => client.getQueryState(listKey({}))?.dataUpdatedAt,
    // Rows taken from the unfiltered list may not be all there are, so the server is always asked.
    staleTime: 0,
  });
}

export const useLatestMovements = () =>
  useHolderQuery({ queryKey: ['movements'], queryFn: () => api.listMovements(LATEST_MOVEMENTS) });
