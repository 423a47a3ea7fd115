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
import { OfficeMessage } from '../components/OfficeMessage';
import { InvoiceFacts, LineItems } from '../components/RequestFacts';
import { RequestHead } from '../components/RequestHead';
import { SendAgain } from '../components/SendAgain';
import { SentMoment } from '../components/SentMoment';
import { Timeline } from '../components/Timeline';
import { useJustSent } from '../hooks/useJustSent';
import { useRefund } from '../hooks/useRefunds';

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
  if (!refund) {
    return (
      <Screen back title={t('screens.RefundDetail')}>
        <QueryPlaceholder query={query} skeleton={{ height: 160 }} />
      </Screen>
    );
  }

  const { state } = refund;
  const addDocuments = state === 'awaiting_documents' && (
    <Button icon={FilePlus} label={t('screens.AddDocuments')} onPress={() => goTo('AddDocuments', { id })} />
  );
  return (
    <Screen back onRefresh={query.refetch} footer={addDocuments}>
      {justSent && ['submitted', 'under_review'].includes(state) && <SentMoment refund={refund} />}
      <ScreenHeader title={refund.careTypeName} subtitle={refund.beneficiaryName} />
      <Staleness query={query} />
      <RequestHead request={refund}>
        <OfficeMessage refund={refund} />
        {refund.resendable && <SendAgain refund={refund} />}
      </RequestHead>
      <QueryView query={query} skeleton={{ count: 1, height: 200 }}>
        {({ lineItems }) => (
          <>
            <Timeline refund={refund} />
            <LineItems items={lineItems} />
          </>
        )}
      </QueryView>
      <InvoiceFacts request={refund} />
      {refund.documents && <Documents documents={refund.documents} />}
    </Screen>
  );
}
