// The files that the scheme holds for a request. A tap downloads one and opens it.
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { RowGroup } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useCanSend } from '../../../shared/hooks/useSession';
import { ApiError } from '../../../shared/services/apiError';
import { openDocument } from '../services/openDocument';
import { FileButton } from './FileButton';

export function SentDocuments({ documents }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const connected = useCanSend();
  const {
    mutate: open,
    variables: chosen,
    isPending,
    error,
  } = useMutation({ mutationFn: openDocument, gcTime: 0 });

  return (
    <>
      <RowGroup>
        {documents.map((file) => {
          const busy = isPending && chosen.id === file.id;
          return (
            <View key={file.id}>
              <FileButton
                file={{ ...file, name: file.fileName }}
                status={busy ? t('refunds.files.opening') : format.day(file.uploadedAt)}
                aria-busy={busy}
                disabled={!connected || isPending}
                onPress={() => open(file)}
              >
                {connected && <Icon glyph={Download} tone="primary" />}
              </FileButton>
              {error && chosen.id === file.id && (
                <View style={styles.below}>
                  <Notice
                    tone="error"
                    title={errorText('file_not_opened', { name: file.fileName })}
                    text={error instanceof ApiError ? errorText(error) : undefined}
                  />
                </View>
              )}
            </View>
          );
        })}
      </RowGroup>
      {!connected && (
        <Text variant="small" tone="secondary">
          {t('refunds.files.needConnection')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ below: { paddingHorizontal: 12, paddingBottom: 12 } });
