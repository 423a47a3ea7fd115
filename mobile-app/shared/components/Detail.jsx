// A label above its value, for values too long to stand beside it. A screen reader reads the two as one.
import { View } from 'react-native';
import { Text } from './Text';

export function Detail({ label, value, tone }) {
  return (
    <View accessible>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text tone={tone}>{value}</Text>
    </View>
  );
}
