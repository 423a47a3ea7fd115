// Hands a downloaded file to the phone's own viewers. They may read it after the share sheet has closed, so the
// copy stays until the next one is opened, the session ends or the app starts again.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { loadAtStartUp } from '../../../shared/services/savedStore';
import { useSessionStore } from '../../../shared/services/session/sessionStore';

// A file system allows 255 bytes, and a character takes up to four.
const LONGEST_NAME = 60;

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

const plainName = (name) => [...name.replace(/[/\\:%#?]|^\./g, '_')].slice(-LONGEST_NAME).join('');

export async function handOver(bytes, { fileName, mimeType }) {
  deleteCopies();
  folder().create({ idempotent: true });
  const copy = new File(folder(), plainName(fileName));
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(bytes));
  await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
}
