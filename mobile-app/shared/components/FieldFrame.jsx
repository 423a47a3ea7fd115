// A field's label above it, and its error, or else its hint, below. The error is spoken when it appears.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon glyph={CircleAlert} tone="error" size={18} />
          <Text variant="small" tone="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        Boolean(hint) && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** The bordered box that every kind of input sits in. */
export function useInputBox({ error, active }) {
  const { colors } = useTheme();
  const restingBorder = active ? colors.primary : colors.inputBorder;
  return [styles.box, { backgroundColor: colors.surface, borderColor: error ? colors.error : restingBorder }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 54,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 2,
  },
});
