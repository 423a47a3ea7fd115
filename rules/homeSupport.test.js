import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateHomeSupport, parseHouseholdSize } from './homeSupport.js';
import { anyCents, holdsFor } from './testing/properties.js';

const LOW = {
  supportType: 'residential',
  incomeFromCents: 0,
  incomeToCents: 50_000,
  monthlyMaxCents: 40_000,
  rate: 0.5,
};
const NEXT = { ...LOW, incomeFromCents: 50_001, incomeToCents: 90_000, monthlyMaxCents: 30_000, rate: 0.4 };

const estimate = (fields) =>
  estimateHomeSupport({ supportType: 'residential', costCents: 60_000, householdSize: 2, ...fields }, [
    LOW,
    NEXT,
  ]);

test('income per person rounds half-up, and both ends of a bracket are inside it', () => {
  assert.deepEqual(estimate({ incomeCents: 100_000 }), {
    perCapitaCents: 50_000,
    bracket: LOW,
    supportCents: 30_000,
  });
  assert.deepEqual(estimate({ incomeCents: 100_001 }), {
    perCapitaCents: 50_001,
    bracket: NEXT,
    supportCents: 24_000,
  });
});

test("support stops at the bracket's maximum", () => {
  assert.equal(estimate({ incomeCents: 0, costCents: 150_000 }).supportCents, 40_000);
});

test('no support applies outside the brackets of that type', () => {
  assert.deepEqual(estimate({ incomeCents: 180_002 }), {
    perCapitaCents: 90_001,
    bracket: null,
    supportCents: 0,
  });
  assert.equal(estimate({ incomeCents: 0, supportType: 'home_support' }).bracket, null);
});

test('no income falls between brackets, and support never passes the cost', () => {
  holdsFor(
    fc.nat(90_000),
    fc.integer({ min: 1, max: 30 }),
    anyCents,
    (incomeCents, householdSize, costCents) => {
      const { bracket, supportCents } = estimate({ incomeCents, householdSize, costCents });
      return bracket !== null && supportCents <= costCents;
    },
  );
});

test('a household has from 1 to 30 people', () => {
  assert.deepEqual([' 1 ', '30', ''].map(parseHouseholdSize), [
    { size: 1 },
    { size: 30 },
    { error: 'required' },
  ]);
  for (const text of ['0', '31', '2,5', '-1', '1e1'])
    assert.deepEqual(parseHouseholdSize(text), { error: 'household_size_invalid' }, text);
});
