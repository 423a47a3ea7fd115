// A thread in a pool's child, which ends the process when a call passes a cap. The child's own thread cannot, since
// it is deep in the work. Time is counted on the processor, so waiting for a busy machine uses none of it.
import { parentPort, workerData as caps } from 'node:worker_threads';
import { cpuMs } from './childProcess.js';

const CHECK_EVERY_MS = 20;

let timer;

function check(startedAt) {
  if (cpuMs() - startedAt > caps.cpuMs || process.memoryUsage.rss() > caps.memoryBytes) {
    process.kill(process.pid, 'SIGKILL');
  }
}

/** Each message is the `cpuMs()` at which a call started, or null when it has ended. */
parentPort.on('message', (startedAt) => {
  clearInterval(timer);
  if (startedAt !== null) timer = setInterval(check, CHECK_EVERY_MS, startedAt);
});
