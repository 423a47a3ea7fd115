// Attached files on the phone. The app's folder moves on an update, so only names within it are ever stored.
import { Directory, File, Paths } from 'expo-file-system';
import { viewFile } from '../../../shared/services/device/fileViewer';
import { storedName } from './fileTypes';

// Where the pickers and the image encoder put their copies, in the cache.
const COPY_FOLDERS = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

const filesIn = (directory) => (directory.exists ? directory.list() : []);
const folder = () => new Directory(Paths.document, 'drafts');
const draftFile = (file) => new File(folder(), storedName(file));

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

/** Equal for files with the same bytes. */
export const digestOf = async (uri) => new File(uri).md5;

export async function saveDraftFile(uri, file) {
  folder().create({ idempotent: true });
  await new File(uri).copy(draftFile(file));
}

/** Deletes a picker's or the encoder's copy, which would otherwise linger in the cache. */
export function discardCopy(uri) {
  const copy = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}

/** The URIs of all such copies. */
export const listCopies = async () =>
  COPY_FOLDERS.flatMap((name) => filesIn(new Directory(Paths.cache, name))).map(({ uri }) => uri);

/** Null when the file is gone. */
export const fileUri = async (file) => (draftFile(file).exists ? draftFile(file).uri : null);

/**
 * Axios sends through React Native's XMLHttpRequest, which reports progress and streams a `{ uri, name, type }`
 * part from disk. Expo's `fetch` would refuse that part, and XMLHttpRequest would send an Expo `File` nameless.
 */
export async function uploadPart(file) {
  const uri = await fileUri(file);
  return uri && { uri, name: file.name, type: file.mimeType };
}

export const openFile = async (file) => viewFile(draftFile(file), file);

export const listDraftFiles = async () => filesIn(folder()).map(({ name }) => name);

export async function deleteDraftFile(name) {
  new File(folder(), name).delete();
}
