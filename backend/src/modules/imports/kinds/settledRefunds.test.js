import assert from 'node:assert/strict';
import { test } from 'node:test';
import { duringImport, importRows, interleaving, sampleRows } from '../../../testing/imports.js';
import { TEST_NOW } from '../../../testing/index.js';
import { assertRefused, startWithTariff } from '../../../testing/scheme.js';
import {
  advanceTo,
  bodyOf,
  refundFields,
  sendRefund,
  stageWithFile,
  transition,
} from '../../../testing/sendings.js';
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
  const corrected = { invoiceNumber: 'fr2026/118', amountRefunded: '31,50', paidOn: '2027-02-03' };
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
  ]);
});

/** Each refund as its totals and its lines. */
const refundsOf = async (client) =>
  (await itemsAt(client, '/refunds')).map(({ amountClaimedCents, amountRefundedCents, lineItems }) => [
    amountClaimedCents,
    amountRefundedCents,
    ...lineItems.map((line) => `${line.quantity} ${line.careTypeCode} ${line.refundedCents}`),
  ]);

const FILLING = { careTypeCode: 'DEN-FI', quantity: 1, amountClaimed: '60', amountRefunded: '22.50' };

test("a later file's line joins its refund, and neither file changes anything again", async () => {
  const { child, client } = await server.family();
  const rows = [settledFor(child), settledFor(child, { ...FILLING, paidOn: '2027-02-20' })];
  for (const row of rows) assert.equal((await importSettled(row)).added, 1);
  for (const row of rows) assert.equal((await importSettled(row)).unchanged, 1);
  assert.deepEqual(await refundsOf(client), [[10_500, 4250, '2 DEN-SC 2000', '1 DEN-FI 2250']]);
  assert.deepEqual(
    (await itemsAt(client, '/movements')).map(({ amountCents, at }) => [amountCents, at]),
    [[4250, '2027-02-20T12:00:00.000Z']],
  );

  const { quantity: _leftOut, ...withoutQuantity } = rows[0];
  assert.equal((await importSettled(withoutQuantity)).unchanged, 1);
});

test('rows of one care type in one file are lines, and a later file must give them all', async () => {
  const { child, client } = await server.family();
  const [first, second] = ['22.50', '20'].map((amountRefunded) =>
    settledFor(child, { ...FILLING, amountRefunded }),
  );
  await importSettled(first, second);
  assert.equal((await importSettled(first, second)).unchanged, 2);
  assert.deepEqual(await refundsOf(client), [[12_000, 4250, '1 DEN-FI 2250', '1 DEN-FI 2000']]);
  assert.deepEqual(await importSettled(second), ['2 careTypeCode lines_left_out']);

  await importSettled({ ...first, active: 'no' }, second);
  assert.equal((await importSettled({ ...first, active: 'no' }, second)).unchanged, 2);
  assert.deepEqual(await refundsOf(client), [[6000, 2000, '1 DEN-FI 2000']]);
});

const importOfYear = (member, year, fields) =>
  importSettled(
    settledFor(member, {
      invoiceNumber: '118',
      careDate: `${year}-01-10`,
      paidOn: `${year}-02-02`,
      ...fields,
    }),
  );

test('invoice 118 of two years is two refunds, and retiring one leaves the other', async () => {
  const { child, client } = await server.family();
  await importOfYear(child, 2026);
  await importOfYear(child, 2027, FILLING);
  assert.deepEqual(await refundsOf(client), [
    [6000, 2250, '1 DEN-FI 2250'],
    [4500, 2000, '2 DEN-SC 2000'],
  ]);

  await importOfYear(child, 2026, { active: 'no' });
  assert.deepEqual(await refundsOf(client), [[6000, 2250, '1 DEN-FI 2250']]);
  assert.equal((await itemsAt(client, '/movements')).length, 1);
  assert.deepEqual(
    await server.db.query('select invoice_index from refunds where member_id = $1', [child.id]),
    [{ invoice_index: 0 }],
  );
});

test('a row that changes an amount, or repeats an invoice on another day, is pointed out', async () => {
  const { child } = await server.family();
  await importSettled(settledFor(child));
  const warningsOf = async (fields) => (await importSettled(settledFor(child, fields))).warnings.join();
  assert.equal(await warningsOf({}), '');
  assert.match(await warningsOf({ amountClaimed: '50' }), /changes the amount/);
  assert.match(await warningsOf({ careDate: '2027-01-11' }), /another care date/);
});

test('a refund stays with the household that it was first imported into', async () => {
  const [{ child, client }, next] = [await server.family(), await server.family()];
  await importSettled(settledFor(child));
  await server.db.query('update members set household_id = $2 where id = $1', [
    child.id,
    next.holder.householdId,
  ]);
  await importSettled(settledFor(child, { amountRefunded: '10' }), settledFor(child, FILLING));
  assert.deepEqual(await refundsOf(client), [[10_500, 3250, '2 DEN-SC 1000', '1 DEN-FI 2250']]);
  assert.deepEqual(await refundsOf(next.client), []);
});

const importHeldOpen = (member, meanwhile) =>
  importCsv(server, {
    kind: 'settled-refunds',
    source: [toCsv([settledFor(member)])],
    actor: 'operator:ana',
    onMerged: meanwhile,
  });

test('an approval made during an import counts its refunds; sendings go on', interleaving, async () => {
  const { child, client } = await server.family();
  const approval = duringImport(server, 'settled-refunds', [settledFor(child)], async () => {
    const { id } = await scalingUnderReview(client, child);
    return transition(server.operator, id, 'approved');
  });
  await assertRefused(approval, 409, 'limit_exceeded');
});

test('an approval gives up on a long import, and says to try again', interleaving, async () => {
  const { child, client } = await server.family();
  const { id } = await scalingUnderReview(client, child);
  await importHeldOpen(child, () => assertRefused(transition(server.operator, id, 'approved'), 503, 'busy'));
});

test('an invoice sent while it is being imported is a duplicate', interleaving, async () => {
  const { child, client } = await server.family();
  const rows = [settledFor(child), settledFor(child, { careDate: '2026-01-10' })];
  const { submit } = await stageWithFile(
    client,
    refundFields(child, { invoiceNumber: rows[0].invoiceNumber }),
  );
  await assertRefused(duringImport(server, 'settled-refunds', rows, submit), 409, 'duplicate_invoice');
});
