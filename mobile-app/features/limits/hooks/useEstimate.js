import { estimateRefund } from '@beneficiary/rules';
import { useHolderId } from '../../../shared/hooks/useSession';
import { findUsage, useLimits } from './useLimits';

/**
 * The rules' estimate for one act, with what it was worked out from; null until there is a care type and a price.
 * `year` is the care date's. `limitsLeftOut` is `visitor`, `loading`, `unavailable` or null.
 */
export function useEstimate({ beneficiaryId, careType, priceCents, year }) {
  const limits = useLimits(year);
  const holderId = useHolderId();
  if (!careType || !priceCents) return null;

  const usage = findUsage(limits.data, beneficiaryId, careType.category);
  const holdersReason = limits.isFetching ? 'loading' : 'unavailable';
  const reason = holderId ? holdersReason : 'visitor';
  return {
    ...estimateRefund({ priceCents, careType, usage }),
    priceCents,
    careType,
    year,
    usage,
    limits,
    limitsLeftOut: usage ? null : reason,
  };
}
