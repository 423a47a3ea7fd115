import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCardExpired, isSavedCardUsable } from './cards.js';

const HOUR_MS = 3_600_000;

test('a saved card opens for under 30 × 24 hours', () => {
  const usableAfter = (hours) => isSavedCardUsable(5000, 5000 + hours * HOUR_MS);
  assert.deepEqual([25, 29 * 24, 30 * 24, 31 * 24].map(usableAfter), [true, true, false, false]);
});

test('a card is valid on its last day', () => {
  assert.equal(isCardExpired('2027-01-06', '2027-01-06'), false);
  assert.equal(isCardExpired('2027-01-06', '2027-01-07'), true);
});
