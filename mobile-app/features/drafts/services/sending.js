// Exactly once: the phone makes every id, so each call can be repeated, and a record goes only when the server
// has confirmed it. Only `sendDraft` and `sendAnswer` send, and only a tap calls them.
import { api } from '../../../shared/services/apiClient';
import { ApiError, isTemporary } from '../../../shared/services/apiError';
import { noteActivity } from '../../../shared/services/session/lifecycle';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { discardRecord, draftRequest, hasFile, isWhatWasSent, keepLaterChanges } from './drafts';
import { uploadPart } from './fileShelf';
import { activityOf, markRecord, recordOf, setActivity } from './recordStore';

export const answerId = (refundId) => `answer-${refundId}`;

/** A submit that was held up on its way can arrive even after the server has said that it had none. */
export const mayHaveArrived = (record) => Boolean(record?.unconfirmed || record?.staged);

const isTheirs = (record) => record.holderId === useSessionStore.getState().holderId;

const hasArrived = (record, refund) =>
  record.kind === 'answer' ? record.files.every((file) => hasFile(refund, file)) : refund.state !== 'draft';

async function confirm(record, refund) {
  const present = recordOf(record.id);
  if (present?.kind === 'request' && !isWhatWasSent(present, refund)) await keepLaterChanges(present);
  else if (present) {
    setActivity(record.id, { sent: true });
    await discardRecord(record.id);
  }
  // A reply that outlived its holder's sign-out must not reach the next one's screens.
  return isTheirs(record) ? refund : null;
}

/** Asks what became of a record. Resolves to the request if it arrived, else null. */
async function askServer(record) {
  const refund = await api.getRefund(record.refundId ?? record.id).catch((error) => {
    if (error.status !== 404) throw error;
  });
  if (refund && hasArrived(record, refund)) return confirm(record, refund);
  // The answer is stale if the record was sent again while it was on its way.
  const settles = record.unconfirmed && recordOf(record.id) === record && isTheirs(record);
  if (settles) await markRecord(record.id, { unconfirmed: false });
  return null;
}

/** Finds out whether a record has arrived, if the server can be asked. It sends nothing. */
export async function settleRecord(id) {
  const record = recordOf(id);
  return mayHaveArrived(record) && !activityOf(id).sending ? askServer(record).catch(() => null) : null;
}

async function upload(record, files) {
  const parts = await Promise.all(files.map(uploadPart));
  const missing = files.find((_, index) => !parts[index]);
  if (missing) throw new ApiError(422, { code: 'file_missing', field: missing.id });

  // The files of one call go up one after another.
  function onProgress(share) {
    noteActivity();
    let bytes = share * files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const progress = { ...activityOf(record.id).progress };
    for (const { id, sizeBytes } of files) {
      progress[id] = Math.min(1, Math.max(0, bytes / sizeBytes));
      bytes -= sizeBytes;
    }
    setActivity(record.id, { progress });
  }
  const named = files.map(({ id, name }, index) => ({ id, name, part: parts[index] }));
  const refund = await api.uploadDocuments(record.refundId ?? record.id, named, { onProgress });
  onProgress(1);
  return refund;
}

/** Makes the call that commits. The doubt is stored first, so that it outlives the app. */
async function commit(record, call) {
  await markRecord(record.id, { unconfirmed: true });
  try {
    return await confirm(record, await call());
  } catch (error) {
    // A refusal says nothing of an earlier attempt.
    if (!isTemporary(error)) await markRecord(record.id, { unconfirmed: record.unconfirmed });
    throw error;
  }
}

async function deliverDraft(draft) {
  await markRecord(draft.id, { staged: true });
  const staged = await api.stageRefund(draftRequest(draft));
  if (hasArrived(draft, staged)) return confirm(draft, staged);

  const progress = Object.fromEntries(draft.files.map((file) => [file.id, Number(hasFile(staged, file))]));
  setActivity(draft.id, { progress });
  for (const file of draft.files) if (!progress[file.id]) await upload(draft, [file]);
  const documentIds = draft.files.map(({ id }) => id);
  return commit(draft, () => api.submitRefund(draft.id, documentIds));
}

const deliverAnswer = (answer) => commit(answer, () => upload(answer, answer.files));

// An earlier submit, held up on its way, has arrived after all.
const OVERTAKEN = ['already_sent', 'wrong_state'];

async function send(id, deliver) {
  if (!recordOf(id) || activityOf(id).sending) return null;
  setActivity(id, { sending: true, refusals: [] });
  try {
    return await deliver(recordOf(id));
  } catch (error) {
    const record = recordOf(id);
    const inDoubt = record && error.status !== 401 && (record.unconfirmed || OVERTAKEN.includes(error.code));
    const refund = inDoubt && (await askServer(record).catch(() => null));
    if (refund || !recordOf(id)) return refund || null;
    throw error;
  } finally {
    setActivity(id, { sending: false, progress: {} });
  }
}

/** Resolves to the sent request, or to null for a second tap. It rejects with an ApiError, and keeps the draft. */
export const sendDraft = (id) => send(id, deliverDraft);

/** The same for the files chosen in answer to Awaiting documents: all of them, or none. */
export const sendAnswer = (refundId) => send(answerId(refundId), deliverAnswer);
