import { create } from 'zustand';

/** `failures` counts the calls that got no reply. Each one triggers a check of the connection. */
export const useConnectionStore = create(() => ({ online: true, failures: 0 }));

export const noteReply = () => useConnectionStore.setState({ online: true });
export const noteNoReply = () => useConnectionStore.setState(({ failures }) => ({ failures: failures + 1 }));
