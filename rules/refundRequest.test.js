import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  checkCareDate,
  checkInvoiceNumber,
  checkProviderTaxId,
  invoiceKey,
  invoiceRelation,
  parseClaimedAmount,
  payoutIban,
  tidyRefundRequest,
  validateRefundRequest,
} from './refundRequest.js';
import { holdsFor } from './testing/properties.js';

const REQUEST = {
  id: 'new',
  beneficiaryId: 'ines',
  careTypeCode: 'CON',
  careDate: '2027-01-04',
  providerTaxId: '500000000',
  invoiceNumber: 'FT 2026/15',
  amountClaimedCents: 3000,
};
const CONTEXT = { today: '2027-01-06', member: { taxId: '123456789' }, careType: {} };

test('care is dated from six months ago to today', () => {
  const onAugust31 = (careDate) => checkCareDate(careDate, '2027-08-31');
  assert.deepEqual(
    ['2027-02-27', '2027-02-28', '2027-08-31', '2027-09-01', '2027-06-31', ''].map(onAugust31),
    ['care_date_too_old', null, null, 'care_date_future', 'date_invalid', 'required'],
  );
  assert.equal(checkCareDate('2028-02-29', '2028-08-31'), null);
  assert.equal(checkCareDate('2028-02-28', '2028-08-31'), 'care_date_too_old');
});

test('a claim is above 0 and at most 10,000.00', () => {
  assert.deepEqual(parseClaimedAmount('10000'), { cents: 1_000_000 });
  assert.deepEqual(
    ['10000,01', '0', '-5', '1e3', '12,345'].map((text) => parseClaimedAmount(text).error),
    ['amount_too_high', 'amount_not_positive', 'amount_not_positive', 'amount_invalid', 'amount_ambiguous'],
  );
});

test("the buyer's tax number is not taken for the provider's", () => {
  assert.equal(checkProviderTaxId('999999990', null), 'tax_id_is_buyers');
  assert.equal(checkProviderTaxId('PT 123 456 789', '123456789'), 'tax_id_is_buyers');
  assert.equal(checkProviderTaxId('123456789', null), null);
});

test('an invoice number is plain text of up to 60 characters', () => {
  assert.deepEqual([' ', '\u200b', 'x'.repeat(60), 'x'.repeat(61), 'FT\u00001'].map(checkInvoiceNumber), [
    'required',
    'required',
    null,
    'too_long',
    'invalid_characters',
  ]);
});

test("every fault is listed, in the wizard's order", () => {
  assert.deepEqual(validateRefundRequest(REQUEST, CONTEXT), []);
  assert.deepEqual(
    validateRefundRequest({}, CONTEXT),
    Object.keys(REQUEST)
      .slice(1)
      .map((field) => ({ field, code: 'required' })),
  );
  assert.deepEqual(
    validateRefundRequest({ ...REQUEST, amountClaimedCents: 12.5 }, { today: CONTEXT.today }).map(
      ({ code }) => code,
    ),
    ['unknown_member', 'unknown_care_type', 'amount_invalid'],
  );
});

test('a request is stored tidy', () => {
  assert.deepEqual(
    tidyRefundRequest({ ...REQUEST, providerTaxId: 'pt 500.000.000', invoiceNumber: ' FT  2026/15 ' }),
    REQUEST,
  );
});

test("a refund goes to the member's IBAN, else the holder's", () => {
  assert.deepEqual(
    [payoutIban('own', 'holder'), payoutIban(null, 'holder'), payoutIban(null, undefined)],
    ['own', 'holder', null],
  );
});

test('an earlier request blocks a new one, is pointed out, or has no bearing', () => {
  const relation = (earlier) =>
    invoiceRelation({ ...REQUEST, invoiceNumber: 'ft2026/15 ' }, { ...REQUEST, id: 'old', ...earlier });
  assert.equal(relation({ amountClaimedCents: 1 }), 'duplicate');
  assert.equal(relation({ beneficiaryId: 'joao', amountClaimedCents: 1 }), 'similar');
  assert.equal(relation({ resendable: true }), 'similar');
  assert.equal(relation({ invoiceNumber: 'RG 2026/9' }), 'similar');
  assert.equal(relation({ invoiceNumber: 'RG 2026/9', careDate: '2027-01-03' }), null);
  assert.equal(relation({ providerTaxId: '123456789' }), null);
  assert.equal(relation({ id: 'new' }), null);
});

test('letter case and white space never make a new invoice', () => {
  holdsFor(
    fc.string(),
    fc.constantFrom(' ', '\t', '\u00a0', '\u200b'),
    (number, space) => invoiceKey([...number.toLowerCase()].join(space)) === invoiceKey(number),
  );
});
