import { yearOf } from '@beneficiary/rules';
import { useCallback, useMemo } from 'react';
import { useThisYear } from '../../../shared/hooks/useToday';
import { usageOf, useLimits } from './useLimits';
import { useTariff } from './useTariff';

const codesIn = (usages = []) => usages.flatMap(({ careTypes }) => careTypes.map(({ code }) => code));

/**
 * `find(typed)` gives the care types of a day that match: first those that the member has used, this year or last,
 * then the rest of the household's. `facts` is what their cover is worked out from; its `usage` is null when the
 * phone does not know the member's.
 */
export function useCareTypeSearch({ careDate, beneficiaryId }) {
  const thisYear = useThisYear();
  const tariff = useTariff(yearOf(careDate)).data;
  const limits = useLimits(yearOf(careDate)).data;
  const [present, previous] = [useLimits(thisYear).data, useLimits(thisYear - 1).data];

  const find = useCallback(
    (typed) => {
      const recent = [...(present ?? []), ...(previous ?? [])];
      const [own, household] = [new Set(codesIn(usageOf(recent, beneficiaryId))), new Set(codesIn(recent))];
      const found = tariff?.offeredOn(careDate).search(typed) ?? [];
      const used = found.filter(({ code }) => household.has(code));
      return [
        ...used.filter(({ code }) => own.has(code)),
        ...used.filter(({ code }) => !own.has(code)),
        ...found.filter(({ code }) => !household.has(code)),
      ];
    },
    [tariff, careDate, beneficiaryId, present, previous],
  );
  const facts = useMemo(
    () => ({ careDate, tariff, usage: limits && beneficiaryId ? usageOf(limits, beneficiaryId) : null }),
    [careDate, tariff, limits, beneficiaryId],
  );
  return { find, facts };
}
