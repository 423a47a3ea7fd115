// Which of several pages or steps this is. Words elsewhere say the same, so screen readers skip it.
import { View } from 'react-native';
import { radius } from '../constants/theme';
import { pickStyles, themedStyles } from '../hooks/useTheme';

export function Dots({ count, current }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={pickStyles(styles, 'dot', { current: index === current })} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.track },
  current: { width: 24, backgroundColor: colors.primary },
}));
