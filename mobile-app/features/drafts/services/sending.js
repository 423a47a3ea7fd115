// Exactly once: the phone makes every id, so each call can be repeated, and a draft is erased only when the server
// has confirmed it. Only `sendDraft` and `sendAnswer` send, and only a tap calls them.
import { api } from '../../../shared/services/apiClient';
import { ApiError, isTemporary } from '../../../shared/services/apiError';
import { noteActivity } from '../../../shared/services/session/lifecycle';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { uploadPart } from './draftFiles';
import { deleteWithFiles, draftRequest, hasFile, keepLaterChanges, matchesSent } from './drafts';
import { activityOf, draftOf, markDraft, setActivity } from './draftStore';

export const answerId = (refundId) => `answer-${refundId}`;

/** `staged` counts too: a delayed submit can arrive after the server has said that it had none. */
export const mayHaveArrived = (draft) => Boolean(draft?.unconfirmed || draft?.staged);

const isOfCurrentHolder = (draft) => draft.holderId === useSessionStore.getState().holderId;

const hasArrived = (draft, refund) =>
  draft.kind === 'answer' ? draft.files.every((file) => hasFile(refund, file)) : refund.state !== 'draft';

async function confirm(draft, refund) {
  const present = draftOf(draft.id);
  if (present?.kind === 'request' && !matchesSent(present, refund)) await keepLaterChanges(present);
  else if (present) {
    setActivity(draft.id, { sent: true });
    await deleteWithFiles(draft.id);
  }
  // If the holder signed out meanwhile, the next user must not see their request.
  return isOfCurrentHolder(draft) ? refund : null;
}

/** Asks what became of a draft. Resolves to the request if it arrived, else null. */
async function askServer(draft) {
  const refund = await api.getRefund(draft.refundId ?? draft.id).catch((error) => {
    if (error.status !== 404) throw error;
  });
  if (refund && hasArrived(draft, refund)) return confirm(draft, refund);
  // If the draft was sent again while we were asking, this reply says nothing of the new attempt.
  const canUnlock = draft.unconfirmed && draftOf(draft.id) === draft && isOfCurrentHolder(draft);
  if (canUnlock) await markDraft(draft.id, { unconfirmed: false });
  return null;
}

/** Finds out whether a draft has arrived, if the server can be asked. It sends nothing. */
export async function checkArrival(id) {
  const draft = draftOf(id);
  return mayHaveArrived(draft) && !activityOf(id).sending ? askServer(draft).catch(() => null) : null;
}

async function upload(draft, files) {
  const parts = await Promise.all(files.map(uploadPart));
  const missing = files.find((_, index) => !parts[index]);
  if (missing) throw new ApiError(422, { code: 'file_missing', field: missing.id });

  // The files of a call upload in order, so the call's progress tells each file's.
  function onProgress(share) {
    noteActivity();
    let bytes = share * files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const progress = { ...activityOf(draft.id).progress };
    for (const { id, sizeBytes } of files) {
      progress[id] = Math.min(1, Math.max(0, bytes / sizeBytes));
      bytes -= sizeBytes;
    }
    setActivity(draft.id, { progress });
  }
  const named = files.map(({ id, name }, index) => ({ id, name, part: parts[index] }));
  const refund = await api.uploadDocuments(draft.refundId ?? draft.id, named, { onProgress });
  onProgress(1);
  return refund;
}

/** `unconfirmed` is saved before the call, so that after a crash we ask the server before allowing edits. */
async function commit(draft, call) {
  await markDraft(draft.id, { unconfirmed: true });
  try {
    return await confirm(draft, await call());
  } catch (error) {
    // This attempt was refused, but an earlier unconfirmed one may still have arrived.
    if (!isTemporary(error)) await markDraft(draft.id, { unconfirmed: draft.unconfirmed });
    throw error;
  }
}

async function deliverDraft(draft) {
  await markDraft(draft.id, { staged: true });
  const staged = await api.stageRefund(draftRequest(draft));
  if (hasArrived(draft, staged)) return confirm(draft, staged);

  const progress = Object.fromEntries(draft.files.map((file) => [file.id, Number(hasFile(staged, file))]));
  setActivity(draft.id, { progress });
  for (const file of draft.files) if (!progress[file.id]) await upload(draft, [file]);
  const documentIds = draft.files.map(({ id }) => id);
  return commit(draft, () => api.submitRefund(draft.id, documentIds));
}

const deliverAnswer = (answer) => commit(answer, () => upload(answer, answer.files));

// These refusals mean that an earlier, delayed submit has arrived.
const ALREADY_SENT_CODES = ['already_sent', 'wrong_state'];

async function send(id, deliver) {
  if (!draftOf(id) || activityOf(id).sending) return null;
  setActivity(id, { sending: true, refusals: [] });
  try {
    return await deliver(draftOf(id));
  } catch (error) {
    const draft = draftOf(id);
    const shouldAsk =
      draft && error.status !== 401 && (draft.unconfirmed || ALREADY_SENT_CODES.includes(error.code));
    const refund = shouldAsk && (await askServer(draft).catch(() => null));
    if (refund || !draftOf(id)) return refund || null;
    throw error;
  } finally {
    setActivity(id, { sending: false, progress: {} });
  }
}

/** Resolves to the sent request, or to null for a second tap. It rejects with an ApiError, and keeps the draft. */
export const sendDraft = (id) => send(id, deliverDraft);

/** The same for the files chosen in answer to Awaiting documents: all of them, or none. */
export const sendAnswer = (refundId) => send(answerId(refundId), deliverAnswer);
