import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPlainAmount } from '@beneficiary/rules';
import fc from 'fast-check';
import { Fault, fault } from '../faults.js';
import { KINDS } from '../kinds/index.js';
import * as cells from './cells.js';
import { date, instant } from './dateCells.js';

const SEEDED = { seed: 1, numRuns: 300 };

const CASES = [
  [cells.percentage, 8000, ['80', '80%', '80 %', '80,00%', '80.0']],
  [cells.percentage, 80, ['0.8%', '0,8 %']],
  [cells.percentage, 0, ['0', '0%', '0.00']],
  [cells.percentage, 'rate_ambiguous', ['0.8', '0,8', '.75', '0.725', '1', '1.00']],
  [cells.percentage, 'rate_invalid', ['101', '-5', '80 €', 'most', '72.555', '%']],
  [cells.euros, 123_456, ['1234.56', '1.234,56', '1 234,56 €', '€1,234.56']],
  [cells.euros, 'amount_ambiguous', ['1.234', '1,234']],
  [cells.euros, 'amount_too_high', ['20000000.01']],
  [cells.quantityLimit, 24, ['24', '24.0', '24,00', '024']],
  [cells.quantityLimit, 'quantity_invalid', ['1.000', '2.5', '-1', '1e3']],
  [cells.beneficiaryNumber, '000000101', ['000000101', '101', '101.0', '000 000 101']],
  [cells.beneficiaryNumber, 'beneficiary_number_invalid', ['1234567890', '1.23E+08', 'A1']],
  [cells.householdNumber, '12', ['12', '0012']],
  [cells.mobile, '910000001', ['910000001.0', '910,000,001', '+351 910 000 001']],
  [cells.phone, '239000001', ['239000001', '239000001.0']],
  [cells.taxId, '599990015', ['PT 599 990 015', '599.990.015', '599990015.0']],
  [cells.degrees(180), -8.4266, ['-8.4266', '-8,4266', '−8.4266°']],
  [cells.degrees(90), 'coordinate_invalid', ['402.089', '40 N', '1e1']],
  [cells.evidenceKinds, '{prescription,report}', ['Both', 'report; prescription', 'prescription and report']],
  [cells.evidenceKinds, 'choice_invalid', ['prescripton', 'yes', 'constructor', 'prescription or report']],
  [cells.yesOrNo, false, ['No', 'FALSE', 'Não', '0']],
  [cells.line, 'invalid_characters', ['red \u001b[31m']],
  [date, '2027-03-04', ['2027/3/4', '20270304', '4 Mar 2027']],
  [date, '4/3/2027', ['4/3/2027', '04-03-2027', '04.03.2027', '04/03/2027 00:00']],
  [date, '2027-03-04', ['March 4, 2027', '4 de março de 2027', '2027-03-04T00:00:00Z']],
  [date, 'date_ambiguous', ['04/03/27', '4-Mar-27']],
  [date, '3/14/2027', ['03/14/2027']],
  [date, 'date_serial', ['46450', '46450,5']],
  [date, 'date_has_zone', ['2027-06-03T23:00:00Z']],
  [date, 'date_invalid', ['30/02/2027', '2027-03', 'soon']],
  [instant, '2027-01-02 09:00:00 Z', ['2027-01-02T09:00:00Z', '2027-01-02T09:00:00.000Z']],
  [instant, '2/1/2027 9:05:00', ['2/1/2027 9:05', '2/1/2027,  9:05']],
  [instant, 'date_invalid', ['2027-01-02 25:00', '2027-01-02 13:00 pm']],
];

for (const [read, expected, texts] of CASES) {
  test(`${texts.join(' · ').replaceAll('\u001b', 'ESC')} → ${expected}`, () => {
    for (const text of texts) {
      const value = read(text);
      assert.equal(value instanceof Fault ? value.code : value, expected, text);
    }
  });
}

test('any percentage with its sign is exact', () => {
  const written = (points, language) =>
    assert.equal(cells.percentage(`${formatPlainAmount(points, language)}%`), points);
  fc.assert(fc.property(fc.nat(10_000), fc.constantFrom('en', 'pt'), written), SEEDED);
});

test('any text in any column gives a value, or a fault that has a message', () => {
  const columns = Object.values(KINDS).flatMap((kind) => kind.columns);
  const texts = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.stringMatching(/^[\d/.,:% -]{1,12}$/),
  );
  const readEverywhere = (text) => {
    for (const value of columns.map(({ read }) => read(text, {}))) {
      if (value instanceof Fault) assert.ok(fault(value.code, 1).message);
      else assert.ok(value !== undefined && !Number.isNaN(value));
    }
  };
  fc.assert(fc.property(texts, readEverywhere), SEEDED);
});
