// A care type's rate, cap and own limit, with the ways on to the simulator and to a new refund.
import { remaining } from '@beneficiary/rules';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Fact } from '../../../shared/components/Fact';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { STATUS_TONES } from '../services/usageSummary';

function OwnLimit({ careType: { limitQty, usedQty, pendingQty, status } }) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  const wording = status === 'nearly_used' ? 'available' : status;
  const values = { count: limitQty, left: remaining(limitQty, usedQty) };
  return (
    <>
      <Fact
        label={t('limits.careType.ownLimit')}
        value={t(`limits.careType.own.${wording}`, values)}
        tone={tone}
      />
      {limitQty > 0 && <ProgressBar done={usedQty / limitQty} expected={pendingQty / limitQty} tone={tone} />}
    </>
  );
}

export function CareTypeCard({ careType, usage: { beneficiaryId, year }, claimable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goTo = useGoTo();
  const { code, name, refundRate, capPerActCents, status } = careType;
  const chosen = { beneficiaryId, careTypeCode: code };
  const action = (label) => ({ label, 'aria-label': `${label}: ${name}`, style: styles.action });

  return (
    <Card>
      <View style={styles.words}>
        <Text variant="strong" level={3}>
          {name}
        </Text>
        <Text variant="small" tone="secondary">
          {t('limits.careType.terms', { rate: format.rate(refundRate), cap: format.money(capPerActCents) })}
        </Text>
      </View>
      {status !== 'no_limit' && <OwnLimit careType={careType} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={Calculator}
          {...action(t('limits.careType.simulate'))}
          onPress={() => goTo('RefundSimulator', { ...chosen, year: String(year) })}
        />
        {claimable && status !== 'not_covered' && (
          <Button
            variant="secondary"
            icon={Plus}
            {...action(t('screens.RefundWizard'))}
            onPress={() => goTo('RefundWizard', chosen)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: 48, paddingHorizontal: 12 },
});
