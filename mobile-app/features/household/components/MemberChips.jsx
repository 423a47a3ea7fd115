// Switches between members in one tap.
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';
import { shortName } from '../services/shortName';

export function MemberChips({ members, ...props }) {
  const { t } = useTranslation();
  const options = members.map((member) => ({
    value: member.id,
    label: shortName(member, members),
    spoken: member.fullName,
  }));
  return <Chips label={t('common.member')} options={options} {...props} />;
}
