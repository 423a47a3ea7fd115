import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCanSend, useHolderId } from '../../../shared/hooks/useSession';
import { activityOf, draftOf, isLocked, useDraftStore } from '../services/draftStore';
import { checkArrival, mayHaveArrived } from '../services/sending';

const ASK_AGAIN_MS = 5_000;

/** An unfocused screen keeps its last value, so that typing in the wizard does not re-render it. */
function useInFocus(select) {
  const focused = useIsFocused();
  const shown = useRef(select(useDraftStore.getState()));
  shown.current = useDraftStore((state) => (focused ? select(state) : shown.current));
  return shown.current;
}

/** The holder's drafts, newest first. */
export function useDrafts() {
  const holder = useHolderId();
  const drafts = useInFocus((state) => state.drafts);
  return useMemo(
    () =>
      Object.values(drafts)
        .filter(({ kind, holderId, touched }) => kind === 'request' && holderId === holder && touched)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [drafts, holder],
  );
}

const ownDraft = ({ drafts }, id, holder) => (drafts[id]?.holderId === holder ? drafts[id] : undefined);

/** Undefined when there is none, or it is another holder's. */
export function useDraft(id) {
  const holder = useHolderId();
  return useInFocus((state) => ownDraft(state, id, holder));
}

/** One field, for a component that must not render on every key. */
export function useDraftField(id, field) {
  const holder = useHolderId();
  return useDraftStore((state) => ownDraft(state, id, holder)?.[field]);
}

/** `locked` is true while it is being sent or is not confirmed; `sent`, once the server has confirmed it. */
export const useSendingState = (id) =>
  useDraftStore(
    useShallow((state) => {
      const { sending, sent, continuedAs } = activityOf(id, state);
      const locked = isLocked(id, state);
      return { sending, sent, continuedAs, locked, unconfirmed: locked && !sending };
    }),
  );

/** Asks the server about whatever reads "Not confirmed", and calls `onConfirmed(refund)` for each that arrived. */
export function useArrivalCheck(onConfirmed) {
  const holder = useHolderId();
  const canAsk = useCanSend();
  const latest = useRef(onConfirmed);
  latest.current = onConfirmed;
  const ids = useDraftStore(
    useShallow(({ drafts }) =>
      Object.keys(drafts).filter((id) => mayHaveArrived(drafts[id]) && drafts[id].holderId === holder),
    ),
  );

  useEffect(() => {
    if (!canAsk || ids.length === 0) return undefined;
    const ask = (id) => checkArrival(id).then((refund) => refund && latest.current(refund));
    const timer = setInterval(() => ids.filter((id) => draftOf(id)?.unconfirmed).forEach(ask), ASK_AGAIN_MS);
    ids.forEach(ask);
    return () => clearInterval(timer);
  }, [canAsk, ids]);
}
