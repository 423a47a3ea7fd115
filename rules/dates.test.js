import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths, dateAt, dateParts, daysBetween, isDate, makeDate, yearOf } from './dates.js';
import { anyDate, holdsFor } from './testing/properties.js';

test('only real days, written in full, are dates', () => {
  for (const date of ['2028-02-29', '2000-02-29', '2027-12-31']) assert.equal(isDate(date), true, date);
  const others = [
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '2027-01-00',
    '2027-1-6',
    '06/01/2027',
    '2027-01-06T00:00:00Z',
    '',
    null,
    20270106,
  ];
  for (const other of others) assert.equal(isDate(other), false, String(other));
});

test('23:30 in the Azores is still that day there, and the next in Lisbon', () => {
  const instant = Date.UTC(2027, 0, 7, 0, 30);
  assert.equal(dateAt(instant, -60), '2027-01-06');
  assert.equal(dateAt(instant, 0), '2027-01-07');
  assert.equal(dateAt(Date.UTC(2027, 5, 30, 23, 30), 60), '2027-07-01');
});

test('a date comes apart and together again', () => {
  assert.equal(yearOf('2026-12-31'), 2026);
  holdsFor(anyDate, (date) => makeDate(...dateParts(date)) === date);
});

test('days added are the days between, and dates sort as text', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  holdsFor(anyDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
    const reached = addDays(date, days);
    return isDate(reached) && daysBetween(date, reached) === days && reached > date === days > 0;
  });
});

test("months added keep the day, or stop at the month's end", () => {
  assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
  assert.equal(addMonths('2027-01-15', -13), '2025-12-15');
  holdsFor(anyDate, fc.integer({ min: -40, max: 40 }), (date, months) => {
    const [year, month, day] = dateParts(date);
    const reached = addMonths(date, months);
    const [reachedYear, reachedMonth, reachedDay] = dateParts(reached);
    assert.equal((reachedYear - year) * 12 + reachedMonth - month, months);
    assert.ok(isDate(reached) && (reachedDay === day || addDays(reached, 1).endsWith('-01')));
  });
});
