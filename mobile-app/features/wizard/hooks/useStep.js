// What a step works with. Only the step that is showing reads the whole draft, so typing re-renders nothing else.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFieldScrolling } from '../../../shared/hooks/useFieldScrolling';
import { useFormat } from '../../../shared/hooks/useFormat';
import { buzzError } from '../../../shared/services/device/haptics';
import { editDraft, markDraft, useDraft } from '../../drafts';
import { firstStepAtFault, isBefore, stepOf } from '../services/steps';
import { useAmountOffer } from './useAmountOffer';
import { useDraftFacts } from './useDraftFacts';
import { useDraftFiles } from './useDraftFiles';

const UNANSWERED = ['required', 'no_documents'];
const GONE_STALE = ['unknown_member', 'unknown_care_type', 'care_date_too_old'];

export function useStep(name, wizard) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const { id, locked } = wizard;
  const draft = useDraft(id);
  const facts = useDraftFacts(draft, wizard.household);
  const attachments = useDraftFiles(wizard);
  const scrolling = useFieldScrolling();
  const [tried, setTried] = useState(false);

  const stepToMend = firstStepAtFault([
    ...facts.faults.filter(({ code }) => GONE_STALE.includes(code)),
    ...facts.refused,
  ]);
  useEffect(() => {
    if (stepToMend && isBefore(stepToMend, name) && !locked) markDraft(id, { step: stepToMend });
  }, [id, name, stepToMend, locked]);

  useAmountOffer(draft, facts);

  /** An empty field is at fault only once the user has tried to go on. */
  function errorOf(field) {
    const code = facts.faults.find((candidate) => candidate.field === field)?.code;
    if (!UNANSWERED.includes(code)) return errorText(code, { left: format.money(facts.leftCents ?? 0) });
    return tried ? t(`wizard.required.${field.split('.').at(-1)}`) : undefined;
  }

  /** Goes on to `to`, or to the first step still incomplete. Gives the field at fault if this step has one. */
  function next(to) {
    const fault = facts.faults.find((candidate) => stepOf(candidate) === name);
    if (!fault) return void editDraft(id, { step: to ?? firstStepAtFault(facts.faults) ?? 'review' });
    setTried(true);
    buzzError();
    scrolling.scrollToField(fault.field);
    return fault.field;
  }

  const edit = (changes) => editDraft(id, changes);
  return { ...wizard, ...facts, ...scrolling, name, draft, attachments, tried, edit, errorOf, next };
}
