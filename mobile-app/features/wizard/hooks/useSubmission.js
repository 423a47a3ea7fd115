import { useQueryClient } from '@tanstack/react-query';
import { buzzError } from '../../../shared/services/device/haptics';
import { draftOf, sendDraft, useArrivalCheck } from '../../drafts';
import { HOUSEHOLD_KEY } from '../../household';
import { useSaveRefund } from '../../refunds';
import { TARIFF_KEY } from '../../tariff';

/** Gives `submit()`. A failure is kept on the draft, so it shows even if the wizard has closed meanwhile. */
export function useSubmission(id) {
  const client = useQueryClient();
  const saveRefund = useSaveRefund();
  useArrivalCheck(saveRefund);

  return async function submit() {
    const refund = await sendDraft(id);
    if (refund) return saveRefund(refund);
    const failure = draftOf(id)?.failure;
    if (failure) buzzError();
    // The phone's own checks passed, so its copy of the household or the tariff is out of date.
    if (failure?.errors.length > 0) {
      for (const queryKey of [HOUSEHOLD_KEY, TARIFF_KEY]) client.invalidateQueries({ queryKey });
    }
  };
}
