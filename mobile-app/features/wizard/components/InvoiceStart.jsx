// The short way through the wizard: hand over the invoice, or a pile of them, and each code fills in the rest.
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { MAX_PILE_FILES } from '../../drafts';

export function InvoiceStart({ attachments: { attach } }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const from = (source, icon) => ({
    icon: stacked ? undefined : icon,
    label: t(`wizard.start.${source}`),
    onPress: () => attach(source, { pile: true }),
  });
  const half = { variant: 'secondary', style: !stacked && styles.half };
  return (
    <View style={styles.group}>
      <Button {...from('camera', Camera)} style={styles.camera} />
      <View style={[styles.group, !stacked && styles.row]}>
        <Button {...from('files', FolderOpen)} {...half} />
        <Button {...from('library', Images)} {...half} />
      </View>
      <Text variant="small" tone="secondary">
        {t('wizard.start.several', { most: MAX_PILE_FILES })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row' },
  camera: { minHeight: 64 },
  half: { flex: 1, paddingHorizontal: 10 },
});
