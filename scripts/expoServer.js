// How Expo's server starts, given what the demo printed as it started.
import { EXPO_ENV } from './run.js';

/** Null when this computer has no address on a local network. */
export function forPhone(welcome) {
  const url = /network can open it at (\S+)/.exec(welcome)?.[1];
  if (!url) return null;
  // On an iPhone, Expo Go opens a project only if the server is signed in to its account, which offline mode prevents.
  const { EXPO_OFFLINE: _offline, ...online } = EXPO_ENV;
  return {
    args: ['--go'],
    env: { ...online, EXPO_PUBLIC_BACKEND_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname },
  };
}

export const forBrowser = (welcome) => ({
  args: ['--localhost'],
  env: { ...EXPO_ENV, DEMO_URL: /ready at (\S+)/.exec(welcome)[1] },
});
