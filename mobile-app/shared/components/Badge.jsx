// A short state in a tinted pill. The word carries the meaning; the colour only repeats it.
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'secondary', icon, style }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }, style]}>
      {icon && <Icon glyph={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
