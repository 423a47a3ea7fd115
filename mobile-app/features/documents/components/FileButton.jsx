// A file's picture, name and size, as the button that opens it.
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radius, size } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { themedStyles } from '../../../shared/hooks/useTheme';
import { formatFileSize } from '../services/fileSize';

export const isPhoto = ({ mimeType }) => mimeType.startsWith('image/');

/** `file` is `{ name, mimeType, sizeBytes }`; `status` follows its size, and `children` stand at the end. */
export function FileButton({ file, thumbnail, status, children, ...props }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const narrow = useLargeText();
  const kind = isPhoto(file) ? t('refunds.files.photo') : 'PDF';
  const facts = [kind, formatFileSize(file.sizeBytes, i18n.language), status].filter(Boolean);
  return (
    <Touchable
      aria-label={[t('refunds.files.open', { name: file.name }), ...facts].join(', ')}
      style={styles.file}
      {...props}
    >
      {(thumbnail || !narrow) && (
        <View aria-hidden style={styles.tile}>
          {thumbnail ? (
            <Image
              testID="thumbnail"
              source={{ uri: thumbnail }}
              resizeMethod="resize"
              style={styles.photo}
            />
          ) : (
            <Icon glyph={isPhoto(file) ? ImageIcon : FileText} tone="primary" />
          )}
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong">{file.name}</Text>
        <Text variant="small" tone="secondary">
          {facts.join(' · ')}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const square = { width: size.target, height: size.target };

const useStyles = themedStyles(({ colors, tints }) => ({
  file: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  tile: {
    ...square,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: tints.primary,
  },
  photo: { ...square, backgroundColor: colors.codePaper },
  words: { flex: 1, gap: 2 },
}));
