// A request's line items, its invoice and where it is paid. A draft shows what it has so far.
import { formatIban } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Fact } from '../../../shared/components/Fact';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';

/** `facts` maps the name of a label to its value. Empty ones are left out. */
function Facts({ facts }) {
  const { t } = useTranslation();
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => <Fact key={name} label={t(`refunds.detail.${name}`)} value={value} />);
}

export function LineItems({ items }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Section title={t('refunds.detail.lineItems')}>
      {items.map(({ careTypeCode, careTypeName, quantity, claimedCents, refundedCents }) => (
        <Card key={careTypeCode}>
          <Text variant="strong">{careTypeName}</Text>
          <Facts
            facts={{
              quantity,
              itemClaimed: money(claimedCents),
              itemRefund: refundedCents && money(refundedCents),
              outOfPocket: refundedCents && money(claimedCents - refundedCents),
            }}
          />
        </Card>
      ))}
    </Section>
  );
}

export function InvoiceFacts({ request: { careDate, providerTaxId, invoiceNumber, iban, state } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = {
    careDate: careDate && format.date(careDate),
    providerTaxId,
    invoiceNumber,
    iban: state !== 'rejected' && iban && formatIban(iban),
  };
  if (!Object.values(facts).some(Boolean)) return null;
  return (
    <Section title={t('refunds.detail.details')}>
      <Card>
        <Facts facts={facts} />
      </Card>
    </Section>
  );
}
