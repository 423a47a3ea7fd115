// What came of reading the attached files.
import { unusableReason } from '@beneficiary/rules';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useFormat } from '../../../shared/hooks/useFormat';
import { buyerOf, disagreements, usableFiles } from '../services/readings';
import { NoticeAction } from './NoticeAction';

export function ReadingUnderWay() {
  const { t } = useTranslation();
  return (
    <Notice announced icon={ScanQrCode} title={t('wizard.read.busy')} text={t('wizard.read.busyHelp')} />
  );
}

/** Credit notes, quotes and annulled invoices. One may still belong with a request, so none is refused. */
export function UnusableNotes({ files }) {
  const { t } = useTranslation();
  return files
    .filter(({ invoice }) => invoice && !invoice.usable)
    .map(({ id, name, invoice }) => (
      <Notice
        key={id}
        announced
        tone="warning"
        title={t(`wizard.unusable.${unusableReason(invoice)}`, { name })}
        text={t('wizard.unusable.help')}
      />
    ));
}

/** Says so when the invoice is made out to nobody in the household; with `ask`, also when it names nobody. */
export function BuyerNote({ step: { draft, household }, ask }) {
  const { t } = useTranslation();
  const invoices = usableFiles(draft.files).map(({ invoice }) => invoice);
  if (invoices.length === 0 || invoices.some((invoice) => buyerOf(invoice, household.members))) return null;
  const { buyerTaxId } = invoices[0];
  if (!buyerTaxId && !ask) return null;
  return (
    <Notice
      announced={ask}
      tone={buyerTaxId ? 'warning' : 'info'}
      title={t(buyerTaxId ? 'wizard.read.unknownBuyer' : 'wizard.read.noBuyer', { buyerTaxId })}
      text={t(ask ? 'wizard.read.whoFor' : 'wizard.read.checkBuyer')}
    />
  );
}

export function DisagreementNotes({ step: { draft, household, edit, locked } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return disagreements(draft, household.members).map(({ field, value, file }) => {
    const words = {
      beneficiaryId: household.members.find(({ id }) => id === value)?.fullName,
      careDate: format.date(file.invoice.date),
      amountText: format.money(file.invoice.totalCents),
    };
    const shown = { name: file.name, value: words[field] ?? value };
    // Care is often invoiced on a later day.
    const tone = field === 'careDate' ? 'info' : 'warning';
    return (
      <Notice key={field} tone={tone} text={t(`wizard.disagrees.${field}`, shown)}>
        {!locked && (
          <NoticeAction label={t('wizard.disagrees.use', shown)} onPress={() => edit({ [field]: value })} />
        )}
      </Notice>
    );
  });
}
