import assert from 'node:assert/strict';
import { test } from 'node:test';
import { approachingDeadline, earliestCareDate, lastDayToSend, lastYearOpenUntil } from './claimWindow.js';
import { addDays } from './dates.js';
import { checkCareDate } from './refundRequest.js';
import { anyDate, holdsFor } from './testing/properties.js';

test("six calendar months back are clamped to the month's end", () => {
  assert.equal(earliestCareDate('2027-08-31'), '2027-02-28');
  assert.equal(earliestCareDate('2028-08-31'), '2028-02-29');
  assert.equal(earliestCareDate('2027-01-06'), '2026-07-06');
});

test('the last day to send is accepted, and the day after is not', () => {
  assert.equal(lastDayToSend('2027-02-28'), '2027-08-31');
  assert.equal(lastDayToSend('2026-08-31'), '2027-02-28');
  holdsFor(anyDate, (careDate) => {
    const lastDay = lastDayToSend(careDate);
    assert.equal(checkCareDate(careDate, lastDay), null);
    assert.equal(checkCareDate(careDate, addDays(lastDay, 1)), 'care_date_too_old');
  });
});

test('the deadline is shown from 14 days before until it passes', () => {
  const shownOn = (today) => approachingDeadline('2026-07-20', today);
  assert.deepEqual(['2027-01-05', '2027-01-06', '2027-01-20', '2027-01-21'].map(shownOn), [
    null,
    '2027-01-20',
    '2027-01-20',
    null,
  ]);
});

test("last year's care can be sent until the end of June", () => {
  assert.equal(lastYearOpenUntil('2027-01-01'), '2027-06-30');
  assert.equal(lastYearOpenUntil('2027-06-30'), '2027-06-30');
  assert.equal(lastYearOpenUntil('2027-07-01'), null);
});
