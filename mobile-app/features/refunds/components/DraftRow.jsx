// A draft in the list. A tap takes it up where it was left.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { space } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { themedStyles } from '../../../shared/hooks/useTheme';
import { useDraftSummary } from '../hooks/useDraftSummary';
import { DeleteDraftButton } from './DeleteDraftButton';
import { RowSummary } from './RowSummary';

export function DraftRow({ draft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goTo = useGoTo();
  const facts = useDraftSummary(draft);
  const { id } = draft;
  // The badge already says that it is not confirmed.
  const notes = facts.concerns.filter(({ kind }) => kind !== 'unconfirmed');
  // Every draft has these two buttons, so a screen reader also says whose they are.
  const named = (label) => ({
    label,
    style: styles.action,
    'aria-label': [label, facts.careTypeName, facts.beneficiaryName].filter(Boolean).join(', '),
  });
  return (
    <Card flush>
      <RowSummary request={facts} notes={notes} onPress={() => goTo('RefundWizard', { draftId: id })} />
      <View style={styles.actions}>
        <Button
          variant="plain"
          {...named(t('refunds.draft.details'))}
          onPress={() => goTo('RefundDetail', { id })}
        />
        <DeleteDraftButton id={id} variant="plain" {...named(t('refunds.draft.deleteDraft'))} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  action: { maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
