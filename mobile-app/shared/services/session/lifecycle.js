// A session's life on the phone: begun, renewed by the user's activity, lapsed, ended.
import { TOKEN_RENEWAL_AGE_SECONDS } from '@beneficiary/rules';
import { jwtDecode } from 'jwt-decode';
import { AppState } from 'react-native';
import { api } from '../apiClient';
import { useConnectionStore } from '../connectionStore';
import { lapseSession, openSavedData, showSignIn, useSessionStore } from './sessionStore';
import { forgetTokens, readTokens, storeTokens } from './tokenVault';

/** Times the tokens on the phone's own clock, which may differ from the server's. */
function describe({ accessToken, refreshToken }) {
  const { sub, iat, exp } = jwtDecode(accessToken);
  const receivedAt = Date.now();
  return { accessToken, refreshToken, holderId: sub, receivedAt, lapsesAt: receivedAt + (exp - iat) * 1000 };
}

export async function beginSession(reply) {
  const tokens = describe(reply);
  await storeTokens(tokens);
  useSessionStore.setState(({ holderId, place, signInCount }) => ({
    mode: 'signedIn',
    tokens,
    holderId: tokens.holderId,
    signInCount: signInCount + 1,
    notice: null,
    // A different holder must not land on the previous holder's screen.
    place: holderId && holderId !== tokens.holderId ? null : place,
  }));
}

export async function restoreSession() {
  const tokens = await readTokens();
  if (!tokens) return;
  // Tokens without their holder are left from before a reinstall, which clears everything but the keychain.
  if (tokens.holderId !== useSessionStore.getState().holderId) await forgetTokens();
  else if (Date.now() >= tokens.lapsesAt)
    await forgetTokens().then(() => useSessionStore.setState({ notice: 'lapsed' }));
  else useSessionStore.setState({ mode: 'signedIn', tokens });
}

let renewing = false;

async function renew(old) {
  renewing = true;
  try {
    const tokens = describe(await api.refreshSession(old.refreshToken));
    if (useSessionStore.getState().tokens !== old) return;
    useSessionStore.setState({ tokens });
    await storeTokens(tokens);
  } catch {
    // A 401 has already ended the session. After anything else, the next activity tries again.
  } finally {
    renewing = false;
  }
}

/** How long until idleness returns the user to Sign-in; Infinity when nothing of theirs is open. */
function timeLeftMs() {
  const { mode, tokens, unlockedUntil } = useSessionStore.getState();
  return (mode === 'saved' ? unlockedUntil : (tokens?.lapsesAt ?? Infinity)) - Date.now();
}

const returnToSignIn = () => (useSessionStore.getState().tokens ? lapseSession() : showSignIn());

/** Called for each touch, key and step of an upload. Nothing else keeps a session alive. */
export function noteActivity() {
  const { mode, tokens } = useSessionStore.getState();
  const due = tokens && Date.now() - tokens.receivedAt > TOKEN_RENEWAL_AGE_SECONDS * 1000;
  if (timeLeftMs() <= 0) returnToSignIn();
  else if (mode === 'saved') openSavedData();
  else if (due && !renewing && useConnectionStore.getState().online) renew(tokens);
}

/** Returns to Sign-in when the token lapses, or the saved data has lain idle. Returns the function that stops it. */
export function watchSessionExpiry() {
  let timer;
  function schedule() {
    clearTimeout(timer);
    const left = timeLeftMs();
    if (left <= 0) returnToSignIn();
    else if (left < Infinity) timer = setTimeout(schedule, left);
  }
  const unsubscribe = useSessionStore.subscribe(schedule);
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', schedule);
  schedule();
  return () => {
    clearTimeout(timer);
    unsubscribe();
    foreground.remove();
  };
}

/** Forgets the holder at once. If the server cannot be told, the tokens are gone and its session lapses. */
export async function signOut() {
  const { tokens } = useSessionStore.getState();
  useSessionStore.setState({ mode: 'signedOut', tokens: null, holderId: null, place: null, notice: null });
  await forgetTokens();
  if (tokens) await api.deleteSession(tokens.accessToken).catch(() => {});
}
