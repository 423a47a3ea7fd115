// Decoding runs in a process of its own. Its pictures then never reach the API's garbage collector, all of its
// threads yield to the API's, and it can be killed at any point.
import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import PQueue from 'p-queue';
import { GAVE_UP_EXIT_CODE, IDLE_WORKER_MS } from './caps.js';

const PROGRAM = new URL('./decoderProcess.js', import.meta.url);
const LOWEST_PRIORITY = 19;

/** The child's next message. If it ends first: null when it was past a cap, or else a fault. */
const nextMessage = (child) =>
  new Promise((resolve, reject) => {
    const settle = (finish) => (value) => {
      child.removeAllListeners('message').removeAllListeners('exit');
      finish(value);
    };
    const onExit = (code) =>
      child.killed || code === GAVE_UP_EXIT_CODE ? resolve(null) : reject(new Error('The decoder ended'));
    child.once('message', settle(resolve)).once('exit', settle(onExit));
  });

/** Decodes one file at a time. The process is started by the first, and ended when idle. */
export function createDecoder({ timeoutMs, niceIncrement }) {
  const queue = new PQueue({ concurrency: 1 });
  let child;
  let timer;

  function stop() {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function start() {
    // It opens strangers' files, so it is given none of the server's settings.
    const env = { MALLOC_ARENA_MAX: '2' };
    child = fork(PROGRAM, { env, execArgv: [], serialization: 'advanced', stdio: 'ignore' });
    // A failed send is followed by the exit.
    child.on('error', () => {});
    setPriority(child.pid, Math.min(getPriority() + niceIncrement, LOWEST_PRIORITY));
    await nextMessage(child);
  }

  async function decode(file) {
    clearTimeout(timer);
    if (!child?.connected) await start();
    timer = setTimeout(stop, timeoutMs);
    try {
      child.send(file);
      return (await nextMessage(child))?.invoice ?? null;
    } finally {
      clearTimeout(timer);
      timer = setTimeout(stop, IDLE_WORKER_MS);
    }
  }

  return {
    /** `file` is `{ bytes }`, with `pageCount` for a PDF. → its invoice, or null. */
    findInvoice: (file) => queue.add(() => decode(file)),
    close: () => queue.onIdle().then(stop),
  };
}
