import { dayShownFor } from '@beneficiary/rules';
import Gauge from 'lucide-react-native/icons/gauge';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder, Staleness } from '../../../shared/components/QueryView';
import { ListScreen } from '../../../shared/components/Screen';
import { YearChips } from '../../../shared/components/YearChips';
import { space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useThisYear, useToday } from '../../../shared/hooks/useToday';
import { MemberChips, useHousehold } from '../../household';
import { useCareTypeSearch, useLimits, useTariffAhead } from '../../tariff';
import { careTypeList } from '../components/careTypeList';
import { CategoryRow } from '../components/CategoryRow';
import { CoverSearchField } from '../components/CoverSearchField';
import { Legend } from '../components/Legend';
import { YearNote } from '../components/YearNote';
import { useMemberLimits } from '../hooks/useMemberLimits';
import { useRefreshOnChange } from '../hooks/useRefreshOnChange';
import { useWhoseFigures } from '../hooks/useWhoseFigures';
import { categoriesOf } from '../services/categories';

// A key first draws only the results that fit above the keyboard. The rest follow when there is time.
const RESULTS_AT_ONCE = 3;
const SKELETON = { count: 5, height: 88 };

function categoryList(categories, year, t) {
  return {
    data: categories,
    keyExtractor: ({ usage }) => usage.category,
    renderItem: ({ item, index }) => (
      <CategoryRow category={item} first={index === 0} last={index === categories.length - 1} />
    ),
    ItemSeparatorComponent: null,
    initialNumToRender: 8,
    ListEmptyComponent: (
      <EmptyState icon={Gauge} title={t('limits.empty.title', { year })} text={t('limits.empty.text')} />
    ),
    ListFooterComponent: categories.length > 0 && (
      <View style={styles.notes}>
        <YearNote year={year} />
        <Legend />
      </View>
    ),
  };
}

export function LimitsScreen() {
  const { t } = useTranslation();
  const [today, thisYear] = [useToday(), useThisYear()];
  const household = useHousehold();
  const [chosenYear, setYear] = useState(null);
  const [chosenId, setMemberId] = useState(null);
  const [typed, setTyped] = useState('');
  const isTyping = useDeferredValue(typed) !== typed;

  const members = household.data?.members ?? [];
  const member = members.find(({ id }) => id === chosenId) ?? members[0];
  const year = chosenYear === thisYear - 1 ? chosenYear : thisYear;
  const { whose, facts, limits, missing, refresh } = useMemberLimits(member?.id, year);
  // Last year loads in the first round too, so that no switch waits.
  useLimits(thisYear - 1);
  useTariffAhead(thisYear - 1);
  useRefreshOnChange(member?.id, year);
  const subtitle = useWhoseFigures(member, year);
  const waitingFor = member ? missing : household;
  const categories = useMemo(() => whose && categoriesOf(facts.usage, whose), [whose, facts]);
  const { find } = useCareTypeSearch({ careDate: dayShownFor(year, today), beneficiaryId: member?.id });
  const isSearching = !waitingFor && typed.trim() !== '';
  const found = useMemo(() => (isSearching ? find(typed) : null), [isSearching, find, typed]);
  useAnnouncement(found && t('limits.search.found', { count: found.length }));

  function list() {
    if (waitingFor)
      return { data: [], ListEmptyComponent: <QueryPlaceholder query={waitingFor} skeleton={SKELETON} /> };
    if (!found) return categoryList(categories, year, t);
    return {
      ...careTypeList(isTyping ? found.slice(0, RESULTS_AT_ONCE) : found, {
        beneficiaryId: member.id,
        facts,
      }),
      ListEmptyComponent: (
        <EmptyState
          icon={SearchX}
          title={t('common.nothingFound')}
          text={t('limits.search.help', { year })}
        />
      ),
    };
  }

  return (
    <ListScreen
      back
      pinned={{ title: t('screens.Limits'), subtitle }}
      toolbar={<DrawerButton />}
      onRefresh={() => Promise.all([household.refetch(), refresh()])}
      list={list()}
    >
      <View style={styles.controls}>
        {members.length > 1 && (
          <MemberChips oneLine members={members} value={member.id} onChange={setMemberId} />
        )}
        <View style={styles.searchAndYear}>
          <CoverSearchField value={typed} onChange={setTyped} />
          <YearChips value={year} onChange={setYear} />
        </View>
        <Staleness query={limits} />
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, marginTop: -space.xs, marginBottom: -space.xs },
  searchAndYear: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  notes: { gap: space.md },
});
