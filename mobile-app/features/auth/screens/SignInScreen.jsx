import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { RemoveSavedButton } from '../components/RemoveSavedButton';
import { WaysIn } from '../components/WaysIn';
import { WelcomeArt } from '../components/WelcomeArt';

/** The least height at which the picture pushes no way in off the screen. */
const ROOM_FOR_ART = { firstVisit: 640, otherwise: 800 };

export function SignInScreen() {
  const { t } = useTranslation();
  const notice = useSessionStore((state) => state.notice);
  const hasSavedData = useSessionStore((state) => Boolean(state.holderId));
  const failed = Boolean(notice) && notice !== 'lapsed';
  const online = useOnline();
  const { tooOld } = useSavedCards();
  const largeText = useLargeText();
  const { height } = useWindowDimensions();
  const showsArt = !largeText && height >= ROOM_FOR_ART[notice || hasSavedData ? 'otherwise' : 'firstVisit'];

  const about = (
    <>
      <Text tone="secondary" centered>
        {t('auth.subtitle')}
      </Text>
      <DemoLabel style={styles.demo} />
    </>
  );
  const notices = (
    <>
      {notice && <Notice announced tone={failed ? 'error' : 'info'} text={t(`auth.notices.${notice}`)} />}
      {tooOld && !online && <Notice tone="warning" text={t('cards.tooOld')} />}
    </>
  );
  // Large text leaves room for little but the title and one button, so the other words follow that button.
  return (
    <Screen>
      <View style={styles.welcome}>
        {showsArt && <WelcomeArt />}
        <Text variant={largeText ? 'subheading' : 'title'} level={1} centered>
          {t('auth.title')}
        </Text>
        {!largeText && about}
      </View>
      {!largeText && notices}
      <WaysIn label={failed ? t('common.tryAgain') : undefined}>
        {largeText && notices}
        <Button variant="plain" label={t('auth.continueAsVisitor')} onPress={continueAsVisitor} />
        {hasSavedData && <RemoveSavedButton />}
      </WaysIn>
      {largeText && about}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  demo: { alignSelf: 'center' },
});
