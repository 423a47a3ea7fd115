// Says when the phone's storage has let a draft down. Usually it shows nothing.
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { saveRecords, useRecordStore } from '../services/recordStore';

export function StorageNotices() {
  const { t } = useTranslation();
  const saveFailed = useRecordStore((state) => state.saveFailed);
  const whole = useRecordStore((state) => state.whole);
  return (
    <>
      {saveFailed && (
        <Notice tone="error" title={t('drafts.notSaved')} text={t('drafts.notSavedHelp')}>
          <Button variant="plain" label={t('drafts.saveAgain')} onPress={saveRecords} />
        </Notice>
      )}
      {!whole && <Notice tone="warning" title={t('drafts.unreadable')} text={t('drafts.unreadableHelp')} />}
    </>
  );
}
