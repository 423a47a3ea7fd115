// A change that awaits the scheme's decision, and the way to take it back.
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useCanSend } from '../../../shared/hooks/useSession';
import { api } from '../../../shared/services/apiClient';
import { useContactMutation } from '../hooks/useContactMutation';
import { ChangedFields } from './ChangedFields';

export function PendingChange({ member: { id, fullName, contact } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const canSend = useCanSend();
  const withdrawal = useContactMutation(() => api.withdrawContactChange(id));
  const [asking, setAsking] = useState(false);

  function withdraw() {
    setAsking(false);
    withdrawal.mutate();
  }
  return (
    <>
      <Notice
        announced
        tone="warning"
        icon={Clock}
        title={t('profile.pending')}
        text={t('profile.pendingText')}
      >
        <ChangedFields fields={contact.pending} state="pending" />
        <NoticeAction
          label={t('profile.withdraw')}
          aria-label={`${t('profile.withdraw')}: ${fullName}`}
          busy={withdrawal.busy}
          disabled={!canSend}
          onPress={() => setAsking(true)}
        />
      </Notice>
      {withdrawal.failure && <Notice tone="error" text={errorText(withdrawal.failure)} />}
      {asking && (
        <ConfirmDialog
          title={t('profile.withdrawTitle')}
          text={t('profile.withdrawText')}
          confirmLabel={t('profile.withdrawConfirm')}
          onConfirm={withdraw}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
