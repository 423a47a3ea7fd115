import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstToRunOut, limitStatus, remaining } from './limits.js';

test('what remains is never below 0, and null with no limit', () => {
  assert.deepEqual(
    [remaining(10, 3), remaining(10, 12), remaining(0, 0), remaining(null, 3)],
    [7, 0, 0, null],
  );
});

test('a limit is nearly used above 85%', () => {
  assert.deepEqual(
    [0, 85, 86, 100, 101].map((used) => limitStatus(100, used)),
    ['available', 'available', 'nearly_used', 'used_up', 'used_up'],
  );
  assert.equal(limitStatus(null, 5), 'no_limit');
  assert.equal(limitStatus(0, 0), 'not_covered');
});

test('the limit further along runs out first', () => {
  const first = (limitQty, usedQty, limitCents, usedCents) =>
    firstToRunOut({ limitQty, usedQty, limitCents, usedCents });
  assert.equal(first(10, 5, 1000, 100), 'quantity');
  assert.equal(first(10, 1, 1000, 500), 'money');
  assert.equal(first(10, 0, null, 0), 'quantity');
  assert.equal(first(null, 0, 1000, 0), 'money');
  assert.equal(first(0, 0, 1000, 0), 'quantity');
  assert.equal(first(10, 3, 1000, 300), null);
  assert.equal(first(null, 3, null, 300), null);
});
