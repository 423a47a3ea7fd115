// Asks what a file with no usable code is, since it could belong with any invoice of the pile, or be one itself.
import FilePlus from 'lucide-react-native/icons/file-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { useFormat } from '../../../shared/hooks/useFormat';
import { DocumentList } from '../../documents';
import { pileAround, placeUnsorted, sortedFiles } from '../services/pile';
import { invoiceOf } from '../services/readings';

export function UnsortedFile({ step: { id, draft, household, attachments }, file }) {
  const { t } = useTranslation();
  const format = useFormat();
  const homes = pileAround(draft).filter((home) => sortedFiles(home).length > 0);
  const place = (homeId) => placeUnsorted(id, file, homeId, household.members);

  function describe(home) {
    const invoice = invoiceOf(home);
    if (!invoice) return { title: t('wizard.unsorted.goesWith', { name: sortedFiles(home)[0].name }) };
    const member = household.members.find((candidate) => candidate.id === home.beneficiaryId);
    const facts = [member?.fullName, format.date(invoice.date), format.money(invoice.totalCents)];
    return {
      title: t('wizard.unsorted.goesWith', { name: invoice.invoiceNumber }),
      subtitle: facts.filter(Boolean).join(' · '),
    };
  }
  return (
    <>
      <DocumentList attachments={{ ...attachments, files: [file] }} />
      <Section title={t('wizard.unsorted.question')}>
        <RowGroup key={file.id}>
          <ListRow
            icon={FilePlus}
            title={t('wizard.unsorted.ownInvoice')}
            subtitle={t('wizard.unsorted.ownInvoiceHelp')}
            onPress={() => place()}
          />
          {homes.map((home) => (
            <ListRow key={home.id} icon={Paperclip} {...describe(home)} onPress={() => place(home.id)} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
