import { draftOf, removeFile, useAttachments, withoutFile } from '../../drafts';
import { followInvoice } from '../services/readings';

/** `useAttachments` for a request: what an invoice filled in goes when it is removed. */
export function useDraftFiles({ id, household }) {
  function remove(fileId) {
    const draft = draftOf(id);
    removeFile(id, fileId, followInvoice(draft, withoutFile(draft, fileId).files, household.members));
  }
  return { ...useAttachments(id), remove };
}
