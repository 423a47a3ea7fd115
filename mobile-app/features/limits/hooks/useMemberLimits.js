import { dayShownFor } from '@beneficiary/rules';
import { useMemo } from 'react';
import { useToday } from '../../../shared/hooks/useToday';
import { usageOf, useLimits, useTariff } from '../../tariff';

/**
 * What a member's figures for a year are worked out from: `whose` and `facts`, as the rules take them. Until the
 * phone has both the limits and the tariff, there is only `missing`, the query to wait for.
 */
export function useMemberLimits(beneficiaryId, year) {
  const today = useToday();
  const [limits, tariffQuery] = [useLimits(year), useTariff(year)];
  const [usages, tariff] = [limits.data, tariffQuery.data];
  const known = useMemo(
    () =>
      usages &&
      tariff && {
        whose: { beneficiaryId, year, today, tariff },
        facts: { careDate: dayShownFor(year, today), tariff, usage: usageOf(usages, beneficiaryId) },
      },
    [usages, tariff, beneficiaryId, year, today],
  );
  return {
    ...known,
    limits,
    missing: [limits, tariffQuery].find(({ data }) => !data),
    refresh: () => Promise.all([limits.refetch(), tariffQuery.refetch()]),
  };
}
