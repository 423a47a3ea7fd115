import { addDays, ID_DOCUMENT_TYPES } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../shared/components/DateField';
import { SelectField } from '../../../shared/components/SelectField';
import { TextField } from '../../../shared/components/TextField';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useToday } from '../../../shared/hooks/useToday';

/** `inputs` is a ref that collects the text inputs by field, so that one at fault can be focused. */
export function ContactFields({ form, inputs }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const today = useToday();

  const shown = (field) => ({
    label: t(`profile.fields.${field}`),
    value: form.values[field] ?? '',
    error: errorText(form.errorOf(field)),
  });
  const typed = (field) => ({
    ...shown(field),
    ref: (input) => void (inputs.current[field] = input),
    readOnly: form.saving,
    onChangeText: (text) => form.change(field, text),
    onBlur: () => form.check(field),
  });
  const picked = (field) => ({
    ...shown(field),
    onChange(value) {
      form.change(field, value);
      form.check(field);
    },
  });
  const documentTypes = ID_DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`profile.documentTypes.${value}`),
  }));

  return (
    <>
      <TextField {...typed('email')} inputMode="email" autoComplete="email" autoCapitalize="none" />
      <TextField {...typed('mobile')} inputMode="tel" autoComplete="tel" />
      <TextField {...typed('addressLine')} autoComplete="street-address" autoCapitalize="words" />
      <TextField {...typed('postcode')} inputMode="numeric" autoComplete="postal-code" />
      <TextField {...typed('town')} autoCapitalize="words" />
      <TextField {...typed('iban')} autoCapitalize="characters" hint={t('profile.ibanHint')} />
      <SelectField {...picked('idDocType')} options={documentTypes} />
      <TextField {...typed('idDocNumber')} autoCapitalize="characters" />
      <DateField {...picked('idDocExpiry')} min={addDays(today, 1)} />
    </>
  );
}
