// Sign-in with the mobile key. The link back decides the outcome: the browser's own report is not reliable.
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { create } from 'zustand';
import { api } from '../../../shared/services/apiClient';
import { isTemporary } from '../../../shared/services/apiError';
import { BACKEND_URL, isBackendUrlUsable } from '../../../shared/services/backendUrl';
import { deleteSecret, readSecret, writeSecret } from '../../../shared/services/device/secureStore';
import { beginSession, signOut } from '../../../shared/services/session/lifecycle';
import { showSignIn, useSessionStore } from '../../../shared/services/session/sessionStore';
import { openKeyPages } from './keyBrowser';
import { makeProofKey } from './pkce';

const VERIFIER_KEY = 'codeVerifier';
const returnLink = () => createURL('sign-in');

export const useSignInProgress = create(() => ({ inBrowser: false, redeeming: false }));

async function showFailure(error) {
  if (error.code !== 'not_a_holder') return showSignIn(isTemporary(error) ? 'unavailable' : 'failed');
  if (!useSessionStore.getState().holderId) return showSignIn('not_a_holder');
  // Someone who has left the scheme must not keep showing its cards.
  await signOut();
  return showSignIn('no_longer_a_holder');
}

async function redeem(query) {
  const codeVerifier = await readSecret(VERIFIER_KEY);
  // No sign-in is under way: this link is old, or someone else's.
  if (!codeVerifier) return;
  await deleteSecret(VERIFIER_KEY);
  const code = query.get('code');
  if (code) await beginSession(await api.createSession({ code, codeVerifier }));
  else showSignIn(query.get('error') === 'cancelled' ? 'cancelled' : 'failed');
}

async function followLink(url) {
  // The library keeps the last link, which a rebuilt screen would follow again with a later sign-in's verifier.
  clearInitialURL();
  const [address, query] = url?.split('#')[0].split('?') ?? [];
  // Android reports the same link twice, to the browser session and to the app.
  if (address !== returnLink() || !query || useSignInProgress.getState().redeeming) return;
  useSignInProgress.setState({ redeeming: true });
  await redeem(new URLSearchParams(query)).catch(showFailure);
  useSignInProgress.setState({ redeeming: false });
}

export async function signIn() {
  if (!isBackendUrlUsable()) return showSignIn('insecure_backend');
  useSignInProgress.setState({ inBrowser: true });
  try {
    const { codeVerifier, codeChallenge } = await makeProofKey();
    // Stored first, since the phone may end the app while the browser is open.
    await writeSecret(VERIFIER_KEY, codeVerifier);
    const returnTo = returnLink();
    const query = new URLSearchParams({ codeChallenge, returnTo });
    const link = await openKeyPages(`${BACKEND_URL}/api/auth/start?${query}`, returnTo);
    if (link) return await followLink(link);
    // The verifier stays, so a link that arrives after this still signs the user in.
    const answered = useSignInProgress.getState().redeeming || !(await readSecret(VERIFIER_KEY));
    if (!answered && !useSessionStore.getState().tokens) showSignIn('cancelled');
  } catch {
    showSignIn('failed');
  } finally {
    useSignInProgress.setState({ inBrowser: false });
  }
}

/** Follows the link that started the app, and any later one. Returns the function that stops it. */
export function listenForSignInLinks() {
  useSignInProgress.setState(useSignInProgress.getInitialState());
  // Not `getInitialURL`: an app that Android ended behind the browser is restored first, and then given the link.
  followLink(getLinkingURL());
  const listener = addEventListener('url', ({ url }) => followLink(url));
  return () => listener.remove();
}
