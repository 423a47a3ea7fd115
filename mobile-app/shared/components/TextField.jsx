// A labelled text input. `error` is the message to show; other props go to the TextInput.
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { type } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { noteActivity } from '../services/session/lifecycle';
import { FieldFrame, useInputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export function TextField({ label, hint, error, icon, unit, onChangeText, onFocus, onBlur, ...props }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ error, active: focused });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={box}>
        {icon && <Icon glyph={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondary}
          style={[styles.input, { color: colors.text }]}
          onChangeText={(text) => {
            // Typing keeps the session alive, and ActivityWatcher does not see the keyboard's touches.
            noteActivity();
            onChangeText(text);
          }}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {unit && (
          <Text tone="secondary" aria-hidden>
            {unit}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

/** Holds an amount as typed; the rules turn it into cents. */
export function AmountField(props) {
  return <TextField inputMode="decimal" unit="€" maxLength={20} {...props} />;
}

export function SearchField(props) {
  return <TextField icon={Search} enterKeyHint="search" autoCapitalize="none" maxLength={100} {...props} />;
}

const { fontSize } = type.body;
const styles = StyleSheet.create({
  // The box shows the focus, so the browser's own ring is not needed.
  input: { flex: 1, minWidth: 0, minHeight: 50, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});
