// Several lines against the invoice's amount: what is still to share out, or by how much they are off.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../../shared/components/Fact';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { radius, space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { themedStyles } from '../../../shared/hooks/useTheme';
import { amountTextOf } from '../../drafts';
import { centsInLines, centsToShare } from '../services/lines';

export function LinesTotal({ step: { request, leftCents, faults, tried, edit, fieldRef } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useFormat();
  const [sumCents, restCents] = [centsInLines(request), centsToShare(request)];
  const disagree = faults.some(({ field }) => field === 'lineItems');
  // Not said halfway through typing an amount, but at once if it is why the user was brought here.
  const [disagreedOnArrival] = useState(disagree);
  const amounts = { sum: money(sumCents), amount: money(request.amountClaimedCents ?? 0) };
  return (
    <View ref={fieldRef('lineItems')} style={styles.stack}>
      <View style={styles.sums}>
        {restCents !== null && (
          <Fact label={t('wizard.lines.toClaim')} value={amounts.amount} variant="body" />
        )}
        <Fact label={t('wizard.lines.sum')} value={amounts.sum} tone={restCents === 0 ? 'success' : 'text'} />
        {restCents > 0 && <Fact label={t('wizard.lines.rest')} value={money(restCents)} tone="primary" />}
        {restCents < 0 && <Fact label={t('wizard.lines.over')} value={money(-restCents)} tone="error" />}
      </View>
      {disagree && (tried || disagreedOnArrival) && (
        <Notice tone="error" text={t('wizard.lines.disagree', amounts)}>
          {(leftCents === null || sumCents <= leftCents) && (
            <NoticeAction
              label={t('wizard.lines.claimSum', amounts)}
              onPress={() => edit({ amountText: amountTextOf(sumCents) })}
            />
          )}
        </Notice>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: space.sm },
  sums: { gap: space.xs, padding: space.md, borderRadius: radius.md, backgroundColor: colors.raised },
}));
