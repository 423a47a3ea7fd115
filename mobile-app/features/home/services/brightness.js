import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

let lastChange = Promise.resolve();
let usersLevel = null;

// One change at a time, or leaving quickly could restore the brightness before it is raised. Failures are ignored.
function enqueue(change) {
  lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
}

export const raiseBrightness = () =>
  enqueue(async () => {
    usersLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  enqueue(async () => {
    if (usersLevel === null) return;
    // Android goes back to following the system, automatic brightness included. iOS has only the level.
    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(usersLevel));
    usersLevel = null;
  });
