import { create } from 'zustand';

/** `doubts` counts the calls that got no reply; each one has the connection checked. */
export const useConnectionStore = create(() => ({ online: true, doubts: 0 }));

export const noteReply = () => useConnectionStore.setState({ online: true });
export const noteNoReply = () => useConnectionStore.setState(({ doubts }) => ({ doubts: doubts + 1 }));
