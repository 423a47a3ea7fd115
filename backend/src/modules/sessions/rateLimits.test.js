import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHousehold, startTestApp } from '../../testing/index.js';

const rateLimits = { perHolder: 10, perAddress: 3 };
const server = await startTestApp({ settings: { rateLimits, trustProxy: ['loopback'] } });
after(server.close);

const newHolder = async () => server.signIn((await addHousehold(server.db)).holder);
const from = (address, client, path) => client.send('GET', path, undefined, { 'x-forwarded-for': address });

async function statusesOf(count, call) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call(statuses.length)).status);
  return statuses;
}

test('an address that is over its limit is told when to return, and holds up neither its holders nor another address', async () => {
  assert.deepEqual(await statusesOf(3, () => from('192.0.2.1', server.visitor, '/faq')), [200, 200, 200]);
  const { status, body, headers } = await from('192.0.2.1', server.visitor, '/news');
  assert.deepEqual([status, body.code], [429, 'rate_limited']);
  assert.match(headers.get('retry-after'), /^\d+$/);

  const holder = await newHolder();
  assert.equal((await from('192.0.2.1', holder, '/household')).status, 200);
  assert.equal((await from('192.0.2.1', holder, '/care-types')).status, 200);
  assert.equal((await from('192.0.2.1', server.operator, '/operator/audit')).status, 200);
  assert.equal((await from('192.0.2.2', server.visitor, '/faq')).status, 200);
});

test('each holder behind one address has an allowance of their own', async () => {
  for (const holder of [await newHolder(), await newHolder()]) {
    const statuses = await statusesOf(11, () => from('192.0.2.3', holder, '/household'));
    assert.deepEqual(statuses, [...Array(10).fill(200), 429]);
  }
});

test('uploads have a tenth of the allowance', async () => {
  const holder = await newHolder();
  assert.deepEqual(await statusesOf(2, () => holder.post('/invoice-readings', new FormData())), [422, 429]);
});

test('guessing tokens spends the address’s allowance', async () => {
  const guess = (at) =>
    from('192.0.2.4', server.client(`guess-${at}`), at % 2 ? '/household' : '/operator/audit');
  assert.deepEqual(await statusesOf(4, guess), [401, 401, 401, 429]);
});

test('a caller cannot pick its address by sending the header itself', async () => {
  const spoof = (at) => from(`198.51.100.${at}, 192.0.2.5`, server.visitor, '/faq');
  assert.deepEqual(await statusesOf(4, spoof), [200, 200, 200, 429]);
});
