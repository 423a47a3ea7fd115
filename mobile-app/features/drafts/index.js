import { loadAtStartUp } from '../../shared/services/savedStore';
import { restoreDrafts } from './services/startUp';

loadAtStartUp(restoreDrafts);

export { StorageNotices } from './components/StorageNotices';
export { useAnswer, useAttachments, useFileUri, useInvoiceReading } from './hooks/useAttachments';
export { useArrivalCheck, useDraft, useDraftField, useDrafts, useSendingState } from './hooks/useDrafts';
export { markFile } from './services/attaching';
export { openFile } from './services/draftFiles';
export { amountTextOf, deleteDraft, draftRequest, openDraft, startDraftFrom } from './services/drafts';
export { draftOf, editDraft, markDraft } from './services/draftStore';
export { sendDraft } from './services/sending';
