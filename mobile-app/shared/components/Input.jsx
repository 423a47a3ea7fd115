// The place to type in, inside any field's box. `style` sizes it, and other props go to the TextInput.
import { useId } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { type } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { noteActivity } from '../services/session/lifecycle';
import { isStrayTap } from './strayTaps';

// The system may have focused the input at the tap's start, and a browser would at a finger's end.
function keepUnfocused(event) {
  event.preventDefault();
  Keyboard.dismiss();
}

export function Input({ onChangeText, style, textStyle, ...props }) {
  const { colors, dark } = useTheme();
  const control = useId();
  return (
    // A stray tap is taken from the input. It ends without a release when the input selects its text.
    <View
      style={[styles.frame, style]}
      onStartShouldSetResponderCapture={({ nativeEvent }) => isStrayTap(control, nativeEvent)}
      onResponderTerminationRequest={() => false}
      onResponderRelease={keepUnfocused}
      onResponderTerminate={Keyboard.dismiss}
    >
      <TextInput
        autoCorrect={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondary}
        style={[styles.input, { color: colors.text }, textStyle]}
        onChangeText={(text) => {
          // Typing keeps the session alive, and ActivityWatcher does not see the keyboard's touches.
          noteActivity();
          onChangeText(text);
        }}
        {...props}
      />
    </View>
  );
}

const { fontSize } = type.body;
const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', width: 0, minHeight: 50 },
  // The box shows the focus, so the browser's own ring is not needed.
  input: { flex: 1, minWidth: 0, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});
