// An attached photo, as large as the screen allows, to check that it can be read. It shows while it is mounted.
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { themedStyles } from '../../../shared/hooks/useTheme';

export function PhotoPreview({ name, uri, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent aria-label={name} onRequestClose={onClose}>
      <View style={[styles.preview, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <Text variant="strong" level={1} numberOfLines={2} style={styles.fill}>
            {name}
          </Text>
          <IconButton icon={X} label={t('refunds.files.close')} onPress={onClose} />
        </View>
        <Image
          accessible
          accessibilityLabel={name}
          source={{ uri }}
          resizeMode="contain"
          style={styles.paper}
        />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.md },
  fill: { flex: 1 },
  // Black print on a clear background needs white behind it, in the dark theme too.
  paper: { flex: 1, backgroundColor: colors.codePaper },
}));
