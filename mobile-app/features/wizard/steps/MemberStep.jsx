// Step 1 has three looks: starting from the invoice, sorting a pile's files, and choosing the member.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { Section } from '../../../shared/components/Section';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { DocumentList } from '../../documents';
import { draftOf, isUnread, markDraft } from '../../drafts';
import { InvoiceStart } from '../components/InvoiceStart';
import { MemberField } from '../components/MemberField';
import { BuyerNote, ReadingStatus, UnusableNotes } from '../components/ReadingNotes';
import { StepFrame } from '../components/StepFrame';
import { UnsortedFile } from '../components/UnsortedFile';
import { useStep } from '../hooks/useStep';
import { unsortedFiles } from '../services/pile';
import { invoiceOf, isMemberClear } from '../services/readings';

// An invoice's date is not always the date of care, so Care is seen at least once.
const goOn = (step) => step.next(step.reviewed ? undefined : 'care');

function Starting({ step }) {
  const { t } = useTranslation();
  // With large text the subtitle would push the first button off a small screen.
  const header = { title: t('wizard.start.title'), subtitle: !useLargeText() && t('wizard.start.text') };
  const action = { variant: step.member ? 'primary' : 'secondary', onPress: () => goOn(step) };
  return (
    <StepFrame step={step} header={header} action={action}>
      <InvoiceStart attachments={step.attachments} />
      <Section title={t('wizard.start.byHand')}>
        <MemberField step={step} />
      </Section>
    </StepFrame>
  );
}

function Sorting({ step, unsorted }) {
  const { t } = useTranslation();
  const { preparing, reading } = step.attachments;
  const busy = preparing || reading;
  const header = busy
    ? { title: t('wizard.unsorted.reading'), subtitle: t('wizard.unsorted.readingHelp') }
    : { title: t('wizard.unsorted.title'), subtitle: t('wizard.unsorted.left', { count: unsorted.length }) };
  return (
    <StepFrame step={step} header={header} action={{ disabled: true }}>
      <ReadingStatus attachments={step.attachments} />
      {busy ? (
        <DocumentList attachments={{ ...step.attachments, files: unsorted.filter(isUnread) }} readOnly />
      ) : (
        <>
          <UnusableNotes files={unsorted.slice(0, 1)} />
          <UnsortedFile step={step} file={unsorted[0]} />
        </>
      )}
    </StepFrame>
  );
}

function Choosing({ step }) {
  const { t } = useTranslation();
  const { files } = step.attachments;
  const hasNoCode = files.length > 0 && files.every(({ invoice }) => invoice === null);
  return (
    <StepFrame step={step} action={{ onPress: () => goOn(step) }}>
      <BuyerNote step={step} ask />
      <MemberField step={step} />
      <ReadingStatus attachments={step.attachments} />
      {hasNoCode && !step.draft.invoiceNumber && (
        <Notice announced title={t('wizard.read.noCode')} text={t('wizard.read.typeIt')} />
      )}
      <UnusableNotes files={files} />
      <DocumentList attachments={step.attachments} />
    </StepFrame>
  );
}

export function MemberStep({ wizard }) {
  const step = useStep('member', wizard);
  const { id, draft, household, attachments } = step;
  const unsorted = unsortedFiles(draft);

  // Moves on when the invoice comes, and not when the user has come back to this step.
  const hasInvoice = Boolean(invoiceOf(draft)) && unsorted.length === 0;
  const hadInvoice = useRef(hasInvoice);
  useEffect(() => {
    const hasCome = hasInvoice && !hadInvoice.current;
    hadInvoice.current = hasInvoice;
    if (hasCome && isMemberClear(draftOf(id), household.members)) markDraft(id, { step: 'care' });
  }, [id, hasInvoice, household.members]);

  if (unsorted.length > 0) return <Sorting step={step} unsorted={unsorted} />;
  return draft.files.length > 0 || attachments.preparing ? (
    <Choosing step={step} />
  ) : (
    <Starting step={step} />
  );
}
