// The request that the server has just confirmed, so that its detail can say so once.
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { cacheRefund } from '../services/refundQueries';

const useJustSentStore = create(() => ({ id: null }));

/** Gives `saveRefund(refund)`, to call with a request that the server has just confirmed. */
export function useSaveRefund() {
  const client = useQueryClient();
  return (refund) => {
    useJustSentStore.setState({ id: refund.id });
    cacheRefund(client, refund);
  };
}

/** True until the screen that asks is left. */
export function useJustSent(id) {
  useEffect(() => () => useJustSentStore.setState((sent) => (sent.id === id ? { id: null } : sent)), [id]);
  return useJustSentStore((sent) => sent.id === id);
}
