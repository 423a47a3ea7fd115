import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SENT_STATES, estimateRefund, tariffFromReply } from '@beneficiary/rules';
import {
  addCareType,
  addCategoryLimit,
  advanceTo,
  assertRefused,
  bodyOf,
  lineItem,
  sendRefund,
  startWithTariff,
  transition,
} from '../../testing/index.js';

const server = await startWithTariff();

async function usageOf({ client, child }, category, year = 2027) {
  const { items } = await bodyOf(client.get(`/limits?beneficiaryId=${child.id}&year=${year}`));
  return items.find((usage) => usage.category === category);
}

const file = async ({ client, child }, state, fields) =>
  advanceTo(server.operator, await sendRefund(client, child, fields), state);

test('one call lists every category for every member, for the current year', async () => {
  const { client, holder, child } = await server.family({ dependants: [{}, { active: false }] });
  const { items } = await bodyOf(client.get('/limits'));
  const categories = ['Consultations', 'Dental', 'Optical', 'Therapies'];
  assert.deepEqual(
    items.map(({ beneficiaryId, year, category }) => [beneficiaryId, year, category]),
    [holder, child].flatMap(({ id }) => categories.map((category) => [id, 2027, category])),
  );
});

test("used is Approved plus Paid, pending stands apart, and both count in the care date's year", async () => {
  const family = await server.family();
  for (const state of SENT_STATES) await file(family, state, { careTypeCode: 'DEN-FI' });
  await file(family, 'paid', { careTypeCode: 'DEN-SC', careDate: '2026-12-31' });

  assert.deepEqual(await usageOf(family, 'Dental'), {
    beneficiaryId: family.child.id,
    year: 2027,
    category: 'Dental',
    periodYears: 1,
    moreAvailableIn: 2028,
    limitQty: 12,
    usedQty: 2,
    pendingQty: 3,
    remainingQty: 10,
    limitCents: 30_000,
    usedCents: 4500,
    pendingCents: 9000,
    remainingCents: 25_500,
    careTypes: [
      {
        code: 'DEN-FI',
        periodYears: 1,
        limitQty: null,
        usedQty: 2,
        pendingQty: 3,
        remainingQty: null,
        moreAvailableIn: null,
        usedQtyByYear: { 2027: 2 },
        remainingInLaterPeriods: null,
      },
    ],
  });
  assert.equal((await usageOf(family, 'Dental', 2026)).usedCents, 2000);
  assert.equal((await usageOf({ ...family, child: family.holder }, 'Dental')).usedCents, 0);
});

test('a category has no limit without a row, and remaining never goes below 0', async () => {
  await addCareType(server.db, { code: 'SPA', category: 'Spa' });
  const family = await server.family();
  await file(family, 'approved', { careTypeCode: 'SPA' });
  const left = async (year) => {
    const { remainingQty, remainingCents } = await usageOf(family, 'Spa', year);
    return [remainingQty, remainingCents];
  };
  assert.deepEqual(await left(2027), [null, null]);
  await addCategoryLimit(server.db, { category: 'Spa', year: 2027, limitQty: 0, limitCents: 500 });
  assert.deepEqual(
    [await left(2026), await left(2027), await left(2028)],
    [
      [null, null],
      [0, 0],
      [0, 500],
    ],
  );
});

test('a retired category is listed only for a member who used it', async () => {
  await addCareType(server.db, { code: 'OLD', category: 'Old' });
  const family = await server.family();
  await file(family, 'paid', { careTypeCode: 'OLD' });
  await server.db.query(`update care_types set active = false where code = 'OLD'`);
  assert.equal((await usageOf(family, 'Old')).usedCents, 2000);
  assert.equal(await usageOf({ ...family, child: family.holder }, 'Old'), undefined);
});

test('`inUse` lists only the categories with care', async () => {
  const family = await server.family();
  await file(family, 'submitted', { careTypeCode: 'OPT' });
  await file(family, 'rejected', { careTypeCode: 'PHY' });
  const { items } = await bodyOf(family.client.get('/limits?inUse=true'));
  assert.deepEqual(items, [await usageOf(family, 'Optical')]);
});

test('a late claim cannot overfill a later period, and the limits say when more comes free', async () => {
  await addCareType(server.db, { code: 'AID', category: 'Hearing', capPerActCents: 90_000 });
  await addCategoryLimit(server.db, { category: 'Hearing', year: 2020, limitCents: 50_000, periodYears: 3 });
  const family = await server.family();
  const aid = (state, careDate) =>
    file(family, state, { careTypeCode: 'AID', careDate, amountClaimedCents: 50_000 });
  await aid('paid', '2027-01-01');
  assert.equal((await usageOf(family, 'Hearing', 2026)).remainingCents, 10_000);
  assert.equal((await aid('approved', '2026-12-31')).amountRefundedCents, 10_000);
  const { id } = await aid('under_review', '2026-12-30');
  await assertRefused(transition(server.operator, id, 'approved'), 409, 'limit_exceeded');

  const { periodYears, usedCents, remainingCents, moreAvailableIn } = await usageOf(family, 'Hearing');
  assert.deepEqual([periodYears, usedCents, remainingCents, moreAvailableIn], [3, 50_000, 0, 2029]);
  assert.equal((await usageOf(family, 'Hearing', 2029)).remainingCents, 10_000);
});

test("`inUse` lists an unused category too when a later period's lower limit holds it back", async () => {
  await addCareType(server.db, { code: 'SOLE', category: 'Insoles' });
  for (const [year, limitCents] of [
    [2026, 9000],
    [2027, 5000],
  ]) {
    await addCategoryLimit(server.db, { category: 'Insoles', year, limitCents, periodYears: 2 });
  }
  const { client, child } = await server.family();
  const { items } = await bodyOf(client.get(`/limits?inUse=true&year=2026&beneficiaryId=${child.id}`));
  assert.deepEqual(
    items.map((usage) => [usage.category, usage.limitCents, usage.remainingCents]),
    [['Insoles', 9000, 5000]],
  );
});

test("a late claim's estimate from the replies is what is paid, under a care type's lowered limit", async () => {
  const terms = { code: 'WIG', category: 'Wigs', capPerActCents: 1000, periodYears: 2 };
  await addCareType(server.db, { ...terms, annualQtyLimit: 3 });
  await addCareType(server.db, { ...terms, annualQtyLimit: 1, from: '2027-01-01' });
  const family = await server.family();
  const { client, child } = family;
  const request = { careDate: '2026-12-10', lineItems: [lineItem('WIG', 9000, 3)] };
  const { payableCents } = estimateRefund(request, {
    tariff: tariffFromReply(await bodyOf(client.get('/care-types?year=2026'))),
    usage: (await bodyOf(client.get(`/limits?inUse=true&year=2026&beneficiaryId=${child.id}`))).items,
  });
  const { amountRefundedCents } = await file(family, 'approved', request);
  assert.deepEqual([payableCents, amountRefundedCents], [1000, 1000]);
});
