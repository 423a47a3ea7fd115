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
  const note =
    cents === null
      ? null
      : { tone: 'success', text: t('refunds.list.refund', { amount: format.money(cents) }) };
  return (
    <Card flush>
      <RowSummary request={refund} note={note} onPress={() => goTo('RefundDetail', { id })} />
    </Card>
  );
});
