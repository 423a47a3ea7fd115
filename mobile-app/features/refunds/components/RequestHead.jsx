// The top of a request's detail: its state, the amount that matters most now, and what happens next.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { isTransferReturned } from '../services/timeline';
import { StateBadge } from './StateBadge';

const AMOUNT_LABELS = { approved: 'toBeRefunded', paid: 'refunded' };

function situationOf(request) {
  if (request.source === 'import') return 'imported';
  return isTransferReturned(request) ? 'returned' : request.state;
}

/** `children` are the notices that belong to the state. */
export function RequestHead({ request, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, amountClaimedCents, amountRefundedCents } = request;
  const cents = amountRefundedCents ?? amountClaimedCents;
  return (
    <Card style={styles.head}>
      <StateBadge state={state} style={styles.badge} />
      {Number.isInteger(cents) && (
        <View accessible>
          <Text variant="small" tone="secondary">
            {t(`refunds.detail.${AMOUNT_LABELS[state] ?? 'claimed'}`)}
          </Text>
          <Text variant="title" tone={amountRefundedCents ? 'success' : 'text'}>
            {format.money(cents)}
          </Text>
        </View>
      )}
      <Text>{t(`refunds.next.${situationOf(request)}`)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12, paddingVertical: space.md },
  badge: { alignSelf: 'flex-start' },
});
