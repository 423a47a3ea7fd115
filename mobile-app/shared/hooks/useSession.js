import { useConnectionStore } from '../services/connectionStore';
import { useSessionStore } from '../services/session/sessionStore';

export const useSignedIn = () => useSessionStore((state) => state.mode === 'signedIn');

/** The holder whose data may be shown: signed in, or reading what the phone saved. Null for a visitor. */
export const useHolderId = () =>
  useSessionStore(({ mode, holderId }) => (mode === 'signedIn' || mode === 'saved' ? holderId : null));

export const useOnline = () => useConnectionStore((state) => state.online);

/** Whether a change can be sent now. Nothing is ever queued for later. */
export function useCanSend() {
  const online = useOnline();
  return useSignedIn() && online;
}
