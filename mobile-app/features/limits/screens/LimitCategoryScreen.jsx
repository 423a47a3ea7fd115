import { earliestCareDate, yearOf } from '@beneficiary/rules';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder, QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { useToday } from '../../../shared/hooks/useToday';
import { useHousehold } from '../../household';
import { useCareTypes, useLimits } from '../../tariff';
import { CareTypeCard } from '../components/CareTypeCard';
import { CategoryCard } from '../components/CategoryCard';
import { RequestsBehind } from '../components/RequestsBehind';

import { useRequestsBehind } from '../hooks/useRequestsBehind';
import { careTypesIn, summarizeUsage } from '../services/usageSummary';

function CareTypes({ usage, tariff }) {
  const { t } = useTranslation();
  const yearIsOpen = usage.year >= yearOf(earliestCareDate(useToday()));
  const claimable = yearIsOpen && summarizeUsage(usage).status !== 'not_covered';
  return (
    <Section title={t('limits.careType.title')}>
      <QueryView query={tariff}>
        {(careTypes) =>
          careTypesIn(usage, careTypes).map((careType) => (
            <CareTypeCard key={careType.code} careType={careType} usage={usage} claimable={claimable} />
          ))
        }
      </QueryView>
    </Section>
  );
}

export function LimitCategoryScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { beneficiaryId, category } = params;
  const year = Number(params.year);
  const member = useHousehold().data?.members.find(({ id }) => id === beneficiaryId);
  const limits = useLimits(year);
  const tariff = useCareTypes(year);
  const requests = useRequestsBehind({ beneficiaryId, category, year });
  const usage = limits.data?.find(
    (each) => each.beneficiaryId === beneficiaryId && each.category === category,
  );
  const refresh = () => Promise.all([limits.refetch(), requests.query.refetch()]);

  if (!usage) {
    return (
      <Screen back title={t('screens.LimitCategory')}>
        {limits.data ? (
          <EmptyState icon={Gauge} title={t('errors.not_found')} />
        ) : (
          <QueryPlaceholder query={limits} />
        )}
      </Screen>
    );
  }
  const subtitle = [member?.fullName, year].filter(Boolean).join(' · ');
  return (
    <Screen back title={category} subtitle={subtitle} onRefresh={refresh}>
      <Staleness query={limits} />
      <CategoryCard usage={usage} tariff={tariff.data} />
      <CareTypes usage={usage} tariff={tariff} />
      <RequestsBehind usage={usage} limits={limits} requests={requests} onRefresh={refresh} />
    </Screen>
  );
}
