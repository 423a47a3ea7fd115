import { checkCareDate, fieldErrors, yearOf } from '@beneficiary/rules';
import { useToday } from '../../../shared/hooks/useToday';
import { useCareTypes } from '../../tariff';
import { faultsOf } from '../services/steps';
import { useInvoiceCheck } from './useInvoiceCheck';

/** What a draft's ids lead to, and its faults: the rules', a known duplicate, and the server's last refusal. */
export function useDraftFacts(draft, { household, refusal }) {
  const today = useToday();
  const check = useInvoiceCheck(draft);
  const year = yearOf(checkCareDate(draft.careDate, today) ? today : draft.careDate);
  const ofYear = useCareTypes(year);
  const present = useCareTypes(yearOf(today));
  // Until last year's tariff has loaded, this year's offers the choice, and the server judges it.
  const tariff = ofYear.data ? ofYear : present;

  const member = household.members.find(({ id }) => id === draft.beneficiaryId);
  const careType = tariff.data?.find(({ code }) => code === draft.careTypeCode);
  const faults = [
    ...faultsOf(draft, { today, member, careType: careType ?? !ofYear.data }),
    ...fieldErrors({ invoiceNumber: check.duplicate && 'duplicate_invoice' }),
    ...(refusal?.draftUpdatedAt === draft.updatedAt ? refusal.faults : []),
  ];
  return { today, year, member, tariff, careType, tariffIsOfYear: tariff === ofYear, check, faults };
}
