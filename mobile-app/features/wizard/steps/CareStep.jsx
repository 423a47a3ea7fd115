import { addDays, earliestCareDate } from '@beneficiary/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../shared/components/Chips';
import { DateField } from '../../../shared/components/DateField';
import { Notice } from '../../../shared/components/Notice';
import { QueryView } from '../../../shared/components/QueryView';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { editDraft } from '../../drafts';
import { CareTypeSelect } from '../../tariff';
import { MemberField } from '../components/MemberField';
import { DeadlineNote, EarlierRequestNote } from '../components/RequestNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';
import { usableFiles } from '../services/readings';

function CareTypeField({ step: { id, draft, tariff, check, edit, errorOf } }) {
  const { t } = useTranslation();
  const lastUsed = tariff.data?.find(({ code }) => code === check.lastCareTypeCode)?.code;
  const proposal = !draft.careTypeCode && lastUsed;
  useEffect(() => {
    if (proposal) editDraft(id, { careTypeCode: proposal });
  }, [id, proposal]);

  return (
    <QueryView query={tariff} skeleton={{ count: 1 }}>
      {(careTypes) => (
        <CareTypeSelect
          careTypes={careTypes}
          value={draft.careTypeCode}
          hint={draft.careTypeCode === lastUsed ? t('wizard.care.lastUsed') : undefined}
          error={errorOf('careTypeCode')}
          onChange={(careTypeCode) => edit({ careTypeCode })}
        />
      )}
    </QueryView>
  );
}

function CareDateField({ step: { draft, today, edit, errorOf }, invoice }) {
  const { t } = useTranslation();
  const choice = { value: draft.careDate, onChange: (careDate) => edit({ careDate }) };
  const recentDays = [
    { value: today, label: t('wizard.care.today') },
    { value: addDays(today, -1), label: t('wizard.care.yesterday') },
  ];
  return (
    <>
      <DateField
        label={t('wizard.care.date')}
        hint={t(invoice?.date === draft.careDate ? 'wizard.care.invoiceDate' : 'wizard.care.dateHint')}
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
  const invoice = usableFiles(step.draft.files)[0]?.invoice;
  const { duplicate } = step.check;

  return (
    <StepFrame step={step}>
      <EarlierRequestNote kind="duplicate" refund={duplicate} />
      {invoice && !duplicate && (
        <Notice
          announced
          tone="success"
          title={t('wizard.read.done')}
          text={`${invoice.invoiceNumber} · ${format.money(invoice.totalCents)}`}
        />
      )}
      <MemberField step={step} />
      <View ref={step.fieldRef('careTypeCode')}>
        <CareTypeField step={step} />
      </View>
      <View ref={step.fieldRef('careDate')} style={styles.date}>
        <CareDateField step={step} invoice={invoice} />
      </View>
      <DeadlineNote step={step} />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ date: { gap: space.xs } });
