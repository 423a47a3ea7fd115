import PQueue from 'p-queue';
import { lowerPriority, nextMessage, startAide } from '../../shared/aides.js';
import { GAVE_UP_EXIT_CODE, IDLE_WORKER_MS } from './caps.js';

const PROGRAM = new URL('./decoderProcess.js', import.meta.url);

/** Decodes one file at a time in an aide, which is started by the first and ended when idle. */
export function createDecoder({ timeoutMs }) {
  const queue = new PQueue({ concurrency: 1 });
  let aide;
  let timer;

  function stop() {
    clearTimeout(timer);
    aide?.kill('SIGKILL');
  }

  function stopAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms);
  }

  async function decode(file) {
    clearTimeout(timer);
    if (!aide?.connected || aide.killed) {
      aide = startAide(PROGRAM, []);
      // At once, so that the threads it starts inherit it.
      lowerPriority(aide);
      await nextMessage(aide);
    }
    stopAfter(timeoutMs);
    try {
      aide.send(file);
      return (await nextMessage(aide)).invoice;
    } catch (error) {
      if (aide.killed || aide.exitCode === GAVE_UP_EXIT_CODE) return null;
      throw error;
    } finally {
      stopAfter(IDLE_WORKER_MS);
    }
  }

  return {
    /** `file` is `{ bytes }`, with `pageCount` for a PDF. → its invoice; null without one, or past a cap. */
    findInvoice: (file) => queue.add(() => decode(file)),
    close: () => queue.onIdle().then(stop),
  };
}
