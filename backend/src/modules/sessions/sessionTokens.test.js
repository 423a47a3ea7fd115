import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TOKEN_SECRET, addHousehold, startTestApp } from '../../testing/index.js';
import { createAccessTokens } from './accessTokens.js';
import { createSessionTokens } from './sessionTokens.js';
import { sweepSessions } from './sweep.js';

const MINUTE = 60_000;
const server = await startTestApp();
after(server.close);
const sessions = createSessionTokens({ ...server, settings: { tokenSecret: TOKEN_SECRET } });

async function signIn() {
  const { holder } = await addHousehold(server.db);
  return { holder, ...(await sessions.start(holder.id)) };
}

const refresh = ({ refreshToken }) => server.visitor.post('/auth/refresh', { refreshToken });
const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

async function renewed(tokens) {
  const { status, body } = await refresh(tokens);
  assert.equal(status, 200);
  return body;
}

/** One route that checks the session within its own read, and one that checks it first. */
async function statuses({ accessToken }) {
  const client = server.client(accessToken);
  const replies = [
    await client.get('/household'),
    await client.post('/invoice-checks', { providerTaxId: '599990015' }),
  ];
  return replies.map(({ status }) => status);
}

const assertLive = async (tokens) => assert.deepEqual(await statuses(tokens), [200, 200]);

async function assertOver(tokens) {
  assert.deepEqual(await statuses(tokens), [401, 401]);
  assert.equal((await refresh(tokens)).status, 401);
}

test('both tokens lapse 15 minutes after they were issued', async () => {
  const tokens = await signIn();
  const { sub, iat, exp } = claimsOf(tokens.accessToken);
  assert.deepEqual([sub, exp - iat], [tokens.holder.id, 900]);
  server.advanceTime(15 * MINUTE - 1000);
  await assertLive(tokens);
  server.advanceTime(1000);
  await assertOver(tokens);
});

test('a session ends after 12 hours, however active', async () => {
  let tokens = await signIn();
  for (let minutes = 0; minutes < 714; minutes += 14) {
    server.advanceTime(14 * MINUTE);
    tokens = await renewed(tokens);
  }
  await assertLive(tokens);
  server.advanceTime(6 * MINUTE);
  await assertOver(tokens);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const first = await signIn();
  const lost = await renewed(first);
  const second = await renewed(first);
  assert.equal(new Set([first, lost, second].map((tokens) => tokens.refreshToken)).size, 3);
  await assertLive(await renewed(second));
});

test('of refreshes made at once, any one reply can be kept', async () => {
  for (const kept of [0, 1, 2]) {
    const first = await signIn();
    const replies = await Promise.all([first, first, first].map(renewed));
    await assertLive(await renewed(replies[kept]));
  }
});

test('a token replayed after its successor was used ends that session, and no other', async () => {
  const first = await signIn();
  const otherPhone = await sessions.start(first.holder.id);
  const third = await renewed(await renewed(first));
  assert.equal((await refresh(first)).status, 401);
  await assertOver(third);
  await assertLive(otherPhone);
});

test('a stolen token cannot fork the session', async () => {
  const first = await signIn();
  const [thief, owner] = [await renewed(first), await renewed(first)];
  const ownerLater = await renewed(owner);
  assert.equal((await refresh(thief)).status, 401);
  await assertOver(ownerLater);
});

test('signing out takes effect at once', async () => {
  const tokens = await signIn();
  await assertLive(tokens);
  assert.equal((await server.client(tokens.accessToken).delete('/auth/session')).status, 204);
  await assertOver(tokens);
});

for (const change of ['active = false', "role = 'dependant'"]) {
  test(`a holder with ${change} loses access at once`, async () => {
    const tokens = await signIn();
    await server.db.query(`update members set ${change} where id = $1`, [tokens.holder.id]);
    await assertOver(tokens);
  });
}

test('forged tokens open nothing', async () => {
  const { accessToken, refreshToken } = await signIn();
  const { sub: id, hid: householdId, sid: sessionId } = claimsOf(accessToken);
  const forger = createAccessTokens({ clock: server.clock, settings: { tokenSecret: 'another secret' } });
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
  for (const forged of [forger.issue({ id, householdId, sessionId }), unsigned]) {
    await assertOver({ accessToken: forged, refreshToken: forged });
  }
  await assertOver({ accessToken: refreshToken, refreshToken: accessToken });
});

test('the database holds no refresh token, and the sweep leaves only live sessions', async () => {
  const [idle, active] = [await signIn(), await signIn()];
  server.advanceTime(10 * MINUTE);
  const current = await renewed(active);
  const stored = JSON.stringify(
    await server.db.query('select * from refresh_tokens join sessions s on s.id = session_id'),
  );
  for (const { refreshToken } of [idle, active, current]) assert.ok(!stored.includes(refreshToken));

  server.advanceTime(10 * MINUTE);
  await sweepSessions(server);
  assert.deepEqual(await server.db.query('select holder_id from sessions'), [
    { holder_id: active.holder.id },
  ]);
  await assertLive(await renewed(current));
});
