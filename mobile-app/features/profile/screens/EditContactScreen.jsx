import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { useHousehold } from '../../household';
import { ContactForm } from '../components/ContactForm';

export function EditContactScreen({ route }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const member = household.data?.members.find(({ id }) => id === route.params?.beneficiaryId);
  if (member) return <ContactForm key={member.id} member={member} />;
  return (
    <Screen back title={t('screens.EditContact')}>
      <QueryView query={household}>
        {() => <EmptyState icon={UserRound} title={t('profile.noSuchMember')} />}
      </QueryView>
    </Screen>
  );
}
