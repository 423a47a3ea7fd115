// Everything unsent on this phone. A draft's `kind` is `request`, or `answer` to Awaiting documents.
import { create } from 'zustand';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { eraseDraft, readDrafts, writeDraft } from './storedForm';

/** `activity` is the work in progress on each draft. It is not stored. */
export const useDraftStore = create(() => ({
  drafts: {},
  activity: {},
  allReadable: true,
  saveFailed: false,
}));

const IDLE = {
  preparing: false,
  reading: false,
  readingFailedFor: [],
  movedFiles: [],
  sending: false,
  cancel() {},
  progress: {},
  sent: false,
};

export const draftOf = (id) => useDraftStore.getState().drafts[id];
export const allDrafts = () => Object.values(useDraftStore.getState().drafts);
export const activityOf = (id, state = useDraftStore.getState()) => state.activity[id] ?? IDLE;

export const setActivity = (id, changes) =>
  useDraftStore.setState((state) => ({
    activity: { ...state.activity, [id]: { ...activityOf(id, state), ...changes } },
  }));

/** Nothing may change a draft that the server may already have. */
export const isLocked = (id, state = useDraftStore.getState()) =>
  Boolean(state.drafts[id]?.unconfirmed) || activityOf(id, state).sending;

/** Some file is still in the picker, being compressed or being read. Sending now could leave it behind. */
export function hasUnreadyFiles(id, state = useDraftStore.getState()) {
  const { preparing, reading } = activityOf(id, state);
  return Boolean(state.drafts[id]?.picking) || preparing || reading;
}

const unsaved = new Set();
let saving = Promise.resolve(true);

async function write(id) {
  const draft = draftOf(id);
  // An untouched draft is stored only while a picker is open, in case the app is ended meanwhile.
  await (draft?.touched || draft?.picking ? writeDraft(draft) : eraseDraft(id));
}

async function writeUnsaved() {
  const ids = [...unsaved];
  unsaved.clear();
  const writes = await Promise.allSettled(ids.map(write));
  const failed = ids.filter((_, index) => writes[index].status === 'rejected');
  failed.forEach((id) => unsaved.add(id));
  useDraftStore.setState({ saveFailed: failed.length > 0 });
  return failed.length === 0;
}

/** One write at a time: changes made during one are saved together by the next. Resolves to whether it worked. */
export const saveDrafts = () => (saving = saving.then(writeUnsaved));

function replaceDraft(id, draft) {
  const { [id]: _old, ...others } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: draft ? { ...others, [id]: draft } : others });
  unsaved.add(id);
  return saveDrafts();
}

const UNTOUCHED = {
  touched: false,
  picking: false,
  files: [],
  evidence: {},
  refusals: [],
  attemptId: null,
  unconfirmed: false,
  failure: null,
};

/** Adds an untouched draft for the present holder. */
export function addDraft(fields) {
  const now = new Date().toISOString();
  const { holderId } = useSessionStore.getState();
  replaceDraft(fields.id, { ...UNTOUCHED, holderId, createdAt: now, updatedAt: now, ...fields });
  return fields.id;
}

/** A change by the app: it works on a locked draft, and leaves `updatedAt` alone. A deleted draft stays deleted. */
export const markDraft = async (id, changes) =>
  Boolean(draftOf(id)) && replaceDraft(id, { ...draftOf(id), ...changes });

/** A change by the user. It shows at once, is saved in the background, and outdates the last failed sending. */
export const editDraft = async (id, changes) =>
  !isLocked(id) &&
  markDraft(id, { ...changes, failure: null, touched: true, updatedAt: new Date().toISOString() });

export const removeFromStore = (id) => replaceDraft(id, null);

export async function loadDrafts() {
  await saving;
  unsaved.clear();
  const { drafts, allReadable } = await readDrafts();
  const byId = Object.fromEntries(drafts.map((draft) => [draft.id, draft]));
  useDraftStore.setState({ ...useDraftStore.getInitialState(), drafts: byId, allReadable });
}
