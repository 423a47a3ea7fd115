import { checkInvoiceNumber, checkTaxId, checkClaimedAmount, isDate, tidyTaxId } from '@beneficiary/rules';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';
import { draftRequest } from '../../drafts';

const TYPING_PAUSE_MS = 400;
const KEPT_BETWEEN_STEPS_MS = 60_000;
export const UNKNOWN = { lastCareTypeCode: null, duplicate: null, similar: [], claimedCents: 0 };

// The server refuses a malformed value, so each field is sent only once it is valid.
const INVOICE_FIELDS = {
  id: Boolean,
  replacesId: Boolean,
  beneficiaryId: Boolean,
  invoiceNumber: (text) => !checkInvoiceNumber(text),
};
const ALL_FIELDS = {
  ...INVOICE_FIELDS,
  careDate: isDate,
  amountClaimedCents: (cents) => !checkClaimedAmount(cents),
};

function questionOf(request, fields) {
  if (checkTaxId(request.providerTaxId)) return null;
  const valid = Object.entries(request).filter(([field, value]) => fields[field]?.(value));
  return JSON.stringify({ ...Object.fromEntries(valid), providerTaxId: tidyTaxId(request.providerTaxId) });
}

function useCheck(draft, fields) {
  const question = questionOf(draftRequest(draft), fields);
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

/** What the household's earlier requests say about this invoice. It still stands while an amount is being typed. */
export const useInvoiceCheck = (draft) => useCheck(draft, INVOICE_FIELDS);

export const useSimilarRequests = (draft) => useCheck(draft, ALL_FIELDS).similar;
