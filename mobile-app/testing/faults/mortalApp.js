// The app's own drafts, sending and HTTP client, on a phone that can end it at any moment. Each start loads the
// modules anew, so only what was stored comes through.
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import * as phoneFiles from '../phoneFiles';

const NEVER = new Promise(() => {});

/** React Native's FormData reads a `{ uri, name, type }` part from disk. */
globalThis.FormData = class extends FormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([phoneFiles.disk.files.get(uri)], { type }), name);
  }
};

/** `storage` is a Map. `faultFor('write')` may end the app before or after a write to it. */
export async function startApp({ url, storage, faultFor }) {
  const app = { alive: true };
  const killed = new Promise((resolve) => {
    app.kill = () => resolve(void (app.alive = false));
  });
  app.untilKilled = (work) => Promise.race([work, killed]);

  const writing = (write) => async (key, value) => {
    const fault = app.alive && key.startsWith('draft') && faultFor('write');
    if (app.alive && fault !== 'killed before') write(key, value);
    if (fault) app.kill();
    return app.alive ? undefined : NEVER;
  };
  const phone = {
    '@react-native-async-storage/async-storage': {
      getAllKeys: async () => [...storage.keys()],
      getItem: async (key) => storage.get(key) ?? null,
      setItem: writing((key, value) => storage.set(key, value)),
      removeItem: writing((key) => storage.delete(key)),
    },
    '../../shared/services/backendUrl': { BACKEND_URL: url, isBackendUrlUsable: () => app.alive },
    axios,
    'expo-crypto': { randomUUID },
    'expo-document-picker': phoneFiles.documentPicker,
    'expo-file-system': phoneFiles.fileSystem,
    'expo-image-manipulator': phoneFiles.imageManipulator,
    'expo-image-picker': phoneFiles.imagePicker,
    'expo-intent-launcher': {},
    'expo-secure-store': { setItemAsync: async () => {}, deleteItemAsync: async () => {} },
    'expo-sharing': {},
    'react-native': {},
  };
  jest.resetModules();
  for (const [name, module] of Object.entries(phone)) jest.doMock(name, () => module);

  for (const service of ['attaching', 'drafts', 'draftStore', 'sending', 'startUp']) {
    Object.assign(app, require(`../../features/drafts/services/${service}`));
  }
  app.beginSession = require('../../shared/services/session/lifecycle').beginSession;
  await app.restoreDrafts();
  return app;
}
