import { create } from 'zustand';

/** `unansweredCalls` only grows, and each rise triggers a check of the connection. */
export const useConnectionStore = create(() => ({ online: true, unansweredCalls: 0 }));

export const noteReply = () => useConnectionStore.setState({ online: true });
export const noteNoReply = () =>
  useConnectionStore.setState(({ unansweredCalls }) => ({ unansweredCalls: unansweredCalls + 1 }));
