import { applyRate } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/**
 * Gives `explain(line)`: what decided a line's refund, as a sentence with its figures. The line is an estimate's or an
 * approved request's. One with no calculation, such as an imported one, gives null.
 */
export function useLineExplanation() {
  const { t } = useTranslation();
  const { money, rate } = useFormat();
  return ({ decidedBy, quantity, claimedCents, refundRate, capPerActCents, ...line }) => {
    if (!decidedBy) return null;
    return t(`lines.decidedBy.${decidedBy}`, {
      context: line.allowedCents === 0 ? 'usedUp' : undefined,
      count: quantity,
      covered: line.refundedQuantity,
      price: money(claimedCents),
      rate: rate(refundRate),
      byRate: money(applyRate(claimedCents, refundRate)),
      cap: money(capPerActCents),
      formula: money(line.formulaCents),
      allowed: money(line.allowedCents),
    });
  };
}
