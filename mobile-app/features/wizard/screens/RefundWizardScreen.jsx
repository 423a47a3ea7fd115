// Opens the draft that the route names, or a new one, and shows the step that it is on.
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { openDraft, useDraftField, useInvoiceReading, useSendingState } from '../../drafts';
import { useHousehold } from '../../household';
import { useStepNavigation } from '../hooks/useStepNavigation';
import { useSubmission } from '../hooks/useSubmission';
import { onlyMemberOf, placeReading } from '../services/pile';
import { CareStep } from '../steps/CareStep';
import { DocumentsStep } from '../steps/DocumentsStep';
import { InvoiceStep } from '../steps/InvoiceStep';
import { MemberStep } from '../steps/MemberStep';
import { ReviewStep } from '../steps/ReviewStep';

const STEP_VIEWS = {
  member: MemberStep,
  care: CareStep,
  invoice: InvoiceStep,
  documents: DocumentsStep,
  review: ReviewStep,
};

function Wizard({ id, household, followsSent }) {
  const step = useDraftField(id, 'step');
  const sendingState = useSendingState(id);
  const submit = useSubmission(id);
  const navigation = useStepNavigation({ id, step, ...sendingState });
  const [reviewed, setReviewed] = useState(false);
  if (step === 'review' && !reviewed) setReviewed(true);
  const [firstStep] = useState(step);
  const justSent = followsSent && step === firstStep;
  const { members } = household;
  useInvoiceReading(
    id,
    useCallback((...reading) => placeReading(...reading, members), [members]),
  );

  const Step = STEP_VIEWS[step && sendingState.locked ? 'review' : step];
  if (!Step) return <Screen />;
  return <Step wizard={{ id, household, reviewed, ...sendingState, submit, justSent, ...navigation }} />;
}

export function RefundWizardScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { draftId, beneficiaryId, careTypeCode, followsSent } = route.params ?? {};
  const household = useHousehold();
  const members = household.data?.members;
  const { sent } = useSendingState(draftId);
  const found = useDraftField(draftId, 'kind') === 'request' || sent;

  useEffect(() => {
    if (found || !members) return;
    const known = { beneficiaryId: beneficiaryId ?? onlyMemberOf(members), careTypeCode };
    // In the route, the id is what brings the user back here after a lapsed session or a restart.
    navigation.setParams({ draftId: openDraft(known), followsSent: undefined });
  }, [found, members, beneficiaryId, careTypeCode, navigation]);

  if (found && members)
    return <Wizard key={draftId} id={draftId} household={household.data} followsSent={followsSent} />;
  return (
    <Screen back title={t('screens.RefundWizard')}>
      {!members && <QueryPlaceholder query={household} />}
    </Screen>
  );
}
