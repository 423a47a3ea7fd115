import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayShownFor, requiredEvidence } from './tariff.js';
import { TODAY, careType, categoryLimit, line, tariffOf } from './testing/sampleTariff.js';

const tariff = tariffOf(
  [
    careType('A', { from: '2027-06-01', active: false }),
    careType('A'),
    careType('A', { from: '2027-02-01', requires: ['report'] }),
    careType('B', { from: '2027-01-01', category: 'New', requires: ['report', 'prescription'] }),
  ],
  [categoryLimit('Any', { year: 2028, limitQty: 2 }), categoryLimit('Any', { year: 2026, limitQty: 5 })],
);

test('a row holds from its date until a later one takes over', () => {
  const offered = (date) =>
    tariff
      .careTypesOn(date)
      .map(({ code }) => code)
      .sort()
      .join();
  assert.deepEqual(['2026-12-31', '2027-05-31', '2027-06-01'].map(offered), ['A', 'A,B', 'B']);
  assert.deepEqual(tariff.categoriesOn('2027-06-01'), ['New']);
  assert.equal(tariff.careTypeOn('B', '2026-12-31'), undefined);
});

test('care types are listed in the order given, whatever their dates', () => {
  const listed = tariffOf([careType('A'), careType('B', { from: '2027-01-01' }), careType('C')], []);
  const codes = (careTypes) => careTypes.map(({ code }) => code).join();
  assert.equal(codes(listed.careTypesOn('2027-06-01')), 'A,B,C');
  assert.equal(codes(listed.careTypesIn('Any', '2026-12-31')), 'A,C');
  assert.deepEqual(listed.careTypesIn('None', '2027-06-01'), []);
});

test('a category takes its latest limit at or before the year, and has none without one', () => {
  assert.deepEqual(
    [2025, 2026, 2027, 2028].map((year) => tariff.limitsIn('Any', year).limitQty),
    [null, 5, 5, 2],
  );
});

test('a request needs each document that any of its lines requires on the care date', () => {
  const needed = (careDate, ...codes) =>
    requiredEvidence({ careDate, lineItems: codes.map((code) => line(code, 100)) }, tariff);
  assert.deepEqual(
    [needed('2027-01-31', 'A'), needed(TODAY, 'A'), needed(TODAY, 'A', 'B')],
    [[], ['report'], ['prescription', 'report']],
  );
});

test('a year is shown as on its day nearest to today', () => {
  assert.deepEqual(
    [2026, 2027, 2028].map((year) => dayShownFor(year, TODAY)),
    ['2026-12-31', TODAY, '2028-01-01'],
  );
});
