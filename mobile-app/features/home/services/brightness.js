import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

let lastChange = Promise.resolve();
let restore = null;

// One change at a time, or leaving quickly could restore the brightness before it is raised. Failures are ignored.
function enqueue(change) {
  lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
}

async function wayToRestore() {
  // Android goes back to following the system. Its level is not read, since that can fail under automatic brightness.
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const usersLevel = await getBrightnessAsync();
  return () => setBrightnessAsync(usersLevel);
}

export const raiseBrightness = () =>
  enqueue(async () => {
    restore ??= await wayToRestore();
    await setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  enqueue(async () => {
    await restore?.();
    restore = null;
  });
