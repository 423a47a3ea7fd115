import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useBottomClearance } from '../../../shared/hooks/useBottomClearance';
import { BenefitsMenu } from './BenefitsMenu';

export function BenefitsDrawer({ navigation }) {
  const { t } = useTranslation();
  const closed = useDrawerStatus() === 'closed';
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const paddingBottom = useBottomClearance() + space.lg;

  const isLeftOpen = !useIsFocused() && !closed;
  useEffect(() => {
    if (isLeftOpen) navigation.closeDrawer();
  }, [isLeftOpen, navigation]);

  function open(screen) {
    navigation.closeDrawer();
    navigation.navigate(screen);
  }
  return (
    <ScrollView
      // A closed drawer is only off screen, and would still take keyboard and screen reader focus.
      aria-hidden={closed}
      inert={closed}
      role="navigation"
      aria-label={t('screens.Benefits')}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.md, paddingTop, paddingBottom }}
    >
      <Text variant="heading">{t('screens.Benefits')}</Text>
      <BenefitsMenu onOpen={open} />
    </ScrollView>
  );
}
