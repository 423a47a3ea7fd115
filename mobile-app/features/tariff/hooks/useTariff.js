import { useQuery } from '@tanstack/react-query';
import { api } from '../../../shared/services/apiClient';
import { indexedTariff } from '../services/indexedTariff';

export const TARIFF_KEY = ['tariff'];

async function fetchIfChanged({ client, queryKey }) {
  const held = client.getQueryData(queryKey);
  return (await api.getTariff(queryKey[1], held?.etag)) ?? held;
}

const tariffQuery = (year) => ({
  queryKey: [...TARIFF_KEY, year],
  queryFn: fetchIfChanged,
  // The ETag has already said whether anything differs.
  structuralSharing: false,
});

/** The tariff for care given on any day of that year. */
export const useTariff = (year) => useQuery({ ...tariffQuery(year), select: indexedTariff });

/** Has a year's tariff on the phone before it is shown, without indexing it. */
export const useTariffAhead = (year) => void useQuery(tariffQuery(year));
