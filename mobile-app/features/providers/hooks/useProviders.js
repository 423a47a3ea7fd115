// Searches stay in memory for a while. Only the last list is saved, and the phone's position never is.
import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BY_CURSOR, itemsIn } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';

const LAST_LIST_KEY = ['lastProviders'];
const SEARCH_KEY = 'providers';
const SAVED_PROVIDERS = 200;
const NOT_SAVED = { meta: { saved: false }, gcTime: 60_000 };

export const useSpecialties = () =>
  useQuery({ queryKey: ['specialties'], queryFn: () => api.listSpecialties() });

export const usePlaces = (typed) =>
  useQuery({
    ...NOT_SAVED,
    queryKey: ['places', typed],
    queryFn: () => api.findPlaces(typed),
    enabled: typed.length > 1,
    placeholderData: (earlier) => (typed.length > 1 ? earlier : undefined),
  });

/** The one place that a name or a postcode means. It fails with `unknown_town` or `ambiguous_town`. */
export const findTown = async (town) => (await api.searchProviders({ town })).centre;

/** Its data is `{ search, providers }`, as last shown. */
export const useLastList = () => useQuery({ queryKey: LAST_LIST_KEY, queryFn: skipToken });

/** `search` is `{ town, radiusKm, specialty, q }`. Its data is the providers loaded so far, nearest first. */
export function useProviders(point, search) {
  const client = useQueryClient();
  const { radiusKm, specialty, q } = search;
  const query = { ...point, radiusKm, ...(specialty && { specialty }), ...(q && { q }) };
  const results = useInfiniteQuery({
    ...BY_CURSOR,
    ...NOT_SAVED,
    queryKey: [SEARCH_KEY, query],
    queryFn: ({ pageParam }) => api.searchProviders({ ...query, cursor: pageParam }),
    select: itemsIn,
    enabled: Boolean(point),
  });

  const { data, dataUpdatedAt: updatedAt } = results;
  useEffect(() => {
    // A search that found nothing does not take the place of a list worth reading offline.
    if (!data?.length) return;
    client.setQueryData(LAST_LIST_KEY, { search, providers: data.slice(0, SAVED_PROVIDERS) }, { updatedAt });
  }, [client, search, data, updatedAt]);
  return results;
}

/** A provider of the list on screen, or of the saved one. */
export function findListedProvider(client, id) {
  const onScreen = client
    .getQueriesData({ queryKey: [SEARCH_KEY], type: 'active' })
    .flatMap(([, data]) => itemsIn(data));
  return [...onScreen, ...(client.getQueryData(LAST_LIST_KEY)?.providers ?? [])].find((one) => one.id === id);
}
