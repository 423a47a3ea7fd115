import { checkInvoiceNumber, checkTaxId, checkClaimedAmount, isDate, tidyTaxId } from '@beneficiary/rules';
import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { useSettled } from '../../../shared/hooks/useSettled';
import { api } from '../../../shared/services/apiClient';
import { draftRequest } from '../../drafts';

const TYPING_PAUSE_MS = 400;
const KEPT_BETWEEN_STEPS_MS = 60_000;
const UNKNOWN = { lastCareTypeCode: null, duplicate: null, similar: [] };

function questionOf(draft) {
  const { id, beneficiaryId, careDate, providerTaxId, invoiceNumber, amountClaimedCents } =
    draftRequest(draft);
  if (checkTaxId(providerTaxId)) return null;
  return JSON.stringify({
    id,
    providerTaxId: tidyTaxId(providerTaxId),
    ...(beneficiaryId && { beneficiaryId }),
    ...(isDate(careDate) && { careDate }),
    ...(!checkInvoiceNumber(invoiceNumber) && { invoiceNumber }),
    ...(!checkClaimedAmount(amountClaimedCents) && { amountClaimedCents }),
  });
}

/** What the household's earlier requests say about this invoice. No step waits for it. */
export function useInvoiceCheck(draft) {
  const question = questionOf(draft);
  const asked = useSettled(question, TYPING_PAUSE_MS);

  const { data } = useHolderQuery({
    queryKey: ['invoiceCheck', asked],
    queryFn: () => api.checkInvoice(JSON.parse(asked)),
    enabled: Boolean(asked),
    gcTime: KEPT_BETWEEN_STEPS_MS,
    meta: { saved: false },
  });
  return (asked === question && data) || UNKNOWN;
}
