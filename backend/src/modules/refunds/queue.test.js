import assert from 'node:assert/strict';
import { test } from 'node:test';
import { referenceOf } from '@beneficiary/rules';
import {
  advanceTo,
  assertRefused,
  bodyOf,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  transition,
} from '../../testing/index.js';

const server = await startWithTariff();
const { operator } = server;
const takeNext = () => operator.post('/operator/refunds/next');

test('`next` takes the oldest Submitted request, and never gives two operators one', async () => {
  const { client, child } = await server.family();
  await stageWithFile(client, refundFields(child));
  const ids = [];
  for (let count = 0; count < 9; count += 1) ids.push((await sendRefund(client, child)).id);

  const { id, state, estimate } = await bodyOf(takeNext());
  assert.deepEqual([id, state, estimate.payableCents], [ids[0], 'under_review', 2000]);
  const { items } = await bodyOf(operator.get(`/operator/audit?subject=${id}`));
  assert.equal(items[0].action, 'POST /operator/refunds/next');

  const replies = await Promise.all(Array.from({ length: 12 }, takeNext));
  assert.deepEqual(
    replies.map(({ body }) => body.id ?? body.code).sort(),
    [...ids.slice(1), ...Array(4).fill('queue_empty')].sort(),
  );
});

test('a request is named by its reference, and a slip of the finger names none', async () => {
  const { client, child } = await server.family();
  const { id, reference } = await sendRefund(client, child);
  assert.equal((await bodyOf(transition(operator, reference.toLowerCase(), 'under_review'))).id, id);
  assert.equal((await bodyOf(operator.get(`/operator/audit?subject=${id}`))).items.length, 1);

  await assertRefused(
    operator.get(`/operator/refunds/${reference.replace('R', 'R1')}`),
    422,
    'invalid',
    'id',
  );
  await assertRefused(operator.get(`/operator/refunds/${referenceOf(999_999)}`), 404, 'not_found');
  await assertRefused(server.visitor.get(`/operator/refunds/${referenceOf(999_999)}`), 401, 'unauthorized');
});

test("`q` finds a reference, an invoice, or a member's number, tax number or name", async () => {
  const { client, child, holder } = await server.family({
    holder: { fullName: "Inês d'Ávila Conceição" },
    dependants: [{ fullName: 'João Vila-Nova Conceição', beneficiaryNumber: '000004321' }],
  });
  const holders = await sendRefund(client, holder, { invoiceNumber: 'FT 2027/77' });
  const childs = await advanceTo(operator, await sendRefund(client, child), 'paid');
  await stageWithFile(client, refundFields(child, { invoiceNumber: 'FT 2027/77' }));
  const found = async (q, more) =>
    (await bodyOf(operator.get(`/operator/refunds?${new URLSearchParams({ q, ...more })}`))).items.map(
      ({ id }) => id,
    );

  for (const q of [holders.reference, 'ft2027/77', `PT ${holder.taxId}`, 'conc INES', "d'avila"])
    assert.deepEqual(await found(q), [holders.id], q);
  for (const q of ['4321', '000 004 321', 'nova joão', 'Joa\u0303o'])
    assert.deepEqual(await found(q), [childs.id], q);
  assert.deepEqual(await found('Conceicao'), [holders.id, childs.id]);
  assert.deepEqual(await found('Conceicao', { state: 'paid' }), [childs.id]);
  for (const q of ['ceicao', '%', "'", '\\', 'ines & !joao | x:*', '«»', '😀'])
    assert.deepEqual(await found(q), [], q);
});

test('a name that too many members have asks for more of it', async () => {
  const { holder } = await server.family();
  await server.db.query(
    `insert into members (household_id, beneficiary_number, role, full_name, birth_date, card_valid_until)
     select $1, 700000000 + n, 'dependant', 'Maria Silva', '1980-01-01', '2035-12-31' from generate_series(1, 1001) n`,
    [holder.householdId],
  );
  await assertRefused(operator.get('/operator/refunds?q=silva'), 422, 'too_many_matches', 'q');
});
