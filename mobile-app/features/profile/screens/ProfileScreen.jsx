import { useTranslation } from 'react-i18next';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { useCanSend } from '../../../shared/hooks/useSession';
import { useHousehold } from '../../household';
import { MemberDetails } from '../components/MemberDetails';
import { SignOutButton } from '../components/SignOutButton';
import { ThemeSetting } from '../components/ThemeSetting';

export function ProfileScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const canRefresh = useCanSend();
  return (
    <Screen title={t('screens.Profile')} onRefresh={() => canRefresh && household.refetch()}>
      <Staleness query={household} />
      <QueryView query={household} skeleton={{ count: 2, height: 240 }}>
        {({ members }) => members.map((member) => <MemberDetails key={member.id} member={member} />)}
      </QueryView>
      <ThemeSetting />
      <SignOutButton />
    </Screen>
  );
}
