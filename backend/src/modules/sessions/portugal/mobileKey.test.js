import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MobileKeyError, authorizationUrl, identify } from './mobileKey.js';

// Spelled out, so that these tests hold the adapter to the manual and not to itself.
const NIC = 'http://interop.gov.pt/MDC/Cidadao/NIC';
const NIF = 'http://interop.gov.pt/MDC/Cidadao/NIF';
const FOREIGN_DOCUMENT = ['DocNumber', 'DocNationality', 'DocType'].map(
  (name) => `http://interop.gov.pt/MDC/Cidadao/${name}`,
);
const PATH = '/oauthresourceserver/api/AttributeManager';
const CONTEXT = { token: 'second-token', authenticationContextId: 'context-1' };

const attributes = (nic, nif) => [
  { name: NIC, ...nic },
  { name: NIF, ...nif },
];
const PENDING = { value: null, state: 'Pending' };
const available = (value) => ({ value, state: 'Available' });

/** A provider that gives these replies in turn, and then the last one again. A function writes its own. */
async function identifyAgainst(t, replies, options) {
  const calls = [];
  const server = createServer(async (request, response) => {
    const reply = replies[calls.length] ?? replies.at(-1);
    calls.push([request.method, request.url, await text(request)]);
    if (typeof reply === 'function') reply(response);
    else response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { identity: await identify({ url, pollMs: 1, ...options }, 'first-token'), calls };
}

test("the authorization address has the manual's path and parameters", () => {
  const address = authorizationUrl(
    { url: 'https://key.example', clientId: '123456789' },
    { redirectUri: 'https://refunds.example/api/auth/callback', state: 'abc' },
  );
  const url = new URL(address);
  assert.equal(url.origin + url.pathname, 'https://key.example/oauth/askauthorization');
  assert.deepEqual(Object.fromEntries(url.searchParams), {
    response_type: 'token',
    client_id: '123456789',
    redirect_uri: 'https://refunds.example/api/auth/callback',
    state: 'abc',
    scope: [NIC, NIF, ...FOREIGN_DOCUMENT].join(' '),
  });
  assert.match(address, /NIC%20http/);
});

test('slow attributes are polled for, with the token that the provider returned', async (t) => {
  const { identity, calls } = await identifyAgainst(t, [
    CONTEXT,
    attributes(PENDING, PENDING),
    attributes({ value: null }, { value: '299990010' }),
    attributes({ value: ' 90000001 ' }, { value: '299990010' }),
  ]);
  assert.deepEqual(identity, { nationalId: '90000001' });
  assert.deepEqual(calls, [
    ['POST', PATH, JSON.stringify({ token: 'first-token', attributesName: [NIC, NIF] })],
    ...Array(3).fill(['GET', `${PATH}?token=second-token&authenticationContextId=context-1`, '']),
  ]);
});

test('a national id does not wait for the tax number', async (t) => {
  const { identity } = await identifyAgainst(t, [CONTEXT, attributes(available('90000001'), PENDING)]);
  assert.deepEqual(identity, { nationalId: '90000001' });
});

for (const nic of [
  available(''),
  available(' '),
  available(null),
  { value: '' },
  { value: null, state: 'NotAvailable' },
]) {
  test(`with the national id ${JSON.stringify(nic)}, the tax number identifies`, async (t) => {
    const replies = [CONTEXT, attributes(nic, PENDING), attributes(nic, available('299990010'))];
    assert.deepEqual((await identifyAgainst(t, replies)).identity, { taxId: '299990010' });
  });
}

test('with both empty, nobody is identified', async (t) => {
  const { identity } = await identifyAgainst(t, [CONTEXT, attributes(available(''), available(''))]);
  assert.deepEqual(identity, { taxId: null });
});

test('a national id that never comes counts as not available', async (t) => {
  const replies = [CONTEXT, attributes({ value: null }, { value: '299990010' })];
  assert.deepEqual((await identifyAgainst(t, replies, { patienceMs: 30 })).identity, { taxId: '299990010' });
});

const FAULTS = {
  'attributes that never come': [CONTEXT, attributes(PENDING, PENDING)],
  'a refused token': [(response) => response.writeHead(401).end('{"message":"first-token is expired"}')],
  'an error sent as 200': [{ error: 'invalid_token' }],
  'an error while polling': [CONTEXT, (response) => response.writeHead(500).end()],
  'a page in place of JSON': [CONTEXT, (response) => response.end('<html>')],
  'a list of nulls': [CONTEXT, [null]],
  'a dropped connection': [(response) => response.destroy()],
  'a redirect': [(response) => response.writeHead(307, { location: '/elsewhere' }).end(), CONTEXT],
};

for (const [name, replies] of Object.entries(FAULTS)) {
  test(`${name} is a failure that quotes no token`, (t) =>
    assert.rejects(
      identifyAgainst(t, replies, { patienceMs: 30 }),
      (error) => error instanceof MobileKeyError && !/-token/.test(error.message),
    ));
}
