// A category's row of the Limits table. The rows are a lazy list, so each draws its part of their one card.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radius, space } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { pickStyles, themedStyles } from '../../../shared/hooks/useTheme';
import { STATUS_TONES, useCategoryWords } from '../hooks/useCategoryWords';
import { Measures } from './Measures';

// Memoised, since the screen draws again whenever a refresh starts or ends.
export const CategoryRow = memo(function CategoryRow({ category, first, last }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const { measures, badge, remarks, sentence } = useCategoryWords(category);
  const { usage, cover, name } = category;
  const params = { beneficiaryId: usage.beneficiaryId, category: usage.category, year: String(usage.year) };

  return (
    <View style={pickStyles(styles, 'cell', { first, last })}>
      <Touchable aria-label={sentence} style={styles.row} onPress={() => goTo('LimitCategory', params)}>
        <View style={styles.head}>
          <View style={styles.names}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            {badge && <Badge label={badge} tone={STATUS_TONES[cover.status]} style={styles.badge} />}
          </View>
          <Icon glyph={ChevronRight} size={18} />
        </View>
        <Measures measures={measures} />
        {remarks.length > 0 && <Text variant="caption">{remarks.join('\n')}</Text>}
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  row: { justifyContent: 'center', gap: 2, paddingHorizontal: space.md, paddingVertical: 10 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  name: { flexShrink: 1 },
  badge: { paddingVertical: 2 },
}));
