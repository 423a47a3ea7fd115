import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_RADII_KM, nextRadiusKm } from './providerSearch.js';

test('each radius suggests the next, until the widest', () => {
  assert.deepEqual(SEARCH_RADII_KM.map(nextRadiusKm), [5, 10, 25, null]);
});
