import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Has what the phone draws itself (dialogs, the keyboard, the ground behind screens) follow the chosen theme. */
export function showNativeTheme(choice, { colors }) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(colors.background);
}
