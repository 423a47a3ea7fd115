import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BACKGROUND, createFairQueue } from './fairQueue.js';

/** Queues a job for each of `owners` at once → the owners, in the order in which their jobs started. */
async function orderOf(owners, places) {
  const run = createFairQueue(places);
  const started = [];
  await Promise.all(owners.map((owner) => run(() => nextTurn(started.push(owner)), { owner })));
  return started;
}

test('owners take turns', async () => {
  assert.deepEqual(await orderOf([...'aaabbc'], 1), [...'abcaba']);
});

test('an owner takes one place at most', async () => {
  assert.deepEqual(await orderOf([...'aaab'], 3), [...'abaa']);
});

test('background work waits until no one has any, even with a place free', async () => {
  assert.deepEqual(await orderOf(['a', BACKGROUND, 'a', 'b'], 2), ['a', 'b', 'a', BACKGROUND]);
});

test("background work does not start between two steps of another's", async () => {
  const run = createFairQueue(2);
  const started = [];
  const step = (owner) => run(() => nextTurn(started.push(owner)), { owner });
  await Promise.all([step('a').then(() => step('a')), step(BACKGROUND)]);
  assert.deepEqual(started, ['a', 'a', BACKGROUND]);
});

test('a job that fails frees its place, and one aborted while it waits never starts', async () => {
  const run = createFairQueue(1);
  const sender = new AbortController();
  const outcomes = Promise.allSettled([
    run(() => Promise.reject('failed')),
    run(() => 'started', { signal: sender.signal }),
    run(() => 'started', { signal: AbortSignal.abort('long gone') }),
    run(() => 'done'),
  ]);
  sender.abort('gone');
  assert.deepEqual(
    (await outcomes).map(({ value, reason }) => value ?? reason),
    ['failed', 'gone', 'long gone', 'done'],
  );
});
