import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { createChildPool } from './childProcessPool.js';

const PROGRAM = new URL('../testing/busyProcess.js', import.meta.url);
const MB = 1024 * 1024;
const FOR_EVER = { waitMs: 1e9 };

function startPool(t, size = 1) {
  const caps = { cpuMs: 500, memoryBytes: 250 * MB, keptMemoryBytes: 150 * MB };
  const pool = createChildPool(PROGRAM, { size, caps });
  t.after(() => pool.close());
  return { call: pool.call, pidOf: async (input, caller) => (await pool.call(input, caller)).output };
}

test('a crash fails its own call, and the next call gets a new child', async (t) => {
  const { call, pidOf } = startPool(t);
  const [before, crashing, next] = [pidOf({}), call(null), pidOf({})];
  await assert.rejects(crashing, /ended/);
  assert.notEqual(await next, await before);
});

test('work uses up the time allowed, and waiting does not', async (t) => {
  const { call } = startPool(t);
  assert.equal(await call({ workMs: Infinity }), null);
  assert.ok(await call({ waitMs: 800 }));
});

test('a call that passes the memory cap is ended, and a child that has grown is replaced', async (t) => {
  const { call, pidOf } = startPool(t);
  assert.equal(await call({ keepBytes: 250 * MB, ...FOR_EVER }), null);
  const pid = await pidOf({});
  assert.equal(await pidOf({ keepBytes: 130 * MB }), pid);
  assert.notEqual(await pidOf({}), pid);
});

test("one owner's calls leave a child for another, and an abort ends them, running or waiting", async (t) => {
  const { call, pidOf } = startPool(t, 2);
  const sender = new AbortController();
  const ana = { owner: 'ana', signal: sender.signal };
  const firstPid = await pidOf({}, ana);
  const pile = Promise.allSettled([call(FOR_EVER, ana), call(FOR_EVER, ana)]);
  await pause(0);
  assert.notEqual(await pidOf({}, { owner: 'rui' }), firstPid);

  sender.abort('gone');
  assert.deepEqual(await pile, Array(2).fill({ status: 'rejected', reason: 'gone' }));
  assert.notEqual(await pidOf({}, { owner: 'ana' }), firstPid);
});
