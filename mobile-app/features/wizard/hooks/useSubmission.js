import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { buzzError } from '../../../shared/services/device/haptics';
import { draftOf, markDraft, sendDraft, useArrivalCheck } from '../../drafts';
import { HOUSEHOLD_KEY } from '../../household';
import { useSaveRefund } from '../../refunds';
import { faultsInRefusal, firstStepAtFault } from '../services/steps';

/** `refusal` is the last sending's failure. Its faults apply until the draft is next edited. */
export function useSubmission(id) {
  const client = useQueryClient();
  const saveRefund = useSaveRefund();
  const [refusal, setRefusal] = useState(null);
  useArrivalCheck(saveRefund);

  function showRefusal(error) {
    const draft = draftOf(id);
    const faults = faultsInRefusal(error, draft.files);
    buzzError();
    setRefusal({ error, faults, draftUpdatedAt: draft.updatedAt });
    if (faults.length > 0) markDraft(id, { step: firstStepAtFault(faults) });
    // The phone's own checks passed, so its copy of the household or the tariff is out of date.
    if ([404, 422].includes(error.status)) {
      for (const queryKey of [HOUSEHOLD_KEY, ['careTypes']]) client.invalidateQueries({ queryKey });
    }
  }

  function submit() {
    setRefusal(null);
    sendDraft(id).then((refund) => refund && saveRefund(refund), showRefusal);
  }
  return { refusal, submit };
}
