// Asks before something that cannot be undone. It shows while it is mounted.
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export function ConfirmDialog({ title, text, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Text variant="heading" level={1}>
            {title}
          </Text>
          <Text tone="secondary" style={styles.text}>
            {text}
          </Text>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.md, paddingVertical: space.xl * 2 },
  dialog: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: space.lg },
  text: { marginBottom: space.sm },
}));
