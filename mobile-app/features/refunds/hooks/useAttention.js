import { itemsIn } from '../../../shared/hooks/useHolderQuery';
import { useNextPage } from '../../../shared/hooks/useNextPage';
import { useToday } from '../../../shared/hooks/useToday';
import { useDrafts } from '../../drafts';
import { concernsOf } from '../services/draftConcerns';
import { useKnownRefunds, useRefundPages } from './useRefunds';

/** What needs the holder: the `awaiting` requests however old, the `drafts` with a concern, and their `count`. */
export function useAttention() {
  const today = useToday();
  const known = useKnownRefunds();
  const query = useRefundPages({ state: 'awaiting_documents' });
  useNextPage(query);

  const awaiting = itemsIn(query.data);
  // A draft that is too old can only be deleted, and one that the server lists is about to be erased.
  const drafts = useDrafts().filter(
    (draft) => !known[draft.id] && concernsOf(draft, today).some(({ kind }) => kind !== 'tooOld'),
  );
  return { awaiting, drafts, count: awaiting.length + drafts.length };
}
