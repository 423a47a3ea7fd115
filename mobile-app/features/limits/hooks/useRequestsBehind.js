import { PENDING_STATES, USED_STATES } from '@beneficiary/rules';
import { useEffect } from 'react';
import { itemsIn } from '../../../shared/hooks/useHolderQuery';
import { useRefundPages } from '../../refunds';

function ledger(refunds, states, amountField) {
  const entries = refunds
    .filter(({ state }) => states.includes(state))
    .sort((first, second) => second.careDate.localeCompare(first.careDate))
    .map((refund) => ({ refund, cents: refund[amountField], acts: refund.quantity }));
  const total = (field) => entries.reduce((sum, entry) => sum + entry[field], 0);
  return { entries, cents: total('cents'), acts: total('acts') };
}

/** Every request of one member, year and category, as the `used` and `pending` ledgers with their own totals. */
export function useRequestsBehind(filters) {
  const query = useRefundPages(filters);
  const { data, fetchNextPage } = query;
  const wantsMore = query.hasNextPage && query.isEnabled && query.fetchStatus === 'idle' && !query.isError;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, data, fetchNextPage]);

  const refunds = itemsIn(data);
  return {
    query,
    loaded: !query.isFetching && !wantsMore,
    used: ledger(refunds, USED_STATES, 'amountRefundedCents'),
    pending: ledger(refunds, PENDING_STATES, 'amountClaimedCents'),
  };
}

export const addsUpTo = (usage, { used, pending }) =>
  used.cents === usage.usedCents &&
  used.acts === usage.usedQty &&
  pending.cents === usage.pendingCents &&
  pending.acts === usage.pendingQty;
