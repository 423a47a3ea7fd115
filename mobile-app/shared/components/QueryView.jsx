// A query's states. Saved data always shows; the loading, offline and error views show only when there is none.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import { useFormat } from '../hooks/useFormat';
import { useOnline } from '../hooks/useSession';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** `children` is a function of the data; `skeleton` holds the Skeleton's props. */
export function QueryView({ query, skeleton, children }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return children(query.data);
}

/** What shows while a query has no data. */
export function QueryPlaceholder({ query, skeleton }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();

  if (!online || !query.isEnabled) {
    return <EmptyState icon={CloudOff} title={t('common.notSaved')} text={t('common.notSavedHelp')} />;
  }
  if (!query.isError || query.isFetching) return <Skeleton {...skeleton} />;
  const retry = { label: t('common.tryAgain'), variant: 'secondary', onPress: () => query.refetch() };
  return <EmptyState icon={TriangleAlert} tone="error" title={errorText(query.error)} action={retry} />;
}

/** Says how old the data on screen is, whenever it could not be refreshed. */
export function Staleness({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (query.data === undefined) return null;

  const stamp = t('common.lastUpdated', { when: format.dayAndTime(query.dataUpdatedAt) });
  if (!online || !query.isEnabled) {
    return (
      <Text variant="small" tone="secondary">
        {stamp}
      </Text>
    );
  }
  return query.isRefetchError ? (
    <Notice tone="warning" title={t('common.notRefreshed')} text={stamp} />
  ) : null;
}
