import * as SecureStore from 'expo-secure-store';

const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, THIS_PHONE_ONLY);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, THIS_PHONE_ONLY);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, THIS_PHONE_ONLY);
