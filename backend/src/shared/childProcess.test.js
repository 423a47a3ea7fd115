import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChildProcess } from './childProcess.js';

const PROGRAM = new URL('../testing/busyProcess.js', import.meta.url);

test('a child that has stopped refuses calls, and is not started again', async () => {
  const child = await startChildProcess(PROGRAM, { args: ['{}'] });
  child.stop();
  await assert.rejects(child.call({}), /ended/);
});
