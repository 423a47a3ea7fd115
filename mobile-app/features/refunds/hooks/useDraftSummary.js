import { approachingDeadline, checkCareDate, yearOf } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../shared/hooks/useToday';
import { draftRequest } from '../../drafts';
import { useHousehold } from '../../household';
import { useCareTypes } from '../../tariff';

/** A draft in the fields of a sent request, as far as it is filled in, with a `note` on its deadline. */
export function useDraftSummary(draft) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dateFault = checkCareDate(draft.careDate, today);
  const tooOld = dateFault === 'care_date_too_old';
  const careDate = dateFault === 'date_invalid' ? null : draft.careDate;
  const members = useHousehold().data?.members;
  const careTypes = useCareTypes(yearOf(dateFault ? today : careDate)).data;
  const lastDay = !dateFault && approachingDeadline(careDate, today);

  let note;
  if (lastDay) note = { tone: 'warning', text: t('refunds.draft.sendBy', { date: format.date(lastDay) }) };
  if (tooOld && !draft.unconfirmed) note = { tone: 'error', text: t('refunds.draft.tooOld') };
  return {
    ...draftRequest(draft),
    careDate,
    state: draft.unconfirmed ? 'unconfirmed' : 'draft',
    beneficiaryName: members?.find(({ id }) => id === draft.beneficiaryId)?.fullName,
    careTypeName:
      careTypes?.find(({ code }) => code === draft.careTypeCode)?.name ?? t('refunds.draft.untitled'),
    amountRefundedCents: null,
    note,
  };
}
