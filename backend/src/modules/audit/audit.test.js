import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  TEST_NOW,
  bodyOf,
  runOperatorCli,
  sendRefund,
  startWithTariff,
  transition,
} from '../../testing/index.js';

const server = await startWithTariff();
const { operator } = server;

test('operator actions, refused or not, and every document read are in the trail', async () => {
  const { client, child, holder } = await server.family();
  const { id, documents } = await sendRefund(client, child);
  const documentId = documents[0].id;
  await transition(operator, id, 'paid');
  await transition(operator, id, 'under_review');
  await operator.get(`/operator/refunds/${id}/documents/${documentId}`);
  await client.get(`/refunds/${id}/documents/${documentId}`);

  const { items } = await bodyOf(operator.get(`/operator/audit?subject=${id}`));
  assert.deepEqual(
    items.map(({ at, actor, action, status, details }) => [at, actor, action, status, details]),
    [
      [TEST_NOW, `holder:${holder.id}`, 'GET /refunds/:id/documents/:documentId', 200, { documentId }],
      [TEST_NOW, 'operator:ana', 'GET /operator/refunds/:id/documents/:documentId', 200, { documentId }],
      [TEST_NOW, 'operator:ana', 'POST /operator/refunds/:id/transitions', 200, { to: 'under_review' }],
      [TEST_NOW, 'operator:ana', 'POST /operator/refunds/:id/transitions', 409, { to: 'paid' }],
    ],
  );
  const { stdout } = await runOperatorCli(server, 'audit', '--actor', `holder:${holder.id}`);
  assert.match(stdout, new RegExp(`^When .*\\n${TEST_NOW} .* ${id} +200 +documentId="${documentId}"\\n$`));
});

test('an action that cannot be recorded is not taken', async () => {
  const { client, child } = await server.family();
  const { id } = await sendRefund(client, child);
  await server.db.exec('alter table audit_entries add constraint broken check (false) not valid');
  assert.equal((await transition(operator, id, 'under_review')).status, 500);
  await server.db.exec('alter table audit_entries drop constraint broken');
  assert.equal((await bodyOf(client.get(`/refunds/${id}`))).state, 'submitted');
});

test('text that cannot be stored is a refusal, not a failure', async () => {
  const { client, child } = await server.family();
  const { id } = await sendRefund(client, child);
  for (const message of ['a\u0000b', 'a\ud800b']) {
    const { status, body } = await transition(operator, id, 'under_review', { message });
    assert.deepEqual([status, body.code], [422, 'invalid_characters']);
  }
});
