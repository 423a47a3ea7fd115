import { loadAtStartUp } from '../../shared/services/savedStore';
import { restoreDrafts } from './services/startUp';

loadAtStartUp(restoreDrafts);

export { StorageNotices } from './components/StorageNotices';
export { useAnswer, useAttachments, useFileUri, useInvoiceReading } from './hooks/useAttachments';
export {
  useAnswers,
  useArrivalCheck,
  useDraft,
  useDraftField,
  useDrafts,
  useSendingState,
} from './hooks/useDrafts';
export { MAX_PILE_FILES, removeFile, withoutFile } from './services/attaching';
export { openFile } from './services/draftFiles';
export {
  amountTextOf,
  BLANK_FIELDS,
  deleteDraft,
  draftRequest,
  newLine,
  openDraft,
  startDraftFrom,
} from './services/drafts';
export {
  activityOf,
  allDrafts,
  draftOf,
  editDraft,
  markDraft,
  saveDrafts,
  setActivity,
} from './services/draftStore';
export { isUnread } from './services/reading';
export { sendDraft } from './services/sending';
