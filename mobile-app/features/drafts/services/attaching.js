// A draft's files. None of this belongs to a screen, so a file is attached even if the session lapses meanwhile.
import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { api } from '../../../shared/services/apiClient';
import { deleteDraftFile, uploadPart } from './draftFiles';
import { activityOf, draftOf, editDraft, isLocked, markDraft, setActivity } from './draftStore';
import { storedName } from './fileTypes';
import { keepFile } from './keepFile';
import { CameraDenied, PICKERS } from './pickers';

const filesOf = (id) => draftOf(id)?.files ?? [];
const roomIn = (id) => MAX_DOCUMENTS_PER_SENDING - filesOf(id).length;
const refuse = (id, refusal) => setActivity(id, { refusals: [...activityOf(id).refusals, refusal] });

/** A file that cannot be deleted now is swept at the next start. */
export const forgetFiles = (files) =>
  Promise.allSettled(files.map((file) => deleteDraftFile(storedName(file))));

/** Keeps what a picker gives, one file at a time, so that only one photo is in memory. */
export async function attachPicked(id, pick) {
  try {
    const picks = await pick();
    setActivity(id, { preparing: true });
    for (const picked of picks) {
      const { file, refusal } = await keepFile(picked, roomIn(id));
      if (refusal) refuse(id, refusal);
      else await editDraft(id, { files: [...filesOf(id), file] });
    }
  } catch (error) {
    refuse(id, { name: '', code: error instanceof CameraDenied ? 'camera_denied' : 'picker_failed' });
  }
  setActivity(id, { preparing: false });
  await markDraft(id, { picking: false });
}

/** `source` is `camera`, `library` or `files`. */
export async function attachFiles(id, source) {
  if (isLocked(id) || activityOf(id).preparing) return;
  setActivity(id, { refusals: [] });
  await markDraft(id, { picking: true });
  await attachPicked(id, () => PICKERS[source](roomIn(id)));
}

export async function removeFile(id, fileId) {
  const files = filesOf(id);
  const saved = await editDraft(id, { files: files.filter((file) => file.id !== fileId) });
  if (saved) await forgetFiles(files.filter((file) => file.id === fileId));
}

export const markFile = (id, fileId, changes) =>
  markDraft(id, { files: filesOf(id).map((file) => (file.id === fileId ? { ...file, ...changes } : file)) });

/** Has the backend read a file's invoice code. It also finds what the phone cannot, such as a password. */
export async function readInvoice(id, file) {
  const others = () => activityOf(id).beingRead.filter((fileId) => fileId !== file.id);
  if (activityOf(id).beingRead.includes(file.id)) return;
  setActivity(id, { beingRead: [...others(), file.id] });
  try {
    const part = await uploadPart(file);
    if (part) await markFile(id, file.id, { invoice: await api.readInvoice({ ...file, part }) });
  } catch (error) {
    // After any other failure the file stays, and sending checks it again.
    if (error.field === file.id && !isLocked(id)) {
      refuse(id, { name: file.name, code: error.code });
      await removeFile(id, file.id);
    }
  } finally {
    setActivity(id, { beingRead: others() });
  }
}
