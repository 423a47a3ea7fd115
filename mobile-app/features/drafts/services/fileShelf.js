// Attached files on the phone. The app's folder moves on an update, so only names within it are ever stored.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { storedName } from './fileTypes';

const shelf = () => new Directory(Paths.document, 'drafts');
const onShelf = (file) => new File(shelf(), storedName(file));

/** The size and the first bytes of what a picker or the image encoder gave. */
export async function peek(uri, length) {
  const source = new File(uri);
  const handle = source.open('r');
  try {
    return { sizeBytes: source.size, head: handle.readBytes(Math.min(length, source.size)) };
  } finally {
    handle.close();
  }
}

export async function shelve(uri, file) {
  shelf().create({ idempotent: true });
  await new File(uri).copy(onShelf(file));
}

/** Deletes a picker's or the encoder's copy, which would otherwise linger in the cache. */
export function discardCopy(uri) {
  const copy = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}

/** Null when the file is gone. */
export const fileUri = async (file) => (onShelf(file).exists ? onShelf(file).uri : null);

/**
 * Axios sends through React Native's XMLHttpRequest, which reports progress and streams a `{ uri, name, type }`
 * part from disk. Expo's `fetch` would refuse that part, and XMLHttpRequest would send an Expo `File` nameless.
 */
export async function uploadPart(file) {
  const uri = await fileUri(file);
  return uri && { uri, name: file.name, type: file.mimeType };
}

export const openFile = (file) =>
  shareAsync(onShelf(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });

export const shelvedNames = async () => (shelf().exists ? shelf().list() : []).map(({ name }) => name);

export async function unshelve(name) {
  new File(shelf(), name).delete();
}
