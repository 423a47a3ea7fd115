import { useArrivalCheck, useDraft } from '../../drafts';
import { useSaveRefund } from '../hooks/useJustSent';
import { DraftRequest } from './DraftRequest';
import { SentRequest } from './SentRequest';

/** A draft keeps its id when it is sent, so one address serves it before and after. */
export function RefundDetailScreen({ route }) {
  const { id } = route.params;
  const draft = useDraft(id);
  useArrivalCheck(useSaveRefund());
  return draft ? <DraftRequest draft={draft} /> : <SentRequest key={id} id={id} />;
}
