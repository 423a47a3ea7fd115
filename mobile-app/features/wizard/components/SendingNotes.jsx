// What is known of a sending: under way, not confirmed, or failed for good.
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useCanSend } from '../../../shared/hooks/useSession';
import { CancelSending, DocumentList } from '../../documents';
import { payoutOf } from './Payout';

export function FailureNote({ step }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { failure, refused } = step;
  // A refusal with faults is shown beside their fields, and a missing IBAN by its own note.
  if (!failure || refused.length > 0 || (failure.code === 'no_iban' && !payoutOf(step).iban)) return null;
  const text = t(failure.code === 'already_sent' ? 'wizard.alreadySentHelp' : 'wizard.kept');
  return <Notice tone="error" title={errorText(failure.code, { name: failure.name })} text={text} />;
}

export function SendingStatus({ step: { sending, unconfirmed, attachments } }) {
  const { t } = useTranslation();
  const canSend = useCanSend();
  if (sending) {
    return (
      <>
        <DocumentList attachments={attachments} readOnly />
        <CancelSending attachments={attachments} />
      </>
    );
  }
  if (unconfirmed) {
    return (
      <Notice announced tone="warning" title={t('wizard.notConfirmed')} text={t('wizard.notConfirmedHelp')} />
    );
  }
  return !canSend && <Notice text={t('wizard.sendLater')} />;
}
