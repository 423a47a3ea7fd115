// One choice among a few `{ value, label }` options. They wrap, so none hides off the screen's edge, unless
// `oneLine` has them scroll sideways on a phone, to leave the room to a list below.
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { radius, size, space } from '../constants/theme';
import { pickStyles, themedStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chips({ label, options, value, onChange, oneLine = false }) {
  const styles = useStyles();
  const scrolls = useWindowDimensions().width < size.contentWidth && oneLine;
  const chips = (
    <View role="radiogroup" aria-label={label} style={pickStyles(styles, 'group', { line: scrolls })}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.spoken ?? option.label}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={pickStyles(styles, 'chip', { selected })}>
              <Text variant="label" tone={selected ? 'onPrimary' : 'text'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.edgeToEdge}>
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  line: { flexWrap: 'nowrap', paddingHorizontal: space.md },
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.md },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
