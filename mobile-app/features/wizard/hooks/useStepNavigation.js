import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { buzzSuccess } from '../../../shared/services/device/haptics';
import { markDraft } from '../../drafts';
import { stepBefore } from '../services/steps';

/** Back, the system's too, goes one step back. `close` leaves at once, and a sent request opens in its detail. */
export function useStepNavigation({ id, step, locked, sent }) {
  const navigation = useNavigation();
  const leaving = useRef(false);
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
    navigation.popTo('RefundDetail', { id });
  }, [id, sent, navigation]);

  return { back, close };
}
