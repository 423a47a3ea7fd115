// The requests behind `used` or `pending`, each with what it counts for, and their total.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { StateBadge } from '../../refunds';

function CountedRow({ counted, kind, about, tone, ...row }) {
  const { t } = useTranslation();
  const amount = useFormat().money(counted.cents);
  const acts = t('limits.acts', { count: counted.acts });
  const figures = (
    <>
      <Text variant={tone ? 'subheading' : 'strong'} tone={tone}>
        {amount}
      </Text>
      <Text variant="small" tone="secondary">
        {acts}
      </Text>
    </>
  );
  const spoken = [row.title, ...about, t(`limits.ledger.${kind}.amount`, { amount }), acts];
  return <ListRow aria-label={spoken.join(', ')} trailing={figures} {...row} />;
}

export function Ledger({ kind, ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();

  function entryRow({ refund: { id, careTypeName, careDate, state }, ...counted }) {
    const date = format.date(careDate);
    return (
      <CountedRow
        key={id}
        kind={kind}
        counted={counted}
        title={careTypeName}
        subtitle={date}
        about={[date, t(`refunds.states.${state}`)]}
        onPress={() => goTo('RefundDetail', { id })}
      >
        <View style={{ alignItems: 'flex-start', marginTop: space.xs }}>
          <StateBadge state={state} />
        </View>
      </CountedRow>
    );
  }

  return (
    <Section title={t(`limits.${kind}`)}>
      {ledger.entries.length === 0 ? (
        <Card>
          <Text tone="secondary">{t(`limits.ledger.${kind}.none`)}</Text>
        </Card>
      ) : (
        <RowGroup>
          {ledger.entries.map(entryRow)}
          <CountedRow
            accessible
            role="group"
            kind={kind}
            tone="primary"
            counted={ledger}
            title={t(`limits.ledger.${kind}.total`)}
            subtitle={t(`limits.ledger.${kind}.about`)}
            about={[]}
          />
        </RowGroup>
      )}
    </Section>
  );
}
