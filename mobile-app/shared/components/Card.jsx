// A rounded surface. With `onPress` the whole card is one button; `flush` leaves the padding to its rows.
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { pickStyles, themedStyles } from '../hooks/useTheme';
import { Touchable } from './Touchable';

export function Card({ flush = false, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[pickStyles(styles, 'card', { padded: !flush }), style]} {...props} />;
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: shadow,
  },
  padded: { gap: space.sm, padding: space.md },
}));
