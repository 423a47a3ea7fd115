// A category's money and acts, side by side: what is left, a bar, and what is used of the limit.
import { View } from 'react-native';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { themedStyles } from '../../../shared/hooks/useTheme';

/** `large` is for a category's own screen. */
export function Measures({ measures, large = false }) {
  const styles = useStyles();
  const stacked = useLargeText();
  if (measures.length === 0) return null;
  return (
    <View style={stacked ? styles.stack : styles.columns}>
      {measures.map(({ kind, headline, caption, tone, limit, used, pending }) => (
        <View key={kind} style={[large ? styles.roomy : styles.tight, !stacked && styles[kind]]}>
          <Text variant={large ? 'subheading' : 'label'} tone={tone}>
            {headline}
          </Text>
          {limit > 0 ? (
            <ProgressBar done={used / limit} expected={pending / limit} tone={tone} />
          ) : (
            <View style={styles.noBar} />
          )}
          <Text variant={large ? 'small' : 'caption'} tone="secondary">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: space.sm },
  columns: { flexDirection: 'row', gap: space.md },
  money: { flex: 4 },
  quantity: { flex: 3 },
  tight: { gap: 3 },
  roomy: { gap: space.sm },
  noBar: { height: 2, marginVertical: 3, backgroundColor: colors.track },
}));
