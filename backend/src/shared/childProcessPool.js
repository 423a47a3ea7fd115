// A few child processes that callers share fairly, each call within caps on time and memory.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { answerCalls, cpuMs, startChildProcess } from './childProcess.js';
import { createFairQueue } from './fairQueue.js';

const WATCHDOG = new URL('childProcessWatchdog.js', import.meta.url);
const IDLE_MS = 60_000;
/** For a child that hangs without using the processor, which its watchdog would never notice. */
const MAX_CALL_MS = 120_000;

/** A place for one child at a time. */
function createPlace(start) {
  let starting;
  return {
    /** The running child, or a new one. */
    child() {
      starting = Promise.resolve(starting)
        .catch(() => null)
        .then((child) => (child?.isRunning() ? child : start()));
      // Only a call that needs the child fails when it does not start.
      starting.catch(() => {});
      return starting;
    },
    stop: () => starting?.then((child) => child.stop()).catch(() => {}),
  };
}

async function callWithinCaps(child, input, caps, signal) {
  signal?.throwIfAborted();
  signal?.addEventListener('abort', child.stop);
  const deadline = setTimeout(child.stop, MAX_CALL_MS);
  try {
    const { memoryBytes, ...reply } = await child.call(input);
    // A process does not give memory back, and the next call must have its full allowance.
    if (memoryBytes > caps.keptMemoryBytes) child.stop();
    return reply;
  } catch (error) {
    signal?.throwIfAborted();
    if (child.wasStopped()) return null;
    throw error;
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', child.stop);
  }
}

/**
 * Runs `size` copies of `program`, which calls `answerPoolCalls`. They start together, so that a second caller finds
 * one ready, and stop when idle. `caps` is `{ cpuMs, memoryBytes, keptMemoryBytes }`.
 */
export function createChildPool(program, { size, caps, lowPriority }) {
  const start = () => startChildProcess(program, { args: [JSON.stringify(caps)], lowPriority });
  const places = Array.from({ length: size }, () => createPlace(start));
  const free = [...places];
  const run = createFairQueue(size);
  const calls = new Set();
  let idleTimer;

  const stopAll = () => Promise.all(places.map((place) => place.stop()));

  async function callFreeChild(input, signal) {
    clearTimeout(idleTimer);
    const place = free.pop();
    for (const spare of free) spare.child();
    try {
      return await callWithinCaps(await place.child(), input, caps, signal);
    } finally {
      // The last one freed is the next one taken, so a pile of heavy files wears out only one child.
      free.push(place);
      place.child();
      if (free.length === size) idleTimer = setTimeout(stopAll, IDLE_MS).unref();
    }
  }

  return {
    /** → `{ output, cpuMs }`, or null if the call passed a cap. An abort drops it, waiting or running. */
    call(input, { owner, signal } = {}) {
      const call = run(() => callFreeChild(input, signal), { owner, signal });
      calls.add(call);
      return call.finally(() => calls.delete(call));
    },
    async close() {
      while (calls.size > 0) await Promise.allSettled(calls);
      await stopAll();
    },
  };
}

/** The child's side. */
export async function answerPoolCalls(answer) {
  const watchdog = new Worker(WATCHDOG, { workerData: JSON.parse(process.argv[2]) });
  await once(watchdog, 'online');
  answerCalls(async (input) => {
    const startedAt = cpuMs();
    watchdog.postMessage(startedAt);
    const output = await answer(input);
    watchdog.postMessage(null);
    return { output, cpuMs: cpuMs() - startedAt, memoryBytes: process.memoryUsage.rss() };
  });
}
