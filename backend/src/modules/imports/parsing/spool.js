// A file is read by an aide and waits on disk, so a slow sender holds no database connection.
import { lowerPriority, nextMessage, startAide } from '../../../shared/aides.js';
import { openNamelessFile } from '../../../shared/holds.js';

const PROGRAM = new URL('readerProcess.js', import.meta.url);
// Its collector keeps to one thread, as its priority does.
const V8_OPTIONS = ['--max-old-space-size=96', '--max-semi-space-size=16', '--single-threaded-gc'];
/** A smaller file is read before anyone could notice, even on a busy machine. */
const LARGE_FILE_BYTES = 256 * 1024;

/** A sender reads a refusal only once it has sent everything, so what follows the last fault is dropped. */
async function feed(aide, source) {
  let isOver = false;
  let goOn = () => {};
  const outcome = nextMessage(aide);
  const stop = () => {
    isOver = true;
    goOn();
  };
  outcome.then(stop, stop);
  aide.stdin.on('drain', () => goOn()).on('error', stop);

  let size = 0;
  for await (const chunk of source) {
    if (isOver) continue;
    if (size < LARGE_FILE_BYTES && (size += chunk.length) >= LARGE_FILE_BYTES) lowerPriority(aide);
    if (!aide.stdin.write(chunk)) await new Promise((resolve) => (goOn = resolve));
  }
  aide.stdin.end();
  return outcome;
}

function readInAide(kindName, source, fd) {
  const stdio = ['pipe', fd, 'ignore', 'ipc'];
  const aide = startAide(PROGRAM, [kindName], { execArgv: V8_OPTIONS, stdio });
  return feed(aide, source).finally(() => aide.kill('SIGKILL'));
}

/** Each batch is the bytes of its JSON, and lasts until the next is asked for. */
async function* readBatches(handle, batchSizes) {
  const buffer = Buffer.allocUnsafe(batchSizes.reduce((most, size) => Math.max(most, size), 0));
  let position = 0;
  for (const size of batchSizes) {
    await handle.read(buffer, 0, size, position);
    position += size;
    yield buffer.subarray(0, size);
  }
}

/** Reads `source` to its end, then gives `work` its `{ faults, ignoredColumns, rowCount, sha256, batches }`. */
export async function withSpooledRows(kindName, source, work) {
  const handle = await openNamelessFile();
  try {
    const { batchSizes, ...file } = await readInAide(kindName, source, handle.fd);
    return await work({ ...file, batches: readBatches(handle, batchSizes) });
  } finally {
    await handle.close();
  }
}
