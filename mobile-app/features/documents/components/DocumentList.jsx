// The files attached to a draft or an answer.
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/ListRow';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { AttachedFile } from './AttachedFile';

/**
 * `attachments` is what `useAttachments` or `useAnswer` gives. Of `errors`, a list of `{ field, code }`, each one
 * whose field is a file's id shows under that file. `readOnly` leaves out removal.
 */
export function DocumentList({ attachments, errors = [], readOnly = false }) {
  const { t } = useTranslation();
  const { files, preparing, progress, sending, locked, remove } = attachments;
  useAnnouncement(!readOnly && files.length > 0 && t('refunds.files.attached', { count: files.length }));

  return (
    <>
      {files.length > 0 && (
        <RowGroup>
          {files.map((file) => (
            <AttachedFile
              key={file.id}
              file={file}
              errorCode={errors.find(({ field }) => field === file.id)?.code}
              progress={sending ? (progress[file.id] ?? 0) : undefined}
              onRemove={readOnly || locked ? undefined : () => remove(file.id)}
            />
          ))}
        </RowGroup>
      )}
      {preparing && <Skeleton count={1} />}
    </>
  );
}
