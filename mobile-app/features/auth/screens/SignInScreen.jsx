import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { DemoLabel } from '../../../shared/components/DemoLabel';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useOnline } from '../../../shared/hooks/useSession';
import { continueAsVisitor, useSessionStore } from '../../../shared/services/session/sessionStore';
import { useSavedCards } from '../../household';
import { SavedDataButtons } from '../components/SavedDataButtons';
import { SignInButton } from '../components/SignInButton';
import { WelcomeArt } from '../components/WelcomeArt';

export function SignInScreen() {
  const { t } = useTranslation();
  const notice = useSessionStore((state) => state.notice);
  const failed = Boolean(notice) && notice !== 'lapsed';
  const online = useOnline();
  const { tooOld } = useSavedCards();
  const largeText = useLargeText();

  return (
    <Screen>
      <View style={styles.welcome}>
        {!largeText && <WelcomeArt />}
        <Text variant="title" level={1} centered>
          {t('auth.title')}
        </Text>
        <Text tone="secondary" centered>
          {t('auth.subtitle')}
        </Text>
        <DemoLabel style={styles.demo} />
      </View>
      {notice && <Notice announced tone={failed ? 'error' : 'info'} text={t(`auth.notices.${notice}`)} />}
      {tooOld && !online && <Notice tone="warning" text={t('cards.tooOld')} />}
      <View style={styles.actions}>
        <SignInButton label={failed ? t('common.tryAgain') : undefined} />
        <SavedDataButtons />
        <Button variant="plain" label={t('auth.continueAsVisitor')} onPress={continueAsVisitor} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  demo: { alignSelf: 'center' },
  actions: { gap: space.sm },
});
