// Confirms a sending that the server has just accepted: the request itself, or an answer's documents.
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { radius, space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { themedStyles } from '../../../shared/hooks/useTheme';

export function SentMoment({ refund }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const answered = refund.timeline?.some(({ state }) => state === 'awaiting_documents');
  const title = t(answered ? 'refunds.sent.documents' : 'refunds.sent.request');
  const text = t('refunds.sent.received');
  useAnnouncement(`${title}. ${text}`);
  return (
    <View style={styles.moment}>
      <View style={styles.seal}>
        <Icon glyph={Check} tone="onPrimary" size={32} />
      </View>
      <Text variant="heading" tone="success" centered>
        {title}
      </Text>
      <Text variant="small" centered>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  moment: { gap: space.xs, padding: space.md, borderRadius: radius.lg, backgroundColor: tints.success },
  seal: {
    alignSelf: 'center',
    marginBottom: space.xs,
    padding: 12,
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
}));
