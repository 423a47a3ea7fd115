import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { yearOf } from './dates.js';
import { estimateRefund } from './estimate.js';
import { sumOf } from './money.js';
import { anyRate, holdsFor } from './testing/properties.js';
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

const estimate = (lineItems, { tariff = SAMPLE_TARIFF, history = [], careDate = TODAY } = {}) =>
  estimateRefund({ lineItems, careDate }, { tariff, usage: usageOf(history, tariff, yearOf(careDate)) });
const outcomes = (...args) =>
  estimate(...args).lineItems.map(
    (each) => `${each.refundedCents} for ${each.refundedQuantity} by ${each.decidedBy}`,
  );

test('the worked values, for a member who has used nothing', () => {
  assert.deepEqual(outcomes([line('PHY', 35_000, 10)]), ['12000 for 10 by cap']);
  assert.deepEqual(outcomes([line('DEN-SC', 4500), line('DEN-FI', 6000), line('CON-SP', 4500)]), [
    '2000 for 1 by cap',
    '2250 for 1 by cap',
    '2500 for 1 by cap',
  ]);
  assert.deepEqual(outcomes([line('DEN-SC', 6000, 3)]), ['3200 for 2 by care_type_quantity']);
  assert.deepEqual(outcomes([line('OPT', 15_000), line('OPT', 15_000)]), [
    '12000 for 1 by rate',
    '6000 for 1 by category_money',
  ]);
  assert.deepEqual(outcomes([line('LAB', 2000), line('LAB', 9000)]), [
    '1500 for 1 by rate',
    '4000 for 1 by cap',
  ]);
});

test('a line is rounded half-up, once', () => {
  assert.deepEqual(outcomes([line('PHY', 1285), line('PHY', 45)]), ['900 for 1 by rate', '32 for 1 by rate']);
  // A price of 3.34 for each act, rounded first, would give 5.34.
  assert.equal(estimate([line('DEN-SC', 1003, 3)]).payableCents, 535);
});

test('the money left is what to expect, with the formula beside it', () => {
  const { lineItems, payableCents, outOfPocketCents, year } = estimate([line('OPT', 21_000)], {
    history: [care('OPT', 16_800)],
  });
  assert.deepEqual(
    [payableCents, outOfPocketCents, lineItems[0].formulaCents, year],
    [1200, 19_800, 16_800, 2027],
  );
});

test("a category's acts are shared by its care types, and a line that gets nothing uses none", () => {
  const history = [
    care('DEN-FI', 100, { refundedQuantity: 9 }),
    care('DEN-SC', 100, { refundedQuantity: 2 }),
  ];
  assert.deepEqual(
    outcomes([line('DEN-SC', 1000), line('DEN-FI', 2000, 2), line('DEN-FI', 1000)], { history }),
    ['0 for 0 by care_type_quantity', '800 for 1 by category_quantity', '0 for 0 by category_quantity'],
  );
  assert.deepEqual(outcomes([line('OPT', 1000)], { history: [care('OPT', 18_000)] }), [
    '0 for 0 by category_money',
  ]);
});

test('a limit, a rate or a cap of 0 is not covered', () => {
  const tariffs = [
    ...['annualQtyLimit', 'refundRate', 'capPerActCents'].map((field) =>
      tariffOf([careType('A', { [field]: 0 })]),
    ),
    ...['limitQty', 'limitCents'].map((field) =>
      tariffOf([careType('A')], [categoryLimit('Any', { [field]: 0 })]),
    ),
  ];
  for (const tariff of tariffs)
    assert.deepEqual(outcomes([line('A', 3000)], { tariff }), ['0 for 0 by not_covered']);
});

test('pending requests only add a caution, and only under a limit', () => {
  const history = ['OPT', 'LAB'].map((code) => care(code, 90_000, { state: 'submitted' }));
  const glasses = estimate([line('OPT', 1000)], { history });
  assert.deepEqual([glasses.payableCents, glasses.pendingMayReduce], [800, true]);
  assert.equal(estimate([line('LAB', 1000)], { history }).pendingMayReduce, false);
});

test('a request takes the row in force on its care date, against the acts of the whole year', () => {
  const tariff = tariffOf([
    careType('A', { annualQtyLimit: 3 }),
    careType('A', { from: '2027-02-01', capPerActCents: 1000, annualQtyLimit: 2 }),
  ]);
  const on = (careDate) => outcomes([line('A', 9000, 3)], { tariff, careDate, history: [care('A', 1000)] });
  assert.deepEqual(['2026-12-31', '2027-01-31', '2027-02-01'].flatMap(on), [
    '6000 for 3 by cap',
    '4000 for 2 by care_type_quantity',
    '1000 for 1 by care_type_quantity',
  ]);
});

test('no run of claims, late ones included, passes a price, a cap or the limit of any period', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const anyTerms = fc.record({
    refundRate: anyRate,
    capPerActCents: fc.nat(5000),
    annualQtyLimit: fc.option(fc.nat(12)),
    periodYears: upTo(3),
  });
  const anyLimit = fc.record({
    limitQty: fc.option(fc.nat(20)),
    limitCents: fc.option(fc.nat(30_000)),
    periodYears: upTo(3),
  });
  const anyLine = fc.tuple(fc.constantFrom('A', 'B'), upTo(20_000), upTo(4)).map((values) => line(...values));
  const anyRequest = fc.tuple(
    fc.integer({ min: 2024, max: 2027 }),
    fc.array(anyLine, { minLength: 1, maxLength: 3 }),
  );

  holdsFor(anyTerms, anyTerms, anyLimit, fc.array(anyRequest), (a, b, limit, requests) => {
    const terms = { A: a, B: b };
    const tariff = tariffOf([careType('A', a), careType('B', b)], [categoryLimit('Any', limit)]);
    const history = [];
    for (const [year, lineItems] of requests) {
      const careDate = `${year}-01-10`;
      for (const paid of estimate(lineItems, { tariff, history, careDate }).lineItems) {
        assert.ok(
          paid.refundedCents <=
            Math.min(paid.claimedCents, terms[paid.careTypeCode].capPerActCents * paid.refundedQuantity),
        );
        history.push({ ...paid, state: 'approved', careDate, year });
      }
    }
    for (const last of [2024, 2025, 2026, 2027]) {
      const within = ({ periodYears }) =>
        history.filter(({ year }) => year <= last && year > last - periodYears);
      assert.ok(sumOf(within(limit), 'refundedQuantity') <= (limit.limitQty ?? Infinity));
      assert.ok(sumOf(within(limit), 'refundedCents') <= (limit.limitCents ?? Infinity));
      for (const [code, own] of Object.entries(terms)) {
        const lines = within(own).filter(({ careTypeCode }) => careTypeCode === code);
        assert.ok(sumOf(lines, 'refundedQuantity') <= (own.annualQtyLimit ?? Infinity));
      }
    }
  });
});

test('lines get the same in one request as in one request each', () => {
  const anyLine = fc.tuple(
    fc.constantFrom('PHY', 'DEN-SC', 'DEN-FI', 'OPT'),
    fc.integer({ min: 1, max: 40_000 }),
    fc.integer({ min: 1, max: 30 }),
  );
  holdsFor(fc.array(anyLine.map((values) => line(...values))), (lineItems) => {
    const history = [];
    const oneByOne = lineItems.flatMap((each) => {
      const outcome = outcomes([each], { history });
      history.push({ ...estimate([each], { history }).lineItems[0], state: 'paid', careDate: TODAY });
      return outcome;
    });
    assert.deepEqual(outcomes(lineItems), oneByOne);
  });
});
