import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { BenefitsMenu } from '../components/BenefitsMenu';

export function BenefitsHubScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Benefits')}>
      <BenefitsMenu described onOpen={useGoTo()} />
    </Screen>
  );
}
