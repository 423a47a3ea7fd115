// After a session has lapsed: the cards always, and offline the rest of what the phone saved.
import CreditCard from 'lucide-react-native/icons/credit-card';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useOnline } from '../../../shared/hooks/useSession';
import { openSavedData, useSessionStore } from '../../../shared/services/session/sessionStore';
import { useSavedCards } from '../../household';
import { passPhoneLock } from '../services/unlock';

export function SavedDataButtons() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const online = useOnline();
  const { cards } = useSavedCards();
  const hasSavedData = useSessionStore((state) => Boolean(state.holderId));

  async function unlock() {
    if (await passPhoneLock(t('auth.unlockPrompt'), t('common.cancel'))) openSavedData();
  }
  return (
    <>
      {cards.length > 0 && (
        <Button
          variant="secondary"
          icon={CreditCard}
          label={t('auth.savedCards')}
          onPress={() => goTo('Card')}
        />
      )}
      {hasSavedData && !online && (
        <Button variant="secondary" icon={FolderLock} label={t('auth.savedData')} onPress={unlock} />
      )}
    </>
  );
}
