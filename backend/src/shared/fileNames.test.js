import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tidyFileName } from './fileNames.js';

test('a name that a phone has percent-encoded is stored as it was written', () => {
  assert.equal(tidyFileName(encodeURIComponent('Fatura do João.pdf')), 'Fatura do João.pdf');
  assert.equal(tidyFileName('..%2F..%5Ca%0Ab.pdf'), '.._.._a b.pdf');
  assert.equal(tidyFileName('100%.pdf'), '100%.pdf');
  assert.equal(tidyFileName('IVA 6%23.pdf'), 'IVA 6%23.pdf');
});

test('a name comes back as it was written, from a browser and from a phone', async () => {
  async function asBrowserSends(name) {
    const form = new FormData();
    form.append('file', new Blob([]), name);
    return /filename="(.*)"/.exec(await new Response(form).text())[1];
  }
  for (const name of ['Fatura "março".pdf', '"a".pdf', '"100%".pdf', "d'Ávila (2).pdf", 'João%20Sá.pdf']) {
    assert.equal(tidyFileName(await asBrowserSends(name)), name);
    assert.equal(tidyFileName(encodeURIComponent(name)), name);
  }
});
