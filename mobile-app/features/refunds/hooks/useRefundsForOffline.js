import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCanSend } from '../../../shared/hooks/useSession';
import { KNOWN_REFUNDS_KEY } from '../services/knownRefunds';
import { listKey, listQuery, refundQuery } from '../services/refundQueries';
import { LATEST_MOVEMENTS, useLatestMovements } from './useRefunds';

/** The movements that the phone's rows do not reflect yet. An import's is dated by its payment, and tells nothing. */
function newsIn(client, movements = []) {
  const known = client.getQueryData(KNOWN_REFUNDS_KEY) ?? {};
  return movements.filter(({ refundId, at }) => {
    const row = known[refundId];
    return !row || (row.source !== 'import' && row.updatedAt < at);
  });
}

async function catchUp(client, movements, signal) {
  // When every movement is news, more may have happened before them.
  if (!client.getQueryData(listKey({})) || newsIn(client, movements).length === LATEST_MOVEMENTS)
    await client.prefetchInfiniteQuery({ ...listQuery({}), pages: 1 });
  if (signal.aborted) return;
  for (const { refundId } of newsIn(client, movements)) client.prefetchQuery(refundQuery(refundId));
}

/**
 * Keeps the newest requests on the phone. Every change is a movement, so once the first page is saved, only the
 * requests that the latest movements name are fetched again, and on most days none.
 */
export function useRefundsForOffline() {
  const client = useQueryClient();
  const canLoad = useCanSend();
  const { data: movements, dataUpdatedAt } = useLatestMovements();
  useEffect(() => {
    const controller = new AbortController();
    if (canLoad) catchUp(client, movements, controller.signal);
    return () => controller.abort();
  }, [client, canLoad, movements, dataUpdatedAt]);
}
