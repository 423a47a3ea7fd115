// A category's money and acts, side by side: what is left, a bar, and what is used of the limit.
import { View } from 'react-native';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { themedStyles } from '../../../shared/hooks/useTheme';

function Headline({ measure: { headline, tone }, large }) {
  return (
    <Text variant={large ? 'subheading' : 'label'} tone={tone}>
      {headline}
    </Text>
  );
}

function Bar({ measure: { limit, used, pending, tone } }) {
  const styles = useStyles();
  if (!limit) return <View style={styles.noBar} />;
  return <ProgressBar done={used / limit} expected={pending / limit} tone={tone} />;
}

function Caption({ measure, large }) {
  return (
    <Text variant={large ? 'small' : 'caption'} tone="secondary">
      {measure.caption}
    </Text>
  );
}

const PARTS = [Headline, Bar, Caption];

/** `large` is for a category's own screen. */
export function Measures({ measures, large = false }) {
  const styles = useStyles();
  const stacked = useLargeText();
  const spacing = large ? styles.roomy : styles.tight;
  if (measures.length === 0) return null;
  if (stacked) {
    return (
      <View style={styles.roomy}>
        {measures.map((measure) => (
          <View key={measure.kind} style={spacing}>
            <Headline measure={measure} large={large} />
            {/* The line that stands for no bar would read here as the end of a row. */}
            {measure.limit > 0 && <Bar measure={measure} />}
            <Caption measure={measure} large={large} />
          </View>
        ))}
      </View>
    );
  }
  // Line by line, so that the two bars stay level when only one headline wraps.
  return (
    <View style={spacing}>
      {PARTS.map((Part, index) => (
        <View key={index} style={styles.columns}>
          {measures.map((measure) => (
            <View key={measure.kind} style={styles[measure.kind]}>
              <Part measure={measure} large={large} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', gap: space.md },
  money: { flex: 4 },
  quantity: { flex: 3 },
  tight: { gap: 3 },
  roomy: { gap: space.sm },
  noBar: { height: 2, marginVertical: 3, backgroundColor: colors.track },
}));
