// What a row says of a request or a draft: the care, whose and when, the amount and the state.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useCareTitle } from '../hooks/useCareTitle';
import { StateBadge } from './StateBadge';

/** Each note is `{ text, tone }`. A draft's `request` may lack any field but its state and its care's name. */
export function RowSummary({ request, notes, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stacked = useLargeText();
  const title = useCareTitle()(request);
  const { beneficiaryName: member, state } = request;
  const date = request.careDate && format.date(request.careDate);
  const amount = Number.isInteger(request.amountClaimedCents) && format.money(request.amountClaimedCents);
  const spoken = [
    title,
    member,
    date,
    amount,
    t(`refunds.states.${state}`),
    ...notes.map(({ text }) => text),
  ];
  return (
    <Touchable aria-label={spoken.filter(Boolean).join(', ')} style={styles.summary} onPress={onPress}>
      <View style={!stacked && styles.head}>
        <Text variant="strong" style={!stacked && styles.title}>
          {title}
        </Text>
        {Boolean(amount) && <Text variant="strong">{amount}</Text>}
      </View>
      {Boolean(member || date) && (
        <Text variant="small" tone="secondary">
          {[member, date?.replace(/ /g, '\u00a0')].filter(Boolean).join(' · ')}
        </Text>
      )}
      <View style={styles.foot}>
        <StateBadge state={state} />
        {notes.map(({ text, tone }) => (
          <Text key={text} variant="label" tone={tone} style={styles.note}>
            {text}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: space.md },
  head: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: 6,
  },
  note: { flexShrink: 1 },
});
