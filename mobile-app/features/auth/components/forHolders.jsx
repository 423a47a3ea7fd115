import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useHolderId } from '../../../shared/hooks/useSession';
import { WaysIn } from './WaysIn';

function SignInPrompt({ route: { name, params }, back, Extra }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const why = <EmptyState icon={Lock} title={t('auth.promptTitle')} text={t('auth.promptText')} />;
  return (
    <Screen title={t(`screens.${name}`)} back={back}>
      {!largeText && why}
      <WaysIn returnTo={{ name, params }} />
      {largeText && why}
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
