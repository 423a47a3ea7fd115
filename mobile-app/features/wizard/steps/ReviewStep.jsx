import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useCanSend } from '../../../shared/hooks/useSession';
import { buzzError } from '../../../shared/services/device/haptics';
import { DocumentList, Refusals } from '../../documents';
import { draftRequest, markDraft, useAttachments } from '../../drafts';
import { EstimateCard, useEstimate } from '../../limits';
import { NoIbanNote, PayoutCard, payoutOf } from '../components/Payout';
import { BuyerNote, DisagreementNotes, UnusableNotes } from '../components/ReadingNotes';
import { DeadlineNote, EarlierRequestNote } from '../components/RequestNotes';
import { StepFrame } from '../components/StepFrame';
import { Summary } from '../components/Summary';
import { useStep } from '../hooks/useStep';
import { firstStepAtFault } from '../services/steps';

const SIMILAR_SHOWN = 3;

function SendingStatus({ step: { sending, unconfirmed, refusal }, attachments, canSend, iban }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (sending) return <DocumentList attachments={attachments} readOnly />;

  // A refusal with faults is shown beside their fields, and a missing IBAN by its own note.
  const saidElsewhere = refusal?.faults.length > 0 || (refusal?.error.code === 'no_iban' && !iban);
  const failure = !saidElsewhere && refusal?.error;
  const name = failure && attachments.files.find(({ id }) => id === failure.field)?.name;
  return (
    <>
      {failure && (
        <Notice tone="error" title={errorText(failure, { name })} text={!unconfirmed && t('wizard.kept')} />
      )}
      {unconfirmed && (
        <Notice
          announced
          tone="warning"
          title={t('wizard.notConfirmed')}
          text={t('wizard.notConfirmedHelp')}
        />
      )}
      {!canSend && !unconfirmed && <Notice text={t('wizard.sendLater')} />}
    </>
  );
}

export function ReviewStep({ wizard }) {
  const { t } = useTranslation();
  const step = useStep('review', wizard);
  const { id, draft, check, sending, unconfirmed } = step;
  const attachments = useAttachments(id);
  const canSend = useCanSend();
  const payout = payoutOf(step);
  const estimate = useEstimate({
    beneficiaryId: draft.beneficiaryId,
    careType: step.tariffIsOfYear ? step.careType : undefined,
    priceCents: draftRequest(draft).amountClaimedCents,
    year: step.year,
  });

  function submit() {
    const stepAtFault = !unconfirmed && firstStepAtFault(step.faults);
    if (stepAtFault) {
      buzzError();
      markDraft(id, { step: stepAtFault });
    } else {
      step.scrollRef.current.scrollTo({ y: 0 });
      step.submit();
    }
  }

  const idleLabel = unconfirmed ? 'wizard.sendAgain' : 'wizard.submit';
  const action = {
    label: t(sending ? 'wizard.sending' : idleLabel),
    icon: Send,
    busy: sending,
    disabled: !sending && (!canSend || !payout.iban || attachments.preparing),
    onPress: submit,
  };
  return (
    <StepFrame step={step} action={action}>
      <SendingStatus step={step} attachments={attachments} canSend={canSend} iban={payout.iban} />
      <Refusals refusals={attachments.refusals} />
      {!payout.iban && <NoIbanNote payout={payout} />}
      <EarlierRequestNote kind="duplicate" refund={check.duplicate} />
      {check.similar.slice(0, SIMILAR_SHOWN).map((refund) => (
        <EarlierRequestNote key={refund.id} kind="similar" refund={refund} />
      ))}
      <UnusableNotes files={draft.files} />
      <BuyerNote step={step} />
      <DisagreementNotes step={step} />
      <DeadlineNote step={step} />
      {estimate ? <EstimateCard estimate={estimate} /> : <Notice text={t('wizard.review.noEstimate')} />}
      {payout.iban && <PayoutCard payout={payout} />}
      <Summary step={step} />
    </StepFrame>
  );
}
