// Starts the whole app as a phone would, from nothing but what is in storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { useConnectionStore } from '../shared/services/connectionStore';
import { queryClient } from '../shared/services/queryCache';
import { beginSession } from '../shared/services/session/lifecycle';
import { useSessionStore } from '../shared/services/session/sessionStore';
import { phone } from './phone';
import { failWith, issueTokens } from './standIn';

/** Gives the user, who can `press` and `type`. With `signedIn`, they sign in at once, and land on `at`. */
export async function launchApp({ signedIn = true, at, params } = {}) {
  queryClient.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  render(<App />);
  await screen.findAllByRole('heading');
  if (signedIn) await signInAt(at, params);
  return userEvent.setup();
}

export async function signInAt(name, params) {
  if (name) useSessionStore.setState({ place: { name, params } });
  await act(() => beginSession(issueTokens()));
}

/** Ends the app, once its replies are saved, and starts it again. `meanwhile` runs in between. */
export async function restartApp(meanwhile) {
  const replies = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state, meta }) => Boolean(state.data) && meta?.saved !== false });
  if (replies.length > 0) {
    await waitFor(async () => {
      const saved = JSON.parse(await AsyncStorage.getItem('replies')).clientState.queries;
      expect(saved).toHaveLength(replies.length);
    });
  }
  screen.unmount();
  await meanwhile?.();
  return launchApp({ signedIn: false });
}

export async function setOffline(offline = true) {
  failWith(offline ? 'timeout' : null);
  await act(async () => phone.reportNetwork(!offline));
  await waitFor(() => expect(useConnectionStore.getState().online).toBe(!offline));
}
