// A sent request's short reference, to read out or to copy.
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { themedStyles } from '../../../shared/hooks/useTheme';

// A screen reader would say "one thousand and forty-two", which is hard to repeat on the telephone.
const spelled = (reference) => [...reference].join(' ');

export function Reference({ reference }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [copied, setCopied] = useState(false);
  const label = t('refunds.reference.label');
  useAnnouncement(copied && t('refunds.reference.copied'));
  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={`${label}, ${spelled(reference)}`}>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
        <Text selectable variant="subheading" style={styles.reference}>
          {reference}
        </Text>
      </View>
      <Button
        variant="plain"
        icon={copied ? Check : Copy}
        label={t(copied ? 'refunds.reference.copied' : 'refunds.reference.copy')}
        onPress={() => setStringAsync(reference).then(setCopied, () => setCopied(false))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reference: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));
