import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useOnline } from '../../../shared/hooks/useSession';
import { signIn, useSignInProgress } from '../services/signIn';

export function SignInButton({ label, beforeSignIn }) {
  const { t } = useTranslation();
  const online = useOnline();
  const busy = useSignInProgress(({ inBrowser, redeeming }) => inBrowser || redeeming);

  function press() {
    beforeSignIn?.();
    signIn();
  }
  return (
    <Button
      icon={KeyRound}
      label={label ?? t('auth.signIn')}
      busy={busy}
      disabled={!online}
      onPress={press}
    />
  );
}
