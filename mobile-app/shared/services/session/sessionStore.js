import { SESSION_IDLE_SECONDS } from '@beneficiary/rules';
import { createSavedStore } from '../savedStore';
import { forgetTokens } from './tokenVault';

/**
 * - `mode`: `signedOut` (Sign-in shows), `visitor`, `signedIn`, or `saved` (reading what the phone kept).
 * - `holderId`: whose data the phone holds. It outlives a lapsed session, but not a sign-out.
 * - `place`: the screen, as `{ name, params }`, to come back to after a sign-in or a restart.
 * - `unlockedUntil`: in the `saved` mode, when the saved data locks again unless the user is active.
 * - `lastCard`: the card last shown full screen, as `{ id, isOpen }`. It outlives a lapsed session.
 * - `notice`: why Sign-in is showing.
 */
export const useSessionStore = createSavedStore(
  'session',
  {
    mode: 'signedOut',
    holderId: null,
    place: null,
    lastCard: null,
    notice: null,
    tokens: null,
    unlockedUntil: null,
    signInCount: 0,
  },
  { partialize: ({ holderId, place }) => ({ holderId, place }) },
);

/** Clears the tokens only: saved cards, lists and drafts stay. */
export function lapseSession() {
  if (!useSessionStore.getState().tokens) return;
  useSessionStore.setState({ mode: 'signedOut', tokens: null, notice: 'lapsed' });
  forgetTokens();
}

export const showSignIn = (notice = null) => useSessionStore.setState({ mode: 'signedOut', notice });
export const continueAsVisitor = () => useSessionStore.setState({ mode: 'visitor', notice: null });
export const openSavedData = () =>
  useSessionStore.setState({
    mode: 'saved',
    notice: null,
    unlockedUntil: Date.now() + SESSION_IDLE_SECONDS * 1000,
  });
export const rememberPlace = (place) => useSessionStore.setState({ place });
export const rememberCard = (lastCard) => useSessionStore.setState({ lastCard });
