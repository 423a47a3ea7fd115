// Where this draft stands among the invoices that were chosen with it. A draft on its own shows nothing.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { radius, size, space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { themedStyles } from '../../../shared/hooks/useTheme';
import { nextInPile, unsortedFiles } from '../services/pile';

export function PileProgress({ step: { draft, attachments, justSent, locked, skipTo } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pile } = draft;
  const shown = pile && unsortedFiles(draft).length === 0;
  const count = shown && t('wizard.pile.count', { number: pile.number, size: pile.size });
  const moved = attachments.movedFiles.map((name) => t('wizard.pile.moved', { name })).join(' ');
  const sent = justSent && t('wizard.pile.previousSent');
  useAnnouncement(shown && [sent, count, moved].filter(Boolean).join('. '));
  if (!shown) return null;

  const next = !locked && nextInPile(pile);
  return (
    <View style={styles.pile}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.words}>
          {count}
        </Text>
        {next && (
          <Button
            variant="plain"
            label={t('wizard.pile.skip')}
            aria-label={t('wizard.pile.skipThis')}
            style={styles.skip}
            onPress={() => skipTo(next.id)}
          />
        )}
      </View>
      <ProgressBar done={pile.number / pile.size} />
      {sent && (
        <View style={styles.note}>
          <Icon glyph={CircleCheck} tone="success" size={20} />
          <Text variant="label" tone="success" style={styles.words}>
            {sent}
          </Text>
        </View>
      )}
      {pile.number === 1 || moved ? (
        <Text variant="small" tone={moved ? 'text' : 'secondary'} style={styles.below}>
          {moved || t('wizard.pile.oneEach')}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pile: {
    paddingHorizontal: space.md,
    paddingTop: 2,
    paddingBottom: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.target,
  },
  words: { flexShrink: 1 },
  skip: { paddingHorizontal: 0 },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: 10 },
  below: { marginTop: 10 },
}));
