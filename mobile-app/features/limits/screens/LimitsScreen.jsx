import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder, QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { YearChips } from '../../../shared/components/YearChips';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useThisYear } from '../../../shared/hooks/useToday';
import { MemberChips, useHousehold } from '../../household';
import { useCareTypes, useLimits } from '../../tariff';
import { CategoryCard } from '../components/CategoryCard';
import { Legend } from '../components/Legend';
import { YearNote } from '../components/YearNote';

const SKELETON = { count: 3, height: 180 };

const useYear = (year) => ({ year, limits: useLimits(year), tariff: useCareTypes(year).data });

function Categories({ usages, tariff, year }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  // In large text the note alone would fill the first screen.
  const figuresFirst = useLargeText();
  if (usages.length === 0) {
    return (
      <EmptyState icon={Gauge} title={t('limits.empty.title', { year })} text={t('limits.empty.text')} />
    );
  }
  const open = ({ beneficiaryId, category }) =>
    goTo('LimitCategory', { beneficiaryId, category, year: String(year) });
  return (
    <>
      {!figuresFirst && <YearNote year={year} />}
      {usages.map((usage) => (
        <CategoryCard key={usage.category} usage={usage} tariff={tariff} onPress={() => open(usage)} />
      ))}
      {figuresFirst && <YearNote year={year} />}
      <Legend />
    </>
  );
}

export function LimitsScreen() {
  const { t } = useTranslation();
  const thisYear = useThisYear();
  const household = useHousehold();
  // Both years load in the first round, so that no switch waits.
  const years = [useYear(thisYear), useYear(thisYear - 1)];
  const [chosenYear, setYear] = useState(null);
  const [chosenId, setMemberId] = useState(null);

  const { year, limits, tariff } = years.find((each) => each.year === chosenYear) ?? years[0];
  const members = household.data?.members ?? [];
  const member = members.find(({ id }) => id === chosenId) ?? members[0];
  const toolbar = (
    <>
      <View style={styles.years}>
        <YearChips value={year} onChange={setYear} />
      </View>
      <DrawerButton />
    </>
  );

  return (
    <Screen
      back
      toolbar={toolbar}
      title={t('screens.Limits')}
      subtitle={t('limits.subtitle', { year })}
      onRefresh={() => Promise.all([household.refetch(), limits.refetch()])}
    >
      {member ? (
        <>
          <MemberChips members={members} value={member.id} onChange={setMemberId} />
          <Staleness query={limits} />
          <QueryView query={limits} skeleton={SKELETON}>
            {(usages) => (
              <Categories
                usages={usages.filter(({ beneficiaryId }) => beneficiaryId === member.id)}
                tariff={tariff}
                year={year}
              />
            )}
          </QueryView>
        </>
      ) : (
        <QueryPlaceholder query={household} skeleton={SKELETON} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ years: { flexShrink: 1 } });
