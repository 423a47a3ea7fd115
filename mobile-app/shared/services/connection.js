// The system's network status is often wrong, so it only triggers a check: online means that the backend answers.
import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { api } from './apiClient';
import { useConnectionStore } from './connectionStore';
import { noteServerHealth } from './schemeStore';

const RECHECK_WHILE_OFFLINE_MS = 4_000;

async function backendAnswers() {
  try {
    noteServerHealth(await api.getHealth());
    return true;
  } catch (error) {
    return error.status !== 0;
  }
}

/** Keeps the connection store and React Query up to date. Returns the function that stops it. */
export function watchConnection() {
  let checking = false;
  let stopped = false;
  let recheck;
  let lastReport;

  async function check() {
    if (checking) return;
    checking = true;
    clearTimeout(recheck);
    const online = await backendAnswers();
    checking = false;
    if (stopped) return;
    useConnectionStore.setState({ online });
    if (!online) recheck = setTimeout(check, RECHECK_WHILE_OFFLINE_MS);
  }

  // Android repeats its report whenever the signal's strength or speed changes.
  function checkIfChanged({ type, isConnected, isInternetReachable }) {
    const report = [type, isConnected, isInternetReachable].join();
    if (report !== lastReport) check();
    lastReport = report;
  }

  // Replaces React Query's own listener, which would trust the browser's status.
  onlineManager.setEventListener(() => undefined);
  const unsubscribe = useConnectionStore.subscribe((now, before) => {
    onlineManager.setOnline(now.online);
    if (now.failures > before.failures) check();
  });
  const listeners = [
    addNetworkStateListener(checkIfChanged),
    AppState.addEventListener('change', (state) => state === 'active' && check()),
  ];
  check();

  return () => {
    stopped = true;
    clearTimeout(recheck);
    unsubscribe();
    listeners.forEach((listener) => listener.remove());
  };
}
