// A request's invoice, and the account that it is paid to. A draft shows what it has so far.
import { formatIban } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Detail } from '../../../shared/components/Detail';
import { Section } from '../../../shared/components/Section';
import { useFormat } from '../../../shared/hooks/useFormat';

export function InvoiceFacts({
  request: { careDate, providerTaxId, invoiceNumber, iban, payeeName, state },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = Object.entries({
    careDate: careDate && format.date(careDate),
    providerTaxId,
    invoiceNumber,
    ...(state !== 'rejected' && iban && { payeeName, iban: formatIban(iban) }),
  }).filter(([, value]) => value);
  if (facts.length === 0) return null;
  return (
    <Section title={t('refunds.detail.details')}>
      <Card>
        {facts.map(([name, value]) => (
          <Detail key={name} label={t(`refunds.detail.${name}`)} value={value} />
        ))}
      </Card>
    </Section>
  );
}
