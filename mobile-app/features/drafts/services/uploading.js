import { api } from '../../../shared/services/apiClient';
import { ApiError } from '../../../shared/services/apiError';
import { noteActivity } from '../../../shared/services/session/lifecycle';
import { uploadPart } from './draftFiles';
import { activityOf, setActivity } from './draftStore';

/** Uploads a draft's files in one call, and shows each one's progress. `attempt` is `{ attemptId, signal }`. */
export async function uploadFiles(draftId, refundId, files, attempt) {
  const parts = await Promise.all(files.map(uploadPart));
  const missing = files.find((_, index) => !parts[index]);
  if (missing) throw new ApiError(422, { code: 'file_missing', field: missing.id });

  // The files of a call upload in order, so the call's progress tells each file's.
  function onProgress(share) {
    noteActivity();
    let bytes = share * files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const progress = { ...activityOf(draftId).progress };
    for (const { id, sizeBytes } of files) {
      progress[id] = Math.min(1, Math.max(0, bytes / sizeBytes));
      bytes -= sizeBytes;
    }
    setActivity(draftId, { progress });
  }
  const named = files.map(({ id, name }, index) => ({ id, name, part: parts[index] }));
  const refund = await api.uploadDocuments(refundId, named, { onProgress, ...attempt });
  onProgress(1);
  return refund;
}
