import { loadAtStartUp } from '../../shared/services/savedStore';
import { restoreDrafts } from './services/startUp';

loadAtStartUp(restoreDrafts);

export { StorageNotices } from './components/StorageNotices';
export { useAnswer, useAttachments, useFileReading, useFileUri } from './hooks/useAttachments';
export { useDraft, useDraftField, useDrafts, useSendingState, useSettling } from './hooks/useDrafts';
export { markFile } from './services/attaching';
export { amountTextOf, deleteDraft, draftRequest, openDraft, startDraftFrom } from './services/drafts';
export { openFile } from './services/fileShelf';
export {
  editRecord as editDraft,
  markRecord as markDraft,
  recordOf as draftOf,
} from './services/recordStore';
export { sendDraft } from './services/sending';
