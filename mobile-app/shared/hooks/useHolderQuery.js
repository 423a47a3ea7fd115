// Queries for a household's own data: they run only when signed in, and refresh when their screen is focused.
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useHolderId, useSignedIn } from './useSession';

function useHolderOptions({ enabled = true, ...options }) {
  const client = useQueryClient();
  const signedIn = useSignedIn();
  // A visitor on a phone that still holds a lapsed holder's data must not be handed it.
  const queryKey = useHolderId() ? options.queryKey : ['visitor', ...options.queryKey];
  const hash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      const filters = { predicate: ({ queryHash }) => queryHash === hash, type: 'active', stale: true };
      client.refetchQueries(filters, { cancelRefetch: false });
    }, [client, hash]),
  );
  return { ...options, queryKey, enabled: signedIn && enabled };
}

export const useHolderQuery = (options) => useQuery(useHolderOptions(options));

/** The paging options for a list that the API gives as `{ items, next }`. */
export const BY_CURSOR = { initialPageParam: null, getNextPageParam: (page) => page.next };

/** The items of such a list's pages so far; none before the first has come. */
export const itemsIn = (list) => list?.pages.flatMap(({ items }) => items) ?? [];

export const useHolderPages = (options) => useInfiniteQuery(useHolderOptions({ ...BY_CURSOR, ...options }));
