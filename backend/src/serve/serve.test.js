import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { claimDatabase } from '../shared/database/index.js';
import { createHttpClient } from '../testing/httpClient.js';
import { bodyOf, launch, onPostgres, openTestDatabase, runCli, serveEnv } from '../testing/index.js';

const needsPostgres = { skip: !onPostgres && 'needs TEST_DATABASE_URL' };

async function emptyDatabase(t) {
  const db = await openTestDatabase();
  t.after(db.close);
  await db.exec('drop schema public cascade; create schema public');
  return db;
}

function launchNode(t, db, env) {
  const node = launch(['serve'], serveEnv(db.url, env));
  t.after(node.kill);
  return node;
}

test('serve refuses to start with a setting missing or weak, and names it', async () => {
  const env = serveEnv('postgres://db.example/refunds', { TOKEN_SECRET: '', OPERATOR_TOKENS: 'ana:short' });
  const { code, stderr } = await runCli(['serve'], env);
  assert.equal(code, 1);
  assert.match(stderr, /TOKEN_SECRET is not set\n\s+OPERATOR_TOKENS token number 1 must be 32/);
});

test('a database keeps its first mark', async (t) => {
  const db = await emptyDatabase(t);
  await claimDatabase(db, 'demo');
  await claimDatabase(db, 'demo');
  await assert.rejects(claimDatabase(db, 'real'), /is a demo's/);
});

test('nodes start together on an empty database, with nothing of the demo', needsPostgres, async (t) => {
  const db = await emptyDatabase(t);
  const urls = await Promise.all([launchNode(t, db).ready(), launchNode(t, db).ready()]);
  for (const url of urls) {
    const api = createHttpClient(`${url}/api`);
    assert.equal((await bodyOf(api.get('/health'))).demo, false);
    assert.equal((await bodyOf(api.get('/places?q=Coimbra'))).items[0].name, 'Coimbra');
    assert.equal((await api.post('/demo/session', { nationalId: '90000001' })).status, 404);
    assert.equal((await fetch(`${url}/key-provider/oauth/askauthorization`)).status, 404);
  }

  const clash = launchNode(t, db, { PORT: new URL(urls[0]).port });
  assert.equal(await clash.ended, 1);
  assert.match(clash.output(), /Port \d+ is in use/);

  const folder = await mkdtemp(join(tmpdir(), 'beneficiary-demo-'));
  t.after(() => rm(folder, { recursive: true }));
  const demo = await runCli(['demo', '--port', '0', '--data', folder, '--database', db.url]);
  assert.equal(demo.code, 1);
  assert.match(demo.stderr, /is a real scheme's/);
});

test("serve does not open a demo's database", needsPostgres, async (t) => {
  const db = await emptyDatabase(t);
  await claimDatabase(db, 'demo');
  const { code, stderr } = await runCli(['serve'], serveEnv(db.url));
  assert.equal(code, 1);
  assert.match(stderr, /DATABASE_URL cannot be used: This database is a demo's/);
});

test(
  'a killed worker is replaced, and a stopping node finishes the request under way',
  needsPostgres,
  async (t) => {
    const node = launchNode(t, await emptyDatabase(t), { PROCESSES: '2' });
    const url = await node.ready();
    const [, workerPid] = await node.printed(/"pid":(\d+),[^\n]*Server listening/);
    process.kill(Number(workerPid), 'SIGKILL');
    await node.printed(/(Server listening[^]*){3}/);

    const slow = request(`${url}/api/auth/refresh`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slow, 'continue');
    const stopping = node.stop();
    await node.printed(/stopping[^]*stopping/);
    const [{ statusCode }] = await once(slow.end('{"refreshToken":"unknown"}'), 'response');
    assert.equal(statusCode, 401);
    assert.equal(await stopping, 0);
    assert.match(node.output(), /"route":"\/api\/auth\/refresh","status":401/);
  },
);
