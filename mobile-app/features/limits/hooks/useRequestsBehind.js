import { useEffect } from 'react';
import { itemsIn } from '../../../shared/hooks/useHolderQuery';
import { useNextPage } from '../../../shared/hooks/useNextPage';
import { useCanSend } from '../../../shared/hooks/useSession';
import { useRefundPages } from '../../refunds';
import { ledgersOf, longestPeriod } from '../services/ledgers';

/**
 * The ledgers behind a LimitUsage from `limits`. They come from two calls, so one can be older than the other.
 * `status` is `complete`, `loading` or `out_of_step`. A complete ledger's `unlisted` part was claimed in another
 * household, whose requests this one never sees.
 */
export function useRequestsBehind(usage, limits) {
  const { beneficiaryId, category, year } = usage;
  const query = useRefundPages({
    beneficiaryId,
    category,
    ...(longestPeriod(usage) === 1 && { year }),
  });
  const isLoading = useNextPage(query) || query.isFetching;
  const ledgers = ledgersOf(itemsIn(query.data), usage);
  const unlisted = [ledgers.used, ledgers.pending].flatMap((ledger) => Object.values(ledger.unlisted));
  const addsUp = unlisted.every((amount) => amount === 0);

  const isListFresh = useCanSend() && !isLoading && query.isFetchedAfterMount && !query.isError;
  const figuresLag = !addsUp && isListFresh && query.dataUpdatedAt > limits.dataUpdatedAt;
  const { refetch } = limits;
  useEffect(() => {
    if (figuresLag) refetch();
  }, [figuresLag, refetch]);

  function status() {
    if (addsUp) return 'complete';
    if (isLoading || limits.isFetching || (figuresLag && !limits.isError)) return 'loading';
    return isListFresh && !figuresLag && unlisted.every((amount) => amount >= 0) ? 'complete' : 'out_of_step';
  }
  return { query, ledgers, status: status() };
}
