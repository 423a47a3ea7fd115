// The answer to "is this covered?": the rate and the cap, the documents needed, and what the member has left.
import { coverOfCareType, isLongWait } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';

const TONES = { not_covered: 'secondary', used_up: 'error', available: 'success', no_limit: 'success' };

/** With no `facts.usage`, the phone does not know what is left, and it is not said. */
export function CareTypeTerms({ careType, facts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { refundRate, capPerActCents, annualQtyLimit, periodYears, requires } = careType;
  const cover = coverOfCareType(careType, { ...facts, usage: facts.usage ?? [] });
  const { status, actsLeft, centsLeft, moreAvailableIn: year } = cover;

  function whatIsLeft() {
    if (status === 'used_up' && year) return t('tariff.usedUpUntil', { year });
    if (status !== 'available') return t(`limits.status.${status}`);
    return [
      actsLeft !== null && t('limits.actsLeft', { count: actsLeft }),
      centsLeft !== null && t('tariff.leftInCategory', { amount: format.money(centsLeft) }),
      isLongWait(year, facts.careDate) && t('limits.moreIn', { year }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const isCovered = status !== 'not_covered';
  const terms = [
    t('tariff.terms', { rate: format.rate(refundRate), cap: format.money(capPerActCents) }),
    annualQtyLimit > 0 &&
      t('tariff.ownLimit', { acts: t('limits.acts', { count: annualQtyLimit }), count: periodYears }),
  ];
  return (
    <>
      {isCovered && (
        <Text variant="small" tone="secondary">
          {terms.filter(Boolean).join(' · ')}
        </Text>
      )}
      {isCovered && requires.length > 0 && (
        <Text variant="small">{t(`tariff.needs.${requires.length > 1 ? 'both' : requires[0]}`)}</Text>
      )}
      {(!isCovered || facts.usage) && (
        <Text variant="label" tone={TONES[status]}>
          {whatIsLeft()}
        </Text>
      )}
    </>
  );
}
