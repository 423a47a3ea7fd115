// Opens the draft that the route names, or a new one, and shows the step that it is on.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { openDraft, useDraftField, useSendingState } from '../../drafts';
import { useHousehold } from '../../household';
import { useInvoiceFilling } from '../hooks/useInvoiceFilling';
import { useStepNavigation } from '../hooks/useStepNavigation';
import { useSubmission } from '../hooks/useSubmission';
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

function Wizard({ id, household }) {
  const step = useDraftField(id, 'step');
  const sendingState = useSendingState(id);
  const submission = useSubmission(id);
  const navigation = useStepNavigation({ id, step, ...sendingState });
  const [reviewed, setReviewed] = useState(false);
  if (step === 'review' && !reviewed) setReviewed(true);
  useInvoiceFilling(id, household.members);

  const Step = STEP_VIEWS[step && sendingState.locked ? 'review' : step];
  if (!Step) return <Screen />;
  return <Step wizard={{ id, household, reviewed, ...sendingState, ...submission, ...navigation }} />;
}

export function RefundWizardScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { draftId, beneficiaryId, careTypeCode } = route.params ?? {};
  const household = useHousehold();
  const members = household.data?.members;
  const { sent, continuedAs } = useSendingState(draftId);
  const found = useDraftField(draftId, 'kind') === 'request' || sent;

  useEffect(() => {
    if (found || !members) return;
    const onlyMember = members.length === 1 ? members[0].id : null;
    const known = { beneficiaryId: beneficiaryId ?? onlyMember, careTypeCode: careTypeCode ?? null };
    // In the route, the id is what brings the user back here after a lapsed session or a restart.
    navigation.setParams({ draftId: continuedAs ?? openDraft(known) });
  }, [found, continuedAs, members, beneficiaryId, careTypeCode, navigation]);

  if (found && members) return <Wizard key={draftId} id={draftId} household={household.data} />;
  return (
    <Screen back title={t('screens.RefundWizard')}>
      {!members && <QueryPlaceholder query={household} />}
    </Screen>
  );
}
