// A care type's terms and what the member has left of it, with the ways on to the simulator and to a new refund.
import { coverOfCareType, earliestCareDate, yearOf } from '@beneficiary/rules';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useToday } from '../../../shared/hooks/useToday';
import { useTextScale } from '../../../shared/services/device/textScale';
import { CareTypeTerms } from '../../tariff';

// On a narrower screen, the two actions fit on one line only without their icons.
const ICONS_NEED = 350;

function Actions({ careType: { code, name }, beneficiaryId, year }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const isYearOpen = year >= yearOf(earliestCareDate(useToday()));
  const chosen = { beneficiaryId, careTypeCode: code };
  const hasRoomForIcons = useWindowDimensions().width / useTextScale() >= ICONS_NEED;
  const action = (label, icon) => ({
    label,
    icon: hasRoomForIcons && icon,
    'aria-label': `${label}: ${name}`,
    variant: 'plain',
    style: styles.action,
  });
  return (
    <View style={styles.actions}>
      <Button
        {...action(t('limits.careType.simulate'), Calculator)}
        onPress={() => goTo('RefundSimulator', { ...chosen, year: String(year) })}
      />
      {isYearOpen && (
        <Button {...action(t('screens.RefundWizard'), Plus)} onPress={() => goTo('RefundWizard', chosen)} />
      )}
    </View>
  );
}

// Memoised, since most results stay from one key of a search to the next.
export const CareTypeCard = memo(function CareTypeCard({ careType, beneficiaryId, facts }) {
  const isCovered = coverOfCareType(careType, facts).status !== 'not_covered';
  return (
    <Card style={isCovered && styles.withActions}>
      <View accessible style={styles.words}>
        <Text variant="strong">{careType.name}</Text>
        <Text variant="caption" tone="secondary">
          {careType.categoryName} · {careType.code}
        </Text>
        <CareTypeTerms careType={careType} facts={facts} />
      </View>
      {isCovered && (
        <Actions careType={careType} beneficiaryId={beneficiaryId} year={yearOf(facts.careDate)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  withActions: { gap: 0, paddingBottom: space.xs },
  words: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginLeft: -space.sm },
  action: { maxWidth: '100%' },
});
