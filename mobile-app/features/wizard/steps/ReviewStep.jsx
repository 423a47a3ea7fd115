import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useCanSend } from '../../../shared/hooks/useSession';
import { buzzError } from '../../../shared/services/device/haptics';
import { editDraft, markDraft } from '../../drafts';
import { EstimateCard, useEstimate } from '../../limits';
import { NoIbanNote, PayoutCard, payoutOf } from '../components/Payout';
import { BuyerNote, DisagreementNotes, ReadingStatus, UnusableNotes } from '../components/ReadingNotes';
import { DeadlineNote, EarlierRequestNote, SharedInvoiceNote } from '../components/RequestNotes';
import { SendingStatus } from '../components/SendingNotes';
import { StepFrame } from '../components/StepFrame';
import { Summary } from '../components/Summary';
import { useSimilarRequests } from '../hooks/useInvoiceCheck';
import { useStep } from '../hooks/useStep';
import { evidenceFor, firstStepAtFault } from '../services/steps';

const SIMILAR_SHOWN = 3;

export function ReviewStep({ wizard }) {
  const { t } = useTranslation();
  const step = useStep('review', wizard);
  const { id, draft, attachments, tariff, check, sending, unconfirmed } = step;
  const canSend = useCanSend();
  const payout = payoutOf(step);
  const estimate = useEstimate(step.request);
  const similar = useSimilarRequests(draft).slice(0, SIMILAR_SHOWN);
  const required = evidenceFor(draft, tariff.data);
  const goesWithout = required.filter((kind) => draft.evidence[kind] === null);

  function submit() {
    const stepAtFault = !unconfirmed && firstStepAtFault(step.faults);
    if (stepAtFault) {
      buzzError();
      markDraft(id, { step: stepAtFault });
    } else {
      step.scrollRef.current.scrollTo({ y: 0 });
      // An answer given for care that has since been changed is not sent.
      if (tariff.data)
        editDraft(id, { evidence: Object.fromEntries(required.map((kind) => [kind, draft.evidence[kind]])) });
      step.submit();
    }
  }

  // A file still being read may be another invoice, and the tariff may ask for a prescription.
  const isReady = !attachments.unready && !tariff.isLoading;
  const idleLabel = unconfirmed ? 'wizard.sendAgain' : 'wizard.submit';
  const action = {
    label: t(sending ? 'wizard.sending' : idleLabel),
    icon: Send,
    busy: sending,
    disabled: !sending && !(canSend && payout.iban && isReady),
    onPress: submit,
  };
  return (
    <StepFrame step={step} action={action}>
      <SendingStatus step={step} />
      {canSend && !step.locked && <ReadingStatus attachments={attachments} />}
      {!payout.iban && <NoIbanNote payout={payout} />}
      <EarlierRequestNote kind="duplicate" refund={check.duplicate} />
      {similar.map((refund) => (
        <EarlierRequestNote key={refund.id} kind="similar" refund={refund} />
      ))}
      <SharedInvoiceNote step={step} />
      <UnusableNotes files={draft.files} />
      <BuyerNote step={step} />
      <DisagreementNotes step={step} />
      {goesWithout.map((kind) => (
        <Notice key={kind} tone="warning" text={t(`wizard.evidence.${kind}.missing`)} />
      ))}
      <DeadlineNote step={step} />
      {estimate && <EstimateCard estimate={estimate} />}
      {!tariff.data && <Notice text={t('wizard.review.noEstimate')} />}
      {payout.iban && <PayoutCard payout={payout} />}
      <Summary step={step} />
    </StepFrame>
  );
}
