import { useEffect } from 'react';

/**
 * Fetches a paged query's next page for as long as one `isWanted`, and says whether one is due. It lets a refresh end
 * first, which asking would cancel. After a failure it stops, or it would ask again and again.
 */
export function useNextPage(query, isWanted = true) {
  const { data, hasNextPage, isEnabled, isError, fetchStatus, fetchNextPage } = query;
  const isDue = isWanted && hasNextPage && isEnabled && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, data, fetchNextPage]);
  return isDue;
}
