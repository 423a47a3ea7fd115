import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';
import { saveCards } from '../services/cardStore';

export const HOUSEHOLD_KEY = ['household'];

async function fetchHousehold() {
  const household = await api.getHousehold();
  saveCards(household);
  // The cards' codes live in the card store alone, which stops showing them after 30 days.
  return { ...household, members: household.members.map(({ cardQrPayload: _code, ...member }) => member) };
}

export const useHousehold = () => useHolderQuery({ queryKey: HOUSEHOLD_KEY, queryFn: fetchHousehold });
