// The scheme's S3-compatible store.
import { busy } from '../errors.js';

// After a call has run out of time, those queued behind it are refused at once, and do not each wait as long.
const REST_MS = 2000;

/** Small Buffers share their memory with others, so they cannot be handed to another thread. */
const withOwnMemory = (bytes) => (bytes.length <= Buffer.poolSize ? new Uint8Array(bytes) : bytes);

/** Every fault is a 503, with a title that says nothing of the store. It does not keep the process alive. */
export async function openObjectStore(settings) {
  const { Piscina } = await import('piscina');
  const thread = new Piscina({
    filename: new URL('clientThread.js', import.meta.url).href,
    workerData: settings,
    maxThreads: 1,
    // A queue here would add to the wait for a silent store.
    concurrentTasksPerWorker: Infinity,
    // Otherwise the idle thread sleeps, and does not notice that the store has closed a connection.
    atomics: 'disabled',
  });
  await thread.run({ name: 'start' });
  let restingUntil = 0;

  async function ask(call, transferList) {
    if (performance.now() < restingUntil) throw busy();
    try {
      return await thread.run(call, { transferList });
    } catch (error) {
      if (error.name === 'AbortError') restingUntil = performance.now() + REST_MS;
      throw busy(error);
    }
  }

  return {
    /** → `{ sha256, sizeBytes }`, once the store has the bytes undamaged. The caller cannot use `bytes` again. */
    async put(key, given) {
      const bytes = withOwnMemory(given);
      const sizeBytes = bytes.length;
      const { sha256 } = await ask({ name: 'put', key, bytes }, [bytes.buffer]);
      return { sha256: Buffer.from(sha256), sizeBytes };
    },
    /** → `{ sha256, bytes }`. Given an open `file`, it writes the bytes there instead. */
    async get(key, file) {
      const { sha256, chunks } = await ask({ name: 'get', key, fd: file?.fd });
      return { sha256: Buffer.from(sha256), bytes: Buffer.concat(chunks) };
    },
    /** The SHA-256 of the bytes that the store gives back. */
    digest: async (key) => Buffer.from(await ask({ name: 'digest', key })),
    remove: (key) => ask({ name: 'remove', key }),
  };
}
