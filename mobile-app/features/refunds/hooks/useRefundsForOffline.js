import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCanSend } from '../../../shared/hooks/useSession';
import { listKey, listQuery, refundQuery } from '../services/refundQueries';
import { LATEST_MOVEMENTS, useKnownRefunds, useLatestMovements } from './useRefunds';

/**
 * Keeps the newest requests on the phone. Every change is a movement, so once the first page is saved, only the
 * requests that the latest movements name are fetched again, and on most days none.
 */
export function useRefundsForOffline() {
  const client = useQueryClient();
  const canLoad = useCanSend();
  const known = useKnownRefunds();
  const movements = useLatestMovements().data ?? [];
  const isLoadingList = useIsFetching({ queryKey: listKey({}), exact: true }) > 0;
  const isListSaved = Boolean(client.getQueryData(listKey({})));

  const news = movements.filter(({ refundId, at }) => !known[refundId] || known[refundId].updatedAt < at);
  const needsList = !isListSaved || news.length === LATEST_MOVEMENTS;
  useEffect(() => {
    if (canLoad && needsList) client.prefetchInfiniteQuery({ ...listQuery({}), pages: 1 });
  }, [client, canLoad, needsList]);

  const changedIds = isListSaved && !isLoadingList ? news.map(({ refundId }) => refundId).join() : '';
  useEffect(() => {
    if (canLoad && changedIds) for (const id of changedIds.split(',')) client.prefetchQuery(refundQuery(id));
  }, [client, canLoad, changedIds]);
}
