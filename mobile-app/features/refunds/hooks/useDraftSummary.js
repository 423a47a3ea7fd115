import { checkCareDate, yearOf } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { draftRequest, useSendingState } from '../../drafts';
import { useHousehold } from '../../household';
import { useTariff } from '../../tariff';
import { concernsOf } from '../services/draftConcerns';

/** A draft in the fields of a sent request, as far as it is filled in, with its `concerns`, each with a `text`. */
export function useDraftSummary(draft) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { sending } = useSendingState(draft.id);
  const dateFault = checkCareDate(draft.careDate, today);
  const namedOn = dateFault ? today : draft.careDate;
  const members = useHousehold().data?.members;
  const tariff = useTariff(yearOf(namedOn)).data;

  const request = draftRequest(draft);
  const lineItems = request.lineItems
    .map((line) => ({ ...line, careTypeName: tariff?.careTypeOn(line.careTypeCode, namedOn)?.name }))
    .filter(({ careTypeName }) => careTypeName);
  const word = ({ kind, lastDay }) =>
    t(`refunds.concerns.${kind}`, { date: lastDay && format.date(lastDay) });
  const unsentState = draft.unconfirmed ? 'unconfirmed' : 'draft';
  return {
    ...request,
    lineItems,
    careDate: dateFault === 'date_invalid' ? null : draft.careDate,
    state: sending ? 'sending' : unsentState,
    beneficiaryName: members?.find(({ id }) => id === draft.beneficiaryId)?.fullName,
    careTypeName: lineItems[0]?.careTypeName ?? t('refunds.draft.untitled'),
    amountRefundedCents: null,
    concerns: sending ? [] : concernsOf(draft, today).map((concern) => ({ ...concern, text: word(concern) })),
  };
}
