// What was typed in each member's form and not yet sent. It outlives a lapsed session, but not a sign-out.
import { createSavedStore } from '../../../shared/services/savedStore';
import { useSessionStore } from '../../../shared/services/session/sessionStore';

const useEditStore = createSavedStore('contactEdits', {});

useSessionStore.subscribe((now, before) => {
  if (before.holderId && now.holderId !== before.holderId) useEditStore.setState({}, true);
});

const keyOf = (memberId) => `${useSessionStore.getState().holderId} ${memberId}`;

export const keptEdits = (memberId) => useEditStore.getState()[keyOf(memberId)] ?? {};
export const keepEdits = (memberId, edits) => useEditStore.setState({ [keyOf(memberId)]: edits });
export const forgetEdits = (memberId) => keepEdits(memberId, undefined);
