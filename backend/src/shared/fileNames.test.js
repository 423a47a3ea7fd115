import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tidyFileName } from './fileNames.js';

test('a name that a phone has percent-encoded is stored as it was written', () => {
  assert.equal(tidyFileName(encodeURIComponent('Fatura do João.pdf')), 'Fatura do João.pdf');
  assert.equal(tidyFileName('..%2F..%5Ca%0Ab.pdf'), '.._.._a b.pdf');
  assert.equal(tidyFileName('100%.pdf'), '100%.pdf');
  assert.equal(tidyFileName('IVA 6%23.pdf'), 'IVA 6%23.pdf');
});
