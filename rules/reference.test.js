import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { referenceOf, serialOfReference } from './reference.js';
import { holdsFor } from './testing/properties.js';

const anySerial = fc.integer({ min: 1, max: 999_999_999_999 });

test('a reference is read however it is typed, and other text is none', () => {
  assert.equal(referenceOf(1042), 'R1042-76');
  for (const typed of [' r1042-76 ', '104276', 'R 1.042\u201176'])
    assert.equal(serialOfReference(typed), 1042);
  for (const typed of ['', 'R', 'R1042', 'FT 1042-76', `R${'9'.repeat(30)}`])
    assert.equal(serialOfReference(typed), null);
  holdsFor(anySerial, (serial) => serialOfReference(referenceOf(serial)) === serial);
});

test('one wrong digit, or two neighbours swapped, names no request', () => {
  holdsFor(anySerial, fc.nat(), fc.integer({ min: 1, max: 9 }), (serial, place, slip) => {
    const digits = [...referenceOf(serial).replace(/\D/g, '')];
    const at = place % (digits.length - 1);
    assert.equal(serialOfReference(digits.with(at, (Number(digits[at]) + slip) % 10).join('')), null);
    const swapped = digits.with(at, digits[at + 1]).with(at + 1, digits[at]);
    if (digits[at] !== digits[at + 1]) assert.equal(serialOfReference(swapped.join('')), null);
  });
});
