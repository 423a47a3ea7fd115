// Opens the Benefits drawer from one of its screens; it goes in the screen's `toolbar`.
import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';

export function DrawerButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={Menu} label={t('benefits.menu')} onPress={() => navigation.openDrawer()} />;
}
