// For a rejection that may be sent again: starts a draft from its data, while the care is recent enough.
import { checkCareDate, replacedRequest } from '@beneficiary/rules';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useToday } from '../../../shared/hooks/useToday';
import { draftRequest, startDraftFrom, useDrafts } from '../../drafts';

export function SendAgain({ refund }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const begun = useDrafts().find((draft) => replacedRequest(draftRequest(draft), [refund]));
  if (checkCareDate(refund.careDate, useToday()))
    return <Text tone="secondary">{t('refunds.detail.tooOldToResend')}</Text>;
  return (
    <>
      <Text tone="secondary">{t('refunds.detail.mayResend')}</Text>
      <Button
        icon={RotateCcw}
        label={t('refunds.detail.sendAgain')}
        onPress={() => goTo('RefundWizard', { draftId: begun?.id ?? startDraftFrom(refund) })}
      />
    </>
  );
}
