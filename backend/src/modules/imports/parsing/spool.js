// A child process parses the file as it arrives, and the rows wait on disk. So a slow sender takes no database connection.
import { startChildProcess } from '../../../shared/childProcess.js';
import { openNamelessFile } from '../../../shared/tempFiles.js';

const PARSER = new URL('parserProcess.js', import.meta.url);
const MEMORY_CAPS = ['--max-old-space-size=96', '--max-semi-space-size=16'];

async function parseInto(handle, { kindName, dates = '' }, source) {
  const parser = await startChildProcess(PARSER, {
    args: [kindName, dates],
    execArgv: MEMORY_CAPS,
    stdout: handle.fd,
  });
  try {
    for await (const chunk of source) await parser.call({ chunk });
    return await parser.call({ isEnd: true });
  } finally {
    parser.stop();
  }
}

/** Each batch is the bytes of its JSON. */
async function* readBatches(handle, batchSizes) {
  let position = 0;
  for (const size of batchSizes) {
    yield (await handle.read(Buffer.allocUnsafe(size), 0, size, position)).buffer;
    position += size;
  }
}

/** Parses `source` to its end, then gives `work` its `{ faults, ignoredColumns, dateOrder, rowCount, sha256, batches }`. */
export async function withSpooledRows(format, source, work) {
  const handle = await openNamelessFile();
  try {
    const { batchSizes, ...file } = await parseInto(handle, format, source);
    return await work({ ...file, batches: readBatches(handle, batchSizes) });
  } finally {
    await handle.close();
  }
}
