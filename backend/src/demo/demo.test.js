import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createHttpClient } from '../testing/httpClient.js';
import { beginSignIn, bodyOf, launch, runCli, sendRefund } from '../testing/index.js';

const home = mkdtempSync(join(tmpdir(), 'beneficiary-demo-'));
after(() => rmSync(home, { recursive: true, force: true }));
const env = { BENEFICIARY_HOME: home, OPERATOR_TOKENS: 'rui:short' };

function launchDemo(t, folder, ...flags) {
  const demo = launch(['demo', '--port', '0', '--data', join(home, folder), ...flags], env);
  t.after(demo.kill);
  return demo;
}

const apiOf = (url, token) => createHttpClient(`${url}/api`, token);

test('a demo survives kill -9, during its first loading and after a sending', async (t) => {
  const interrupted = launchDemo(t, 'full');
  await interrupted.printed(/Loading made-up data/);
  await interrupted.kill();

  const first = launchDemo(t, 'full');
  let url = await first.ready();
  await first.printed(/Sign in as:\s+Inês Conceição Exemplo/);
  const signIn = await beginSignIn(url, `${url}/sign-in`);
  const { accessToken } = await bodyOf(signIn.signInAs({ nationalId: '90000004' }));
  const [holder] = (await bodyOf(apiOf(url, accessToken).get('/household'))).members;
  const careDate = (await bodyOf(apiOf(url).get('/health'))).now.slice(0, 10);
  const { id, documents } = await sendRefund(apiOf(url, accessToken), holder, { careDate });
  const download = () => bodyOf(apiOf(url, accessToken).get(`/refunds/${id}/documents/${documents[0].id}`));
  const bytes = await download();

  const second = launchDemo(t, 'full');
  assert.equal(await second.ended, 1);
  assert.match(second.output(), new RegExp(`Another demo \\(process ${first.pid}\\)`));

  await first.kill();
  const third = launchDemo(t, 'full');
  url = await third.ready();
  assert.doesNotMatch(third.output(), /Loading made-up data/);
  assert.deepEqual(await download(), bytes);
  const { items } = await bodyOf(apiOf(url, accessToken).get('/refunds'));
  assert.deepEqual(
    items.map((refund) => refund.id),
    [id],
  );

  const listed = await runCli(['refunds', 'list', '--state', 'submitted', '--json'], env);
  assert.match(listed.stdout, new RegExp(id));
  assert.equal(await third.stop(), 0);
});

test('--empty gives places and no people, and the operators named', async (t) => {
  const url = await launchDemo(t, 'empty', '--empty').ready();
  const api = apiOf(url);
  assert.equal((await bodyOf(api.get('/health'))).demo, true);
  assert.equal((await bodyOf(api.get('/places?q=Coimbra'))).items[0].name, 'Coimbra');
  assert.equal((await api.post('/demo/session', { nationalId: '90000001' })).body.code, 'not_a_holder');

  const members = readFileSync(new URL('../../../docs/samples/members.csv', import.meta.url));
  await bodyOf(
    apiOf(url, 'short').post('/operator/imports/members', members, { 'content-type': 'text/csv' }),
  );
  const { accessToken } = await bodyOf(api.post('/demo/session', { nationalId: '90000004' }));
  assert.equal(
    (await bodyOf(apiOf(url, accessToken).get('/household'))).members[0].fullName,
    'Tomás Amostra',
  );

  for (const returnTo of ['https://other.example/sign-in', 'exp://127.0.0.1:8081/--/sign-in']) {
    assert.equal((await beginSignIn(url, returnTo)).started.status, 422);
  }
  assert.equal((await api.get('/nothing')).body.code, 'not_found');
});
