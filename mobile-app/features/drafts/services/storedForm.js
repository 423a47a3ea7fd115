// The stored form of drafts. Each has its own key, so an unreadable one harms no other and is never overwritten.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { upgradeVersion1 } from './upgrades';

const PREFIX = 'draft:';
const VERSION = 2;
const FROM_VERSION = { 1: upgradeVersion1, [VERSION]: (draft) => draft };

function decode(text) {
  const { version, ...draft } = JSON.parse(text);
  if (!FROM_VERSION[version] || !Array.isArray(draft.files))
    throw new Error('Not a form that this app knows');
  return FROM_VERSION[version](draft);
}

/** `allReadable` is false when something was left unread: it is damaged, or a newer app wrote it. */
export async function readDrafts() {
  const keys = await AsyncStorage.getAllKeys().catch(() => null);
  const results = await Promise.allSettled(
    (keys ?? []).filter((key) => key.startsWith(PREFIX)).map((key) => AsyncStorage.getItem(key).then(decode)),
  );
  const drafts = results.flatMap(({ value }) => value ?? []);
  return { drafts, allReadable: keys !== null && drafts.length === results.length };
}

export const writeDraft = (draft) =>
  AsyncStorage.setItem(PREFIX + draft.id, JSON.stringify({ version: VERSION, ...draft }));

export const eraseDraft = (id) => AsyncStorage.removeItem(PREFIX + id);
