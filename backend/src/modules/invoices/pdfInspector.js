import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { GAVE_UP_EXIT_CODE, IDLE_WORKER_MS } from './caps.js';

/** Opens PDFs one at a time on a worker thread, which the first of them starts. */
export function createPdfInspector({ timeoutMs }) {
  const queue = new PQueue({ concurrency: 1 });
  // Every call reuses this, so that large files leave no copies for the worker's collector.
  const transit = new Uint8Array(new SharedArrayBuffer(MAX_DOCUMENT_BYTES));
  const pool = new Piscina({
    filename: new URL('./pdf.js', import.meta.url).href,
    name: 'checkPdf',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_WORKER_MS,
  });

  async function checkWithinCaps(bytes) {
    const signal = AbortSignal.timeout(timeoutMs);
    transit.set(bytes);
    try {
      return await pool.run({ bytes: transit.subarray(0, bytes.length) }, { signal });
    } catch (error) {
      const ranOutOfTime = error.name === 'AbortError' && signal.aborted;
      const gaveUp = error.message === `worker exited with code: ${GAVE_UP_EXIT_CODE}`;
      if (ranOutOfTime || gaveUp) return { error: 'file_damaged' };
      throw error;
    }
  }

  return {
    /** `{ pageCount }`, or `{ error }`. */
    check: (bytes) => queue.add(() => checkWithinCaps(bytes)),
    async close() {
      await queue.onIdle();
      await pool.destroy();
    },
  };
}
