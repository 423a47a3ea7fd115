// The three ways to attach a file, and what is accepted.
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radius, space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { pickStyles, themedStyles } from '../../../shared/hooks/useTheme';

const SOURCES = { camera: Camera, library: Images, files: FolderOpen };
const LIMITS = { most: MAX_DOCUMENTS_PER_SENDING, megabytes: MAX_DOCUMENT_BYTES / 2 ** 20 };

/** `attachments` is what `useAttachments` or `useAnswer` gives. `subject` names the one document that a `purpose` asks for. */
export function AttachButtons({ attachments: { attach, full, locked, preparing }, purpose, subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useLargeText();
  const disabled = locked || preparing;
  const tone = disabled ? 'secondary' : 'primary';
  if (full) return <Notice text={t('refunds.files.full', LIMITS)} />;

  return (
    <View style={styles.group}>
      <View style={pickStyles(styles, 'group', { sideBySide: !stacked })}>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Touchable
            key={source}
            aria-label={[t(`refunds.files.sources.${source}`), subject].filter(Boolean).join(': ')}
            disabled={disabled}
            style={pickStyles(styles, 'source', stacked ? 'wide' : 'tile', { disabled })}
            onPress={() => attach(source, purpose)}
          >
            <Icon glyph={icon} tone={tone} size={26} />
            <Text variant="label" tone={tone} centered={!stacked} style={styles.label}>
              {t(`refunds.files.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {!subject && (
        <Text variant="small" tone="secondary">
          {t('refunds.files.accepted', LIMITS)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  group: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  source: { alignItems: 'center', gap: space.sm, borderRadius: radius.md, backgroundColor: tints.primary },
  tile: { flex: 1, paddingHorizontal: 10, paddingVertical: space.md },
  wide: { flexDirection: 'row', padding: 12 },
  disabled: { backgroundColor: tints.secondary },
  label: { flexShrink: 1 },
}));
