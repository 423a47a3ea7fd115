// Random household histories, through the real imports, transitions and database, against an independent tally.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { REFUND_STATES, formatPlainAmount } from '@beneficiary/rules';
import fc from 'fast-check';
import { addHousehold, bodyOf, refundFields, startTestApp } from '../../testing/index.js';
import { postCsv } from '../../testing/imports.js';
import { createTally } from '../../testing/limitsTally.js';
import { toCsv } from '../imports/index.js';
import { decideRefund } from './deciding.js';
import { stageRefund } from './staging.js';
import { submitRefund } from './submitting.js';

const ROUNDS = 20;
const HOUSEHOLDS_A_ROUND = 50;
const CODES = ['A', 'B', 'C'];
const CATEGORIES = ['Dental', 'Optical'];
const PDF = Buffer.from('%PDF');

const between = (min, max) => fc.integer({ min, max });
const limitUpTo = (max) => fc.option(between(0, max), { freq: 3 });
const anyYear = fc.constantFrom(2025, 2026, 2027, 2028);

const anyCareType = fc.record({
  code: fc.constantFrom(...CODES),
  year: anyYear,
  category: fc.constantFrom(...CATEGORIES),
  percent: between(5, 100),
  capCents: between(100, 9000),
  limitQty: limitUpTo(6),
  active: fc.nat(5).map(Boolean),
});
const anyLimit = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  year: anyYear,
  limitQty: limitUpTo(8),
  limitCents: limitUpTo(9000),
});
const anyRequest = fc.record({
  member: fc.constantFrom(0, 0, 1),
  code: fc.constantFrom(...CODES),
  careDate: fc.constantFrom('2026-10-02', '2026-12-31', '2027-01-01', '2027-03-01'),
  claimed: between(1, 20_000),
  acts: between(1, 3),
  goal: fc.constantFrom(...REFUND_STATES, 'approved', 'paid', 'imported', 'imported'),
});
/** A stretch of time: the tariff and the limits change, and then each household files some requests. */
const anyStretch = fc.record({
  careType: anyCareType,
  limit: anyLimit,
  filed: fc.array(fc.array(anyRequest, { minLength: 1, maxLength: 3 }), {
    minLength: HOUSEHOLDS_A_ROUND,
    maxLength: HOUSEHOLDS_A_ROUND,
  }),
});

const server = await startTestApp();
after(server.close);

const imported = { careTypes: [], limits: [] };
const tally = createTally(imported);
const seen = new Set();

const euros = (cents) => (cents === null ? '' : formatPlainAmount(cents));
const importRows = (kind, rows) => bodyOf(postCsv(server, kind, toCsv(rows)));

async function importCareType(row) {
  const { code, year, category, percent, capCents, limitQty, active } = row;
  const terms = { refundRate: percent, capPerAct: euros(capCents), annualQtyLimit: limitQty };
  await importRows('care-types', [
    { code, year, name: code, category, ...terms, active: active ? 'yes' : 'no' },
  ]);
  imported.careTypes.push(row);
}

async function importLimit(row) {
  const { limitCents, ...cells } = row;
  await importRows('category-limits', [{ ...cells, limitAmount: euros(limitCents) }]);
  imported.limits.push(row);
}

async function decide(member, request, { goal, acts }) {
  const move = async (to, decision) => {
    await decideRefund(server, 'ana', request.id, {
      to,
      message: 'Why',
      rejectionReason: 'Why',
      ...decision,
    });
    request.state = to;
  };
  await move('under_review');
  if (goal === 'under_review') return;
  if (goal !== 'approved' && goal !== 'paid') return move(goal);

  const refunded = tally.payable(member, request, acts);
  if (refunded === 0) {
    seen.add('refused');
    return assert.rejects(move('approved', { quantity: acts }), { code: 'limit_exceeded' });
  }
  await move('approved', { quantity: acts });
  Object.assign(request, { refunded, quantity: acts });
  if (goal === 'paid') await move('paid');
}

async function fileInApp(holder, member, request, wish) {
  const fields = refundFields(member, {
    id: request.id,
    careTypeCode: wish.code,
    careDate: wish.careDate,
    amountClaimedCents: wish.claimed,
  });
  const staging = stageRefund(server, holder, fields);
  if (!tally.careTypeOf(wish.code, request.year).active)
    return assert.rejects(staging, { code: 'unknown_care_type' });
  await staging;
  member.requests.push(request);
  if (wish.goal === 'draft') return;

  await server.db.query(
    `insert into documents (refund_id, id, file_name, mime_type, size_bytes, uploaded_at, content)
     values ($1, $1, 'a.pdf', 'application/pdf', 4, now(), $2)`,
    [request.id, PDF],
  );
  await submitRefund(server, holder, request.id, [request.id]);
  request.state = 'submitted';
  if (wish.goal !== 'submitted') await decide(member, request, wish);
}

async function live(households, { careType, limit, filed }) {
  await importCareType(careType);
  await importLimit(limit);
  const settled = [];
  for (const [index, members] of households.entries()) {
    for (const wish of filed[index]) {
      const { code, claimed, careDate } = wish;
      const request = {
        id: randomUUID(),
        code,
        claimed,
        year: Number(careDate.slice(0, 4)),
        quantity: 1,
        state: 'draft',
      };
      if (wish.goal === 'imported') settled.push([members[wish.member], request, wish]);
      else await fileInApp(members[0], members[wish.member], request, wish);
    }
  }
  const rows = settled.map(([member, request, { code, careDate, claimed, acts }]) => {
    member.requests.push(
      Object.assign(request, { state: 'paid', quantity: acts, refunded: Math.ceil(claimed / 3) }),
    );
    return {
      beneficiaryNumber: member.beneficiaryNumber,
      careTypeCode: code,
      careDate,
      providerTaxId: '599990015',
      invoiceNumber: request.id,
      quantity: acts,
      amountClaimed: euros(claimed),
      amountRefunded: euros(request.refunded),
      paidOn: '2027-03-10',
    };
  });
  await importRows('settled-refunds', rows);
}

async function newHousehold() {
  const { holder, dependants } = await addHousehold(server.db);
  return [holder, ...dependants].map((member) => ({ ...member, requests: [] }));
}

test(`${ROUNDS * HOUSEHOLDS_A_ROUND} random household histories differ from the tally by no cent and no act`, async () => {
  const terms = { year: 2025, percent: 80, capCents: 2000, limitQty: null, active: true };
  for (const [index, code] of CODES.entries())
    await importCareType({ code, category: CATEGORIES[index % 2], ...terms });

  for (const stretches of fc.sample(fc.tuple(anyStretch, anyStretch), {
    seed: 2027,
    numRuns: ROUNDS,
    unbiased: true,
  })) {
    const households = await Promise.all(Array.from({ length: HOUSEHOLDS_A_ROUND }, newHousehold));
    for (const stretch of stretches) await live(households, stretch);

    for (const members of households) {
      const client = await server.signIn(members[0]);
      for (const year of [2026, 2027]) {
        const { items } = await bodyOf(client.get(`/limits?year=${year}`));
        assert.deepEqual(
          items,
          members.flatMap((member) => tally.limitsOf(member, year)),
        );
      }
      for (const { state } of members[0].requests) seen.add(state);
    }
  }
  assert.deepEqual([...seen].sort(), [...REFUND_STATES, 'refused'].sort());
});
