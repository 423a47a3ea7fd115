// The backend reads each new file's invoice codes. It also finds what the phone cannot, such as a password.
import { api } from '../../../shared/services/apiClient';
import { refuse, removeFile } from './attaching';
import { uploadPart } from './draftFiles';
import { activityOf, draftOf, isLocked, markDraft, setActivity } from './draftStore';

/** A file that has been read has an `invoice`, or null. */
export const isUnread = ({ invoice }) => invoice === undefined;

const nextToRead = (id) =>
  !isLocked(id) &&
  draftOf(id)?.files.find((file) => isUnread(file) && !activityOf(id).readingFailedFor.includes(file.id));

/** All that an answer needs to know of a file is that it opens. */
export function markAsRead(id, read) {
  const files = draftOf(id).files.map((file) => (file.id === read.id ? { ...file, invoice: null } : file));
  markDraft(id, { files });
}

async function read(id, file) {
  try {
    const part = await uploadPart(file);
    return part ? await api.readInvoice({ ...file, part }) : {};
  } catch (error) {
    return error.field === file.id ? { refusal: { name: file.name, code: error.code } } : {};
  }
}

/** One at a time, so that a pile keeps its order. `onRead(id, file, invoices)` must record the file's `invoice`. */
export async function readFiles(id, onRead) {
  if (activityOf(id).reading || !nextToRead(id)) return;
  setActivity(id, { reading: true });
  for (let next = nextToRead(id); next; next = nextToRead(id)) {
    const { invoices, refusal } = await read(id, next);
    const file = draftOf(id)?.files.find((attached) => attached.id === next.id);
    if (!file) continue;
    if (invoices) await onRead(id, file, invoices);
    else if (refusal) await Promise.all([refuse(id, refusal), removeFile(id, file.id)]);
    else setActivity(id, { readingFailedFor: [...activityOf(id).readingFailedFor, file.id] });
  }
  setActivity(id, { reading: false });
}

export const retryReading = (id) => setActivity(id, { readingFailedFor: [] });
