import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../testing/properties.js';
import { checkTaxId, taxIdCheckDigit } from './taxId.js';

test('a tax number has nine digits, a right check digit and no leading 0', () => {
  for (const text of [
    '123456789',
    '500000000',
    'PT 123 456 789',
    'pt123.456.789',
    'NIF: PT 123\u2011456\u2011789\ufe0f',
  ])
    assert.equal(checkTaxId(text), null, text);
  for (const text of ['123456780', '000000000']) assert.equal(checkTaxId(text), 'tax_id_invalid', text);
  for (const text of ['12345678', '1234567890', '12345678X'])
    assert.equal(checkTaxId(text), 'tax_id_length', text);
  assert.equal(checkTaxId(undefined), 'required');
});

test('exactly one last digit is right', () => {
  holdsFor(fc.integer({ min: 10_000_000, max: 99_999_999 }).map(String), (start) => {
    const accepted = [...'0123456789'].filter((digit) => checkTaxId(start + digit) === null);
    assert.deepEqual(accepted, [String(taxIdCheckDigit(start))]);
  });
});
