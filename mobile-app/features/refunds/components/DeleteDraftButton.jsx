// Deletes a draft, after asking. Other props go to the Button.
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { announce } from '../../../shared/services/device/announce';
import { deleteDraft, useSendingState } from '../../drafts';

export function DeleteDraftButton({ id, onDeleted, ...props }) {
  const { t } = useTranslation();
  const { locked } = useSendingState(id);
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    if (!deleteDraft(id)) return;
    announce(t('refunds.draft.deleted'));
    onDeleted?.();
  }
  return (
    <>
      <Button
        icon={Trash}
        label={t('refunds.draft.deleteDraft')}
        disabled={locked}
        onPress={() => setAsking(true)}
        {...props}
      />
      {asking && (
        <ConfirmDialog
          title={t('refunds.draft.deleteTitle')}
          text={t('refunds.draft.deleteText')}
          confirmLabel={t('refunds.draft.delete')}
          cancelLabel={t('refunds.draft.keep')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
