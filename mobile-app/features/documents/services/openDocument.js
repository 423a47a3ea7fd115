import { api } from '../../../shared/services/apiClient';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { handOver } from './handOver';

/** Downloads a sent request's file and opens it, unless its session has ended meanwhile. */
export async function openDocument(file) {
  const { signInCount } = useSessionStore.getState();
  const bytes = await api.downloadDocument(file.refundId, file.id);
  const session = useSessionStore.getState();
  if (session.tokens && session.signInCount === signInCount) await handOver(bytes, file);
}
