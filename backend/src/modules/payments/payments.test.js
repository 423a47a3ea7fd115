import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import {
  HOLDER_IBAN,
  TEST_NOW,
  advanceTo,
  bodyOf,
  correct,
  sendRefund,
  startWithTariff,
  transition,
} from '../../testing/index.js';

const OTHER_IBAN = 'PT50000201231234567890154';
const server = await startWithTariff();
const { db, operator } = server;

const start = () => bodyOf(operator.post('/operator/payments'));
const done = (run, outcome = {}) => operator.post(`/operator/payments/${run.id}/done`, outcome);
const read = ({ id }) => bodyOf(operator.get(`/operator/refunds/${id}`));
const fileOf = async (run) => (await bodyOf(operator.get(`/operator/payments/${run.id}/file`))).toString();
const rowsOf = async (run) => parse(await fileOf(run), { bom: true, columns: true });
const reasonsOf = ({ heldBack }) => heldBack.map(({ reference, reason }) => [reference, reason]);
const statusOf = ({ status, body }) => `${status} ${body.code}`;

async function approved(household) {
  const { client, child } = await server.family(household);
  return advanceTo(operator, await sendRefund(client, child), 'approved');
}

beforeEach(async () => {
  server.setTime(TEST_NOW);
  await db.query(`update refunds set state = 'paid' where state = 'approved'`);
});

test("the file names the account's owner, keeps accents, and holds no formula", async () => {
  const names = ['Conceição "São" Araújo, Jr', '=1+1', ' @SUM(A1);=2\n+3'];
  const refunds = [];
  for (const fullName of names) refunds.push(await approved({ holder: { fullName } }));
  const { run } = await start();
  assert.deepEqual([run.transferCount, run.totalCents, run.startedBy], [3, 6000, 'operator:ana']);

  const file = await fileOf(run);
  assert.ok(file.startsWith('\ufeffreference,name,iban,amount\r\n'));
  assert.deepEqual(
    await rowsOf(run),
    [names[0], "'=1+1", "'@SUM(A1) =2 +3"].map((name, index) => ({
      reference: refunds[index].reference,
      name,
      iban: HOLDER_IBAN,
      amount: '20.00',
    })),
  );
  assert.equal((await start()).run, null);
  assert.equal(statusOf(await transition(operator, refunds[0].id, 'paid')), '409 wrong_state');
  assert.equal(
    statusOf(await correct(operator, refunds[0].id, { amountRefundedCents: 1 })),
    '409 wrong_state',
  );
  assert.equal(await fileOf(run), file);
});

test('an account whose owner has left is held back until it is confirmed', async () => {
  const refund = await approved();
  await db.query(
    'update members set active = false where id = (select payee_id from refunds where id = $1)',
    [refund.id],
  );
  const started = await start();
  assert.deepEqual([started.run, reasonsOf(started)], [null, [[refund.reference, 'payee_retired']]]);
  await bodyOf(correct(operator, refund.id, { account: 'same' }));
  assert.equal((await start()).run.transferCount, 1);
});

test('a returned transfer goes to the same account again only once that is confirmed', async () => {
  const [paid, returned] = [await approved(), await approved()];
  const { run } = await start();
  const finished = await bodyOf(done(run, { returned: [returned.reference, returned.id] }));
  assert.deepEqual(
    [finished.paidOn, finished.returnedCount, finished.returnedCents],
    ['2027-03-15', 1, 2000],
  );
  const { state, paymentRunId, timeline } = await read(returned);
  assert.deepEqual([state, paymentRunId, timeline.at(-1).event], ['approved', null, 'transfer_returned']);
  assert.equal((await read(paid)).state, 'paid');

  const held = [[returned.reference, 'transfer_returned']];
  assert.deepEqual(reasonsOf(await start()), held);
  await bodyOf(correct(operator, returned.id, { account: 'current' }));
  assert.deepEqual(reasonsOf(await start()), held);
  await bodyOf(correct(operator, returned.id, { account: 'same' }));
  await bodyOf(done((await start()).run, { returned: [returned.reference] }));
  assert.deepEqual(reasonsOf(await start()), held);

  await db.query('update members set iban = $2 where id = $1', [returned.beneficiaryId, OTHER_IBAN]);
  await bodyOf(correct(operator, returned.id, { account: 'current' }));
  assert.deepEqual(
    (await rowsOf((await start()).run)).map(({ iban }) => iban),
    [OTHER_IBAN],
  );
});

test('done changes nothing when it is repeated or refused', async () => {
  const [paid, returned] = [await approved(), await approved()];
  const { run } = await start();
  const outside = await approved();
  assert.equal(statusOf(await done(run, { paidOn: '2027-03-16' })), '422 date_in_future');
  assert.equal(statusOf(await done(run, { paidOn: '2027-03-14' })), '422 date_before_run');
  for (const name of [outside.reference, 'R1-00', '']) {
    assert.equal(statusOf(await done(run, { returned: [returned.id, name] })), '422 not_in_run');
  }
  assert.equal(statusOf(await done({ id: 999 })), '404 not_found');

  const outcome = { returned: [returned.reference] };
  const [first, second] = await Promise.all([bodyOf(done(run, outcome)), bodyOf(done(run, outcome))]);
  server.setTime('2027-03-17T10:00:00Z');
  assert.deepEqual([second, await bodyOf(done(run, outcome))], [first, first]);
  assert.equal(statusOf(await done(run, { paidOn: '2027-03-16' })), '409 wrong_state');
  assert.equal(statusOf(await done(run, { returned: [paid.reference] })), '409 wrong_state');
  for (const refund of [paid, returned]) assert.equal((await read(refund)).timeline.length, 4);
});

test('a payment is dated the day given, and never before its approval', async () => {
  const paidAt = async (approvedAt, paidOn) => {
    server.setTime(approvedAt);
    const refund = await approved();
    const { run } = await start();
    server.setTime('2027-06-20T09:00:00Z');
    await bodyOf(done(run, { paidOn }));
    return (await read(refund)).timeline.at(-1).at;
  };
  assert.equal(await paidAt('2027-06-15T16:00:00Z', '2027-06-17'), '2027-06-17T11:00:00.000Z');
  assert.equal(await paidAt('2027-06-15T16:00:00Z', '2027-06-15'), '2027-06-15T16:00:00.000Z');
  assert.equal(await paidAt('2027-06-15T16:00:00Z', '2027-06-20'), '2027-06-20T09:00:00.000Z');
});

test('when starts, corrections and payments race, each request is paid once, and what its file says', async () => {
  for (let round = 0; round < 3; round += 1) {
    const refunds = await Promise.all(Array.from({ length: 6 }, () => approved()));
    const race = ({ id }, index) =>
      index % 2 ? transition(operator, id, 'paid') : correct(operator, id, { amountRefundedCents: 1500 });
    const laterStart = () => new Promise((resolve) => setTimeout(resolve, round * 8)).then(start);
    const [starts, replies] = await Promise.all([
      Promise.all([laterStart(), laterStart()]),
      Promise.all(refunds.map(race)),
    ]);
    for (const { status } of replies) assert.ok([200, 409].includes(status));

    const runs = starts.map(({ run }) => run).filter(Boolean);
    const rows = (await Promise.all(runs.map(rowsOf))).flat();
    const expected = refunds.flatMap(({ reference }, index) => {
      if (replies[index].status === 409) return [`${reference} 20.00`];
      return index % 2 ? [] : [`${reference} 15.00`];
    });
    assert.deepEqual(rows.map(({ reference, amount }) => `${reference} ${amount}`).sort(), expected.sort());
    assert.deepEqual(
      runs.map(({ totalCents }) => totalCents),
      [rows.reduce((sum, { amount }) => sum + amount * 100, 0)],
    );
    await bodyOf(done(runs[0]));
    for (const refund of refunds) {
      assert.equal((await read(refund)).timeline.filter(({ state }) => state === 'paid').length, 1);
    }
  }
});

test('a run larger than a batch is written and paid whole', async () => {
  const { id } = await approved();
  await db.query(
    `insert into refunds (household_id, member_id, payee_id, state, care_date, provider_tax_id, invoice_number,
       invoice_key, amount_claimed_cents, amount_refunded_cents, iban, created_at, updated_at)
     select household_id, member_id, payee_id, state, care_date, provider_tax_id, n, n, 200, 101, iban, created_at, updated_at
     from refunds, generate_series(1, 4000) n where id = $1`,
    [id],
  );
  const { run } = await start();
  assert.equal(new Set((await rowsOf(run)).map(({ reference }) => reference)).size, 4001);
  await bodyOf(done(run));
  assert.deepEqual(await db.query(`select id from refunds where state = 'approved'`), []);
});
