// Everything unsent on this phone. A record is a request's draft or an answer to Awaiting documents.
import { create } from 'zustand';
import { useSessionStore } from '../../../shared/services/session/sessionStore';
import { eraseRecord, readRecords, writeRecord } from './storedForm';

/** `activity` is what is going on with each record now; it ends with the app. */
export const useRecordStore = create(() => ({ records: {}, activity: {}, whole: true, saveFailed: false }));

const IDLE = { sending: false, sent: false, preparing: false, progress: {}, refusals: [], reading: [] };

export const recordOf = (id) => useRecordStore.getState().records[id];
export const activityOf = (id, state = useRecordStore.getState()) => state.activity[id] ?? IDLE;

export const setActivity = (id, changes) =>
  useRecordStore.setState((state) => ({
    activity: { ...state.activity, [id]: { ...activityOf(id, state), ...changes } },
  }));

/** Nothing may change a record that the server may already hold. */
export const isLocked = (id, state = useRecordStore.getState()) =>
  Boolean(state.records[id]?.unconfirmed) || activityOf(id, state).sending;

const unsaved = new Set();
let saving = Promise.resolve(true);

async function write(id) {
  const record = recordOf(id);
  // An untouched record is stored only while a picker is open, in case the app is ended meanwhile.
  await (record?.touched || record?.picking ? writeRecord(record) : eraseRecord(id));
}

async function writeUnsaved() {
  const ids = [...unsaved];
  unsaved.clear();
  const writes = await Promise.allSettled(ids.map(write));
  const failed = ids.filter((_, index) => writes[index].status === 'rejected');
  failed.forEach((id) => unsaved.add(id));
  useRecordStore.setState({ saveFailed: failed.length > 0 });
  return failed.length === 0;
}

/** Writes take turns, and keys typed during one are saved together by the next. Resolves to whether it worked. */
export const saveRecords = () => (saving = saving.then(writeUnsaved));

function replaceRecord(id, record) {
  const { [id]: _old, ...others } = useRecordStore.getState().records;
  useRecordStore.setState({ records: record ? { ...others, [id]: record } : others });
  unsaved.add(id);
  return saveRecords();
}

/** Adds an untouched record for the present holder. */
export function openRecord(fields) {
  const now = new Date().toISOString();
  const { holderId } = useSessionStore.getState();
  const flags = { touched: false, picking: false, unconfirmed: false };
  replaceRecord(fields.id, { holderId, files: [], ...flags, createdAt: now, updatedAt: now, ...fields });
  return fields.id;
}

/** A change that is not the user's. It never brings back a record that is gone. */
export const markRecord = async (id, changes) =>
  Boolean(recordOf(id)) && replaceRecord(id, { ...recordOf(id), ...changes });

/** The user's change. It shows at once, and is saved behind. */
export const editRecord = async (id, changes) =>
  !isLocked(id) && markRecord(id, { ...changes, touched: true, updatedAt: new Date().toISOString() });

export const dropRecord = (id) => replaceRecord(id, null);

export async function loadRecords() {
  await saving;
  unsaved.clear();
  const { records, whole } = await readRecords();
  const byId = Object.fromEntries(records.map((record) => [record.id, record]));
  useRecordStore.setState({ ...useRecordStore.getInitialState(), records: byId, whole });
}
