// The box of a field whose value is picked, not typed.
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useInputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PickerButton({ label, shown, placeholder, error, icon, open, onPress }) {
  const box = useInputBox({ error, active: open });
  return (
    <Touchable
      aria-label={`${label}, ${shown ?? placeholder}`}
      aria-expanded={open}
      accessibilityHint={error}
      style={box}
      onPress={onPress}
    >
      <Text tone={shown ? 'text' : 'secondary'} style={styles.value}>
        {shown ?? placeholder}
      </Text>
      <Icon glyph={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.sm } });
