import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { approvedAmount, estimateRefund } from './estimate.js';
import { anyCents, anyRate, holdsFor } from './testing/properties.js';

const CARE_TYPE = { code: 'CON', refundRate: 0.8, capPerActCents: 2000, annualQtyLimit: null };
const UNUSED = { limitQty: null, usedQty: 0, limitCents: null, usedCents: 0, pendingQty: 0, careTypes: [] };

const estimate = (priceCents, { careType, usage, quantity } = {}) =>
  estimateRefund({
    priceCents,
    quantity,
    careType: { ...CARE_TYPE, ...careType },
    usage: { ...UNUSED, ...usage },
  });
const outcome = ({ payableCents, outOfPocketCents, decidedBy }) => [
  payableCents,
  outOfPocketCents,
  decidedBy,
];

test('the lower of rate and cap decides', () => {
  assert.deepEqual(outcome(estimate(3000)), [2000, 1000, 'cap']);
  assert.deepEqual(outcome(estimate(1285, { careType: { refundRate: 0.7 } })), [900, 385, 'rate']);
});

test('the cap counts each act', () => {
  assert.deepEqual(outcome(estimate(30_000, { quantity: 10 })), [20_000, 10_000, 'cap']);
});

test('the money left is what to expect, with the formula beside it', () => {
  const glasses = estimate(21_000, {
    careType: { capPerActCents: 20_000 },
    usage: { limitCents: 18_000, usedCents: 16_800 },
  });
  assert.deepEqual(outcome(glasses), [1200, 19_800, 'category_money']);
  assert.equal(glasses.formulaCents, 16_800);
});

test('a quantity used up gives 0 and is named', () => {
  const ownLimit = {
    careType: { annualQtyLimit: 2 },
    usage: { limitQty: 9, usedQty: 2, careTypes: [{ code: 'CON', usedQty: 2 }] },
  };
  assert.deepEqual(outcome(estimate(3000, ownLimit)), [0, 3000, 'care_type_quantity']);
  assert.deepEqual(outcome(estimate(3000, { usage: { limitQty: 3, usedQty: 3 } })), [
    0,
    3000,
    'category_quantity',
  ]);
  assert.equal(estimate(3000, { usage: { limitQty: 3, usedQty: 2 } }).payableCents, 2000);
  assert.equal(estimate(3000, { usage: { limitQty: 3, usedQty: 2 }, quantity: 2 }).payableCents, 0);
});

test('a limit of 0 is not covered', () => {
  for (const limits of [
    { usage: { limitQty: 0 } },
    { usage: { limitCents: 0 } },
    { careType: { annualQtyLimit: 0 } },
  ]) {
    assert.deepEqual(outcome(estimate(3000, limits)), [0, 3000, 'not_covered']);
  }
});

test('pending requests only add a caution, and only under a limit', () => {
  const limited = estimate(3000, { usage: { limitQty: 1, pendingQty: 1 } });
  assert.deepEqual([limited.payableCents, limited.pendingMayReduce], [2000, true]);
  assert.equal(estimate(3000, { usage: { pendingQty: 1 } }).pendingMayReduce, false);
});

test("a visitor's estimate says that it leaves limits out", () => {
  const { payableCents, limitsConsidered } = estimateRefund({ priceCents: 3000, careType: CARE_TYPE });
  assert.deepEqual([payableCents, limitsConsidered], [2000, false]);
});

test('approval pays the most allowed, or says why not what was asked', () => {
  const limited = estimate(3000, { usage: { limitCents: 1500 } });
  assert.deepEqual(approvedAmount(limited), { cents: 1500 });
  assert.deepEqual(approvedAmount(limited, 700), { cents: 700 });
  assert.deepEqual(approvedAmount(limited, 1501), { error: 'limit_exceeded' });
  assert.deepEqual(approvedAmount(limited, 2001), { error: 'amount_above_tariff' });
  assert.deepEqual(approvedAmount(estimate(3000, { usage: { limitQty: 1, usedQty: 1 } })), {
    error: 'limit_exceeded',
  });
});

test('no run of approvals passes a price, a cap or a limit', () => {
  const careTypes = fc.record({
    refundRate: anyRate,
    capPerActCents: anyCents,
    annualQtyLimit: fc.option(fc.nat(12)),
  });
  const limits = fc.record({ limitQty: fc.option(fc.nat(12)), limitCents: fc.option(anyCents) });
  const requests = fc.array(fc.tuple(anyCents, fc.integer({ min: 1, max: 4 }), fc.option(anyCents)));
  holdsFor(careTypes, limits, requests, (careType, limit, asked) => {
    const used = { usedQty: 0, usedCents: 0 };
    for (const [price, quantity, askedCents] of asked) {
      const usage = { ...limit, ...used, careTypes: [{ code: 'CON', usedQty: used.usedQty }] };
      const { cents } = approvedAmount(estimate(price, { careType, usage, quantity }), askedCents);
      if (!cents) continue;
      assert.ok(cents <= price && cents <= careType.capPerActCents * quantity);
      used.usedQty += quantity;
      used.usedCents += cents;
    }
    assert.ok(used.usedQty <= Math.min(limit.limitQty ?? Infinity, careType.annualQtyLimit ?? Infinity));
    assert.ok(used.usedCents <= (limit.limitCents ?? Infinity));
  });
});
