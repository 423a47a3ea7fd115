import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { addProvider, advanceTo, bodyOf, insert, sendRefund, startWithTariff } from '../../testing/index.js';

const { db, operator, family } = await startWithTariff();
await addProvider(db, { id: 'P1', name: 'Clínica Exemplo', specialty: 'Dentistry', lat: 40.2, lng: -8.4 });

const addNetworkCare = (member, careDate, amountPaidCents, discountCents) =>
  insert(db, 'network_care', {
    id: randomUUID(),
    memberId: member.id,
    householdId: member.householdId,
    providerId: 'P1',
    careDate,
    amountPaidCents,
    discountCents,
  });

const amountsOf = ({ expensesCents, discountsCents, refundedCents }) => [
  expensesCents,
  discountsCents,
  refundedCents,
];

test('a fresh household has a row of zeros for each member, in the current year', async () => {
  const { holder, child, client } = await family();
  const zeros = { expensesCents: 0, discountsCents: 0, refundedCents: 0 };
  assert.deepEqual(await bodyOf(client.get('/global-position')), {
    householdId: holder.householdId,
    year: 2027,
    ...zeros,
    byMember: [holder, child].map(({ id, fullName }) => ({
      beneficiaryId: id,
      beneficiaryName: fullName,
      ...zeros,
    })),
  });
});

test('approved and paid requests and network care count in their care year, as in Limits', async () => {
  const { holder, child, client } = await family();
  const file = async (member, state, fields) =>
    advanceTo(operator, await sendRefund(client, member, fields), state);
  await file(holder, 'approved', { amountClaimedCents: 3000 });
  await file(holder, 'paid', { careTypeCode: 'PHY', amountClaimedCents: 1285 });
  await file(child, 'paid', { careDate: '2026-12-31', amountClaimedCents: 1000 });
  for (const state of ['submitted', 'under_review', 'awaiting_documents', 'rejected'])
    await file(child, state);
  await addNetworkCare(holder, '2027-01-01', 500, 3500);
  await addNetworkCare(holder, '2027-02-01', 100, 900);
  await addNetworkCare(child, '2026-12-31', 750, 2250);
  await addNetworkCare((await family()).holder, '2027-01-01', 9999, 9999);

  const expected = {
    2027: [
      [4885, 4400, 2900],
      [0, 0, 0],
    ],
    2026: [
      [0, 0, 0],
      [1750, 2250, 800],
    ],
  };
  for (const [year, byMember] of Object.entries(expected)) {
    const position = await bodyOf(client.get(`/global-position?year=${year}`));
    assert.deepEqual(position.byMember.map(amountsOf), byMember);
    assert.deepEqual(
      amountsOf(position),
      byMember[0].map((cents, at) => cents + byMember[1][at]),
    );
    for (const { beneficiaryId, refundedCents } of position.byMember) {
      const { items } = await bodyOf(client.get(`/limits?year=${year}&beneficiaryId=${beneficiaryId}`));
      assert.equal(
        items.reduce((sum, { usedCents }) => sum + usedCents, 0),
        refundedCents,
      );
    }
  }
});

test('a retired member has a row only in the years in which they had care', async () => {
  const { child, client } = await family();
  await addNetworkCare(child, '2026-05-01', 750, 2250);
  await db.query('update members set active = false where id = $1', [child.id]);
  const expenses = async (year) =>
    (await bodyOf(client.get(`/global-position?year=${year}`))).byMember.map((row) => row.expensesCents);
  assert.deepEqual([await expenses(2026), await expenses(2027)], [[0, 750], [0]]);
});
