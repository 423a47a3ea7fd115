// The lines behind a figure, each with what it counts for, and their total.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { StateBadge } from '../../refunds';

const FIRST_LINES = 5;
const MORE_LINES = 30;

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

/** `kind` is `used`, `pending` or `earlier`. With `elsewhere`, the ledger's unlisted part is another household's. */
export function Ledger({ kind, ledger, elsewhere }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const [shown, setShown] = useState(FIRST_LINES);
  if (ledger.entries.length === 0 && ledger.acts === 0) return null;

  function entryRow({ key, refund: { id, careDate, state }, line, ...counted }) {
    const date = format.date(careDate);
    return (
      <CountedRow
        key={key}
        kind={kind}
        counted={counted}
        title={line.careTypeName}
        about={[date, t(`refunds.states.${state}`)]}
        onPress={() => goTo('RefundDetail', { id })}
      >
        <View style={styles.about}>
          <Text variant="small" tone="secondary">
            {date}
          </Text>
          <StateBadge state={state} />
        </View>
      </CountedRow>
    );
  }
  const sum = { accessible: true, role: 'group', kind, about: [] };

  return (
    <Section title={t(`limits.ledger.${kind}.title`)}>
      <RowGroup>
        {ledger.entries.slice(0, shown).map(entryRow)}
        {ledger.entries.length > shown && (
          <Button variant="plain" label={t('common.showMore')} onPress={() => setShown(shown + MORE_LINES)} />
        )}
        {elsewhere && ledger.unlisted.acts > 0 && (
          <CountedRow
            {...sum}
            counted={ledger.unlisted}
            title={t('limits.ledger.elsewhere.title')}
            subtitle={t('limits.ledger.elsewhere.about')}
          />
        )}
        <CountedRow
          {...sum}
          tone="primary"
          counted={ledger}
          title={t(`limits.ledger.${kind}.total`)}
          subtitle={t(`limits.ledger.${kind}.about`)}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  about: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
