import { useEffect } from 'react';
import { draftOf, editDraft, markFile, useDraftField, useInvoiceReading } from '../../drafts';
import { buyerOf, fillFrom } from '../services/readings';

/** Has every attached file read, and fills the draft from each reading once, whichever step is showing. */
export function useInvoiceFilling(id, members) {
  useInvoiceReading(id);
  const fresh = useDraftField(id, 'files')?.find(({ invoice, filled }) => invoice?.usable && !filled);

  useEffect(() => {
    if (!fresh) return;
    const draft = draftOf(id);
    const filled = fillFrom(fresh.invoice, draft, members);
    const { buyerTaxId } = fresh.invoice;
    const memberIsClear = buyerTaxId ? buyerOf(fresh.invoice, members) : draft.beneficiaryId;
    const step = draft.step === 'member' && memberIsClear ? 'care' : draft.step;
    editDraft(id, { ...filled, step });
    markFile(id, fresh.id, { filled });
  }, [id, fresh, members]);
}
