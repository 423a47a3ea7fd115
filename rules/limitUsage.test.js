import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { yearOf } from './dates.js';
import { estimateRefund } from './estimate.js';
import { withUnusedCategories } from './limitUsage.js';
import { holdsFor } from './testing/properties.js';
import {
  SAMPLE_TARIFF,
  TODAY,
  care,
  careType,
  categoryLimit,
  line,
  tariffOf,
  usageOf,
} from './testing/sampleTariff.js';

const everyThreeYears = tariffOf(
  [careType('A')],
  [categoryLimit('Any', { limitCents: 10_000, periodYears: 3 })],
);
const inYear = (year, cents) => care('A', cents, { careDate: `${year}-02-01` });
const money = (history, year, tariff = everyThreeYears) =>
  usageOf(history, tariff, year).map((usage) => [
    usage.usedCents,
    usage.remainingCents,
    usage.moreAvailableIn,
  ]);

test('a period counts its year and those just before it, and says when more comes free', () => {
  const history = [inYear(2024, 1000), inYear(2026, 10_000)];
  assert.deepEqual(
    [2027, 2028, 2029].map((year) => money(history, year)),
    [[[10_000, 0, 2029]], [[10_000, 0, 2029]], []],
  );
});

test("a late claim has only the room that later periods leave, under those periods' own limits", () => {
  assert.deepEqual(money([inYear(2027, 7000)], 2026), [[0, 3000, null]]);
  const lowered = tariffOf(
    [careType('A')],
    [
      categoryLimit('Any', { limitCents: 10_000, periodYears: 2 }),
      categoryLimit('Any', { year: 2027, limitCents: 8000, periodYears: 2 }),
    ],
  );
  assert.deepEqual(money([inYear(2027, 7000)], 2026, lowered), [[0, 1000, null]]);
});

test('a request is estimated the same before it is sent as when it is decided', () => {
  const anyLimit = fc.option(fc.nat(5));
  const periodYears = fc.integer({ min: 1, max: 3 });
  const anyTerms = fc.record({ annualQtyLimit: anyLimit, periodYears });
  const anyDay = fc.constantFrom('2025-06-01', '2026-10-01', '2026-12-01', '2027-01-01', '2027-03-01');
  holdsFor(
    anyTerms,
    fc.uniqueArray(fc.tuple(anyDay, anyTerms, fc.boolean()), { selector: ([from]) => from }),
    fc.uniqueArray(fc.record({ year: fc.constantFrom(2026, 2027), limitQty: anyLimit, periodYears }), {
      selector: ({ year }) => year,
    }),
    fc.array(anyDay, { maxLength: 2 }),
    fc.constantFrom('2026-10-15', '2026-12-31', '2027-02-01'),
    (first, changes, limits, earlierDays, careDate) => {
      const tariff = tariffOf(
        [
          careType('A', first),
          ...changes.map(([from, terms, active]) => careType('A', { from, active, ...terms })),
        ],
        limits.map((limit) => categoryLimit('Any', limit)),
      );
      fc.pre(tariff.careTypeOn('A', careDate).active);
      const lineItems = [line('A', 10_000, 5)];
      const payable = (history) =>
        estimateRefund({ lineItems, careDate }, { tariff, usage: usageOf(history, tariff, yearOf(careDate)) })
          .payableCents;
      const history = earlierDays.map((day) => care('A', 100, { careDate: day }));
      assert.equal(
        payable(history),
        payable([...history, { ...lineItems[0], careDate, state: 'under_review' }]),
      );
    },
  );
});

test('more comes free only when every used-up limit has room', () => {
  const tariff = tariffOf(
    [careType('A')],
    [categoryLimit('Any', { limitQty: 2, limitCents: 1000, periodYears: 3 })],
  );
  assert.deepEqual(money([inYear(2025, 1), inYear(2027, 1000)], 2027, tariff), [[1001, 0, 2030]]);
});

test("a care type has a period of its own, inside its category's year", () => {
  const tariff = tariffOf([careType('A', { annualQtyLimit: 1, periodYears: 3 }), careType('B')]);
  const [{ usedQty, careTypes }] = usageOf([inYear(2026, 500)], tariff);
  assert.deepEqual(
    [usedQty, ...careTypes.map((own) => [own.code, own.usedQty, own.remainingQty, own.moreAvailableIn])],
    [0, ['A', 1, 0, 2029]],
  );
});

test('categories with no care are filled in from the tariff, with all of their limits left', () => {
  const whose = { beneficiaryId: 'ines', year: 2027, today: TODAY, tariff: SAMPLE_TARIFF };
  const listed = withUnusedCategories(usageOf([care('OPT', 500)], SAMPLE_TARIFF), whose);
  assert.deepEqual(
    Object.fromEntries(listed.map((usage) => [usage.category, [usage.remainingQty, usage.remainingCents]])),
    {
      Optical: [null, 17_500],
      Consultations: [24, null],
      Therapies: [60, 60_000],
      Dental: [12, 30_000],
      Diagnostics: [null, null],
    },
  );
});
