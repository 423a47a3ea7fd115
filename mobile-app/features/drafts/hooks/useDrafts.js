import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCanSend, useHolderId } from '../../../shared/hooks/useSession';
import { activityOf, isLocked, useDraftStore } from '../services/draftStore';
import { checkArrival } from '../services/sending';

const ASK_AGAIN_MS = 5_000;

/** An unfocused screen keeps its last value, so that typing in the wizard does not re-render it. */
function useInFocus(select) {
  const focused = useIsFocused();
  const shown = useRef(select(useDraftStore.getState()));
  shown.current = useDraftStore((state) => (focused ? select(state) : shown.current));
  return shown.current;
}

function useOwn(isListed) {
  const holder = useHolderId();
  const drafts = useInFocus((state) => state.drafts);
  return useMemo(
    () =>
      Object.values(drafts)
        .filter((draft) => draft.holderId === holder && draft.touched && isListed(draft))
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [drafts, holder, isListed],
  );
}

const isRequest = ({ kind }) => kind === 'request';
const isBegunAnswer = ({ kind, files, refusals }) => kind === 'answer' && files.length + refusals.length > 0;

/** The holder's drafts, newest first. */
export const useDrafts = () => useOwn(isRequest);

/** The holder's unsent answers to Awaiting documents, each with its `refundId`. */
export const useAnswers = () => useOwn(isBegunAnswer);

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
      const { sending, sent } = activityOf(id, state);
      const locked = isLocked(id, state);
      const failure = state.drafts[id]?.failure ?? null;
      return { sending, sent, failure, locked, unconfirmed: locked && !sending };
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
      Object.keys(drafts).filter((id) => drafts[id].unconfirmed && drafts[id].holderId === holder),
    ),
  );

  useEffect(() => {
    if (!canAsk || ids.length === 0) return undefined;
    const ask = (id) => checkArrival(id).then((refund) => refund && latest.current(refund));
    const timer = setInterval(() => ids.forEach(ask), ASK_AGAIN_MS);
    ids.forEach(ask);
    return () => clearInterval(timer);
  }, [canAsk, ids]);
}
