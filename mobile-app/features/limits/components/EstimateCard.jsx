// What `useEstimate` gave: the refund to expect, what stays out of pocket, and what decided it.
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../shared/components/Fact';
import { FigureCard } from '../../../shared/components/FigureCard';
import { Notice } from '../../../shared/components/Notice';
import { Staleness } from '../../../shared/components/QueryView';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { explainEstimate } from '../services/estimateWords';

export function EstimateCard({ estimate }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!estimate) return null;

  const { payableCents, formulaCents, tariffCents, outOfPocketCents, priceCents, usage } = estimate;
  const reason = explainEstimate(estimate, t, format);
  return (
    <FigureCard label={t('limits.estimate.title')} cents={payableCents} ofCents={priceCents}>
      <Fact label={t('limits.estimate.outOfPocket')} value={format.money(outOfPocketCents)} />
      {payableCents < formulaCents && (
        <Fact label={t('limits.estimate.formula')} value={format.money(formulaCents)} variant="body" />
      )}
      {payableCents < tariffCents ? <Notice tone="warning" text={reason} /> : <Text>{reason}</Text>}
      {estimate.pendingMayReduce && payableCents > 0 && (
        <Notice text={t('limits.estimate.pending', { count: usage.pendingQty, category: usage.category })} />
      )}
      {estimate.limitsLeftOut && <Notice text={t(`limits.estimate.leftOut.${estimate.limitsLeftOut}`)} />}
      {usage && <Staleness query={estimate.limits} />}
      <Text variant="small" tone="secondary">
        {t('limits.estimate.caveat')}
      </Text>
    </FigureCard>
  );
}
