// How a draft, or the files chosen for an answer, rests in storage: one key each, so that a record that cannot
// be read harms no other and is never written over.
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'draft:';
const VERSION = 1;

function decode(text) {
  const { version, ...record } = JSON.parse(text);
  if (version !== VERSION || !Array.isArray(record.files)) throw new Error('Not a form that this app knows');
  return record;
}

/** `whole` is false when something was left unread: it is damaged, or a newer app wrote it. */
export async function readRecords() {
  const keys = await AsyncStorage.getAllKeys().catch(() => null);
  const readings = await Promise.allSettled(
    (keys ?? []).filter((key) => key.startsWith(PREFIX)).map((key) => AsyncStorage.getItem(key).then(decode)),
  );
  const records = readings.flatMap(({ value }) => value ?? []);
  return { records, whole: keys !== null && records.length === readings.length };
}

export const writeRecord = (record) =>
  AsyncStorage.setItem(PREFIX + record.id, JSON.stringify({ version: VERSION, ...record }));

export const eraseRecord = (id) => AsyncStorage.removeItem(PREFIX + id);
