import { checkCareDate, fieldErrors, yearOf } from '@beneficiary/rules';
import { useToday } from '../../../shared/hooks/useToday';
import { draftRequest } from '../../drafts';
import { useTariff } from '../../tariff';
import { unclaimedCents } from '../services/readings';
import { faultsInFailure, faultsOf } from '../services/steps';
import { useInvoiceCheck } from './useInvoiceCheck';

function checkAgainstInvoice(amountCents, leftCents) {
  if (leftCents === null || amountCents <= leftCents) return null;
  return leftCents === 0 ? 'invoice_all_claimed' : 'amount_over_invoice';
}

/** What a draft's ids lead to, and its faults: the rules', the earlier requests', and the server's last refusal. */
export function useDraftFacts(draft, { members }) {
  const today = useToday();
  const check = useInvoiceCheck(draft);
  // The day whose tariff applies. Until there is a date that can be claimed, today's offers the choice.
  const tariffDay = checkCareDate(draft.careDate, today) ? today : draft.careDate;
  const tariff = useTariff(yearOf(tariffDay));
  const request = draftRequest(draft);
  const leftCents = check.duplicate ? null : unclaimedCents(draft, check.claimedCents);

  const refused = faultsInFailure(draft);
  const faults = [
    ...faultsOf(draft, { today, members, tariff: tariff.data }),
    ...fieldErrors({
      invoiceNumber: check.duplicate && 'duplicate_invoice',
      amountClaimedCents: checkAgainstInvoice(request.amountClaimedCents, leftCents),
    }),
    ...refused,
  ];
  const member = members.find(({ id }) => id === draft.beneficiaryId);
  const careTypeOf = ({ careTypeCode }) => tariff.data?.careTypeOn(careTypeCode, tariffDay);
  return { today, member, request, tariff, tariffDay, careTypeOf, check, leftCents, refused, faults };
}
