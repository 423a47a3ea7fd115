import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { DocumentList } from '../../documents';
import { useAttachments } from '../../drafts';
import { InvoiceStart } from '../components/InvoiceStart';
import { MemberField } from '../components/MemberField';
import { BuyerNote, ReadingUnderWay, UnusableNotes } from '../components/ReadingNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';
import { unfill } from '../services/readings';

export function MemberStep({ wizard }) {
  const { t } = useTranslation();
  const step = useStep('member', wizard);
  const attachments = useAttachments(wizard.id);
  const { files, preparing, beingRead } = attachments;
  const busy = preparing || beingRead.length > 0;
  const unread =
    !busy && files.length > 0 && !files.some(({ invoice }) => invoice) && !step.draft.invoiceNumber;

  // Removing the invoice here means that it was the wrong one, so what it filled in goes with it.
  function remove(fileId) {
    const file = files.find(({ id }) => id === fileId);
    step.edit(unfill(file, step.draft));
    attachments.remove(fileId);
  }

  const action = {
    variant: step.member || files.length > 0 ? 'primary' : 'secondary',
    onPress() {
      attachments.dismissRefusals();
      // An invoice's date is not always the date of care, so Care is seen at least once.
      step.next(wizard.reviewed ? undefined : 'care');
    },
  };
  return (
    <StepFrame step={step} action={action}>
      <BuyerNote step={step} ask />
      <MemberField step={step} />
      {busy && <ReadingUnderWay />}
      {unread && (
        <Notice
          announced
          title={t(files[0].invoice === null ? 'wizard.read.noCode' : 'wizard.read.notNow')}
          text={t('wizard.read.typeIt')}
        />
      )}
      <UnusableNotes files={files} />
      <DocumentList attachments={{ ...attachments, remove }} />
      {files.length === 0 && !preparing && <InvoiceStart attachments={attachments} />}
    </StepFrame>
  );
}
