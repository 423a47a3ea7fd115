// A file is read on a thread of its own and waits on disk, so a slow sender holds no database connection.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { openNamelessFile } from '../../../shared/holds.js';

const WORKER_URL = new URL('worker.js', import.meta.url);
const WORKER_MEMORY = { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 12 };

/** A sender reads a refusal only once it has sent everything, so what follows the last fault is dropped. */
async function feed(worker, source) {
  let isOver = false;
  let goOn = () => {};
  const outcome = once(worker, 'message');
  const stop = () => {
    isOver = true;
    goOn();
  };
  outcome.then(stop, stop);
  worker.stdin.on('drain', () => goOn());

  for await (const chunk of source) {
    if (!isOver && !worker.stdin.write(chunk)) await new Promise((resolve) => (goOn = resolve));
  }
  worker.stdin.end();
  return (await outcome)[0];
}

async function readInWorker(kindName, source, fd) {
  const worker = new Worker(WORKER_URL, {
    workerData: { kindName, fd },
    stdin: true,
    execArgv: [],
    resourceLimits: WORKER_MEMORY,
  });
  try {
    return await feed(worker, source);
  } finally {
    await worker.terminate();
  }
}

async function* readBatches(handle, batchSizes) {
  const buffer = Buffer.allocUnsafe(batchSizes.reduce((most, size) => Math.max(most, size), 0));
  let position = 0;
  for (const size of batchSizes) {
    await handle.read(buffer, 0, size, position);
    position += size;
    yield buffer.toString('utf8', 0, size);
  }
}

/** Reads `source` to its end, then gives `work` its `{ faults, ignoredColumns, rowCount, sha256, batches }`. */
export async function withSpooledRows(kindName, source, work) {
  const handle = await openNamelessFile();
  try {
    const { batchSizes, ...file } = await readInWorker(kindName, source, handle.fd);
    return await work({ ...file, batches: readBatches(handle, batchSizes) });
  } finally {
    await handle.close();
  }
}
