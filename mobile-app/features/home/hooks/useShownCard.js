import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { rememberCard, useSessionStore } from '../../../shared/services/session/sessionStore';

/** Gives `[card, choose]`. It starts at the card asked for, else at the one last shown, as after a lapsed session. */
export function useShownCard(cards, askedId) {
  const [id, choose] = useState(() => askedId ?? useSessionStore.getState().lastCard?.id);
  useFocusEffect(
    useCallback(() => {
      rememberCard({ id, isOpen: true });
      return () => rememberCard({ id, isOpen: false });
    }, [id]),
  );
  return [cards.find((card) => card.id === id) ?? cards[0], choose];
}
