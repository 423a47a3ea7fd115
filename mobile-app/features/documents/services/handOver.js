// Hands a downloaded file to the phone's own viewers. They may read it after the user is back, so the
// copy stays until the next one is opened, the session ends or the app starts again.
import { Directory, File, Paths } from 'expo-file-system';
import { viewFile } from '../../../shared/services/device/fileViewer';
import { loadAtStartUp } from '../../../shared/services/savedStore';
import { useSessionStore } from '../../../shared/services/session/sessionStore';

// A file system allows 255 bytes, and a character takes up to two.
const LONGEST_NAME = 60;
// On Android the file system library throws on such characters as `[`, which it leaves unencoded in a URI.
const NOT_PLAIN = /^\.|[^\w .()À-ÿ-]/g;

const folder = () => new Directory(Paths.cache, 'opened');

function deleteCopies() {
  try {
    if (folder().exists) folder().delete();
  } catch {
    // It must not hold up a sign-out. The next start tries again.
  }
}

loadAtStartUp(deleteCopies);
useSessionStore.subscribe((now, before) => before.tokens && !now.tokens && deleteCopies());

const plainName = (name) => name.normalize().slice(-LONGEST_NAME).replace(NOT_PLAIN, '_');

export async function handOver(bytes, { fileName, mimeType }) {
  deleteCopies();
  folder().create({ idempotent: true });
  const copy = new File(folder(), plainName(fileName));
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(bytes));
  await viewFile(copy, { name: fileName, mimeType });
}
