// Signing out with no session, for a phone that changes hands or a holder who can no longer sign in.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { signOut } from '../../../shared/services/session/lifecycle';

export function RemoveSavedButton() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="plain" label={t('auth.removeSaved')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('auth.removeTitle')}
          text={t('auth.removeText')}
          confirmLabel={t('auth.removeConfirm')}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
