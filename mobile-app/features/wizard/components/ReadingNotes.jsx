// What came of reading the attached files.
import { unusableReason } from '@beneficiary/rules';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { NoticeAction } from '../../../shared/components/NoticeAction';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useCanSend } from '../../../shared/hooks/useSession';
import { isUnread } from '../../drafts';
import { buyerOf, disagreements, invoiceOf } from '../services/readings';

/** Says why some file has not been read yet, and offers to try again after a failure. */
export function ReadingStatus({ attachments: { files, preparing, reading, unreadable, retryReading } }) {
  const { t } = useTranslation();
  const canSend = useCanSend();
  const count = files.filter(isUnread).length;
  if (preparing || reading) {
    return (
      <Notice announced icon={ScanQrCode} title={t('wizard.read.busy', { count: Math.max(1, count) })} />
    );
  }
  if (count > 0 && !canSend) {
    return <Notice announced title={t('wizard.read.notNow', { count })} text={t('wizard.read.whenOnline')} />;
  }
  if (unreadable.length === 0) return null;
  return (
    <Notice
      announced
      tone="warning"
      title={t('wizard.read.notNow', { count })}
      text={t('wizard.read.failed')}
    >
      <NoticeAction label={t('common.tryAgain')} onPress={retryReading} />
    </Notice>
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
  const invoice = invoiceOf(draft);
  if (!invoice || buyerOf(invoice, household.members)) return null;
  const { buyerTaxId } = invoice;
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

/** With `only`, just that field's. */
export function DisagreementNotes({ step: { draft, household, check, edit, locked }, only }) {
  const { t } = useTranslation();
  const format = useFormat();
  // A shared invoice's total is not the amount to claim, and a note of its own says so.
  const isShown = ({ field }) => (only ? field === only : field !== 'amountText' || check.claimedCents === 0);
  return disagreements(draft, household.members)
    .filter(isShown)
    .map(({ field, value, file }) => {
      const words = {
        beneficiaryId: household.members.find(({ id }) => id === value)?.fullName,
        careDate: format.date(file.invoice.date),
        amountText: format.money(file.invoice.totalCents),
      };
      const shown = { name: file.name, value: words[field] ?? value };
      // Care is often invoiced on a later day.
      const tone = field === 'careDate' ? 'info' : 'warning';
      return (
        <Notice
          key={field}
          announced={Boolean(only)}
          tone={tone}
          text={t(`wizard.disagrees.${field}`, shown)}
        >
          {!locked && (
            <NoticeAction label={t('wizard.disagrees.use', shown)} onPress={() => edit({ [field]: value })} />
          )}
        </Notice>
      );
    });
}
