// The household's cards on the phone, so that one opens at a clinic with no signal.
import { isSavedCardUsable } from '@beneficiary/rules';
import { createSavedStore } from '../../../shared/services/savedStore';
import { useSessionStore } from '../../../shared/services/session/sessionStore';

const NO_CARDS = { holderId: null, cards: [], cardCachedAt: null };

const useCardStore = createSavedStore('cards', NO_CARDS);

useSessionStore.subscribe((now, before) => {
  if (before.holderId && now.holderId !== before.holderId) useCardStore.setState(NO_CARDS);
});

export function saveCards({ holderId, members }) {
  // A reply that arrives after its holder signed out is not kept.
  if (holderId !== useSessionStore.getState().holderId) return;
  const cards = members.map(({ id, role, fullName, beneficiaryNumber, cardValidUntil, cardQrPayload }) => ({
    id,
    role,
    fullName,
    beneficiaryNumber,
    cardValidUntil,
    cardQrPayload,
  }));
  useCardStore.setState({ holderId, cards, cardCachedAt: new Date().toISOString() });
}

/** The cards that may be shown now. `tooOld` says that there are some, saved too long ago. */
export function useSavedCards() {
  const { holderId, cards, cardCachedAt } = useCardStore();
  const theirs = useSessionStore((session) => Boolean(holderId) && session.holderId === holderId);
  const usable = theirs && isSavedCardUsable(Date.parse(cardCachedAt), Date.now());
  return { cards: usable ? cards : NO_CARDS.cards, cardCachedAt, tooOld: theirs && !usable };
}
