import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkAgainstEarlier, invoiceKey } from './invoices.js';
import { holdsFor } from './testing/properties.js';
import { line } from './testing/sampleTariff.js';

const REQUEST = {
  id: 'new',
  beneficiaryId: 'ines',
  careDate: '2027-01-04',
  providerTaxId: '500000000',
  invoiceNumber: 'FT 2026/15',
  amountClaimedCents: 3000,
};

const earlier = (fields) => ({
  ...REQUEST,
  id: 'old',
  state: 'paid',
  lineItems: [line('A', 3000)],
  ...fields,
});

test('an earlier request blocks a new one, is pointed out, or has no bearing', () => {
  const bearing = (fields, own) => {
    const { duplicate, similar } = checkAgainstEarlier({ ...REQUEST, invoiceNumber: 'ft2026/15 ', ...own }, [
      earlier(fields),
    ]);
    return (duplicate && 'duplicate') ?? (similar.length > 0 ? 'similar' : null);
  };
  assert.equal(bearing({ amountClaimedCents: 1, state: 'rejected' }), 'duplicate');
  assert.equal(bearing({ beneficiaryId: 'joao', amountClaimedCents: 1 }), 'similar');
  assert.equal(bearing({ invoiceNumber: 'RG 2026/9' }), 'similar');
  assert.equal(bearing({ invoiceNumber: 'RG 2026/9', careDate: '2027-01-03' }), null);
  assert.equal(bearing({ providerTaxId: '123456789' }), null);
  assert.equal(bearing({ id: 'new' }), null);
  assert.equal(bearing({ resendable: true }), null);
  assert.equal(bearing({ resendable: true, invoiceNumber: 'FT 2026/51' }, { replacesId: 'old' }), null);
});

test('what the household has claimed of an invoice leaves out rejections and other invoices', () => {
  const sent = [
    {},
    { state: 'submitted', lineItems: [line('A', 100), line('B', 20)] },
    { state: 'rejected' },
    { invoiceNumber: '9' },
  ];
  assert.equal(checkAgainstEarlier(REQUEST, sent.map(earlier)).claimedCents, 3120);
});

test('letter case and white space never make a new invoice', () => {
  holdsFor(
    fc.string(),
    fc.constantFrom(' ', '\t', '\u00a0', '\u200b'),
    (number, space) => invoiceKey([...number.toLowerCase()].join(space)) === invoiceKey(number),
  );
});
