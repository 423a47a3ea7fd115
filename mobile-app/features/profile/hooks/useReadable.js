import { CONTACT_FIELDS, formatIban, formatPhone } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';

/** Gives a function that words each of a contact's values to be read. */
export function useReadable() {
  const { t } = useTranslation();
  const wording = {
    mobile: formatPhone,
    iban: formatIban,
    idDocType: (type) => t(`profile.documentTypes.${type}`),
    idDocExpiry: useFormat().date,
  };
  return (contact) =>
    Object.fromEntries(
      CONTACT_FIELDS.map((field) => [field, contact[field] && (wording[field] ?? String)(contact[field])]),
    );
}
