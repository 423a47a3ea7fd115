// The head of a category's screen: its figures, and what they mean for the next refund.
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { STATUS_TONES, useCategoryWords } from '../hooks/useCategoryWords';
import { Measures } from './Measures';

export function CategorySummary({ category }) {
  const { measures, badge, outlook, sentence } = useCategoryWords(category);
  return (
    <Card accessible role="group" aria-label={[sentence, ...outlook].join(' ')} style={styles.card}>
      {badge && <Badge label={badge} tone={STATUS_TONES[category.cover.status]} style={styles.badge} />}
      <Measures large measures={measures} />
      {outlook.length > 0 && <Text variant="small">{outlook.join(' ')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, badge: { alignSelf: 'flex-start' } });
