// Says, on every screen, when nothing can be sent: there is no connection, or no session behind the saved data.
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useSession';
import { themedStyles } from '../hooks/useTheme';
import { showSignIn, useSessionStore } from '../services/session/sessionStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const focused = useIsFocused();
  const showsSavedData = useSessionStore((state) => state.mode === 'saved');
  useAnnouncement(focused && !online && t('common.offline'));
  if (online && !showsSavedData) return null;

  const Banner = online ? Touchable : View;
  return (
    <Banner style={styles.banner} {...(online && { onPress: () => showSignIn() })}>
      <Icon glyph={online ? LogIn : WifiOff} tone="warning" size={18} />
      <Text variant="label" tone="warning" style={styles.label}>
        {t(online ? 'common.backOnline' : 'common.offline')}
      </Text>
    </Banner>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: tints.warning,
  },
  label: { flexShrink: 1 },
}));
