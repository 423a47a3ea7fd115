import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { YearChips } from '../../../shared/components/YearChips';
import { useThisYear } from '../../../shared/hooks/useToday';
import { YEARS_SHOWN } from '../../../shared/services/queryCachePolicy';
import { PositionSummary } from '../components/PositionSummary';
import { useGlobalPosition } from '../hooks/useGlobalPosition';

export function GlobalPositionScreen() {
  const { t } = useTranslation();
  const thisYear = useThisYear();
  const [chosenYear, setYear] = useState(null);
  const year = chosenYear ?? thisYear;
  const query = useGlobalPosition(year);

  return (
    <Screen
      back
      toolbar={<DrawerButton />}
      title={t('screens.GlobalPosition')}
      subtitle={t('position.subtitle', { year })}
      onRefresh={query.refetch}
    >
      <YearChips count={YEARS_SHOWN.globalPosition} value={year} onChange={setYear} />
      <Staleness query={query} />
      <QueryView query={query} skeleton={{ count: 2, height: 200 }}>
        {(position) =>
          position.expensesCents + position.discountsCents > 0 ? (
            <PositionSummary position={position} />
          ) : (
            <EmptyState
              icon={ChartPie}
              title={t('position.empty.title', { year })}
              text={t('position.empty.text')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
