// What has happened to a request, with the dates, and the steps still ahead of it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/Icon';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { radius, space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { pickStyles, themedStyles } from '../../../shared/hooks/useTheme';
import { entryWithMessage, statesEntered, stepName, stepsAhead } from '../services/timeline';
import { STEP_LOOKS, stepTitleKey } from './stateLooks';

const MARK = 32;
const STEPS_WITH_AMOUNT = ['approved', 'corrected', 'paid'];

function Step({ title, amount, when, message, look, travelled, last }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = [title, amount, when ?? t('refunds.timeline.toCome'), message].filter(Boolean).join(', ');
  return (
    <View accessible role="listitem" aria-label={spoken} style={styles.step}>
      <View style={styles.rail}>
        {look ? <IconCircle glyph={look.icon} tone={look.tone} size={MARK} /> : <View style={styles.ring} />}
        {!last && <View style={pickStyles(styles, 'line', { travelled })} />}
      </View>
      <View style={pickStyles(styles, 'words', { spaced: !last })}>
        <Text variant={look ? 'strong' : 'body'} tone={look ? 'text' : 'secondary'}>
          {[title, amount].filter(Boolean).join(' · ')}
        </Text>
        {when && (
          <Text variant="small" tone="secondary">
            {when}
          </Text>
        )}
        {Boolean(message) && <Text variant="small">{message}</Text>}
      </View>
    </View>
  );
}

export function Timeline({ refund }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  // An import knows the day of its payment, but not the hour.
  const stamp = refund.source === 'import' ? format.day : format.dayAndTime;
  const entered = statesEntered(refund);
  const steps = [
    ...entered.map((entry, index) => {
      const name = stepName(entry, entered[index - 1]);
      const hasAmount = STEPS_WITH_AMOUNT.includes(name) && Number.isInteger(entry.amountCents);
      return {
        title: t(stepTitleKey(name)),
        amount: hasAmount && format.money(entry.amountCents),
        when: stamp(entry.at),
        // The present state's message is left out: it shows higher up.
        message: entry !== entryWithMessage(refund) && entry.message,
        look: STEP_LOOKS[name],
        travelled: index < entered.length - 1,
      };
    }),
    ...stepsAhead(refund.state).map((step) => ({ title: t(`refunds.timeline.${step}`) })),
  ];
  return (
    <Section title={t('refunds.timeline.title')}>
      <Card role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <Step key={index} {...step} last={index === steps.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  steps: { gap: 0 },
  step: { flexDirection: 'row', gap: 12 },
  rail: { width: MARK, alignItems: 'center' },
  ring: {
    width: 16,
    height: 16,
    marginVertical: space.sm,
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
    borderWidth: 2,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  travelled: { backgroundColor: colors.brand },
  words: { flex: 1, paddingTop: 5 },
  spaced: { paddingBottom: space.md },
}));
