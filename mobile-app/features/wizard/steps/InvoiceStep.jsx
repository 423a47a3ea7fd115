import { checkProviderTaxId, MAX_INVOICE_NUMBER_LENGTH } from '@beneficiary/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, TextField } from '../../../shared/components/TextField';
import { LinesTotal } from '../components/LinesTotal';
import { EarlierRequestNote, SharedInvoiceNote } from '../components/RequestNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';

// Room for "PT 123 456 789", as it may be pasted.
const TAX_ID_INPUT_LENGTH = 20;
// Typing more cannot fix these, so they show at once.
const FINAL = ['tax_id_invalid', 'tax_id_is_buyers', 'too_long', 'duplicate_invoice', 'amount_over_invoice'];

export function InvoiceStep({ wizard }) {
  const { t } = useTranslation();
  const step = useStep('invoice', wizard);
  const { draft, household, faults } = step;
  const inputs = useRef({});
  const [typingIn, setTypingIn] = useState(null);
  const focus = (field) => inputs.current[field]?.focus();

  function next() {
    setTypingIn(null);
    focus(step.next());
  }

  function inputFor(field, draftField = field) {
    const unfinished = typingIn === field && !FINAL.includes(faults.find((at) => at.field === field)?.code);
    return {
      ref: (input) => void (inputs.current[field] = input),
      label: t(`wizard.invoice.${field}`),
      hint: t(`wizard.invoice.${field}Hint`),
      error: unfinished ? undefined : step.errorOf(field),
      value: draft[draftField],
      autoComplete: 'off',
      submitBehavior: 'submit',
      onBlur: () => setTypingIn(null),
      onChangeText(text) {
        setTypingIn(field);
        step.edit({ [draftField]: text });
        // An iPhone's number pad has no Next key.
        const complete = field === 'providerTaxId' && !checkProviderTaxId(text, household.members);
        if (complete && !draft.invoiceNumber) focus('invoiceNumber');
      },
    };
  }

  return (
    <StepFrame step={step} action={{ onPress: next }}>
      <View ref={step.fieldRef('providerTaxId')}>
        <TextField
          {...inputFor('providerTaxId')}
          autoFocus={!draft.providerTaxId}
          inputMode="numeric"
          maxLength={TAX_ID_INPUT_LENGTH}
          enterKeyHint="next"
          onSubmitEditing={() => focus('invoiceNumber')}
        />
      </View>
      <View ref={step.fieldRef('invoiceNumber')}>
        <TextField
          {...inputFor('invoiceNumber')}
          autoCapitalize="characters"
          maxLength={MAX_INVOICE_NUMBER_LENGTH * 2}
          enterKeyHint="next"
          onSubmitEditing={() => focus('amountClaimedCents')}
        />
      </View>
      <View ref={step.fieldRef('amountClaimedCents')}>
        <AmountField
          {...inputFor('amountClaimedCents', 'amountText')}
          enterKeyHint="done"
          onSubmitEditing={next}
        />
      </View>
      <SharedInvoiceNote step={step} />
      {draft.lines.length > 1 && <LinesTotal step={step} />}
      <EarlierRequestNote kind="duplicate" refund={step.check.duplicate} />
    </StepFrame>
  );
}
