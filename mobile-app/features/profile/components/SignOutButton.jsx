// It asks first, because signing out also takes the saved cards off the phone.
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { space } from '../../../shared/constants/theme';
import { signOut } from '../../../shared/services/session/lifecycle';

export function SignOutButton() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={LogOut}
        label={t('profile.signOut')}
        style={{ marginTop: space.sm }}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('profile.signOutTitle')}
          text={t('profile.signOutText')}
          confirmLabel={t('profile.signOutConfirm')}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
