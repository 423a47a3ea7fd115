// What the back office wrote with a request's present state: what is missing, or why it was rejected.
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { entryExplainingLines, entryWithMessage } from '../services/timeline';
import { stepTitleKey } from './stateLooks';

export function OfficeMessage({ refund }) {
  const { t } = useTranslation();
  const { state, rejectionReason } = refund;
  const entry = entryWithMessage(refund);
  // The reason for changed lines stands beside them.
  const message = entry === entryExplainingLines(refund) ? null : entry?.message;
  return (
    <>
      {state === 'rejected' && (
        <Notice tone="error" announced={false} title={t('refunds.detail.reason')} text={rejectionReason} />
      )}
      {Boolean(message) && message !== rejectionReason && (
        <Notice
          tone={state === 'awaiting_documents' ? 'warning' : 'info'}
          icon={MessageSquareText}
          title={t(entry.event ? stepTitleKey(entry.event) : 'refunds.detail.message')}
          text={message}
        />
      )}
    </>
  );
}
