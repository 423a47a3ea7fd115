// A category's row of the Limits table. With `onPress` it is named and opens; without, it heads its own screen.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useUsageWords } from '../hooks/useUsageWords';
import { STATUS_TONES, summarizeUsage } from '../services/usageSummary';
import { Measure } from './Measure';

const BADGED = ['nearly_used', 'used_up', 'not_covered'];

export function CategoryCard({ usage, tariff, onPress }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const summary = summarizeUsage(usage);
  const { remarks, sentence } = useUsageWords(usage, summary, tariff);
  const { measures, status, closed, hasFigures } = summary;
  const badge = BADGED.includes(status) && (
    <Badge label={t(`limits.status.${status}`)} tone={STATUS_TONES[status]} />
  );

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={sentence}
      style={styles.card}
      onPress={onPress}
    >
      {onPress ? (
        <View style={styles.head}>
          <View style={styles.names}>
            <Text variant="subheading" style={styles.name}>
              {usage.category}
            </Text>
            {badge}
          </View>
          <Icon glyph={ChevronRight} size={20} />
        </View>
      ) : (
        badge && <View style={styles.badge}>{badge}</View>
      )}
      {hasFigures && (
        <View style={stacked ? styles.stack : styles.columns}>
          {measures.map((measure) => (
            <Measure
              key={measure.kind}
              measure={measure}
              closed={closed}
              style={!stacked && styles[measure.kind]}
            />
          ))}
        </View>
      )}
      {remarks.length > 0 && (
        <Text variant="small" tone="secondary">
          {remarks.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  badge: { flexDirection: 'row' },
  stack: { gap: space.md },
  columns: { flexDirection: 'row', gap: space.lg },
  money: { flex: 4 },
  quantity: { flex: 3 },
});
