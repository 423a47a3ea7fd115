// Random household histories, through the real sending, decisions, import and database, against an independent tally.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DECIDERS, FROM_THE_START, REFUND_STATES, formatPlainAmount, sumOf } from '@beneficiary/rules';
import fc from 'fast-check';
import {
  addCareType,
  addCategoryLimit,
  addHousehold,
  bodyOf,
  refundFields,
  startTestApp,
} from '../../testing/index.js';
import { postCsv } from '../../testing/imports.js';
import { createTally } from '../../testing/limitsTally.js';
import { toCsv } from '../imports/index.js';
import { correctRefund } from './corrections.js';
import { decideRefund } from './deciding.js';
import { readRefund } from './queries.js';
import { BACK_OFFICE } from './rows.js';
import { stageRefund } from './staging.js';
import { submitRefund } from './submitting.js';

const isLong = process.env.LONG_TESTS === '1';
// Each round has a tariff of its own.
const [ROUNDS, HOUSEHOLDS_A_ROUND] = isLong ? [100, 10] : [10, 3];
const CODES = ['A', 'B', 'C'];
const CATEGORIES = ['Dental', 'Optical'];

const between = (min, max) => fc.integer({ min, max });
const limitUpTo = (max) => fc.option(between(0, max), { freq: 3 });
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(null), weight: 3 });
const exactly = (length, arbitrary) => fc.array(arbitrary, { minLength: length, maxLength: length });

const terms = {
  category: fc.constantFrom(...CATEGORIES),
  rateBasisPoints: between(500, 10_000),
  capPerActCents: between(100, 6000),
  annualQtyLimit: limitUpTo(9),
  periodYears: between(1, 3),
};
const anyChange = fc.record({
  ...terms,
  code: fc.constantFrom(...CODES),
  from: fc.constantFrom('2026-01-01', '2026-11-15', '2027-01-01', '2027-02-10', '2027-09-01'),
  active: fc.nat(5).map(Boolean),
});
const anyLimit = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  year: between(2024, 2028),
  limitQty: limitUpTo(9),
  limitCents: limitUpTo(25_000),
  periodYears: between(1, 3),
});
const anyLines = fc.array(
  fc.record({
    careTypeCode: fc.constantFrom(...CODES),
    quantity: between(1, 4),
    claimedCents: between(1, 15_000),
  }),
  { minLength: 1, maxLength: 3 },
);
const anyApproval = fc.record({ restated: sometimes(anyLines), paysHalf: sometimes(fc.constant(true)) });
const anyWish = fc.record({
  member: fc.constantFrom(0, 0, 0, 1),
  careDate: fc.constantFrom('2026-10-02', '2026-12-31', '2027-01-01', '2027-03-01'),
  lineItems: anyLines,
  goal: fc.constantFrom(...REFUND_STATES, 'approved', 'approved', 'approved', 'paid', 'imported', 'imported'),
  yearsAgo: between(0, 2),
  approval: anyApproval,
});
/** In each of two stretches of time, a household files some requests and may have an approval corrected. */
const anyStretch = fc.record({
  wishes: fc.array(anyWish, { minLength: 1, maxLength: 3 }),
  correction: fc.option(anyApproval),
});
const anyRound = fc.record({
  firstTerms: exactly(CODES.length, fc.record(terms)),
  changes: fc.uniqueArray(anyChange, {
    selector: ({ code, from }) => code + from,
    minLength: 2,
    maxLength: 4,
  }),
  limits: fc.uniqueArray(anyLimit, {
    selector: ({ category, year }) => category + year,
    minLength: 3,
    maxLength: 6,
  }),
  stretches: exactly(2, exactly(HOUSEHOLDS_A_ROUND, anyStretch)),
});

const server = await startTestApp();
after(server.close);
const { db } = server;
const seen = new Set();

const pick = (source, model) => Object.fromEntries(Object.keys(model).map((field) => [field, source[field]]));

/** Approves or corrects by `take(decision)`, which must pay each line what the tally says, or refuse when it does. */
async function approve(tally, member, request, { restated, paysHalf }, take) {
  const { id, careDate } = request;
  const isOffered = ({ careTypeCode }) => tally.careTypeOn(careTypeCode, careDate).active;
  const isRestated =
    restated?.every(isOffered) && sumOf(restated, 'claimedCents') <= request.amountClaimedCents;
  const lineItems = (isRestated ? restated : request.lineItems).map(
    ({ careTypeCode, quantity, claimedCents }) => ({ careTypeCode, quantity, claimedCents }),
  );
  const pay = () =>
    tally.pay(
      member.requests.filter((other) => other !== request),
      { careDate, lineItems },
    );

  const most = pay()[0].refundedCents;
  if (paysHalf) lineItems[0].refundedCents = Math.ceil(most / 2);
  const expected = pay();
  const givesLines = isRestated || paysHalf || request.state === 'approved';
  const taking = take({ message: 'Why', ...(givesLines && { lineItems }) });
  if (sumOf(expected, 'refundedCents') === 0) {
    seen.add('refused');
    return assert.rejects(taking, { code: 'limit_exceeded' });
  }
  await taking;
  const stored = await readRefund(db, BACK_OFFICE, id);
  assert.deepEqual(
    stored.lineItems.map((line) => pick(line, expected[0])),
    expected,
  );
  assert.equal(stored.amountRefundedCents, sumOf(expected, 'refundedCents'));
  Object.assign(request, { state: 'approved', lineItems: expected });

  for (const { decidedBy, quantity, refundedQuantity } of stored.lineItems) {
    seen.add(decidedBy);
    if (refundedQuantity > 0 && refundedQuantity < quantity) seen.add('partly covered');
  }
  if (stored.claimedLineItems) seen.add('restated');
  if (stored.timeline.at(-1).event) seen.add('corrected');
}

async function file(tally, holder, member, { careDate, lineItems, goal, approval }) {
  const request = { ...refundFields(member, { careDate, lineItems }), state: 'draft' };
  const { id } = request;
  const staging = stageRefund(server, holder, request);
  if (lineItems.some(({ careTypeCode }) => !tally.careTypeOn(careTypeCode, careDate).active)) {
    return assert.rejects(staging, { code: 'unknown_care_type' });
  }
  await staging;
  member.requests.push(request);
  if (goal === 'draft') return;

  await db.query(
    `insert into documents (refund_id, id, file_name, mime_type, size_bytes, uploaded_at, content, invoices)
     values ($1, $1, 'a.pdf', 'application/pdf', 0, now(), '', '[]')`,
    [id],
  );
  await submitRefund(server, holder, id, { documentIds: [id] });
  request.state = 'submitted';
  if (goal === 'submitted') return;

  const decide = (decision) => decideRefund(server, 'ana', id, decision);
  async function move(to) {
    await decide({ to, message: 'Why', rejectionReason: 'Why' });
    request.state = to;
  }
  await move('under_review');
  if (goal === 'awaiting_documents' || goal === 'rejected') await move(goal);
  if (goal !== 'approved' && goal !== 'paid') return;
  await approve(tally, member, request, approval, (decision) => decide({ to: 'approved', ...decision }));
  if (goal === 'paid' && request.state === 'approved') await move('paid');
}

/** Notes a refund that the scheme paid outside the app → its rows for the import. */
function settledRows(member, { careDate: recently, yearsAgo, lineItems: claimed }) {
  const careDate = `${recently.slice(0, 4) - yearsAgo}${recently.slice(4)}`;
  const { providerTaxId, invoiceNumber } = refundFields(member);
  const lineItems = claimed.map((line) => ({
    ...line,
    refundedQuantity: line.quantity,
    refundedCents: Math.ceil(line.claimedCents / 3),
  }));
  member.requests.push({ state: 'paid', careDate, lineItems });
  return lineItems.map(({ careTypeCode, quantity, claimedCents, refundedCents }) => ({
    ...{
      beneficiaryNumber: member.beneficiaryNumber,
      careTypeCode,
      careDate,
      providerTaxId,
      invoiceNumber,
      quantity,
    },
    amountClaimed: formatPlainAmount(claimedCents),
    amountRefunded: formatPlainAmount(refundedCents),
    paidOn: '2027-03-10',
  }));
}

async function live(tally, members, { wishes, correction }) {
  for (const wish of wishes)
    if (wish.goal !== 'imported') await file(tally, members[0], members[wish.member], wish);
  const approved = members[0].requests.find(({ state }) => state === 'approved');
  if (approved && correction) {
    await approve(tally, members[0], approved, correction, (decision) =>
      correctRefund(server, 'ana', approved.id, decision),
    );
  }
  return wishes
    .filter(({ goal }) => goal === 'imported')
    .flatMap((wish) => settledRows(members[wish.member], wish));
}

async function assertLimits(tally, members) {
  const client = await server.signIn(members[0]);
  for (const year of [2025, 2026, 2027]) {
    const { items } = await bodyOf(client.get(`/limits?year=${year}`));
    for (const { id, requests } of members) {
      for (const category of CATEGORIES) {
        const expected = tally.usage(requests, category, year);
        const listed = items.find((usage) => usage.beneficiaryId === id && usage.category === category);
        if (!listed) {
          assert.equal(expected.usedQty + expected.pendingQty + expected.careTypes.length, 0);
          continue;
        }
        const careTypes = listed.careTypes
          .filter(({ usedQty, pendingQty }) => usedQty + pendingQty > 0)
          .map(({ code, usedQty, pendingQty, remainingQty }) => ({
            code,
            usedQty,
            pendingQty,
            remainingQty,
          }));
        assert.deepEqual({ ...pick(listed, expected), careTypes }, expected);
      }
    }
  }
  for (const { state } of members[0].requests) seen.add(state);
}

async function newHousehold() {
  const { holder, dependants } = await addHousehold(db);
  return [holder, ...dependants].map((member) => ({ ...member, requests: [] }));
}

/** The tariff is written past the imports' guards, since the figures must be right for any rows. */
async function playRound({ firstTerms, changes, limits, stretches }) {
  await db.exec('delete from care_types; delete from category_limits');
  const firstRows = CODES.map((code, index) => ({
    ...firstTerms[index],
    code,
    from: FROM_THE_START,
    active: true,
  }));
  const careTypeRows = [[...firstRows, changes[0]], changes.slice(1)];
  const limitRows = [limits.slice(1), limits.slice(0, 1)];
  const known = { careTypes: [], limits: [], today: server.clock.today() };
  const tally = createTally(known);
  const households = await Promise.all(Array.from({ length: HOUSEHOLDS_A_ROUND }, newHousehold));

  for (const [index, stretch] of stretches.entries()) {
    for (const row of careTypeRows[index]) await addCareType(db, row);
    for (const row of limitRows[index]) await addCategoryLimit(db, row);
    known.careTypes.push(...careTypeRows[index]);
    known.limits.push(...limitRows[index]);
    const settled = (
      await Promise.all(households.map((members, at) => live(tally, members, stretch[at])))
    ).flat();
    if (settled.length > 0) await bodyOf(postCsv(server, 'settled-refunds', toCsv(settled)));
  }
  await Promise.all(households.map((members) => assertLimits(tally, members)));
}

test(`${ROUNDS * HOUSEHOLDS_A_ROUND} random household histories differ from the tally by no cent and no act`, async () => {
  for (const round of fc.sample(anyRound, { seed: 2027, numRuns: ROUNDS, unbiased: true }))
    await playRound(round);
  const wanted = [
    ...REFUND_STATES,
    ...(isLong ? DECIDERS : []),
    'refused',
    'partly covered',
    'restated',
    'corrected',
  ];
  assert.deepEqual(
    wanted.filter((kind) => !seen.has(kind)),
    [],
  );
});
