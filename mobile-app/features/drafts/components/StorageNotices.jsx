// Says when a draft could not be saved or opened. Usually it shows nothing.
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { saveDrafts, useDraftStore } from '../services/draftStore';

export function StorageNotices() {
  const { t } = useTranslation();
  const saveFailed = useDraftStore((state) => state.saveFailed);
  const allReadable = useDraftStore((state) => state.allReadable);
  return (
    <>
      {saveFailed && (
        <Notice tone="error" title={t('drafts.notSaved')} text={t('drafts.notSavedHelp')}>
          <Button variant="plain" label={t('drafts.saveAgain')} onPress={saveDrafts} />
        </Notice>
      )}
      {!allReadable && (
        <Notice tone="warning" title={t('drafts.unreadable')} text={t('drafts.unreadableHelp')} />
      )}
    </>
  );
}
