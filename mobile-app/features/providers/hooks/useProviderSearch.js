import { DEFAULT_RADIUS_KM, singleSpaced } from '@beneficiary/rules';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useOnline } from '../../../shared/hooks/useSession';
import { useOrigin } from './useOrigin';
import { useLastList, useProviders } from './useProviders';

/** The Providers tab's state. `shown` is the list on screen and the search behind it; null while there is none. */
export function useProviderSearch() {
  const online = useOnline();
  const last = useLastList();
  const origin = useOrigin(last.data?.search.town);
  const [filters, setFilters] = useState({ radiusKm: DEFAULT_RADIUS_KM, specialty: '', typed: '' });

  const { town } = origin;
  const { radiusKm, specialty } = filters;
  const q = useDebouncedValue(singleSpaced(filters.typed));
  const search = useMemo(() => ({ town, radiusKm, specialty, q }), [town, radiusKm, specialty, q]);
  const results = useProviders(origin.point, search);

  const isOnItsWay = !results.isError && Boolean(origin.point || !origin.failure);
  const repeatsLast = isOnItsWay && hashKey([last.data?.search]) === hashKey([search]);
  const fresh = results.data && (online || results.data.length > 0) && { search, providers: results.data };
  const saved = (!online || repeatsLast) && last.data;

  return {
    origin,
    filters,
    changeFilters: (changes) => setFilters((before) => ({ ...before, ...changes })),
    results,
    shown: fresh || saved || null,
    /** The query whose age is the list's. */
    source: fresh || online ? results : last,
  };
}
