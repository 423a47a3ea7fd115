import { useThisYear } from '../../../shared/hooks/useToday';
import { useLimits } from '../../limits';
import { useRefundPages } from '../../refunds';
import { useCareTypes } from '../../tariff';

/** Loads what the wizard, Limits and Refunds show, so that they open at once, and later with no signal. */
export function useSavedForOffline() {
  const year = useThisYear();
  useCareTypes(year);
  useLimits(year);
  useRefundPages();
}
