// The parts of a phone that every screen test needs, behaving as their documentation says.
import { createHash, randomUUID } from 'node:crypto';
import { AppState } from 'react-native';

const listeners = { url: new Set(), network: new Set(), appState: new Set() };

function listen(kind, listener) {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
}
const tell = (kind, event) => [...listeners[kind]].forEach((listener) => listener(event));

export const phone = {
  keychain: new Map(),
  keychainFails: false,
  launchLink: null,
  openLink: (url) => tell('url', { url }),
  reportNetwork: (isConnected) => tell('network', { isConnected }),
  setAppState: (state) => tell('appState', state),
};

export function resetPhone() {
  Object.assign(phone, { keychain: new Map(), keychainFails: false, launchLink: null });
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
  getInitialURL: async () => phone.launchLink,
  addEventListener: (_event, listener) => listen('url', listener),
  openURL: jest.fn(async () => true),
};

export const network = { addNetworkStateListener: (listener) => listen('network', listener) };

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  randomUUID,
};
