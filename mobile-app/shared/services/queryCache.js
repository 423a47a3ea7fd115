// What the server said, kept on the phone for the holder who asked, so that screens open at once and offline.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { isTemporary } from './apiError';
import { readRows, removeRows, writeRows } from './queryCacheRows';
import { upgradeFirstFormat } from './queryCacheUpgrade';
import { useSessionStore } from './session/sessionStore';

const FRESH_MS = 5_000;
/** Raise it when a reply's shape changes, and upgrade what the releases before saved. */
const CACHE_FORMAT = 2;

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

const buster = (format = CACHE_FORMAT) => `${format}:${useSessionStore.getState().holderId}`;

async function readUpgraded() {
  const saved = await readRows();
  if (saved?.buster !== buster(1)) return saved;
  const queries = upgradeFirstFormat(saved.clientState.queries);
  return { ...saved, buster: buster(), clientState: { mutations: [], queries } };
}

/** A cache that is unreadable, or another holder's, is discarded, and filled again from the server. */
export const restoreQueryCache = () =>
  persistQueryClientRestore({
    queryClient,
    persister: { restoreClient: readUpgraded, removeClient: removeRows },
    maxAge: Infinity,
    buster: buster(),
  }).catch(() => {});

/** Saves each change, and forgets everything when the holder changes. Returns the function that stops it. */
export function keepQueryCache() {
  let saving = true;
  const stopSaving = persistQueryClientSubscribe({
    queryClient,
    // It saves at most once a second, and one save at a time, so one may still be waiting when this stops.
    persister: createAsyncStoragePersister({
      storage: { setItem: (_key, saved) => saving && writeRows(saved) },
      serialize: (saved) => saved,
    }),
    get buster() {
      return buster();
    },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => Boolean(state.data) && meta?.saved !== false,
    },
  });
  const stopWatchingHolder = useSessionStore.subscribe((now, before) => {
    if (now.holderId === before.holderId) return;
    queryClient.clear();
    removeRows();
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
