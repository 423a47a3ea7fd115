import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { buzzSuccess } from '../../../shared/services/device/haptics';
import { markDraft, useDraftField } from '../../drafts';
import { nextInPile } from '../services/pile';
import { stepBefore } from '../services/steps';

/**
 * Back, the system's too, goes one step back, and `close` leaves at once. A sent request leads to the next draft of
 * its pile, or else opens in its detail.
 */
export function useStepNavigation({ id, step, locked, sent }) {
  const navigation = useNavigation();
  const leaving = useRef(false);
  // Kept, since the draft is gone once it is sent.
  const pile = useRef(null);
  pile.current = useDraftField(id, 'pile') ?? pile.current;
  const earlier = !locked && stepBefore(step);

  function close() {
    leaving.current = true;
    navigation.goBack();
  }
  const back = () => (earlier ? markDraft(id, { step: earlier }) : close());
  usePreventRemove(Boolean(earlier), ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : back(),
  );

  useEffect(() => {
    if (!sent || leaving.current) return;
    leaving.current = true;
    buzzSuccess();
    const next = nextInPile(pile.current);
    if (next) navigation.setParams({ draftId: next.id, followsSent: true });
    else navigation.popTo('RefundDetail', { id });
  }, [id, sent, navigation]);

  const skipTo = (draftId) => navigation.setParams({ draftId, followsSent: undefined });
  return { back, close, skipTo };
}
