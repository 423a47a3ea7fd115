// Answers Awaiting documents. The chosen files are saved like a draft, and only a tap sends them.
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useCanSend } from '../../../shared/hooks/useSession';
import { AttachButtons, CancelSending, DocumentList, Refusals } from '../../documents';
import { StorageNotices } from '../../drafts';
import { OfficeMessage } from '../components/OfficeMessage';
import { useAnswering } from '../hooks/useAnswering';
import { useRefund } from '../hooks/useRefunds';

export function AddDocumentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const canSend = useCanSend();
  const { id } = route.params;
  const { refund } = useRefund(id);
  const { answer, submit } = useAnswering(id);
  const { files, failure, unready, sending, unconfirmed, locked } = answer;

  const movedOn = Boolean(refund) && refund.state !== 'awaiting_documents';
  const done = movedOn && files.length === 0;
  useEffect(() => {
    if (done) navigation.popTo('RefundDetail', { id });
  }, [done, navigation, id]);

  // A file's own error shows under that file.
  const fault = failure?.name ? t('refunds.answer.fileRefused') : errorText(failure?.code);
  const idleLabel = unready ? 'refunds.files.preparing' : 'refunds.answer.send';
  const footer = (
    <>
      {fault && <Notice tone="error" text={fault} />}
      <Button
        icon={Send}
        label={t(sending ? 'refunds.answer.sending' : idleLabel)}
        busy={sending || unready}
        disabled={!canSend || (movedOn && !locked)}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      back
      title={t('screens.AddDocuments')}
      subtitle={refund && `${refund.careTypeName} · ${refund.beneficiaryName}`}
      footer={footer}
    >
      {refund && !movedOn && <OfficeMessage refund={refund} />}
      {movedOn && !locked && !done && <Notice tone="warning" text={t('refunds.answer.notNeeded')} />}
      {unconfirmed && (
        <Notice
          announced
          tone="warning"
          title={t('refunds.states.unconfirmed')}
          text={t('refunds.answer.unconfirmed')}
        />
      )}
      {!canSend && !unconfirmed && <Notice text={t('refunds.answer.offline')} />}
      <StorageNotices />
      <Refusals attachments={answer} />
      <DocumentList attachments={answer} errors={failure?.errors} />
      <CancelSending attachments={answer} />
      {!movedOn && <AttachButtons attachments={answer} />}
    </Screen>
  );
}
