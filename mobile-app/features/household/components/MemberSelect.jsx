// A member, picked in a form.
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../shared/components/SelectField';

export function MemberSelect({ members, ...props }) {
  const { t } = useTranslation();
  const options = members.map(({ id, fullName, role }) => ({
    value: id,
    label: fullName,
    detail: t(`common.roles.${role}`),
  }));
  return <SelectField label={t('common.member')} options={options} {...props} />;
}
