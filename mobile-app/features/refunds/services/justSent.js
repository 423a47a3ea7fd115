// The request that the server has just confirmed, so that its detail can say so once.
import { useEffect } from 'react';
import { create } from 'zustand';

const useJustSentStore = create(() => ({ id: null }));

export const noteJustSent = (id) => useJustSentStore.setState({ id });

/** True until the screen that asks is left. */
export function useJustSent(id) {
  useEffect(() => () => useJustSentStore.setState((sent) => (sent.id === id ? { id: null } : sent)), [id]);
  return useJustSentStore((sent) => sent.id === id);
}
