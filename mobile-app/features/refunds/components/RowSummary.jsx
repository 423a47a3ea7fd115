// What a row says of a request or a draft: the care, whose and when, the amount and the state.
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { StateBadge } from './StateBadge';

/** `note` is `{ text, tone }`. */
export function RowSummary({ title, member, date, amount, state, note }) {
  const stacked = useLargeText();
  return (
    <View style={styles.summary}>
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
        {note && (
          <Text variant="label" tone={note.tone} style={styles.note}>
            {note.text}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The same, as one sentence for a screen reader. */
export const spokenSummary = (t, { title, member, date, amount, state, note }) =>
  [title, member, date, amount, t(`refunds.states.${state}`), note?.text].filter(Boolean).join(', ');

const styles = StyleSheet.create({
  summary: { gap: 2 },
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
