import { CONTACT_FIELDS } from '@beneficiary/rules';
import { useTranslation } from 'react-i18next';
import { Detail } from '../../../shared/components/Detail';
import { useReadable } from '../hooks/useReadable';

/** The values that a change asks for. Its `state` words a field that it empties. */
export function ChangedFields({ fields, state }) {
  const { t } = useTranslation();
  const read = useReadable()(fields);
  return CONTACT_FIELDS.filter((field) => field in fields).map((field) => (
    <Detail
      key={field}
      label={t(`profile.fields.${field}`)}
      value={read[field] ?? t(`profile.emptied.${state}`)}
    />
  ));
}
