// A request's lines: what was claimed and, once it is approved, what each got and why.
import { areSameLines, sumOf } from '@beneficiary/rules';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Fact } from '../../../shared/components/Fact';
import { RowGroup } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useLineExplanation } from '../../../shared/hooks/useLineExplanation';
import { entryExplainingLines } from '../services/timeline';

function Line({ line, isChanged }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const stacked = useLargeText();
  const reason = useLineExplanation()(line);
  const { careTypeName, quantity, claimedCents, refundedCents, refundedQuantity } = line;
  const isDecided = Number.isInteger(refundedCents);
  const isPartlyCovered = isDecided && refundedQuantity < quantity;
  // A draft's line may have no quantity or amount yet.
  const acts =
    quantity &&
    t(isPartlyCovered ? 'refunds.lines.someActs' : 'refunds.lines.acts', {
      count: quantity,
      refunded: refundedQuantity,
    });
  const claimed = Number.isInteger(claimedCents) && money(claimedCents);
  const facts = [acts, isDecided && t('refunds.lines.claimed', { amount: claimed })].filter(Boolean);
  const amount = isDecided ? money(refundedCents) : claimed;
  const changed = isChanged && t('refunds.lines.changed');
  const spokenAmount = isDecided ? t('refunds.list.refund', { amount }) : amount;
  return (
    <View
      accessible
      role="group"
      aria-label={[careTypeName, ...facts, spokenAmount, changed, reason].filter(Boolean).join(', ')}
      style={styles.line}
    >
      <View style={!stacked && styles.head}>
        <Text variant="strong" style={!stacked && styles.name}>
          {careTypeName}
        </Text>
        {amount && (
          <Text variant="strong" tone={refundedCents > 0 ? 'success' : 'text'}>
            {amount}
          </Text>
        )}
      </View>
      <Text variant="small" tone="secondary">
        {facts.join(' · ')}
      </Text>
      {changed && <Badge tone="info" icon={PencilLine} label={changed} style={styles.badge} />}
      {reason && (
        <Text variant="small" style={styles.reason}>
          {reason}
        </Text>
      )}
    </View>
  );
}

function Totals({ request: { amountClaimedCents, amountRefundedCents, lineItems } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  // Where the scheme lowered the lines' amounts, the app cannot tell what the holder really paid.
  const isWholeClaim = sumOf(lineItems, 'claimedCents') === amountClaimedCents;
  return (
    <View style={styles.line}>
      <Fact label={t('refunds.detail.itemClaimed')} value={money(amountClaimedCents)} variant="body" />
      <Fact label={t('refunds.detail.itemRefund')} value={money(amountRefundedCents)} />
      {isWholeClaim && (
        <Fact
          label={t('refunds.detail.outOfPocket')}
          value={money(amountClaimedCents - amountRefundedCents)}
          variant="body"
        />
      )}
    </View>
  );
}

function AsClaimed({ lines }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Notice tone="secondary" icon={PencilLine} title={t('refunds.lines.asClaimed')}>
      {lines.map(({ careTypeName, quantity, claimedCents }, index) => (
        <Text key={index} variant="small">
          {[careTypeName, t('refunds.lines.acts', { count: quantity }), money(claimedCents)].join(' · ')}
        </Text>
      ))}
    </Notice>
  );
}

export function LineItems({ request }) {
  const { t } = useTranslation();
  const { lineItems, claimedLineItems, amountRefundedCents } = request;
  const reason = entryExplainingLines(request)?.message;
  const isChanged = (line) => claimedLineItems?.every((claimed) => !areSameLines([claimed], [line]));
  return (
    <Section title={t('refunds.detail.lineItems')}>
      <RowGroup>
        {lineItems.map((line, index) => (
          <Line key={index} line={line} isChanged={isChanged(line)} />
        ))}
        {amountRefundedCents !== null && <Totals request={request} />}
      </RowGroup>
      {Boolean(reason) && <Notice icon={MessageSquareText} title={t('refunds.lines.why')} text={reason} />}
      {claimedLineItems && <AsClaimed lines={claimedLineItems} />}
      {lineItems.some(({ decidedBy }) => decidedBy) && (
        <Text variant="caption" tone="secondary">
          {t('refunds.lines.asApproved')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingHorizontal: space.md, paddingVertical: 14 },
  head: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: space.xs },
  reason: { marginTop: space.xs },
});
