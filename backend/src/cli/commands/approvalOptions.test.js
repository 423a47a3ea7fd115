import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatEuros } from '@beneficiary/rules';
import fc from 'fast-check';
import { parseLine } from './approvalOptions.js';

test('a line reads the same however it is spaced, and in either way of writing euros', () => {
  const cents = fc.integer({ min: 0, max: 1_000_000 });
  const parts = [fc.integer({ min: 1, max: 1000 }), cents, fc.option(cents, { nil: undefined })];
  const forms = [fc.constantFrom(' x ', 'x ', '  ×\t', ' X '), fc.constantFrom('en', 'pt')];
  fc.assert(
    fc.property(...parts, ...forms, (quantity, claimedCents, refundedCents, times, language) => {
      const refund = refundedCents === undefined ? '' : ` refund ${formatEuros(refundedCents, language)}`;
      const typed = ` ${quantity}${times}DEN-SC ${formatEuros(claimedCents, language)}${refund} `;
      assert.deepEqual(parseLine(typed), { careTypeCode: 'DEN-SC', quantity, claimedCents, refundedCents });
    }),
    { seed: 1 },
  );
});

test('a line that could be misread is refused', () => {
  for (const typed of [
    'DEN-SC 60',
    '3 XRAY 60',
    '3 x DEN-SC',
    '0 x PHY 5',
    '3 x PHY 60.00 30.00',
    '3 x PHY 1.234',
    '3 x PHY 60 refund',
  ]) {
    assert.throws(() => parseLine(typed), { code: 'commander.invalidArgument' }, typed);
  }
});
