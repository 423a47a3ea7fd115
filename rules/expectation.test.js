import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectationFor, waitsOf } from './expectation.js';

const DAY = 1440;
const dateAt = (ms) => new Date(ms).toISOString().slice(0, 10);

test('the usual wait is that of four in five, and there is none with too little history', () => {
  const downFrom = (length) => Array.from({ length }, (_, index) => length - index);
  assert.deepEqual(
    waitsOf([
      { kind: 'decision', minutes: downFrom(20) },
      { kind: 'payment', minutes: downFrom(19) },
    ]),
    { decision: 16 },
  );
});

test('a decision is counted from the sending, and a payment from the approval', () => {
  const waits = { decision: 5 * DAY, decision_after_asking: 20 * DAY, payment: 2 * DAY };
  const after = (states, known = waits) => {
    const timeline = states.map((state, index) => ({ state, at: `2027-03-0${index + 1}T10:00:00.000Z` }));
    return expectationFor({ state: states.at(-1), timeline }, known, dateAt);
  };
  assert.deepEqual(after(['submitted', 'under_review']), { outcome: 'decided', by: '2027-03-06' });
  assert.deepEqual(after(['submitted', 'awaiting_documents', 'under_review']), {
    outcome: 'decided',
    by: '2027-03-21',
  });
  assert.deepEqual(after(['submitted', 'approved', 'approved']), { outcome: 'paid', by: '2027-03-04' });
  assert.deepEqual(
    [after(['submitted', 'rejected']), after(['paid']), after(['submitted'], {})],
    [null, null, null],
  );
});
