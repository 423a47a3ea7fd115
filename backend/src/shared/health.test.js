import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestApp } from '../testing/index.js';

async function statusOfHealth(t, breakIt) {
  const server = await startTestApp();
  t.after(server.close);
  await breakIt(server);
  return (await server.visitor.get('/health')).status;
}

test('health is 503 while the database is read-only', async (t) => {
  const makeReadOnly = ({ db }) => db.exec('set default_transaction_read_only = on');
  assert.equal(await statusOfHealth(t, makeReadOnly), 503);
});

test('health is 503 while uploads have no folder to wait in', async (t) => {
  const { env } = process;
  const folder = env.TMPDIR;
  t.after(() => (folder ? (env.TMPDIR = folder) : delete env.TMPDIR));
  assert.equal(await statusOfHealth(t, () => (env.TMPDIR = '/no/such/folder')), 503);
});
