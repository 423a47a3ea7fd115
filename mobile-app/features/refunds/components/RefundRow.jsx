// A sent request in a list. It opens the request's detail.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { RowSummary, spokenSummary } from './RowSummary';

export const RefundRow = memo(function RefundRow({ refund }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const { id, state, amountRefundedCents } = refund;
  const summary = {
    title: refund.careTypeName,
    member: refund.beneficiaryName,
    date: format.date(refund.careDate),
    amount: format.money(refund.amountClaimedCents),
    state,
    note:
      amountRefundedCents === null
        ? undefined
        : { tone: 'success', text: t('refunds.list.refund', { amount: format.money(amountRefundedCents) }) },
  };
  return (
    <Card aria-label={spokenSummary(t, summary)} onPress={() => goTo('RefundDetail', { id })}>
      <RowSummary {...summary} />
    </Card>
  );
});
