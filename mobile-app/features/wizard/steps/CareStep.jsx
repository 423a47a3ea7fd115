import { addDays, earliestCareDate } from '@beneficiary/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../shared/components/Chips';
import { DateField } from '../../../shared/components/DateField';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { amountTextOf, editDraft } from '../../drafts';
import { CareLines } from '../components/CareLines';
import { MemberField } from '../components/MemberField';
import { DisagreementNotes } from '../components/ReadingNotes';
import { DeadlineNote, EarlierRequestNote, SharedInvoiceNote } from '../components/RequestNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';
import { centsInLines } from '../services/lines';
import { fill, invoiceOf, proposeCareType } from '../services/readings';

/** Proposes the care type last claimed from this provider, while none is chosen. */
function useProposal({ id, draft, check, careTypeOf }) {
  const lastUsed = careTypeOf({ careTypeCode: check.lastCareTypeCode });
  const proposal = !draft.lines[0].careTypeCode && lastUsed?.active && lastUsed.code;
  useEffect(() => {
    if (proposal) editDraft(id, proposeCareType(draft, proposal));
  }, [id, draft, proposal]);
}

function CareDateField({ step: { draft, request, today, edit, errorOf }, invoice }) {
  const { t } = useTranslation();
  const isCourse = request.lineItems.some(({ quantity }) => quantity > 1);
  const usualHint = invoice?.date === draft.careDate ? 'wizard.care.invoiceDate' : 'wizard.care.dateHint';
  const choice = { value: draft.careDate, onChange: (careDate) => edit({ careDate }) };
  const recentDays = [
    { value: today, label: t('wizard.care.today') },
    { value: addDays(today, -1), label: t('wizard.care.yesterday') },
  ];
  return (
    <>
      <DateField
        label={t('wizard.care.date')}
        hint={t(isCourse ? 'wizard.care.lastSession' : usualHint)}
        error={errorOf('careDate')}
        min={earliestCareDate(today)}
        max={today}
        {...choice}
      />
      <Chips label={t('wizard.care.recentDays')} options={recentDays} {...choice} />
    </>
  );
}

export function CareStep({ wizard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const step = useStep('care', wizard);
  const { draft, request } = step;
  const invoice = invoiceOf(draft);
  const { duplicate } = step.check;
  useProposal(step);

  function next() {
    const hasNoAmount = draft.lines.length > 1 && !draft.amountText;
    if (!step.next() && hasNoAmount)
      step.edit(fill(draft, { amountText: amountTextOf(centsInLines(request)) }));
  }

  return (
    <StepFrame step={step} action={{ onPress: next }}>
      <EarlierRequestNote kind="duplicate" refund={duplicate} />
      {invoice && !duplicate && (
        <Notice
          announced
          tone="success"
          title={t('wizard.read.done')}
          text={`${invoice.invoiceNumber} · ${format.money(invoice.totalCents)}`}
        />
      )}
      <SharedInvoiceNote step={step} />
      <MemberField step={step} />
      <DisagreementNotes step={step} only="beneficiaryId" />
      <CareLines step={step}>
        <View ref={step.fieldRef('careDate')} style={styles.date}>
          <CareDateField step={step} invoice={invoice} />
        </View>
      </CareLines>
      <DeadlineNote step={step} />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ date: { gap: space.xs } });
