// Heavy work on other people's files runs in child processes. Unlike a worker thread, a process shares no memory or
// thread pool with the API, and can be killed at any point.
import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

/** A child exits with this when its work needs more memory than it is allowed. */
export const OUT_OF_MEMORY_EXIT_CODE = 70;

/** With an arena for each thread, glibc keeps the memory of every large file that it has seen. */
export const FEW_ARENAS = { MALLOC_ARENA_MAX: '2' };

const nextMessage = (child) =>
  new Promise((resolve, reject) => {
    const onClose = () => reject(new Error('A child process ended'));
    child.once('close', onClose).once('message', (message) => {
      child.off('close', onClose);
      resolve(message);
    });
  });

/**
 * Starts `program`, which calls `answerCalls`, with none of the server's settings. `call(input)` takes one input at a
 * time, and rejects if the process ends before it answers.
 */
export async function startChildProcess(
  program,
  { args, execArgv = [], stdout = 'ignore', lowPriority } = {},
) {
  const stdio = ['ignore', stdout, 'ignore', 'ipc'];
  const child = fork(program, args, { env: FEW_ARENAS, execArgv, serialization: 'advanced', stdio });
  // A failure to reach the child is followed by its `close`, which rejects the call.
  child.on('error', () => {});
  // Set at once, so that the threads it starts inherit it.
  if (lowPriority) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  await nextMessage(child);

  const isRunning = () => child.connected && !child.killed;
  return {
    isRunning,
    wasStopped: () => child.signalCode === 'SIGKILL' || child.exitCode === OUT_OF_MEMORY_EXIT_CODE,
    stop: () => child.kill('SIGKILL'),
    async call(input) {
      if (!isRunning()) throw new Error('A child process ended');
      child.send(input);
      return (await nextMessage(child)).output;
    },
  };
}

/** This process's time on the processor so far, all its threads included. */
export function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** The child's side. It ends with its parent, and not on the Ctrl-C that lets the parent finish its calls. */
export function answerCalls(answer) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit());
  process.on('message', async (input) => process.send({ output: await answer(input) }));
  process.send('ready');
}
