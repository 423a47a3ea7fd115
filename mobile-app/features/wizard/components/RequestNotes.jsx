// What the calendar and the household's earlier requests have to say about this one.
import { approachingDeadline, isDate } from '@beneficiary/rules';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { NoticeAction } from './NoticeAction';

export function DeadlineNote({ step: { draft, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastDay = isDate(draft.careDate) && approachingDeadline(draft.careDate, today);
  if (!lastDay) return null;
  return <Notice tone="warning" icon={Clock} text={t('wizard.deadline', { date: format.date(lastDay) })} />;
}

/** `kind` is `duplicate` or `similar`. */
export function EarlierRequestNote({ kind, refund }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  if (!refund) return null;
  const text = t('wizard.earlier.text', {
    member: refund.beneficiaryName,
    number: refund.invoiceNumber,
    date: format.date(refund.careDate),
    amount: format.money(refund.amountClaimedCents),
  });
  return (
    <Notice tone={kind === 'duplicate' ? 'error' : 'warning'} title={t(`wizard.earlier.${kind}`)} text={text}>
      <NoticeAction
        label={t('wizard.earlier.open')}
        onPress={() => goTo('RefundDetail', { id: refund.id })}
      />
    </Notice>
  );
}
