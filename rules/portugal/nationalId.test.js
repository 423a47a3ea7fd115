import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tidyNationalId } from './nationalId.js';

test('a national id is the same with or without its leading zeros', () => {
  for (const typed of ['04567890', '4567890', '004567890', ' 4 567 890']) {
    assert.equal(tidyNationalId(typed), '04567890');
  }
});

test('an empty or unreadable national id is nobody', () => {
  for (const typed of ['', null, undefined, '00000000', '12345678 9 ZZ4', '9E+07']) {
    assert.equal(tidyNationalId(typed), null);
  }
});
