import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { importRows, sampleRows } from '../../../testing/imports.js';
import { onPostgres, TEST_NOW } from '../../../testing/index.js';
import { assertRefused, startWithTariff } from '../../../testing/scheme.js';
import { advanceTo, bodyOf, sendRefund, transition } from '../../../testing/sendings.js';
import { importCsv, toCsv } from '../index.js';

const server = await startWithTariff();

const importSettled = (...rows) => importRows(server, 'settled-refunds', rows);
const itemsAt = async (client, path) => (await bodyOf(client.get(path))).items;

/** Two scalings, which is all that a year allows. */
const settledFor = ({ beneficiaryNumber }, fields) => ({
  ...sampleRows('settled-refunds')[0],
  beneficiaryNumber,
  careDate: '2027-01-10',
  paidOn: '2027-02-02',
  quantity: 2,
  ...fields,
});

async function scalingUnderReview(client, member) {
  const sent = await sendRefund(client, member, { careTypeCode: 'DEN-SC' });
  return advanceTo(server.operator, sent, 'under_review');
}

test('a settled refund shows as Paid with one payment, and uses up the limit', async () => {
  const { child, client } = await server.family();
  await importSettled(settledFor(child));

  const [refund] = await itemsAt(client, '/refunds');
  assert.deepEqual([refund.state, refund.source, refund.amountRefundedCents], ['paid', 'import', 2000]);
  const movements = await itemsAt(client, '/movements');
  assert.deepEqual(
    movements.map(({ kind, at }) => [kind, at]),
    [['payment', '2027-02-02T12:00:00.000Z']],
  );

  const { id } = await scalingUnderReview(client, child);
  await assertRefused(transition(server.operator, id, 'approved'), 409, 'limit_exceeded');
});

test('a corrected row changes its refund and its payment, however the invoice is spaced', async () => {
  const { child, client } = await server.family();
  await importSettled(settledFor(child));
  const corrected = { invoiceNumber: 'fr2026/118', amountRefunded: '31,50', paidOn: '3/2/2027' };
  assert.equal((await importSettled(settledFor(child, corrected))).updated, 1);
  assert.deepEqual(
    (await itemsAt(client, '/movements')).map(({ amountCents, at }) => [amountCents, at]),
    [[3150, '2027-02-03T12:00:00.000Z']],
  );
});

test("today's payment is not dated ahead of now, and stays put", async (t) => {
  t.after(() => server.setTime(TEST_NOW));
  const { child, client } = await server.family();
  const row = settledFor(child, { paidOn: server.clock.today() });
  await importSettled(row);
  assert.equal((await itemsAt(client, '/movements'))[0].at, TEST_NOW);
  server.advanceTime(60_000);
  assert.equal((await importSettled(row)).unchanged, 1);
});

test('rows that cannot be true are refused', async () => {
  const { child, client } = await server.family();
  await sendRefund(client, child, { invoiceNumber: 'IN APP' });
  const wrong = [
    { invoiceNumber: 'inapp' },
    { beneficiaryNumber: '5' },
    { careTypeCode: 'NONE' },
    { amountRefunded: '45.01' },
    { paidOn: '2027-01-09' },
    { paidOn: '2027-03-16' },
    { providerTaxId: '999999990' },
    { invoiceNumber: 'n 0 ' },
    { invoiceNumber: 'N0' },
  ];
  const rows = wrong.map((fields, at) => settledFor(child, { invoiceNumber: `N${at}`, ...fields }));
  assert.deepEqual(await importSettled(...rows), [
    '2 invoiceNumber duplicate_invoice',
    '3 beneficiaryNumber unknown_member',
    '4 careTypeCode unknown_care_type',
    '5 amountRefunded amount_above_claimed',
    '6 paidOn paid_before_care',
    '7 paidOn date_future',
    '8 providerTaxId tax_id_is_buyers',
    '10 invoiceNumber duplicate_key',
  ]);
});

const importHeldOpen = (member, meanwhile) =>
  importCsv(server, {
    kind: 'settled-refunds',
    source: [toCsv([settledFor(member)])],
    actor: 'operator:ana',
    onMerged: meanwhile,
  });

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
const interleaving = { skip: !onPostgres && 'the embedded database never interleaves' };

test('an approval made during an import counts its refunds; sendings go on', interleaving, async () => {
  const { child, client } = await server.family();
  let approval;
  await importHeldOpen(child, async () => {
    const { id } = await scalingUnderReview(client, child);
    let isAnswered = false;
    approval = transition(server.operator, id, 'approved').finally(() => (isAnswered = true));
    while (!isAnswered && (await server.db.query(WAITING)).length === 0) await pause(10);
  });
  await assertRefused(approval, 409, 'limit_exceeded');
});

test('an approval gives up on a long import, and says to try again', interleaving, async () => {
  const { child, client } = await server.family();
  const { id } = await scalingUnderReview(client, child);
  await importHeldOpen(child, () => assertRefused(transition(server.operator, id, 'approved'), 503, 'busy'));
});
