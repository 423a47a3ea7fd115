// Exactly once: the phone makes every id, so each call can be repeated, and a draft is erased only when the server
// has confirmed it. An attempt is the calls that follow one tap. It has failed only once it can no longer arrive.
import { checkDocumentCount, isSameRequest } from '@beneficiary/rules';
import { randomUUID } from 'expo-crypto';
import { api } from '../../../shared/services/apiClient';
import { ApiError, isTemporary } from '../../../shared/services/apiError';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { deleteWithFiles, draftRequest } from './drafts';
import { activityOf, draftOf, hasUnreadyFiles, markDraft, setActivity } from './draftStore';
import { uploadFiles } from './uploading';

export const answerId = (refundId) => `answer-${refundId}`;

const INTERRUPTED = { code: 'interrupted' };
const ALREADY_SENT = { code: 'already_sent' };

const refundIdOf = (draft) => draft.refundId ?? draft.id;
const isOfCurrentHolder = (draft) => draft.holderId === useSessionStore.getState().holderId;
const hasFile = (refund, file) => refund.documents.some(({ id }) => id === file.id);

/** Whether the server has received all that the draft holds. */
const hasArrived = (draft, refund) =>
  refund.state !== 'draft' &&
  draft.files.every((file) => hasFile(refund, file)) &&
  (draft.kind === 'answer' || isSameRequest(draftRequest(draft), refund));

async function confirm(draft, refund) {
  if (draftOf(draft.id)) {
    setActivity(draft.id, { sent: true });
    await deleteWithFiles(draft.id);
  }
  // If the holder signed out meanwhile, the next user must not see their request.
  return isOfCurrentHolder(draft) ? refund : null;
}

/** Unlocks the draft, and keeps why it was not sent. */
async function fail(draft, { code, field, errors = [] }) {
  const name = draft.files.find(({ id }) => id === field)?.name;
  await markDraft(draft.id, { attemptId: null, unconfirmed: false, failure: { code, name, errors } });
  return null;
}

/** At start-up: an attempt that the app's end cut short of its last call cannot have arrived. */
export const noteInterruption = (draft) => draft.attemptId && !draft.unconfirmed && fail(draft, INTERRUPTED);

/** Closes an unconfirmed attempt. Resolves to the request if it had arrived. With no answer it stays unconfirmed. */
async function closeAttempt(draft, cause = INTERRUPTED) {
  let refund;
  try {
    refund = await api.closeAttempt(refundIdOf(draft), draft.attemptId);
  } catch (error) {
    // To another holder, any request is not found.
    if (error.status !== 404 || !isOfCurrentHolder(draft)) return null;
  }
  if (draftOf(draft.id)?.attemptId !== draft.attemptId) return null;
  if (refund && hasArrived(draft, refund)) return confirm(draft, refund);
  const sentOtherwise = draft.kind === 'request' && refund && refund.state !== 'draft';
  return fail(draft, sentOtherwise ? ALREADY_SENT : cause);
}

/** Finds out what became of a draft that reads "Not confirmed". It sends nothing. */
export const checkArrival = async (id) =>
  draftOf(id)?.unconfirmed && !activityOf(id).sending ? closeAttempt(draftOf(id)) : null;

/** `unconfirmed` is saved before the call, so that after a crash we ask the server before allowing edits. */
async function commit(draft, call) {
  await markDraft(draft.id, { unconfirmed: true });
  return call();
}

async function deliverRequest(draft, attempt) {
  const { id, files, evidence } = draft;
  const { attemptId, signal } = attempt;
  markDraft(id, { staged: true });
  const staged = await api.stageRefund({ ...draftRequest(draft), attemptId }, { signal });
  if (staged.state !== 'draft') return staged;

  const progress = Object.fromEntries(files.map((file) => [file.id, Number(hasFile(staged, file))]));
  setActivity(id, { progress });
  for (const file of files) if (!progress[file.id]) await uploadFiles(id, id, [file], attempt);
  const documentIds = files.map((file) => file.id);
  return commit(draft, () => api.submitRefund(id, { documentIds, evidence, attemptId }, { signal }));
}

async function deliverAnswer(answer, attempt) {
  const code = checkDocumentCount(answer.files.length);
  if (code) throw new ApiError(422, { code });
  return commit(answer, () => uploadFiles(answer.id, answer.refundId, answer.files, attempt));
}

async function makeAttempt(id, signal) {
  const attemptId = randomUUID();
  await markDraft(id, { attemptId, failure: null });
  const draft = draftOf(id);
  const deliver = draft.kind === 'answer' ? deliverAnswer : deliverRequest;
  try {
    const refund = await deliver(draft, { attemptId, signal });
    return hasArrived(draft, refund) ? confirm(draft, refund) : fail(draft, ALREADY_SENT);
  } catch (error) {
    // The holder reads this after signing in again.
    if (error.status === 401) return fail(draft, INTERRUPTED);
    if (error.status >= 400 && !isTemporary(error)) return fail(draft, error);
    const cause = { code: isTemporary(error) ? 'unavailable' : (error.code ?? 'unexpected') };
    return draftOf(id)?.unconfirmed ? closeAttempt(draft, cause) : fail(draft, cause);
  }
}

/**
 * Sends a request, or an answer's files, all or none. Only a tap calls it. Resolves to the request once the server has
 * confirmed it. Otherwise it resolves to null, and the draft has a `failure` or is `unconfirmed`.
 */
export async function sendDraft(id) {
  if (!draftOf(id) || activityOf(id).sending || hasUnreadyFiles(id)) return null;
  const controller = new AbortController();
  setActivity(id, { sending: true, cancel: () => controller.abort() });
  try {
    const earlier = draftOf(id).unconfirmed && (await closeAttempt(draftOf(id)));
    if (earlier) return earlier;
    return draftOf(id)?.unconfirmed === false ? await makeAttempt(id, controller.signal) : null;
  } finally {
    setActivity(id, { sending: false, progress: {} });
  }
}

export const cancelSending = (id) => activityOf(id).cancel();
