// Stands in for a simulator whose tables the scheme has not loaded.
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useGoTo } from '../../../shared/hooks/useGoTo';

export function NothingPublished() {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const action = { label: t('screens.Contacts'), variant: 'secondary', onPress: () => goTo('Contacts') };
  return (
    <EmptyState
      icon={Calculator}
      title={t('simulators.empty.title')}
      text={t('simulators.empty.text')}
      action={action}
    />
  );
}
