// Every step's frame: Back, the dots, Close, a title with one line under it, and the main action.
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/Button';
import { Dots } from '../../../shared/components/Dots';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { Refusals } from '../../documents';
import { StorageNotices } from '../../drafts';
import { useHeadingFocus } from '../hooks/useHeadingFocus';
import { STEPS } from '../services/steps';
import { PileProgress } from './PileProgress';
import { FailureNote } from './SendingNotes';

/** `action` replaces props of the Next button, and `header` those of the step's title. */
export function StepFrame({ step, action, header, children }) {
  const { t } = useTranslation();
  const { name, attachments, scrollRef } = step;
  const index = STEPS.indexOf(name);
  const position = t('wizard.position', { number: index + 1, total: STEPS.length });
  const words = { title: t(`wizard.${name}.title`), subtitle: t(`wizard.${name}.subtitle`), ...header };
  const heading = useHeadingFocus(words.title, position);

  const news = attachments.refusals.length + attachments.movedFiles.length;
  useEffect(() => {
    if (news > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [news, scrollRef]);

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
    <Screen back={step.back} toolbar={toolbar} footer={footer} scrollRef={scrollRef}>
      <PileProgress step={step} />
      <Refusals attachments={attachments} />
      <View style={styles.header}>
        <Text variant="label" tone="primary">
          {position}
        </Text>
        <ScreenHeader {...words} titleRef={heading} />
      </View>
      <StorageNotices />
      <FailureNote step={step} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { flex: 1 },
  header: { gap: space.xs, marginVertical: space.sm },
});
