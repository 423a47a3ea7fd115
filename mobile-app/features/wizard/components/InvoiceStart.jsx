// The short way through the wizard: hand over the invoice, and its code fills in the rest.
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';

export function InvoiceStart({ attachments: { attach } }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <IconCircle glyph={ScanQrCode} size={64} />
        <Text variant="subheading" level={2} centered style={styles.line}>
          {t('wizard.start.title')}
        </Text>
        <Text variant="small" tone="secondary" centered style={styles.line}>
          {t('wizard.start.text')}
        </Text>
      </View>
      <Button icon={Camera} label={t('wizard.start.camera')} onPress={() => attach('camera')} />
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('wizard.start.file')}
        onPress={() => attach('files')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.lg },
  words: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  line: { maxWidth: '100%' },
});
