import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { GAVE_UP_EXIT_CODE } from './caps.js';

const IDLE_WORKER_MS = 60_000;

/**
 * One worker thread, started by the first job, and the jobs that wait for it. A job is `(call) => promise`, where
 * `call(name, bytes, details)` runs a function of worker.js. A job that runs out of time or memory
 * gives `pastCaps`.
 */
export function createLane({ timeoutMs, niceIncrement = 0 }) {
  const queue = new PQueue({ concurrency: 1 });
  // Every call reuses this, so that large files leave no copies for the worker's collector.
  const transit = new Uint8Array(new SharedArrayBuffer(MAX_DOCUMENT_BYTES));
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_WORKER_MS,
    niceIncrement,
  });

  async function runWithinCaps(job, pastCaps) {
    const signal = AbortSignal.timeout(timeoutMs);
    const call = (name, bytes, details) => {
      transit.set(bytes);
      return pool.run({ bytes: transit.subarray(0, bytes.length), ...details }, { name, signal });
    };
    try {
      return await job(call);
    } catch (error) {
      const ranOutOfTime = error.name === 'AbortError' && signal.aborted;
      if (ranOutOfTime || error.message === `worker exited with code: ${GAVE_UP_EXIT_CODE}`) return pastCaps;
      throw error;
    }
  }

  return {
    run: (job, pastCaps) => queue.add(() => runWithinCaps(job, pastCaps)),
    async close() {
      await queue.onIdle();
      await pool.destroy();
    },
  };
}
