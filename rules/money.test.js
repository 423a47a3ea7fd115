import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  applyRate,
  divideHalfUp,
  formatEuros,
  formatPlainAmount,
  formatRate,
  fromBasisPoints,
  parseAmount,
  toBasisPoints,
} from './money.js';
import { anyCents, anyRate, anyText, holdsFor } from './testing/properties.js';

test('amounts are read as people type them', () => {
  const typedByCents = {
    123456: [
      '1.234,56',
      '1,234.56',
      '1 234,56 €',
      '1\u00a0234,56\u00a0€',
      '1\u202f234,56',
      '€1234.56',
      ' EUR 1234,56 ',
    ],
    1285: ['12,85', '12.85', '012,85', '12,85 euros'],
    1250: ['12,5', '\u202a12,50\u202c'],
    1200: ['12', '12,', '12.'],
    50: [',5', '0.50'],
    123400: ['1 234'],
    123456700: ['1.234.567'],
  };
  for (const [cents, texts] of Object.entries(typedByCents)) {
    for (const text of texts) assert.deepEqual(parseAmount(text), { cents: Number(cents) }, text);
  }
});

test('what is no clear amount is refused with its cause', () => {
  const typedByError = {
    required: ['', '  ', '€', null, undefined],
    amount_not_positive: ['-5', '− 5'],
    amount_ambiguous: ['12,345', '1.234'],
    amount_invalid: ['1e3', 'ten', ',', '12 50', '1,2,3', '1.23,45', '1,2345', '1.234,567', '0x10', '12€50'],
    amount_too_high: ['9'.repeat(30)],
  };
  for (const [error, texts] of Object.entries(typedByError)) {
    for (const text of texts) assert.deepEqual(parseAmount(text), { error }, String(text));
  }
});

test('any text gives whole cents or an error', () => {
  const nearAmount = fc.string({ unit: fc.constantFrom(...'0123456789.,. €-') });
  holdsFor(fc.oneof(anyText, nearAmount), (text) => {
    const { cents, error } = parseAmount(text);
    return error ? cents === undefined : Number.isSafeInteger(cents) && cents >= 0;
  });
});

test('every amount shown reads back as itself', () => {
  const formats = fc.constantFrom(formatEuros, formatPlainAmount);
  holdsFor(fc.nat(), fc.constantFrom('en', 'pt'), formats, (cents, language, format) => {
    assert.deepEqual(parseAmount(format(cents, language)), { cents });
  });
});

test('amounts and rates are shown in the way of the language', () => {
  assert.equal(formatEuros(123450, 'en'), '€1,234.50');
  assert.equal(formatEuros(123450, 'pt'), '1\u00a0234,50\u00a0€');
  assert.equal(formatEuros(5, 'en'), '€0.05');
  assert.deepEqual(
    [0, 0.8, 0.725, 0.3333, 1].map((rate) => formatRate(rate, 'pt')),
    ['0%', '80%', '72,5%', '33,33%', '100%'],
  );
});

test('a rate rounds half-up, where a float would fall short', () => {
  assert.equal(applyRate(1285, 0.7), 900);
  assert.equal(applyRate(45, 0.7), 32);
  holdsFor(anyCents, anyRate, (cents, rate) => {
    const excess = applyRate(cents, rate) * 10_000 - cents * toBasisPoints(rate);
    return excess > -5000 && excess <= 5000;
  });
});

test('division rounds half-up', () => {
  assert.deepEqual(
    [4, 5, 6].map((dividend) => divideHalfUp(dividend, 4)),
    [1, 1, 2],
  );
});

test('basis points survive the fraction that the API carries', () => {
  for (let points = 0; points <= 10_000; points += 1)
    assert.equal(toBasisPoints(fromBasisPoints(points)), points);
});
