// `primary` is a screen's one main action; `secondary`, `plain` and `danger` are the rest.
import { ActivityIndicator } from 'react-native';
import { radius, space } from '../constants/theme';
import { pickStyles, themedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onPrimary', secondary: 'primary', plain: 'primary', danger: 'error' };

export function Button({
  label,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = disabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[pickStyles(styles, 'button', variant, { disabled: disabled && variant !== 'plain' }), style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button that shows only its icon; `label` is what a screen reader says. */
export function IconButton({ label, icon, tone = 'text', ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.round} {...props}>
      <Icon glyph={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: tints.primary },
  plain: { minHeight: 48, paddingHorizontal: space.sm },
  danger: { backgroundColor: tints.error },
  disabled: { backgroundColor: tints.secondary },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
