// Where a file waits between its arrival and its use. A temp file is `{ append(chunk), read(), close() }`.
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A file with no name: nothing else can open it, and it is gone even if the process is killed. */
export async function openNamelessFile() {
  const path = join(tmpdir(), `beneficiary-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  await unlink(path);
  return handle;
}

export async function tempFileOnDisk() {
  const handle = await openNamelessFile();
  let size = 0;
  return {
    async append(chunk) {
      await handle.appendFile(chunk);
      size += chunk.length;
    },
    read: async () => (await handle.read(Buffer.allocUnsafe(size), 0, size, 0)).buffer,
    close: () => handle.close(),
  };
}

/** One buffer from the start, so that a body sent a byte at a time takes no more memory than its length. */
export function tempFileInMemory(maxBytes) {
  const buffer = Buffer.allocUnsafe(maxBytes);
  let size = 0;
  return {
    append: (chunk) => void (size += chunk.copy(buffer, size)),
    read: () => buffer.subarray(0, size),
    close() {},
  };
}
