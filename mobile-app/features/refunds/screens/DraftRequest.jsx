// The detail of a draft: what it holds so far, to continue or delete.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { DocumentList, Refusals } from '../../documents';
import { useAttachments } from '../../drafts';
import { DeleteDraftButton } from '../components/DeleteDraftButton';
import { InvoiceFacts } from '../components/InvoiceFacts';
import { LineItems } from '../components/LineItems';
import { RequestHead } from '../components/RequestHead';
import { useCareTitle } from '../hooks/useCareTitle';
import { useDraftSummary } from '../hooks/useDraftSummary';

// The head explains the first, and Refusals names the files of the second.
const SAID_ELSEWHERE = ['unconfirmed', 'fileRefused'];

export function DraftRequest({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const careTitle = useCareTitle();
  const facts = useDraftSummary(draft);
  const attachments = useAttachments(draft.id);
  const resume = () => navigation.replace('RefundWizard', { draftId: draft.id });
  return (
    <Screen
      back
      title={careTitle(facts)}
      subtitle={facts.beneficiaryName}
      footer={<Button label={t('refunds.draft.resume')} onPress={resume} />}
    >
      <RequestHead request={facts}>
        {facts.concerns
          .filter(({ kind }) => !SAID_ELSEWHERE.includes(kind))
          .map(({ kind, tone, text, failure }) => (
            <Notice
              key={kind}
              announced={false}
              tone={tone}
              title={text}
              text={errorText(failure?.code, failure)}
            />
          ))}
        <Refusals attachments={attachments} />
      </RequestHead>
      {facts.lineItems.length > 1 && <LineItems request={facts} />}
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
