// What `useEstimate` gave: the refund to expect, what stays out of pocket, and what decided each line.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../../shared/components/Fact';
import { FigureCard } from '../../../shared/components/FigureCard';
import { Notice } from '../../../shared/components/Notice';
import { Staleness } from '../../../shared/components/QueryView';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLineExplanation } from '../../../shared/hooks/useLineExplanation';
import { themedStyles } from '../../../shared/hooks/useTheme';

function Reason({ line }) {
  const text = useLineExplanation()(line);
  const isCutShort = line.refundedCents < line.tariffCents || line.decidedBy === 'not_covered';
  return isCutShort ? <Notice tone="warning" text={text} /> : <Text variant="small">{text}</Text>;
}

function Line({ line }) {
  const styles = useStyles();
  const { careTypeName, quantity, refundedCents } = line;
  return (
    <View accessible style={styles.line}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.name}>
          {quantity > 1 ? `${quantity} × ${careTypeName}` : careTypeName}
        </Text>
        <Text variant="strong">{useFormat().money(refundedCents)}</Text>
      </View>
      <Reason line={line} />
    </View>
  );
}

export function EstimateCard({ estimate }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!estimate) return null;

  const { lineItems, payableCents, outOfPocketCents, year, usageLeftOut } = estimate;
  const isUpperBound = usageLeftOut && usageLeftOut !== 'visitor';
  return (
    <FigureCard
      label={isUpperBound ? t('estimate.atMost') : t('estimate.title')}
      cents={payableCents}
      ofCents={payableCents + outOfPocketCents}
    >
      <Fact
        label={isUpperBound ? t('estimate.outOfPocketAtLeast') : t('estimate.outOfPocket')}
        value={format.money(outOfPocketCents)}
      />
      {lineItems.length === 1 ? (
        <Reason line={lineItems[0]} />
      ) : (
        lineItems.map((line, index) => <Line key={index} line={line} />)
      )}
      {estimate.pendingMayReduce && payableCents > 0 && <Notice text={t('estimate.pending')} />}
      {usageLeftOut ? (
        payableCents > 0 && <Notice text={t(`estimate.usageLeftOut.${usageLeftOut}`)} />
      ) : (
        <Staleness query={estimate.limits} />
      )}
      <Text variant="small" tone="secondary">
        {t('estimate.caveat', { year })}
      </Text>
    </FigureCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { gap: space.xs, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  name: { flexShrink: 1 },
}));
