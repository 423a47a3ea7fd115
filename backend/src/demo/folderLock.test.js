import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { lockFolder } from './folderLock.js';

const [LIVE_PID, DEAD_PID] = [process.ppid, 2 ** 30];

async function lockLeftBy(t, { pid, portIsHeld }) {
  const folder = await mkdtemp(join(tmpdir(), 'beneficiary-lock-'));
  t.after(() => rm(folder, { recursive: true }));
  const server = createServer().unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await writeFile(join(folder, 'lock'), JSON.stringify({ pid, port: server.address().port }));
  if (!portIsHeld) await once(server.close(), 'close');
  return folder;
}

test("a live demo's lock is respected", async (t) => {
  await assert.rejects(lockFolder(await lockLeftBy(t, { pid: LIVE_PID, portIsHeld: true })), /Another demo/);
});

for (const [reused, left] of Object.entries({
  'process id': { pid: LIVE_PID, portIsHeld: false },
  port: { pid: DEAD_PID, portIsHeld: true },
})) {
  test(`a killed demo's lock is taken over, though another program has its ${reused}`, async (t) => {
    const folder = await lockLeftBy(t, left);
    const unlock = await lockFolder(folder);
    assert.equal(JSON.parse(await readFile(join(folder, 'lock'))).pid, process.pid);
    await unlock();
    assert.deepEqual(await readdir(folder), []);
  });
}
