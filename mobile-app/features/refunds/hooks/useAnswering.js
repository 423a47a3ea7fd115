import { buzzError, buzzSuccess } from '../../../shared/services/device/haptics';
import { sendDraft, useAnswer, useArrivalCheck } from '../../drafts';
import { useSaveRefund } from './useJustSent';

/** A request's saved answer, and `submit()`. */
export function useAnswering(refundId) {
  const answer = useAnswer(refundId);
  const saveRefund = useSaveRefund();
  useArrivalCheck(saveRefund);

  async function submit() {
    const refund = await sendDraft(answer.open());
    if (!refund) return buzzError();
    saveRefund(refund);
    buzzSuccess();
  }
  return { answer, submit };
}
