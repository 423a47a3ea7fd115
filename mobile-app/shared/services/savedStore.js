// Zustand stores that outlive a restart.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loaders = [];

/** Registers something to read from the phone before the first screen shows. It replaces what is in memory. */
export const loadAtStartUp = (load) => loaders.push(load);

export const loadSavedStores = () => Promise.all(loaders.map((load) => load()));

/** `options` are those of zustand's `persist`. A store that cannot be read starts from `initial`. */
export function createSavedStore(name, initial, options) {
  let loaded = false;
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // A write before the read would replace what was stored with the initial state.
    setItem: (key, value) => (loaded ? AsyncStorage.setItem(key, value) : undefined),
  };
  const useStore = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (stored) => ({ ...initial, ...stored }),
      ...options,
    }),
  );
  loadAtStartUp(async () => {
    loaded = false;
    await useStore.persist.rehydrate();
    loaded = true;
  });
  return useStore;
}
