// A bar that is `done` full, with a lighter stretch of `expected` after it (both 0 to 1). Words beside it
// carry the figures, so screen readers skip it.
import { View } from 'react-native';
import { radius } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';

export const EXPECTED_OPACITY = 0.4;

const percent = (share) => `${Math.min(1, share) * 100}%`;

export function ProgressBar({ done, expected = 0, tone = 'primary' }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.stretch, styles.expected, { backgroundColor, width: percent(done + expected) }]} />
      <View style={[styles.stretch, { backgroundColor, width: percent(done) }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.track },
  stretch: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radius.round },
  expected: { opacity: EXPECTED_OPACITY },
}));
