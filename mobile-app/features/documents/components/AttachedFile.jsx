// A file on the phone that has not been sent yet.
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { space } from '../../../shared/constants/theme';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { openFile, useFileUri } from '../../drafts';
import { FileButton, isPhoto } from './FileButton';
import { PhotoPreview } from './PhotoPreview';

/** `progress` is from 0 to 1 while it is being sent. */
export function AttachedFile({ file, errorCode, progress, onRemove }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const uri = useFileUri(file);
  const [previewing, setPreviewing] = useState(false);
  const [openingError, setOpeningError] = useState();
  const { name } = file;
  const fault = uri === null ? 'file_missing' : (errorCode ?? openingError);
  const sending = progress !== undefined;

  function open() {
    setOpeningError(undefined);
    if (isPhoto(file)) setPreviewing(true);
    else openFile(file).catch(() => setOpeningError('file_not_opened'));
  }

  return (
    <View>
      <View style={styles.row}>
        <FileButton
          file={file}
          thumbnail={isPhoto(file) && uri}
          status={sending && t('refunds.files.progress', { percent: Math.floor(progress * 100) })}
          disabled={!uri}
          onPress={open}
        />
        {onRemove && (
          <IconButton
            icon={Trash}
            tone="secondary"
            label={t('refunds.files.remove', { name })}
            onPress={onRemove}
          />
        )}
      </View>
      {Boolean(sending || fault) && (
        <View style={styles.below}>
          {sending ? (
            <ProgressBar done={progress} />
          ) : (
            <Notice tone="error" text={errorText(fault, { name })} />
          )}
        </View>
      )}
      {previewing && <PhotoPreview name={name} uri={uri} onClose={() => setPreviewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  below: { paddingHorizontal: 12, paddingBottom: 12 },
});
