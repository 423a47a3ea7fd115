// The estimated monthly support, and the steps that led to it.
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../shared/components/Fact';
import { FigureCard } from '../../../shared/components/FigureCard';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';

export function SupportCard({ support: { supportCents, perCapitaCents, bracket }, costCents }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FigureCard label={t('simulators.support.result')} cents={supportCents} ofCents={costCents}>
      <Fact label={t('simulators.support.toPay')} value={format.money(costCents - supportCents)} />
      <Fact label={t('simulators.support.perPerson')} value={format.money(perCapitaCents)} />
      {bracket ? (
        <Text>
          {t('simulators.support.bracket', {
            from: format.money(bracket.incomeFromCents),
            to: format.money(bracket.incomeToCents),
            rate: format.rate(bracket.rate),
            max: format.money(bracket.monthlyMaxCents),
          })}
        </Text>
      ) : (
        <Notice tone="warning" text={t('simulators.support.noBracket')} />
      )}
      <Text variant="small" tone="secondary">
        {t('simulators.support.caveat')}
      </Text>
    </FigureCard>
  );
}
