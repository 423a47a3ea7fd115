import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Asks for the phone's own unlock, where it has one. Resolves to whether the user may go on. */
export async function passPhoneLock(promptMessage, cancelLabel) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  return (await authenticateAsync({ promptMessage, cancelLabel })).success;
}
