// One choice among several, as a row.
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { pickStyles, themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionRow({ option, selected, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={pickStyles(styles, 'row', { selected })}
      onPress={onPress}
    >
      <View style={styles.words}>
        <Text variant={selected ? 'strong' : 'body'}>{option.label}</Text>
        {Boolean(option.detail) && (
          <Text variant="small" tone="secondary">
            {option.detail}
          </Text>
        )}
        {children}
      </View>
      {selected && <Icon glyph={Check} tone="primary" />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: 12, borderRadius: radius.sm },
  selected: { backgroundColor: tints.primary },
  words: { flex: 1 },
}));
