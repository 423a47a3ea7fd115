// The detail of a sent request. It opens on what a list knew, and fills in when the server answers.
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { QueryPlaceholder, QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { SentDocuments } from '../../documents';
import { ContactScheme } from '../components/ContactScheme';
import { Expectation } from '../components/Expectation';
import { InvoiceFacts } from '../components/InvoiceFacts';
import { LineItems } from '../components/LineItems';
import { LinkedRequests } from '../components/LinkedRequests';
import { OfficeMessage } from '../components/OfficeMessage';
import { Reference } from '../components/Reference';
import { RequestHead } from '../components/RequestHead';
import { SendAgain } from '../components/SendAgain';
import { SentMoment } from '../components/SentMoment';
import { Timeline } from '../components/Timeline';
import { UnsentAnswer } from '../components/UnsentAnswer';
import { useCareTitle } from '../hooks/useCareTitle';
import { useJustSent } from '../hooks/useJustSent';
import { useRefund } from '../hooks/useRefunds';
import { useUnsentAnswer } from '../hooks/useUnsentAnswer';
import { isTransferReturned } from '../services/timeline';

function Documents({ documents }) {
  const { t } = useTranslation();
  return (
    <Section title={t('refunds.detail.documents')}>
      {documents.length > 0 ? (
        <SentDocuments documents={documents} />
      ) : (
        <Text tone="secondary">{t('refunds.detail.noDocuments')}</Text>
      )}
    </Section>
  );
}

export function SentRequest({ id }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { query, refund } = useRefund(id);
  const justSent = useJustSent(id);
  const answer = useUnsentAnswer(id);
  const careTitle = useCareTitle();
  if (!refund) {
    return (
      <Screen back title={t('screens.RefundDetail')}>
        <QueryPlaceholder query={query} skeleton={{ height: 160 }} />
      </Screen>
    );
  }

  const { state, reference, expected } = refund;
  // Files that the request no longer needs are removed on the screen where they were chosen.
  const label = t(answer ? 'refunds.unsentAnswer.open' : 'screens.AddDocuments');
  const footer = (state === 'awaiting_documents' || answer) && (
    <Button icon={FilePlus} label={label} onPress={() => goTo('AddDocuments', { id })} />
  );
  return (
    <Screen back onRefresh={query.refetch} footer={footer}>
      {justSent && ['submitted', 'under_review'].includes(state) && <SentMoment refund={refund} />}
      <ScreenHeader title={careTitle(refund)} subtitle={refund.beneficiaryName} />
      <Staleness query={query} />
      <RequestHead request={refund}>
        <OfficeMessage refund={refund} />
        {answer && <UnsentAnswer answer={answer} />}
        {expected && !isTransferReturned(refund) && (
          <Expectation expected={expected} answeredAt={query.dataUpdatedAt} />
        )}
        {refund.resendable && !refund.replacedById && <SendAgain refund={refund} />}
        {reference && <Reference reference={reference} />}
      </RequestHead>
      {reference && <ContactScheme reference={reference} />}
      <LinkedRequests refund={refund} />
      <LineItems request={refund} />
      <QueryView query={query} skeleton={{ count: 1, height: 200 }}>
        {() => <Timeline refund={refund} />}
      </QueryView>
      <InvoiceFacts request={refund} />
      {refund.documents && <Documents documents={refund.documents} />}
    </Screen>
  );
}
