import { useQueryClient } from '@tanstack/react-query';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder, Staleness } from '../../../shared/components/QueryView';
import { ListScreen, Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { space } from '../../../shared/constants/theme';
import { useHousehold } from '../../household';
import { careTypeList } from '../components/careTypeList';
import { CategorySummary } from '../components/CategorySummary';
import { RequestsBehind } from '../components/RequestsBehind';
import { useMemberLimits } from '../hooks/useMemberLimits';
import { useWhoseFigures } from '../hooks/useWhoseFigures';
import { categoryOf } from '../services/categories';

/** The member's own use comes first. The category's other care types follow, as the list is scrolled. */
function Category({ category, member, limits, facts }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { usage, name, isInUse } = category;
  const subtitle = useWhoseFigures(member, usage.year);
  const offered = facts.tariff.careTypesIn(usage.category, facts.careDate);
  const usedCodes = new Set(usage.careTypes.map(({ code }) => code));
  const used = offered.filter(({ code }) => usedCodes.has(code));
  const others = offered.filter(({ code }) => !usedCodes.has(code));
  const whose = { beneficiaryId: member.id, facts };

  return (
    <ListScreen
      back
      pinned={{ title: name, subtitle }}
      onRefresh={() => client.refetchQueries({ type: 'active' })}
      list={{ ...careTypeList([...used, ...others], whose), initialNumToRender: 2 }}
    >
      <Staleness query={limits} />
      <CategorySummary category={category} />
      {isInUse && <RequestsBehind usage={usage} limits={limits} />}
      {offered.length > 0 && (
        <View style={styles.aboveList}>
          <Section title={t('limits.careType.title')} />
        </View>
      )}
    </ListScreen>
  );
}

export function LimitCategoryScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const member = household.data?.members.find(({ id }) => id === params.beneficiaryId);
  const { whose, facts, limits, missing } = useMemberLimits(params.beneficiaryId, Number(params.year));
  const waitingFor = household.data ? missing : household;
  const category = !waitingFor && member && categoryOf(params.category, facts.usage, whose);

  if (category && (category.isInUse || facts.tariff.categoriesOn(facts.careDate).includes(params.category)))
    return <Category category={category} member={member} limits={limits} facts={facts} />;
  return (
    <Screen back title={t('screens.LimitCategory')}>
      {waitingFor ? (
        <QueryPlaceholder query={waitingFor} />
      ) : (
        <EmptyState icon={Gauge} title={t('errors.not_found')} />
      )}
    </Screen>
  );
}

// The title stands as close to its list as the other sections' do to theirs.
const styles = StyleSheet.create({ aboveList: { marginBottom: -space.sm } });
