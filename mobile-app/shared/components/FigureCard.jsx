// A card that leads with one amount, and a bar of its share of another.
import { View } from 'react-native';
import { space } from '../constants/theme';
import { useFormat } from '../hooks/useFormat';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function FigureCard({ label, cents, ofCents, children }) {
  const format = useFormat();
  return (
    <Card role="group" aria-label={label} style={{ gap: 12 }}>
      <View accessible style={{ gap: space.xs }}>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="title" tone={cents > 0 ? 'primary' : 'text'}>
          {format.money(cents)}
        </Text>
      </View>
      <ProgressBar done={cents / ofCents} />
      {children}
    </Card>
  );
}
