// An aide is a child process for heavy work. Unlike a worker thread, it shares no garbage collector or thread pool
// with the API, and can be killed at any point.
import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';

const NICE_INCREMENT = 10;
const LOWEST_PRIORITY = 19;

/** With an arena for each thread, glibc keeps the memory of every large file that it has seen. */
export const FEW_ARENAS = { MALLOC_ARENA_MAX: '2' };

/** `options` are `fork`'s. An aide opens other people's files, so it is given none of the server's settings. */
export function startAide(program, args, options) {
  const usual = { env: FEW_ARENAS, execArgv: [], serialization: 'advanced', stdio: 'ignore' };
  // A failure to reach it is followed by its exit, which is what counts.
  return fork(program, args, { ...usual, ...options }).on('error', () => {});
}

export const lowerPriority = (aide) =>
  setPriority(aide.pid, Math.min(getPriority() + NICE_INCREMENT, LOWEST_PRIORITY));

/** Rejects if the aide ends first. */
export const nextMessage = (aide) =>
  new Promise((resolve, reject) => {
    const onEnd = () => reject(new Error('An aide process ended'));
    aide.once('close', onEnd).once('message', (message) => {
      aide.off('close', onEnd);
      resolve(message);
    });
  });

/** For the aide itself: it ends with its parent, and not on the Ctrl-C that lets the parent finish its calls. */
export function followParent() {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit());
}
