// Switches between members in one tap. A first name stands for a member unless two share it.
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';

const firstName = ({ fullName }) => fullName.split(' ')[0];

export function MemberChips({ members, ...props }) {
  const { t } = useTranslation();
  const isUnique = (member) => members.filter((other) => firstName(other) === firstName(member)).length === 1;
  const options = members.map((member) => ({
    value: member.id,
    label: isUnique(member) ? firstName(member) : member.fullName,
    spoken: member.fullName,
  }));
  return <Chips label={t('common.member')} options={options} {...props} />;
}
