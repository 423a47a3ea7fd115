import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import {
  aFile,
  advanceTo,
  assertRefused,
  bodyOf,
  onPostgres,
  refundFields,
  sendRefund,
  sendingCalls,
  stageWithFile,
  startWithTariff,
  uploadFiles,
} from '../../testing/index.js';

const server = await startWithTariff();
const { client, child } = await server.family();

const newAttempt = (fields) => refundFields(child, { ...fields, attemptId: randomUUID() });
const close = ({ id, attemptId }) => client.post(`/refunds/${id}/attempts/${attemptId}/close`);

test('once an attempt is closed none of its calls arrives, and the next attempt does', async () => {
  const first = newAttempt();
  const { file } = await stageWithFile(client, first);
  for (const repeat of [close, close]) assert.equal((await bodyOf(repeat(first))).state, 'draft');
  const { stage, upload, submit } = sendingCalls(first, [file, await aFile()]);
  for (const late of [submit, upload, stage]) await assertRefused(client.call(late), 409, 'attempt_closed');

  const second = await stageWithFile(client, newAttempt({ ...first, amountClaimedCents: 4000 }));
  for (const late of [stage, submit]) await assertRefused(client.call(late), 409, 'attempt_closed');
  assert.equal((await bodyOf(second.submit())).amountClaimedCents, 4000);
});

test('closing an attempt that arrived says so, and changes nothing', async () => {
  const attempt = newAttempt();
  const sent = await sendRefund(client, child, attempt);
  assert.deepEqual(await bodyOf(close(attempt)), sent);
});

test("a stage that arrives late is never sent by another attempt's submit", async () => {
  const first = newAttempt();
  await assertRefused(close(first), 404, 'not_found');
  const second = await stageWithFile(client, newAttempt({ ...first, amountClaimedCents: 4000 }));
  await bodyOf(client.post('/refunds', first));
  await assertRefused(second.submit(), 409, 'attempt_closed');
});

test('a late answer to Awaiting documents stores nothing and moves nothing', async () => {
  const { id } = await advanceTo(server.operator, await sendRefund(client, child), 'awaiting_documents');
  const [attemptId, files] = [randomUUID(), [await aFile()]];
  const closed = await bodyOf(close({ id, attemptId }));
  await assertRefused(uploadFiles(client, id, files, attemptId), 409, 'attempt_closed');
  assert.deepEqual(await bodyOf(client.get(`/refunds/${id}`)), closed);
  assert.equal((await bodyOf(uploadFiles(client, id, files, randomUUID()))).state, 'under_review');
});

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

async function untilWaiting(count) {
  while ((await server.db.query(WAITING)).length < count) await delay(10);
}

test(
  'a close that arrives while the submit is committing waits, and says that it was sent',
  { skip: !onPostgres && 'the embedded database never interleaves requests', timeout: 60_000 },
  async () => {
    const attempt = newAttempt();
    const { submit } = await stageWithFile(client, attempt);
    // The submit is held at its last statement, which writes the movement.
    const calls = await server.db.transaction(async (tx) => {
      await tx.exec('lock table movements in share mode');
      const submitting = submit();
      await untilWaiting(1);
      const closing = close(attempt);
      await untilWaiting(2);
      return [submitting, closing];
    });
    for (const call of calls) assert.equal((await bodyOf(call)).state, 'submitted');
  },
);
