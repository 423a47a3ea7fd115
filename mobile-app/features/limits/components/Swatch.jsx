// A dot in the colour of one stretch of a bar: `used`, `pending`, or `limit` for the whole track.
import { View } from 'react-native';
import { EXPECTED_OPACITY } from '../../../shared/components/ProgressBar';
import { radius } from '../../../shared/constants/theme';
import { themedStyles, useTheme } from '../../../shared/hooks/useTheme';

const OPACITIES = { used: 1, pending: EXPECTED_OPACITY, limit: 0 };

export function Swatch({ stretch, tone = 'primary' }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flex: 1, backgroundColor, opacity: OPACITIES[stretch] }} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 10,
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
}));
