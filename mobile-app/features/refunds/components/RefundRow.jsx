// A sent request in a list. It opens the request's detail.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { RowSummary } from './RowSummary';

export const RefundRow = memo(function RefundRow({ refund }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const { id, amountRefundedCents: cents } = refund;
  const notes = [
    cents !== null && {
      tone: cents > 0 ? 'success' : 'secondary',
      text: t('refunds.list.refund', { amount: format.money(cents) }),
    },
    refund.replacedById && { tone: 'secondary', text: t('refunds.list.sentAgain') },
  ].filter(Boolean);
  return (
    <Card flush>
      <RowSummary request={refund} notes={notes} onPress={() => goTo('RefundDetail', { id })} />
    </Card>
  );
});
