import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

let lastChange = Promise.resolve();
let usersLevel = null;

// One change at a time, or a quick way out could be overtaken by the way in. The card shows even if one fails.
function inTurn(change) {
  lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
}

export const raiseBrightness = () =>
  inTurn(async () => {
    usersLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  inTurn(async () => {
    if (usersLevel === null) return;
    // Android goes back to following the system, automatic brightness included. iOS has only the level.
    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(usersLevel));
    usersLevel = null;
  });
