import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCanSend, useHolderId } from '../../../shared/hooks/useSession';
import { activityOf, isLocked, recordOf, useRecordStore } from '../services/recordStore';
import { mayHaveArrived, settleRecord } from '../services/sending';

const ASK_AGAIN_MS = 5_000;

/** A screen that lies under the wizard keeps what it last showed, so that typing does not render it. */
function useInFocus(select) {
  const focused = useIsFocused();
  const shown = useRef(select(useRecordStore.getState()));
  shown.current = useRecordStore((state) => (focused ? select(state) : shown.current));
  return shown.current;
}

/** The holder's drafts, newest first. */
export function useDrafts() {
  const holder = useHolderId();
  const records = useInFocus((state) => state.records);
  return useMemo(
    () =>
      Object.values(records)
        .filter(({ kind, holderId, touched }) => kind === 'request' && holderId === holder && touched)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [records, holder],
  );
}

const ownRecord = ({ records }, id, holder) => (records[id]?.holderId === holder ? records[id] : undefined);

/** Undefined when there is none, or it is another holder's. */
export function useDraft(id) {
  const holder = useHolderId();
  return useInFocus((state) => ownRecord(state, id, holder));
}

/** One field, for a component that must not render on every key. */
export function useDraftField(id, field) {
  const holder = useHolderId();
  return useRecordStore((state) => ownRecord(state, id, holder)?.[field]);
}

/** `locked` holds while it is being sent or is not confirmed; `sent`, once the server has confirmed it. */
export const useSendingState = (id) =>
  useRecordStore(
    useShallow((state) => {
      const { sending, sent, continuedAs } = activityOf(id, state);
      const locked = isLocked(id, state);
      return { sending, sent, continuedAs, locked, unconfirmed: locked && !sending };
    }),
  );

/** Asks the server about whatever reads "Not confirmed", and calls `onConfirmed(refund)` for each that arrived. */
export function useSettling(onConfirmed) {
  const holder = useHolderId();
  const canAsk = useCanSend();
  const latest = useRef(onConfirmed);
  latest.current = onConfirmed;
  const ids = useRecordStore(
    useShallow(({ records }) =>
      Object.keys(records).filter((id) => mayHaveArrived(records[id]) && records[id].holderId === holder),
    ),
  );

  useEffect(() => {
    if (!canAsk || ids.length === 0) return undefined;
    const ask = (id) => settleRecord(id).then((refund) => refund && latest.current(refund));
    const timer = setInterval(() => ids.filter((id) => recordOf(id)?.unconfirmed).forEach(ask), ASK_AGAIN_MS);
    ids.forEach(ask);
    return () => clearInterval(timer);
  }, [canAsk, ids]);
}
