import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { coverOfCareType, coverOfCategory, isLongWait } from './coverage.js';
import { estimateRefund } from './estimate.js';
import { limitsInUse, usageOfCategory } from './limitUsage.js';
import { sumOf } from './money.js';
import { createTariff, FROM_THE_START } from './tariff.js';
import { holdsFor } from './testing/properties.js';

const TODAY = '2027-03-01';
const TERMS = { refundRate: 0.8, capPerActCents: 2000, annualQtyLimit: null, periodYears: 1, active: true };

/** One category, whose care types are `T0`, `T1`… `used` lists `[index, acts, cents, year]`. */
function covers({ careTypes, limits, used = [] }) {
  const rows = careTypes.map((terms, index) => ({
    ...{ code: `T${index}`, category: 'Care', from: FROM_THE_START },
    ...TERMS,
    ...terms,
  }));
  const tariff = createTariff({
    careTypes: rows,
    categoryLimits: [
      { category: 'Care', year: 2000, limitQty: null, limitCents: null, periodYears: 1, ...limits },
    ],
  });
  const care = used.map(([index, refundedQuantity, refundedCents, year = 2027]) => ({
    ...{
      careTypeCode: `T${index}`,
      state: 'paid',
      careDate: `${year}-01-05`,
      refundedQuantity,
      refundedCents,
    },
  }));
  const whose = { beneficiaryId: 'member', year: 2027, today: TODAY, tariff };
  const facts = { careDate: TODAY, tariff, usage: limitsInUse(care, whose) };
  const offered = tariff.careTypesOn(TODAY).toSorted((a, b) => b.capPerActCents - a.capPerActCents);
  return {
    ...{ facts, offered },
    category: coverOfCategory(usageOfCategory('Care', facts.usage, whose), offered, facts),
    first: coverOfCareType(rows[0], facts),
  };
}

const NOTHING = { actsLeft: 0, centsLeft: 0 };

test('a category whose only care type refunds nothing is not covered, whatever its own limits', () => {
  for (const terms of [{ annualQtyLimit: 0 }, { refundRate: 0 }, { capPerActCents: 0 }, { active: false }]) {
    for (const limits of [{}, { limitQty: 12, limitCents: 30000 }]) {
      const { category, first } = covers({ careTypes: [terms], limits });
      assert.deepEqual(category, { status: 'not_covered', ...NOTHING, mostCents: 0, moreAvailableIn: null });
      assert.equal(first.status, 'not_covered');
    }
  }
});

test('a category whose only care type is used up is used up, until that comes free', () => {
  const { category } = covers({
    careTypes: [{ annualQtyLimit: 1, periodYears: 3 }, { refundRate: 0 }],
    limits: { limitCents: 30000 },
    used: [[0, 1, 2000, 2026]],
  });
  assert.deepEqual(category, { status: 'used_up', ...NOTHING, mostCents: 0, moreAvailableIn: 2029 });
});

test('a care type has nothing left under a used-up category', () => {
  const { first } = covers({
    careTypes: [{ annualQtyLimit: 24 }, {}],
    limits: { limitCents: 2000 },
    used: [[1, 1, 2000]],
  });
  assert.deepEqual(first, { status: 'used_up', ...NOTHING, moreAvailableIn: 2028 });
});

test('what two limits hold back comes free when both have room', () => {
  const { first } = covers({
    careTypes: [{ annualQtyLimit: 1, periodYears: 3 }],
    limits: { limitQty: 1 },
    used: [[0, 1, 2000]],
  });
  assert.equal(first.moreAvailableIn, 2030);
  assert.deepEqual(
    [2030, 2028, null].map((year) => isLongWait(year, TODAY)),
    [true, false, false],
  );
});

test("the acts left count the care types' own limits, and their caps bound the money", () => {
  const careTypes = [{ annualQtyLimit: 2 }, { annualQtyLimit: 3, capPerActCents: 5000 }];
  const left = (limits) => {
    const { status, actsLeft, centsLeft, mostCents } = covers({
      careTypes,
      limits,
      used: [[0, 1, 1000]],
    }).category;
    return [status, actsLeft, centsLeft, mostCents];
  };
  assert.deepEqual(left({}), ['available', 4, null, 17000]);
  assert.deepEqual(left({ limitQty: 3, limitCents: 30000 }), ['available', 2, 29000, 10000]);
  assert.deepEqual(left({ limitCents: 1100 }), ['nearly_used', 4, 100, 100]);
  assert.equal(covers({ careTypes: [{}] }).category.status, 'no_limit');
});

test('the most that a category promises is what the dearest possible invoice would get', () => {
  const limit = (most) => fc.option(fc.nat(most), { freq: 3 });
  const terms = fc.record({
    refundRate: fc.constantFrom(0, 0.5, 1),
    capPerActCents: fc.constantFrom(0, 300, 500, 900),
    annualQtyLimit: limit(4),
    periodYears: fc.constantFrom(1, 3),
    active: fc.boolean(),
  });
  const limits = fc.record({
    limitQty: limit(8),
    limitCents: limit(4000),
    periodYears: fc.constantFrom(1, 2),
  });
  const use = fc.tuple(
    fc.nat(2),
    fc.integer({ min: 1, max: 2 }),
    fc.nat(900),
    fc.constantFrom(2025, 2026, 2027),
  );
  const scheme = fc.record({
    careTypes: fc.array(terms, { minLength: 3, maxLength: 3 }),
    limits,
    used: fc.array(use, { maxLength: 4 }),
  });
  holdsFor(scheme, (given) => {
    const { category, offered, facts } = covers(given);
    const lineItems = offered.map(({ code }) => ({
      careTypeCode: code,
      quantity: 100,
      claimedCents: 1_000_000,
    }));
    const estimate = estimateRefund({ lineItems, careDate: TODAY }, facts);
    if (category.mostCents === null) assert.ok(sumOf(estimate.lineItems, 'refundedQuantity') >= 100);
    else assert.equal(estimate.payableCents, category.mostCents);
    assert.equal(['used_up', 'not_covered'].includes(category.status), estimate.payableCents === 0);
  });
});
