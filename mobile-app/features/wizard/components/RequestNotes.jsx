// What the calendar and the household's earlier requests have to say about this one.
import { approachingDeadline, isDate } from '@beneficiary/rules';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';

export function DeadlineNote({ step: { draft, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastDay = isDate(draft.careDate) && approachingDeadline(draft.careDate, today);
  if (!lastDay) return null;
  return <Notice tone="warning" icon={Clock} text={t('wizard.deadline', { date: format.date(lastDay) })} />;
}

export function SharedInvoiceNote({ step: { check, leftCents } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (leftCents === null || check.claimedCents === 0) return null;
  const amounts = { claimed: money(check.claimedCents), left: money(leftCents) };
  return <Notice announced tone={leftCents > 0 ? 'info' : 'warning'} text={t('wizard.shared', amounts)} />;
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
