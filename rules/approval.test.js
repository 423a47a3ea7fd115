import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessApproval } from './approval.js';
import { sumOf } from './money.js';
import { holdsFor } from './testing/properties.js';
import { SAMPLE_TARIFF, TODAY, care, careType, line, tariffOf, usageOf } from './testing/sampleTariff.js';

const assess = (lineItems, approval, { history = [], tariff = SAMPLE_TARIFF } = {}) =>
  assessApproval(
    { lineItems, careDate: TODAY, amountClaimedCents: sumOf(lineItems, 'claimedCents') },
    approval,
    { tariff, usage: usageOf(history, tariff) },
  );

/** What is paid, or the faults. */
function outcome(...args) {
  const { errors, estimate } = assess(...args);
  return errors.map(({ field, code }) => `${field} ${code}`).join() || estimate.payableCents;
}

const paying = (refundedCents, ...claim) => ({ ...line(...claim), refundedCents });

test('one line is paid the most allowed, or what is asked, or the refusal says why not', () => {
  const glasses = (approval) => outcome([line('OPT', 10_000)], approval, { history: [care('OPT', 12_000)] });
  assert.equal(glasses({}), 6000);
  assert.equal(glasses({ amountRefundedCents: 6000 }), 6000);
  assert.equal(glasses({ amountRefundedCents: 5999, message: ' ' }), 'message required');
  assert.equal(glasses({ amountRefundedCents: 5999, message: 'The case is not covered' }), 5999);
  const codes = [0, -1, 6001, 8001, 10_001].map((cents) =>
    glasses({ amountRefundedCents: cents, message: 'Why' }),
  );
  assert.deepEqual(
    codes,
    [
      'amount_not_positive',
      'amount_not_positive',
      'limit_exceeded',
      'amount_above_tariff',
      'amount_above_claimed',
    ].map((code) => `amountRefundedCents ${code}`),
  );
});

test('with nothing left there is nothing to approve', () => {
  assert.equal(
    outcome([line('OPT', 100)], {}, { history: [care('OPT', 18_000)] }),
    'amountRefundedCents limit_exceeded',
  );
});

test('a quantity or an amount alone restates only a request of one line', () => {
  assert.equal(outcome([line('PHY', 35_000)], { quantity: 10 }), 12_000);
  assert.equal(outcome([line('PHY', 35_000)], { quantity: 0 }), 'quantity quantity_invalid');
  assert.equal(outcome([line('PHY', 100), line('LAB', 100)], { quantity: 2 }), 'quantity needs_one_line');
  assert.equal(
    outcome([line('PHY', 100)], { lineItems: [line('PHY', 100)], amountRefundedCents: 5 }),
    'amountRefundedCents needs_one_line',
  );
});

test('restated lines are checked as claimed ones are, and never add up to more than the claim', () => {
  const restating = (...lineItems) => outcome([line('DEN-SC', 15_000)], { lineItems });
  assert.equal(restating(line('DEN-SC', 4500), line('DEN-FI', 6000), line('CON-SP', 4500)), 6750);
  assert.equal(restating(line('DEN-SC', 4500), line('DEN-FI', 10_501)), 'lineItems amount_above_claimed');
  assert.equal(
    restating(line('DEN-SC', 100), line('NONE', 100)),
    'lineItems.1.careTypeCode unknown_care_type',
  );
  assert.equal(
    restating(line('LAB', 100), paying(2001, 'DEN-SC', 4500)),
    'lineItems.1.refundedCents amount_above_tariff',
  );
  assert.equal(restating(), 'lineItems required');
});

test('a line that the operator pays nothing leaves its acts for the next', () => {
  const lineItems = [paying(0, 'DEN-SC', 2000, 2), line('DEN-SC', 2000, 2)];
  const { errors, estimate } = assess([line('DEN-SC', 4000)], { lineItems, message: 'Cosmetic' });
  assert.deepEqual(errors, []);
  assert.deepEqual(
    estimate.lineItems.map((each) => [each.decidedBy, each.refundedQuantity]),
    [
      ['operator', 0],
      ['rate', 2],
    ],
  );
});

test('a retired care type is paid if it was claimed, and cannot be brought in', () => {
  const tariff = tariffOf([careType('OLD', { active: false }), careType('NEW')]);
  assert.equal(outcome([line('OLD', 1000)], {}, { tariff }), 800);
  assert.equal(
    outcome([line('NEW', 1000)], { lineItems: [line('OLD', 1000)] }, { tariff }),
    'lineItems.0.careTypeCode unknown_care_type',
  );
});

test('whatever an operator asks, an accepted approval pays something, within the claim, the tariff and the limit', () => {
  const anyLine = fc.record({
    careTypeCode: fc.constant('OPT'),
    quantity: fc.nat(3),
    claimedCents: fc.nat(20_000),
    refundedCents: fc.option(fc.integer({ min: -100, max: 12_000 }), { freq: 2 }),
  });
  let accepted = 0;
  holdsFor(fc.array(anyLine, { maxLength: 3 }), fc.nat(18_000), (lineItems, usedCents) => {
    const { errors, estimate } = assess(
      [line('OPT', 30_000)],
      { lineItems, message: 'Why' },
      { history: [care('OPT', usedCents)] },
    );
    if (errors.length > 0) return;
    accepted += 1;
    assert.ok(estimate.payableCents > 0 && usedCents + estimate.payableCents <= 18_000);
    assert.ok(sumOf(estimate.lineItems, 'claimedCents') <= 30_000);
    for (const { refundedCents, claimedCents } of estimate.lineItems) {
      assert.ok(refundedCents >= 0 && refundedCents <= Math.round(claimedCents * 0.8));
    }
  });
  assert.ok(accepted > 40, `only ${accepted} were accepted`);
});
