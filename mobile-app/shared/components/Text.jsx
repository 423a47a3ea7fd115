// All text. `variant` names a type token and `tone` a colour token; `level` makes it a heading.
import { Text as NativeText } from 'react-native';
import { MAX_TEXT_GROWTH, type } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function Text({ variant = 'body', tone = 'text', centered, level, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MAX_TEXT_GROWTH[variant]}
      style={[type[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
