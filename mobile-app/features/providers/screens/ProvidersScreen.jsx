import { useTranslation } from 'react-i18next';
import { MorePages } from '../../../shared/components/MorePages';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder, Staleness } from '../../../shared/components/QueryView';
import { ListScreen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useOnline } from '../../../shared/hooks/useSession';
import { NoProviders } from '../components/NoProviders';
import { OriginPicker, townName } from '../components/OriginPicker';
import { ProviderFilters } from '../components/ProviderFilters';
import { ProviderMap } from '../components/ProviderMap';
import { ProviderRow } from '../components/ProviderRow';
import { useProviderSearch } from '../hooks/useProviderSearch';

const renderItem = ({ item }) => <ProviderRow provider={item} />;

/** Offline the search cannot change, so words take the place of its controls. */
function LastSearch({ search: { town, radiusKm, specialty, q } }) {
  const { t } = useTranslation();
  const area = t(town ? 'providers.aroundTown' : 'providers.aroundYou', {
    km: radiusKm,
    town: town && townName(town),
  });
  return (
    <Notice
      title={t('providers.lastSearch')}
      text={[area, specialty, q && `“${q}”`].filter(Boolean).join(' · ')}
    />
  );
}

export function ProvidersScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { origin, filters, changeFilters, results, shown, source } = useProviderSearch();
  const { point } = origin;

  function withoutRows() {
    if (shown) return <NoProviders search={shown.search} onChange={changeFilters} />;
    if (point || !online) return <QueryPlaceholder query={results} />;
    return origin.failure ? null : <Skeleton />;
  }
  const list = {
    data: shown?.providers,
    renderItem,
    ListEmptyComponent: withoutRows(),
    ListFooterComponent: <MorePages query={results} />,
  };

  return (
    <ListScreen title={t('screens.Providers')} onRefresh={() => point && results.refetch()} list={list}>
      {online ? <OriginPicker origin={origin} /> : shown && <LastSearch search={shown.search} />}
      {online && point && (
        <>
          <ProviderFilters filters={filters} onChange={changeFilters} />
          <ProviderMap centre={point} radiusKm={filters.radiusKm} providers={shown?.providers ?? []} />
        </>
      )}
      <Staleness query={source} />
    </ListScreen>
  );
}
