import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatPhone,
  isMobile,
  isPostcode,
  postcodeArea,
  tidyMobile,
  tidyPostcode,
} from './contactFormats.js';

test("a mobile number loses its spacing and the country's prefix", () => {
  for (const text of [
    '910 000 001',
    '+351 910000001',
    '(+351) 910-000-001',
    '00351910000001',
    '351910000001',
  ])
    assert.equal(tidyMobile(text), '910000001', text);
  assert.equal(tidyMobile('351000001'), '351000001');
  assert.deepEqual(['910000001', '9100000012', '+34910000001'].map(isMobile), [true, false, false]);
});

test('a postcode gets its hyphen', () => {
  for (const text of ['3000001', '3000 001', '3000 – 001'])
    assert.equal(tidyPostcode(text), '3000-001', text);
  assert.deepEqual(['3000-001', '3000'].map(isPostcode), [true, false]);
});

test("a postcode's area is its first four digits", () => {
  assert.deepEqual([' 3000 ', '3000-001', '3000001', '300', 'Coimbra'].map(postcodeArea), [
    '3000',
    '3000',
    '3000',
    null,
    null,
  ]);
});

test('a national number is read in groups of three, and any other as it was written', () => {
  assert.deepEqual(['239000001', '+351 239000001', '1400'].map(formatPhone), [
    '239 000 001',
    '+351 239000001',
    '1400',
  ]);
});
