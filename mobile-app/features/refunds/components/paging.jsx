// The foot of a paged list: what stands for a page that is loading, failed or out of reach.
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder } from '../../../shared/components/QueryView';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useCanSend } from '../../../shared/hooks/useSession';

const ROW_HEIGHT = 110;

function ListEnd({ query, loadMore }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const connected = useCanSend();
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={{ height: ROW_HEIGHT }} />;
  if (!query.hasNextPage) return null;
  if (!connected) {
    return (
      <Text variant="small" tone="secondary" centered>
        {t('refunds.list.olderNeedConnection')}
      </Text>
    );
  }
  if (query.isFetchingNextPage) return <Skeleton count={1} height={ROW_HEIGHT} />;
  if (!query.isFetchNextPageError)
    return <Button variant="plain" label={t('refunds.list.more')} onPress={loadMore} />;
  return (
    <Notice tone="error" text={errorText(query.error)}>
      <Button variant="plain" label={t('common.tryAgain')} onPress={loadMore} />
    </Notice>
  );
}

/** The FlatList props that load the pages of `useRefundPages` as the user scrolls. */
export function pagingOf(query) {
  const loadMore = () => query.fetchNextPage();
  const canLoad =
    query.isEnabled && query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;
  return {
    onEndReached: () => canLoad && loadMore(),
    ListFooterComponent: <ListEnd query={query} loadMore={loadMore} />,
  };
}
