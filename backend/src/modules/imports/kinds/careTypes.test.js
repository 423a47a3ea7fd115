import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { importRows, interleaving } from '../../../testing/imports.js';
import { startWithTariff } from '../../../testing/scheme.js';
import { advanceTo, bodyOf, sendRefund } from '../../../testing/sendings.js';
import { lockMemberUsage } from '../../limits/index.js';

// Today is 15 March 2027. Optical, Dental and Therapies have limits from 2026.
const server = await startWithTariff();

const importTypes = (...rows) => importRows(server, 'care-types', rows);
const importLimits = (...rows) =>
  importRows(
    server,
    'category-limits',
    rows.map((row) => ({ year: 2026, limitQty: '', limitAmount: '', ...row })),
  );

let serial = 0;
const unknownType = (fields) => ({
  code: `T${(serial += 1)}`,
  name: 'Lenses',
  category: 'Optical',
  refundRate: 80,
  capPerAct: '20',
  annualQtyLimit: '',
  active: '',
  ...fields,
});

async function knownType(fields) {
  const row = unknownType(fields);
  assert.equal((await importTypes(row)).added, 1);
  return row;
}

async function tariffOn(day, language = 'en') {
  return bodyOf(
    server.visitor.send('GET', `/care-types?on=${day}`, undefined, { 'accept-language': language }),
  );
}
const typeOn = async ({ code }, ...when) =>
  (await tariffOn(...when)).items.find((item) => item.code === code);
const capsOn = (row, ...days) =>
  Promise.all(days.map(async (day) => (await typeOn(row, day))?.capPerActCents));

async function sendCare({ code }, careDate = '2027-03-01') {
  const { child, client } = await server.family();
  return sendRefund(client, child, { careTypeCode: code, careDate });
}
const approveCare = async (...care) => advanceTo(server.operator, await sendCare(...care), 'approved');

test('an undated change holds from today, and a pending request keeps its price', async () => {
  const row = await knownType();
  const pending = await sendCare(row, '2026-12-10');
  await importTypes({ ...row, capPerAct: '9' });
  await importTypes({ ...row, capPerAct: '10' });
  assert.deepEqual(await capsOn(row, '1990-01-01', '2027-03-14', '2027-03-15'), [2000, 2000, 1000]);
  assert.equal((await advanceTo(server.operator, pending, 'approved')).amountRefundedCents, 2000);
  assert.equal((await importTypes({ ...row, capPerAct: '10' })).unchanged, 1);
});

test('care given before its care type was retired is accepted', async () => {
  const row = await knownType();
  await importTypes({ ...row, active: 'no' });
  assert.equal((await approveCare(row)).amountRefundedCents, 2000);
  assert.equal(await typeOn(row, '2027-03-15'), undefined);
});

test('dated rows hold from their day, and an old undated file does not undo them', async () => {
  const row = unknownType();
  const rows = [
    row,
    { ...row, year: 2027, capPerAct: '25' },
    { ...row, from: '2027-02-20', capPerAct: '30' },
  ];
  await importTypes(...rows);
  assert.deepEqual(await importTypes(...rows).then(({ unchanged, warnings }) => [unchanged, warnings]), [
    3,
    [],
  ]);
  assert.match((await importTypes(row)).warnings.join(), /a dated row has since taken over/);
  assert.deepEqual(await capsOn(row, '2026-12-31', '2027-02-19', '2027-03-15'), [2000, 2500, 3000]);

  assert.deepEqual(await importTypes({ ...row, capPerAct: '21' }, rows[1]), ['2 from date_needed']);
  assert.deepEqual(
    await importTypes(row, { ...row, capPerAct: '1' }).then((faults) => faults[0]),
    '3 code duplicate_key',
  );
  assert.deepEqual(await importTypes({ ...rows[2], year: 2026 }), ['2 year year_differs']);
});

test('a change that a later row would undo is refused, until the file gives that row too', async () => {
  const row = await knownType();
  const later = { ...row, year: 2028, name: 'Lenses, a pair' };
  await importTypes(later);
  assert.deepEqual(await importTypes({ ...row, capPerAct: '30' }), ['2 from undone_later']);
  assert.deepEqual(await importTypes({ ...row, from: '2027-06-01', active: 'no' }), ['2 from undone_later']);
  await importTypes({ ...row, capPerAct: '30' }, { ...later, capPerAct: '30' });
  assert.deepEqual(await capsOn(row, '2027-03-14', '2027-03-15', '2028-01-01'), [2000, 3000, 3000]);
});

test('columns that a later file leaves out keep their values, and empty cells clear them', async () => {
  const extras = { periodYears: 3, requires: 'report, prescription', namePt: 'Lentes' };
  const row = unknownType();
  const extrasNow = async () => {
    const { periodYears, requires, name } = await typeOn(row, '2027-03-15', 'pt');
    return [periodYears, requires, name];
  };
  await importTypes({ ...row, ...extras });
  assert.equal((await importTypes(row)).unchanged, 1);
  await importTypes({ ...row, capPerAct: '30' });
  assert.deepEqual(await extrasNow(), [3, ['prescription', 'report'], 'Lentes']);
  await importTypes({ ...row, periodYears: '', requires: '' });
  assert.deepEqual(await extrasNow(), [1, [], 'Lentes']);

  await importLimits({ category: 'Hearing', limitQty: 2, periodYears: 4 });
  await importLimits({ category: 'HEARING', year: 2027, limitQty: 3 });
  assert.deepEqual(
    (await tariffOn('2027-03-15')).categoryLimits.find(({ category }) => category === 'Hearing'),
    { category: 'Hearing', year: 2027, limitQty: 3, limitCents: null, periodYears: 4 },
  );
});

test('a mistyped or translated category is refused in either kind, unless it was brought in on purpose', async () => {
  await knownType({ categoryPt: 'Ótica' });
  for (const category of ['Optical.', 'Opitcal', 'otica']) {
    assert.deepEqual(
      await importTypes(unknownType({ category })),
      ['2 category category_lookalike'],
      category,
    );
  }
  assert.deepEqual(await importLimits({ category: 'Dentall', limitQty: 1 }), [
    '2 category category_lookalike',
  ]);
  assert.equal((await typeOn(await knownType({ category: 'OPTICAL' }), '2027-03-15')).category, 'Optical');

  await importLimits({ category: 'Therapy' });
  await knownType({ category: 'Therapy' });
});

test('a code in another letter case, or without its zeros, is not a second care type', async () => {
  const row = await knownType({ code: '0045' });
  assert.deepEqual(await importTypes({ ...row, code: '45' }, { ...row, code: 'opt' }), [
    '2 code key_respelt',
    '3 code key_respelt',
  ]);
});

test('a care type leaves a limited category only for one that has a row in the limits by then', async () => {
  const renamed = { ...(await knownType()), category: 'Eyewear' };
  assert.deepEqual(await importTypes(renamed), ['2 category category_unlimited']);
  await importLimits({ category: 'Eyewear', year: 2028, limitAmount: '150' });
  assert.deepEqual(await importTypes(renamed), ['2 category category_unlimited']);
  assert.equal((await importTypes({ ...renamed, year: 2028 })).added, 1);
});

test('a used care type changes category only from the next period', async () => {
  const moved = { ...(await knownType()), category: 'Dental' };
  await approveCare(moved);
  for (const dated of [{}, { from: '2027-12-31' }, { year: 2027 }, { year: 2026 }]) {
    assert.deepEqual(await importTypes({ ...moved, ...dated }), ['2 category category_in_use'], dated);
  }
  assert.equal((await importTypes({ ...moved, year: 2028 })).added, 1);
  assert.equal((await importTypes({ ...moved, year: 2028, capPerAct: '5' })).updated, 1);
});

test('a period of several years, and a row that precedes the others, count too', async () => {
  await importLimits({ category: 'Crowns', limitQty: 4, periodYears: 3 });
  const row = await knownType({ category: 'Crowns', from: '2027-02-01' });
  await approveCare(row);
  const movedFrom = (from) => importTypes({ ...row, category: 'Dental', from });
  assert.deepEqual(await movedFrom('2029-01-01'), ['2 category category_in_use']);
  assert.deepEqual(await movedFrom('2027-01-01'), ['2 category category_in_use']);
  assert.equal((await movedFrom('2030-01-01')).added, 1);
});

test('a change of category waits for an approval under way, and then counts it', interleaving, async () => {
  const row = await knownType();
  const { id, beneficiaryId } = await sendCare(row);
  let outcome;
  await server.db.transaction(async (tx) => {
    await lockMemberUsage(tx, beneficiaryId);
    let hasEnded = false;
    outcome = importTypes({ ...row, category: 'Dental' }).finally(() => (hasEnded = true));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    while (!hasEnded && (await server.db.query(waiting)).length === 0) await pause(10);
    await tx.query(`update refunds set state = 'approved', amount_refunded_cents = 2000 where id = $1`, [id]);
    await tx.query(
      'update refund_lines set refunded_cents = 2000, refunded_quantity = 1 where refund_id = $1',
      [id],
    );
  });
  assert.deepEqual(await outcome, ['2 category category_in_use']);
});

test('a lifted limit, a limit with no care type and an unknown column are pointed out', async () => {
  await importLimits({ category: 'Spa', limitQty: 1 });
  assert.deepEqual((await importLimits({ category: 'Spa', limitAmount: '5', note: 'new' })).warnings, [
    'The column "note" is unknown, and was left out.',
    'Line 2: No care type is in this category, so its limit has no effect yet.',
    'Line 2: An empty cell lifts a limit that the category had.',
  ]);
});
