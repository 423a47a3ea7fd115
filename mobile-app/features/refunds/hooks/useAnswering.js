import { checkDocumentCount } from '@beneficiary/rules';
import { useState } from 'react';
import { ApiError } from '../../../shared/services/apiError';
import { buzzError, buzzSuccess } from '../../../shared/services/device/haptics';
import { useAnswer, useArrivalCheck } from '../../drafts';
import { useSaveRefund } from './useJustSent';

/** A request's saved answer, with `submit()` and the `error` of the last try, until its files change. */
export function useAnswering(refundId) {
  const answer = useAnswer(refundId);
  const saveRefund = useSaveRefund();
  const [failure, setFailure] = useState(null);
  const fileIds = answer.files.map(({ id }) => id).join();
  useArrivalCheck(saveRefund);

  async function submit() {
    setFailure(null);
    try {
      const code = checkDocumentCount(answer.files.length);
      if (code) throw new ApiError(422, { code, field: 'documents' });
      const refund = await answer.send();
      if (!refund) return;
      saveRefund(refund);
      buzzSuccess();
    } catch (error) {
      setFailure({ error, fileIds });
      buzzError();
    }
  }
  return { answer, submit, error: failure?.fileIds === fileIds ? failure.error : null };
}
