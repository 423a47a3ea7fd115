import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHousehold, startTestApp } from '../testing/index.js';
import { createLog } from './log.js';

const lines = [];
const log = createLog('info', { write: (line) => lines.push(line) });
const server = await startTestApp({ log });
after(server.close);

test('requests are logged by route pattern, with nothing that the caller sent', async () => {
  const { holder } = await addHousehold(server.db);
  const client = await server.signIn(holder);
  await client.get(`/refunds/${holder.id}`);
  await client.get('/providers?lat=40.2033&lng=-8.4103&q=oncologia');
  await client.get('/oncologia');
  await client.get('/refunds/%E0oncologia');
  await fetch(`${server.url}/oncologia`);
  await client.get('/health');

  const entries = lines.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ route, status }) => route === '/api/refunds/:id' && status === 404));
  for (const sent of [holder.id, client.token, '40.2033', 'oncologia'])
    assert.ok(!lines.join('').includes(sent), sent);
});

test('a database error is logged by its code, without the row that it quotes', async () => {
  const err = await server.db
    .query('select $1::text::integer', ['Inês\n    at PT50999900010000000000167'])
    .catch((error) => error);
  assert.match(err.message, /Inês/);
  log.error({ err });
  log.error(err);
  for (const line of lines.slice(-2)) {
    assert.equal(JSON.parse(line).err.code, '22P02');
    assert.doesNotMatch(line, /Inês|PT50/);
  }
});
