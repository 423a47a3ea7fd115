// One choice among several, as a row. `marked` gives it a radio's ring, where rows might not look like choices.
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { pickStyles, themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionRow({ option, selected, marked, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={pickStyles(styles, 'row', { selected })}
      onPress={onPress}
    >
      {marked && <Icon glyph={selected ? CircleCheck : Circle} tone={selected ? 'primary' : 'inputBorder'} />}
      <View style={styles.words}>
        <Text variant={selected ? 'strong' : 'body'}>{option.label}</Text>
        {Boolean(option.detail) && (
          <Text variant="small" tone="secondary">
            {option.detail}
          </Text>
        )}
        {children}
      </View>
      {selected && !marked && <Icon glyph={Check} tone="primary" />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: 12, borderRadius: radius.sm },
  selected: { backgroundColor: tints.primary },
  words: { flex: 1 },
}));
