// What the server said, kept on the phone for the holder who asked, so that screens open at once and offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { isTemporary } from './apiError';
import { useSessionStore } from './session/sessionStore';

const KEY = 'replies';
const FRESH_MS = 5_000;
// Android reads at most 2 MB under one storage key.
const SAVED_PAGES = 5;
/** Raise it when a reply's shape changes: the saved cache is then fetched anew. */
const CACHE_FORMAT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && isTemporary(error),
    },
    // By default a change made offline waits and is sent later, unseen.
    mutations: { networkMode: 'always' },
  },
});

const firstPages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;

// A failed refresh leaves the last good data, which is worth keeping; its error is not.
const asLastSuccess = ({ queryKey, queryHash, queryType, state }) => ({
  queryKey,
  queryHash,
  queryType,
  state: { ...state, data: firstPages(state.data), status: 'success', error: null, fetchFailureReason: null },
});

const serialize = (saved) =>
  JSON.stringify({
    ...saved,
    clientState: { mutations: [], queries: saved.clientState.queries.map(asLastSuccess) },
  });

const persistenceIn = (storage) => ({
  queryClient,
  persister: createAsyncStoragePersister({ storage, key: KEY, serialize }),
  maxAge: Infinity,
  get buster() {
    return `${CACHE_FORMAT}:${useSessionStore.getState().holderId}`;
  },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => Boolean(state.data) && meta?.saved !== false,
  },
});

/** An unreadable cache is discarded, and filled again from the server. */
export const restoreQueryCache = () => persistQueryClientRestore(persistenceIn(AsyncStorage)).catch(() => {});

/** Saves each change, and forgets everything when the holder changes. Returns the function that stops it. */
export function keepQueryCache() {
  let saving = true;
  // Saves are throttled, so one may still be waiting when this stops.
  const storage = { setItem: (key, value) => saving && AsyncStorage.setItem(key, value) };
  const stopSaving = persistQueryClientSubscribe(persistenceIn(storage));
  const stopWatchingHolder = useSessionStore.subscribe((now, before) => {
    if (now.holderId === before.holderId) return;
    queryClient.clear();
    AsyncStorage.removeItem(KEY);
  });
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    saving = false;
    stopSaving();
    stopWatchingHolder();
    foreground.remove();
  };
}
