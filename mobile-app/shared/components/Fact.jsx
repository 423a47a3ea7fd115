// A label and its value, side by side while they fit. A screen reader reads the two as one.
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Text } from './Text';

export function Fact({ label, value, tone, variant = 'strong' }) {
  return (
    <View accessible style={styles.fact}>
      <Text tone="secondary" style={styles.part}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} style={styles.part}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  part: { flexShrink: 1, maxWidth: '100%' },
});
