import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookalikeOf } from './lookalikes.js';

const KNOWN = [
  'Optical',
  'Dental',
  'Thermal spa',
  'Therapies',
  'Group A',
  'Level 10',
  'Neurology',
  'Cardiology',
];

test('a slip of the finger looks like the name', () => {
  for (const name of ['Optical.', 'Opitcal', 'Optcal', 'Opticall', 'Optics'])
    assert.equal(lookalikeOf(name, KNOWN), 'Optical', name);
  assert.equal(lookalikeOf('Therapy', KNOWN), 'Therapies');
  assert.equal(lookalikeOf('Thermalspa', KNOWN), 'Thermal spa');
});

test('another name does not', () => {
  for (const name of ['Mental', 'Dental implants', 'Group B', 'Level 11', 'Nephrology', 'Radiology']) {
    assert.equal(lookalikeOf(name, KNOWN), undefined, name);
  }
});
