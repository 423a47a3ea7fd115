// A Lucide icon in a theme colour. It is decoration: the words beside it carry the meaning.
import { View } from 'react-native';
import { ICON_STROKE, radius, size as sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function Icon({ glyph: Glyph, tone = 'secondary', size = sizes.icon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={ICON_STROKE} />
    </View>
  );
}

/** The icon in a tinted circle. */
export function IconCircle({ glyph, tone = 'primary', size = 44 }) {
  const { tints } = useTheme();
  const circle = { width: size, height: size, borderRadius: radius.round, backgroundColor: tints[tone] };
  return (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon glyph={glyph} tone={tone} size={size / 2} />
    </View>
  );
}
