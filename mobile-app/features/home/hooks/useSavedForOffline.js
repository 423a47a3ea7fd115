import { useThisYear } from '../../../shared/hooks/useToday';
import { useRefundsForOffline } from '../../refunds';
import { useLimits, useTariff } from '../../tariff';

/** Loads what the wizard, Limits and Refunds show, so that they open at once, and later with no signal. */
export function useSavedForOffline() {
  const year = useThisYear();
  useTariff(year);
  useLimits(year);
  useRefundsForOffline();
}
