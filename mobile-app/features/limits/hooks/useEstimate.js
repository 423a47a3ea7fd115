import { checkLineItems, estimateRefund, fieldErrors, yearOf } from '@beneficiary/rules';
import { useHolderId } from '../../../shared/hooks/useSession';
import { useToday } from '../../../shared/hooks/useToday';
import { usageOf, useLimits, useTariff } from '../../tariff';

/**
 * The rules' estimate, with each line's `careTypeName`; null until the lines are complete and the tariff is here.
 * `usageLeftOut` says why the member's own use is not counted: `visitor`, `loading` or `unavailable`; else it is null.
 */
export function useEstimate({ beneficiaryId, careDate, lineItems }) {
  const today = useToday();
  const year = yearOf(careDate || today);
  const tariff = useTariff(year).data;
  const limits = useLimits(year);
  const holderId = useHolderId();
  const careTypeOf = (code) => tariff.careTypeOn(code, careDate);
  if (!tariff || !careDate) return null;
  if (fieldErrors(checkLineItems(lineItems, (code) => careTypeOf(code)?.active)).length > 0) return null;

  const usage = limits.data && beneficiaryId ? usageOf(limits.data, beneficiaryId) : null;
  const holdersReason = limits.isFetching ? 'loading' : 'unavailable';
  const reason = holderId ? holdersReason : 'visitor';
  const estimate = estimateRefund({ lineItems, careDate }, { tariff, usage: usage ?? [] });
  return {
    ...estimate,
    lineItems: estimate.lineItems.map((line) => ({
      ...line,
      careTypeName: careTypeOf(line.careTypeCode).name,
    })),
    limits,
    usageLeftOut: usage ? null : reason,
  };
}
