import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseClaimedAmount, parseQuantity } from './lineItems.js';
import {
  checkCareDate,
  checkInvoiceNumber,
  checkProviderTaxId,
  isSameRequest,
  payeeOf,
  tidyRefundRequest,
  validateRefundRequest,
} from './refundRequest.js';
import { SAMPLE_TARIFF, line } from './testing/sampleTariff.js';

const REQUEST = {
  id: 'new',
  beneficiaryId: 'ines',
  careTypeCode: 'LAB',
  careDate: '2027-01-04',
  providerTaxId: '500000000',
  invoiceNumber: 'FT 2026/15',
  amountClaimedCents: 3000,
};
const INES = { id: 'ines', taxId: '123456789', birthDate: '2026-12-01', cardValidUntil: '2027-01-05' };
const CONTEXT = { today: '2027-01-06', members: [INES], tariff: SAMPLE_TARIFF };

const faults = (fields) =>
  validateRefundRequest({ ...REQUEST, ...fields }, CONTEXT).map(({ field, code }) => `${field} ${code}`);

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
  assert.equal(checkProviderTaxId('999999990', []), 'tax_id_is_buyers');
  assert.equal(checkProviderTaxId('PT 123 456 789', [INES]), 'tax_id_is_buyers');
  assert.equal(checkProviderTaxId('123456789', []), null);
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
  assert.deepEqual(faults({ beneficiaryId: 'rui', careTypeCode: 'NONE', amountClaimedCents: 12.5 }), [
    'beneficiaryId unknown_member',
    'careTypeCode unknown_care_type',
    'amountClaimedCents amount_invalid',
  ]);
});

test('a request is stored tidy', () => {
  assert.deepEqual(
    tidyRefundRequest({ ...REQUEST, providerTaxId: 'pt 500.000.000', invoiceNumber: ' FT  2026/15 ' }),
    { ...REQUEST, lineItems: [line('LAB', 3000)] },
  );
});

test("care lies between the member's birth and the end of their card, both days included", () => {
  assert.deepEqual(
    ['2026-11-30', '2026-12-01', '2027-01-05', '2027-01-06'].map((careDate) => faults({ careDate })),
    [['careDate care_before_birth'], [], [], ['careDate care_after_card']],
  );
});

test("a request has 1 to 20 lines, which agree with the spec's two fields", () => {
  const lines = (...lineItems) => faults({ lineItems });
  assert.deepEqual(lines(...Array(20).fill(line('LAB', 150))), []);
  assert.deepEqual(lines(...Array(21).fill(line('LAB', 150))), ['lineItems too_many_lines']);
  assert.deepEqual(lines(), ['lineItems required']);
  assert.deepEqual(lines(line('PHY', 2999)), [
    'careTypeCode lines_disagree',
    'amountClaimedCents lines_disagree',
  ]);
  assert.deepEqual(lines(line('LAB', 3000, 1001), line('NONE', 0)), [
    'lineItems.0.quantity quantity_invalid',
    'lineItems.1.careTypeCode unknown_care_type',
    'lineItems.1.claimedCents amount_not_positive',
  ]);
});

test('a quantity is a whole number from 1 to 1,000', () => {
  assert.deepEqual([' 10 ', '1000'].map(parseQuantity), [{ quantity: 10 }, { quantity: 1000 }]);
  for (const typed of ['0', '1001', '1.5', '1e2', '-1'])
    assert.equal(parseQuantity(typed).error, 'quantity_invalid');
});

test('a repeat is compared with what the holder claimed, even after the scheme has restated it', () => {
  const restated = {
    ...REQUEST,
    careTypeCode: 'PHY',
    lineItems: [line('PHY', 2000, 2)],
    claimedLineItems: [line('LAB', 3000)],
  };
  assert.equal(isSameRequest(REQUEST, restated), true);
  assert.equal(isSameRequest({ ...REQUEST, lineItems: [line('LAB', 3000, 2)] }, restated), false);
});

test("a refund goes to the member's account, else the holder's; one that both have is the holder's", () => {
  const payee = (own, holders) => payeeOf({ id: 'member', iban: own }, { id: 'holder', iban: holders })?.id;
  assert.deepEqual(
    [payee('A', 'B'), payee('A', null), payee(null, 'B'), payee('B', 'B'), payee(null, null)],
    ['member', 'member', 'holder', 'holder', undefined],
  );
});
