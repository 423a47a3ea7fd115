// The parts of a phone that every screen test needs, behaving as their libraries' native code does.
import { createHash, randomUUID } from 'node:crypto';
import { AppState, Platform } from 'react-native';

const listeners = { url: new Set(), network: new Set(), appState: new Set() };

function listen(kind, listener) {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
}
const tell = (kind, event) => [...listeners[kind]].forEach((listener) => listener(event));

export const USERS_BRIGHTNESS = 0.3;

/** `lastLink` is the latest link of this process. Android gives an app that it had ended no launch link, only this. */
export const phone = {
  openLink(url) {
    phone.lastLink = url;
    tell('url', { url });
  },
  reportNetwork: (isConnected) =>
    tell('network', { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected }),
  setAppState: (state) => tell('appState', state),
};

export function resetPhone() {
  Object.assign(phone, {
    keychain: new Map(),
    keychainFails: false,
    lastLink: null,
    brightness: USERS_BRIGHTNESS,
  });
  AppState.addEventListener.mockImplementation((event, listener) =>
    event === 'change' ? listen('appState', listener) : { remove() {} },
  );
}

export const secureStore = {
  async getItemAsync(key) {
    if (phone.keychainFails) throw new Error('Could not decrypt the value');
    return phone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const linking = {
  createURL: (path) => `beneficiary://${path}`,
  getInitialURL: async () => null,
  getLinkingURL: () => phone.lastLink,
  clearInitialURL: () => void (phone.lastLink = null),
  addEventListener: (_event, listener) => listen('url', listener),
  openURL: jest.fn(async () => true),
};

export const brightness = {
  async getBrightnessAsync() {
    // Under automatic brightness it reads a hidden setting, with no default for a phone that lacks it.
    if (Platform.OS === 'android') throw new Error('SettingNotFoundException: screen_auto_brightness_adj');
    return phone.brightness;
  },
  setBrightnessAsync: async (level) => void (phone.brightness = level),
  async restoreSystemBrightnessAsync() {
    if (Platform.OS === 'android') phone.brightness = USERS_BRIGHTNESS;
  },
};

export const network = { addNetworkStateListener: (listener) => listen('network', listener) };

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  randomUUID,
};
