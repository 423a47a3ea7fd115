import { checkInvoiceNumber, checkTaxId, checkClaimedAmount, isDate, tidyTaxId } from '@beneficiary/rules';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';
import { draftRequest } from '../../drafts';

const TYPING_PAUSE_MS = 400;
const KEPT_BETWEEN_STEPS_MS = 60_000;
const UNKNOWN = { lastCareTypeCode: null, duplicate: null, similar: [] };

// The server refuses a malformed value, so each field is sent only once it is valid.
const IS_VALID = {
  id: Boolean,
  beneficiaryId: Boolean,
  careDate: isDate,
  invoiceNumber: (text) => !checkInvoiceNumber(text),
  amountClaimedCents: (cents) => !checkClaimedAmount(cents),
};

function questionOf(request) {
  if (checkTaxId(request.providerTaxId)) return null;
  const valid = Object.entries(request).filter(([field, value]) => IS_VALID[field]?.(value));
  return JSON.stringify({ ...Object.fromEntries(valid), providerTaxId: tidyTaxId(request.providerTaxId) });
}

/** What the household's earlier requests say about this invoice. No step waits for it. */
export function useInvoiceCheck(draft) {
  const question = questionOf(draftRequest(draft));
  const asked = useDebouncedValue(question, TYPING_PAUSE_MS);

  const { data } = useHolderQuery({
    queryKey: ['invoiceCheck', asked],
    queryFn: () => api.checkInvoice(JSON.parse(asked)),
    enabled: Boolean(asked),
    gcTime: KEPT_BETWEEN_STEPS_MS,
    meta: { saved: false },
  });
  return (asked === question && data) || UNKNOWN;
}
