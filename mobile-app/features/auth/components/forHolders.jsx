import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useHolderId } from '../../../shared/hooks/useSession';
import { rememberPlace } from '../../../shared/services/session/sessionStore';
import { SignInButton } from './SignInButton';

function SignInPrompt({ route: { name, params }, back, Extra }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`screens.${name}`)} back={back}>
      <EmptyState icon={Lock} title={t('auth.promptTitle')} text={t('auth.promptText')} />
      <SignInButton beforeSignIn={() => rememberPlace({ name, params })} />
      {Extra && <Extra />}
    </Screen>
  );
}

/** A screen that asks a visitor to sign in, and then opens. `Extra` is what a visitor may use meanwhile. */
export function forHolders(HolderScreen, { back = true, Extra } = {}) {
  return function ForHolders(props) {
    return useHolderId() ? (
      <HolderScreen {...props} />
    ) : (
      <SignInPrompt {...props} back={back} Extra={Extra} />
    );
  };
}
