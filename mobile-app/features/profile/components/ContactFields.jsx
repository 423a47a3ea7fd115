import { addDays, CONTACT_FIELDS, ID_DOCUMENT_TYPES } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../../shared/components/DateField';
import { SelectField } from '../../../shared/components/SelectField';
import { TextField } from '../../../shared/components/TextField';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useToday } from '../../../shared/hooks/useToday';

const KEYBOARDS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
  mobile: { inputMode: 'tel', autoComplete: 'tel' },
  addressLine: { autoComplete: 'street-address', autoCapitalize: 'words' },
  postcode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  town: { autoCapitalize: 'words' },
  iban: { autoCapitalize: 'characters' },
  idDocNumber: { autoCapitalize: 'characters' },
};

function ContactField({ field, form }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const today = useToday();
  const shown = {
    label: t(`profile.fields.${field}`),
    value: form.values[field] ?? '',
    error: errorText(form.errorOf(field)),
  };

  function pick(value) {
    form.change(field, value);
    form.check(field);
  }
  if (field === 'idDocExpiry') return <DateField {...shown} min={addDays(today, 1)} onChange={pick} />;
  if (field === 'idDocType') {
    const options = ID_DOCUMENT_TYPES.map((value) => ({ value, label: t(`profile.documentTypes.${value}`) }));
    return <SelectField {...shown} options={options} onChange={pick} />;
  }
  return (
    <TextField
      {...shown}
      {...KEYBOARDS[field]}
      hint={field === 'iban' ? t('profile.ibanHint') : undefined}
      readOnly={form.saving}
      onChangeText={(text) => form.change(field, text)}
      onBlur={() => form.check(field)}
    />
  );
}

export function ContactFields({ form, fieldRef }) {
  return CONTACT_FIELDS.map((field) => (
    <View key={field} ref={fieldRef(field)}>
      <ContactField field={field} form={form} />
    </View>
  ));
}
