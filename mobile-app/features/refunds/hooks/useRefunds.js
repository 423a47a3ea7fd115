import { skipToken, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useHolderPages, useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { useCanSend } from '../../../shared/hooks/useSession';
import { api } from '../../../shared/services/apiClient';
import { KNOWN_REFUNDS_KEY } from '../services/knownRefunds';
import { listRows } from '../services/refundLists';
import { listKey, listQuery, refundQuery } from '../services/refundQueries';

export const LATEST_MOVEMENTS = 5;
const SHORT_LIST_PAGES = 5;
const LONG_LIST_FRESH_MS = 5 * 60_000;
const NONE_KNOWN = {};

/** The newest row that the phone has of each request, by id. */
export const useKnownRefunds = () =>
  useHolderQuery({ queryKey: KNOWN_REFUNDS_KEY, queryFn: skipToken, enabled: false }).data ?? NONE_KNOWN;

/**
 * The paged query of sent requests, newest first, by `state`, `beneficiaryId`, `category` and `year`. It has `data` as
 * soon as the phone knows any, and `itemsIn(query.data)` gives its rows. `isPartial` says that there may be more.
 */
export function useRefundPages({ state, beneficiaryId, category, year } = {}) {
  const filters = useMemo(
    () => ({ state, beneficiaryId, category, year }),
    [state, beneficiaryId, category, year],
  );
  const known = useKnownRefunds();
  const unfiltered = useQueryClient().getQueryState(listKey({}));
  const query = useHolderPages({
    ...listQuery(filters),
    // A long list waits, because a refresh fetches every page again.
    staleTime: (list) => (list.state.data?.pages.length > SHORT_LIST_PAGES ? LONG_LIST_FRESH_MS : 0),
  });
  const canLoad = useCanSend();
  const [own, all] = [query.data, unfiltered?.data];

  const shown = useMemo(() => {
    const { rows, isPartial } = listRows(filters, { known, own, all, canLoad });
    return { isPartial, data: rows.length > 0 || !isPartial ? { pages: [{ items: rows }] } : undefined };
  }, [filters, known, own, all, canLoad]);
  return {
    ...query,
    ...shown,
    // Rows that the phone knew without this list are as old as the unfiltered one.
    dataUpdatedAt: query.dataUpdatedAt || unfiltered?.dataUpdatedAt || shown.data?.pages[0].items[0]?.seenAt,
    isRefetchError: query.isRefetchError || query.isLoadingError,
  };
}

/** `refund` is the newest that the phone knows. From a list's row alone, it lacks the timeline and the files. */
export function useRefund(id) {
  const known = useKnownRefunds();
  const query = useHolderQuery(refundQuery(id));
  const [row, detail] = [known[id], query.data];
  const isOvertaken = row && (!detail || row.updatedAt > detail.updatedAt);
  const refund = isOvertaken ? { ...detail, ...row, expected: null, claimedLineItems: null } : detail;
  // The newer of the two says so first: sending it does not change the one that it replaces.
  const replacedById =
    refund?.replacedById ?? Object.values(known).find(({ replacesId }) => replacesId === id)?.id;
  return { query, refund: refund && { ...refund, replacedById } };
}

export const useLatestMovements = () =>
  useHolderQuery({ queryKey: ['movements'], queryFn: () => api.listMovements(LATEST_MOVEMENTS) });
