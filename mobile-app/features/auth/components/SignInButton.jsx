import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useOnline } from '../../../shared/hooks/useSession';
import { rememberPlace } from '../../../shared/services/session/sessionStore';
import { signIn, useSignInProgress } from '../services/signIn';

/** `returnTo` is the screen, as `{ name, params }`, to open once signed in. */
export function SignInButton({ label, returnTo }) {
  const { t } = useTranslation();
  const online = useOnline();
  const busy = useSignInProgress(({ inBrowser, redeeming }) => inBrowser || redeeming);

  function press() {
    if (returnTo) rememberPlace(returnTo);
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
