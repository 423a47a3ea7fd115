import { useEffect } from 'react';
import { amountTextOf, editDraft } from '../../drafts';
import { fill } from '../services/readings';
import { UNKNOWN } from './useInvoiceCheck';

/** A shared invoice's total gives way to what is left of it, unless the user has typed an amount. */
export function useAmountOffer(draft, { check, leftCents, request }) {
  const isOpen = draft.amountText === draft.filled.amountText && check !== UNKNOWN;
  const offerCents = isOpen && leftCents !== request.amountClaimedCents && leftCents;
  useEffect(() => {
    if (offerCents) editDraft(draft.id, fill(draft, { amountText: amountTextOf(offerCents) }));
  }, [draft, offerCents]);
}
