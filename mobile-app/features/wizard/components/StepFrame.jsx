// Every step's frame: Back, the dots, Close, a title with one line under it, and the main action.
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/Button';
import { Dots } from '../../../shared/components/Dots';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { StorageNotices } from '../../drafts';
import { STEPS } from '../services/steps';

/** `action` replaces props of the Next button. */
export function StepFrame({ step, action, children }) {
  const { t } = useTranslation();
  const index = STEPS.indexOf(step.name);
  const position = t('wizard.position', { number: index + 1, total: STEPS.length });
  const title = t(`wizard.${step.name}.title`);
  useAnnouncement(`${position}: ${title}`);

  const toolbar = (
    <>
      <View style={styles.dots}>
        <Dots count={STEPS.length} current={index} />
      </View>
      <IconButton icon={X} label={t('wizard.close')} onPress={step.close} />
    </>
  );
  const footer = <Button label={t('wizard.next')} onPress={() => step.next()} {...action} />;
  return (
    <Screen back={step.back} toolbar={toolbar} footer={footer} scrollRef={step.scrollRef}>
      <View style={styles.header}>
        <Text variant="label" tone="primary">
          {position}
        </Text>
        <ScreenHeader title={title} subtitle={t(`wizard.${step.name}.subtitle`)} />
      </View>
      <StorageNotices />
      {step.draft.overtaken && (
        <Notice tone="warning" title={t('wizard.overtaken')} text={t('wizard.overtakenHelp')} />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { flex: 1 },
  header: { gap: space.xs, marginVertical: space.sm },
});
