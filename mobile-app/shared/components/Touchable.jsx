// Whatever can be tapped. It shrinks a little while pressed, or dims where motion is reduced.
import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { size } from '../constants/theme';
import { noteActivity } from '../services/session/lifecycle';
import { isStrayTap } from './strayTaps';

export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  // A control that has taken another name is another control.
  const control = `${useId()} ${props['aria-label']}`;

  function press(event) {
    // A press by screen reader or keyboard is activity too, and ActivityWatcher sees only touches.
    noteActivity();
    if (!isStrayTap(control, event?.nativeEvent)) onPress(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  shrunk: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.7 },
});
