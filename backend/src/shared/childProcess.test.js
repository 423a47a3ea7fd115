import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChildQueue, startChildProcess } from './childProcess.js';

const PROGRAM = new URL('../modules/invoices/pdfCheckerProcess.js', import.meta.url);
const notAPdf = { bytes: Buffer.from('text') };

test('a child that has stopped refuses calls, and is not started again', async () => {
  const child = await startChildProcess(PROGRAM);
  child.stop();
  await assert.rejects(child.call(notAPdf), /ended/);
});

test('a crash fails its own call, and the next call gets a new child', async (t) => {
  const queue = createChildQueue(PROGRAM, { timeoutMs: 60_000 });
  t.after(() => queue.close());
  const [crashing, next] = [queue.call(null), queue.call(notAPdf)];
  await assert.rejects(crashing, /ended/);
  assert.deepEqual(await next, { error: 'file_damaged' });
});
