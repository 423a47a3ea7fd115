// The backend as `serve` sets it up, signing in through the stand-in provider on a server of its own.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { signInSettings } from '../../shared/settings.js';
import { createValidatorCompiler } from '../../shared/validation.js';
import { addHousehold, beginSignIn, startTestApp } from '../../testing/index.js';
import { STAND_IN_CLIENT_ID, standInKeyProvider } from './index.js';

const publicUrl = 'https://refunds.example';
const mobileKey = { clientId: STAND_IN_CLIENT_ID, pollMs: 10 };
const server = await startTestApp({ settings: { signIn: signInSettings({ publicUrl, mobileKey }) } });
const provider = Fastify({ forceCloseConnections: true });
provider.setValidatorCompiler(createValidatorCompiler());
provider.register(standInKeyProvider, {
  db: server.db,
  redirectOrigin: () => publicUrl,
  attributeDelayMs: 40,
});
mobileKey.url = await provider.listen({ host: '127.0.0.1', port: 0 });
after(() => Promise.all([provider.close(), server.close()]));

const { holder, dependants } = await addHousehold(server.db, { holder: { fullName: 'Ana <b>"Teste"</b>' } });
const asHolder = { holder: holder.id };
const begin = (returnTo) => beginSignIn(server.url, returnTo);
const signInAs = async (form) => (await begin()).signInAs(form);
const holderIdOf = async ({ body }) =>
  (await server.client(body.accessToken).get('/household')).body.holderId;

async function codeFor(form) {
  const signIn = await begin();
  return { ...signIn, ...(await signIn.finish(await signIn.choose(form))) };
}

test('a holder signs in, and the app gets a code and nothing else', async () => {
  const signIn = await begin();
  assert.match(
    signIn.started.headers.get('set-cookie'),
    /Path=\/api\/auth\/callback; HttpOnly; Secure; SameSite=Lax/,
  );
  const { returnTo } = (await signIn.handOver(await signIn.choose(asHolder))).body;
  const [, code] = /^beneficiary:\/\/sign-in\?code=([\w-]{43})$/.exec(returnTo);
  assert.equal(await holderIdOf(await signIn.redeem(code)), holder.id);
});

test('a foreign resident is found by tax number, and a national id despite its leading zeros', async () => {
  const foreign = await addHousehold(server.db, { holder: { nationalId: null } });
  assert.equal(await holderIdOf(await signInAs({ holder: foreign.holder.id })), foreign.holder.id);
  const elder = await addHousehold(server.db, { holder: { nationalId: '01234567' } });
  assert.equal(await holderIdOf(await signInAs({ nationalId: '1234567' })), elder.holder.id);
});

test("the provider turns away a foreign resident when the scope lacks their document's attributes", async () => {
  const foreign = await addHousehold(server.db, { holder: { nationalId: null } });
  const signIn = await begin();
  const { searchParams } = signIn.providerPage;
  searchParams.set('scope', searchParams.get('scope').replace(/ \S+DocType/, ''));
  assert.equal((await signIn.choose({ holder: foreign.holder.id })).error, 'invalid_request');
  assert.ok((await signIn.choose(asHolder)).accessToken);
});

test('a dependant, a stranger, a retired holder, an empty id and a shared tax number are refused', async () => {
  const retired = await addHousehold(server.db, { holder: { active: false } });
  await addHousehold(server.db, { holder: { nationalId: '', taxId: '' } });
  const sharing = await addHousehold(server.db, { holder: { nationalId: null, taxId: holder.taxId } });
  const nationalIds = [dependants[0].nationalId, '11111111', retired.holder.nationalId, ''];
  for (const form of [...nationalIds.map((nationalId) => ({ nationalId })), { holder: sharing.holder.id }]) {
    const { status, body } = await signInAs(form);
    assert.deepEqual([status, body.code], [403, 'not_a_holder']);
  }
});

test('cancelling, failing and a token that the provider refuses each lead back to the app', async () => {
  assert.equal((await codeFor({ error: 'cancelled' })).error, 'cancelled');
  assert.equal((await codeFor({ error: 'invalid_request' })).error, 'failed');
  const signIn = await begin();
  assert.deepEqual(await signIn.finish({ ...(await signIn.choose(asHolder)), accessToken: 'made-up' }), {
    error: 'failed',
  });
});

test("a missing state, or another browser's, gives no code", async () => {
  const [first, second] = [await begin(), await begin()];
  const reply = await first.choose(asHolder);
  assert.equal((await server.visitor.post('/auth/callback', reply)).status, 409);
  assert.deepEqual(await second.finish(reply), { error: 'failed' });
  assert.deepEqual(await first.finish({ accessToken: reply.accessToken }), { error: 'failed' });
});

test('a state works once, and not after 15 minutes', async () => {
  const signIn = await begin();
  const reply = await signIn.choose(asHolder);
  const replies = await Promise.all([signIn.handOver(reply), signIn.handOver(reply)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

  const late = await begin();
  server.advanceTime(15 * 60_000);
  assert.equal((await late.handOver(await late.choose(asHolder))).status, 409);
});

test('a code works once, for 60 seconds, and only for the app that began the sign-in', async () => {
  const { code, redeem } = await codeFor(asHolder);
  assert.equal((await (await begin()).redeem(code)).status, 401);
  server.advanceTime(59_000);
  const replies = await Promise.all([redeem(code), redeem(code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);

  const late = await codeFor(asHolder);
  server.advanceTime(60_000);
  assert.equal((await late.redeem(late.code)).status, 401);
});

test("a sign-in ends only at the app's own address", async () => {
  for (const returnTo of [
    'https://other.example/sign-in',
    'beneficiary://sign-in.other',
    `${server.url}/sign-in`,
    'javascript:1',
  ]) {
    const { status, body } = (await begin(returnTo)).started;
    assert.deepEqual([status, body.field], [422, 'returnTo']);
  }
});

test("the provider's page shows names as text, and it turns away an unknown client", async () => {
  const { providerPage } = await begin();
  assert.match(await (await fetch(providerPage)).text(), /Ana &#60;b&#62;&#34;Teste/);
  providerPage.searchParams.set('client_id', 'other');
  const { headers } = await fetch(providerPage, { redirect: 'manual' });
  assert.equal(headers.get('location'), `${publicUrl}/api/auth/callback#error=unauthorized_client`);
});
