// The detail of a draft: what it holds so far, to continue or delete.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { DocumentList } from '../../documents';
import { useAttachments } from '../../drafts';
import { DeleteDraftButton } from '../components/DeleteDraftButton';
import { InvoiceFacts } from '../components/RequestFacts';
import { RequestHead } from '../components/RequestHead';
import { useDraftSummary } from '../hooks/useDraftSummary';

export function DraftRequest({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useDraftSummary(draft);
  const attachments = useAttachments(draft.id);
  const resume = () => navigation.replace('RefundWizard', { draftId: draft.id });
  return (
    <Screen
      back
      title={facts.careTypeName}
      subtitle={facts.beneficiaryName}
      footer={<Button label={t('refunds.draft.resume')} onPress={resume} />}
    >
      <RequestHead request={facts}>{facts.note && <Notice announced={false} {...facts.note} />}</RequestHead>
      <InvoiceFacts request={facts} />
      {attachments.files.length > 0 && (
        <Section title={t('refunds.detail.documents')}>
          <DocumentList readOnly attachments={attachments} />
        </Section>
      )}
      <DeleteDraftButton id={draft.id} variant="danger" onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
