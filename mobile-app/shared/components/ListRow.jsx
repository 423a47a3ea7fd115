// Rows of a list: an icon, a title with lines below it, and something at the end.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { space } from '../constants/theme';
import { useLargeText } from '../hooks/useLargeText';
import { themedStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({ icon, tone, title, subtitle, trailing, children, ...props }) {
  const styles = useStyles();
  const stacked = useLargeText();
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...props}>
      {icon && !stacked && <IconCircle glyph={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
        {children}
        {stacked && trailing && <View style={styles.below}>{trailing}</View>}
      </View>
      {!stacked && trailing && <View style={styles.trailing}>{trailing}</View>}
      {props.onPress && !trailing && <Icon glyph={ChevronRight} size={20} />}
    </Row>
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: space.xs },
  below: { alignItems: 'flex-start', gap: space.xs },
  divider: { height: 1, marginHorizontal: space.md, backgroundColor: colors.border },
}));
