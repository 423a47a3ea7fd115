// Counts any touch below it as the user's activity, without taking the touch.
import { StyleSheet, View } from 'react-native';
import { noteActivity } from '../services/session/lifecycle';

function watch() {
  noteActivity();
  return false;
}

export function ActivityWatcher({ children }) {
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={watch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
