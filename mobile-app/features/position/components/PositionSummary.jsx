// A year's three totals, and the same three for each member.
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Fact } from '../../../shared/components/Fact';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';

const AMOUNTS = [
  { name: 'expenses', field: 'expensesCents', icon: Wallet, tone: 'primary' },
  { name: 'discounts', field: 'discountsCents', icon: BadgePercent, tone: 'info' },
  { name: 'refunded', field: 'refundedCents', icon: HandCoins, tone: 'success' },
];

export function PositionSummary({ position }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <RowGroup>
        {AMOUNTS.map(({ name, field, icon, tone }) => (
          <ListRow key={name} accessible icon={icon} tone={tone} title={t(`position.totals.${name}`)}>
            <Text variant="heading" tone={tone}>
              {format.money(position[field])}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      <Section title={t('position.byMember')}>
        {position.byMember.map((member) => (
          <Card key={member.beneficiaryId} role="group" aria-label={member.beneficiaryName}>
            <Text variant="strong" level={3}>
              {member.beneficiaryName}
            </Text>
            {AMOUNTS.map(({ name, field }) => (
              <Fact key={name} label={t(`position.amounts.${name}`)} value={format.money(member[field])} />
            ))}
          </Card>
        ))}
      </Section>
      <Text variant="small" tone="secondary">
        {t('position.about')}
      </Text>
    </>
  );
}
