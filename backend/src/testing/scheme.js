import assert from 'node:assert/strict';
import { after } from 'node:test';
import { addHousehold, addTariff } from './fixtures.js';
import { startTestApp } from './testApp.js';

/** A test app with the small tariff, closed after the file's tests. `family()` signs in a new household. */
export async function startWithTariff() {
  const server = await startTestApp();
  after(server.close);
  await addTariff(server.db);

  async function family(members) {
    const { holder, dependants } = await addHousehold(server.db, members);
    return { holder, child: dependants[0], client: await server.signIn(holder) };
  }
  return { ...server, family };
}

/** Asserts a call's status and code, and its field if one is given → the problem. */
export async function assertRefused(call, status, code, field) {
  const { status: actual, body } = await call;
  assert.deepEqual([actual, body.code, field && body.field], [status, code, field], JSON.stringify(body));
  return body;
}
