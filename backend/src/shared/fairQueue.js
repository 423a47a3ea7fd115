/** The owner of work that nobody waits for. It starts only when no one else has any. */
export const BACKGROUND = 'background';

/**
 * → `run(work, { owner, signal })`. Owners take turns, and each has one job running at most, so that one owner's pile
 * leaves the other places free. A job that is still waiting when its signal aborts is dropped.
 */
export function createFairQueue(places) {
  /** Each owner's waiting jobs. Whoever has gone longest without a turn comes first. */
  const waiting = new Map();
  const running = new Set();

  function nextOwner() {
    const ready = [...waiting.keys()].filter((owner) => !running.has(owner));
    const isQuiet = running.size === 0 && ready.length === 1;
    return ready.find((owner) => owner !== BACKGROUND || isQuiet);
  }

  function remove(owner, start) {
    waiting.get(owner).delete(start);
    if (waiting.get(owner).size === 0) waiting.delete(owner);
  }

  function fillPlaces() {
    while (running.size < places) {
      const owner = nextOwner();
      if (owner === undefined) return;
      const [start] = waiting.get(owner);
      remove(owner, start);
      running.add(owner);
      start();
    }
  }

  const turnOf = (owner, signal) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      function start() {
        signal?.removeEventListener('abort', drop);
        resolve();
      }
      function drop() {
        remove(owner, start);
        reject(signal.reason);
      }
      signal?.addEventListener('abort', drop);
      waiting.set(owner, (waiting.get(owner) ?? new Set()).add(start));
      fillPlaces();
    });

  function endTurn(owner) {
    running.delete(owner);
    const jobs = waiting.get(owner);
    if (waiting.delete(owner)) waiting.set(owner, jobs);
    // Not at once, or background work would slip in between two steps of this owner's.
    setImmediate(fillPlaces);
  }

  return async function run(work, { owner = 'anyone', signal } = {}) {
    await turnOf(owner, signal);
    try {
      return await work();
    } finally {
      endTurn(owner);
    }
  };
}
