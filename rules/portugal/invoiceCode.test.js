import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyText, holdsFor } from '../testing/properties.js';
import { isOneInvoice, mainInvoice, parseInvoiceCode, unusableReason } from './invoiceCode.js';

// An example from the tax authority's specification.
const CODE =
  'A:123456789*B:999999990*C:PT*D:FS*E:N*F:20190812*G:FS CDVF/12345*H:CDF7T5HD-12345*I1:PT*I7:0.65*I8:0.15*N:0.15*O:0.80*Q:YhGV*R:9999*S:NU;0.80';
const INVOICE = {
  providerTaxId: '123456789',
  buyerTaxId: null,
  date: '2019-08-12',
  invoiceNumber: 'FS CDVF/12345',
  totalCents: 80,
  documentType: 'FS',
  usable: true,
};

const otherFields = (code) => CODE.split('*').filter((field) => !field.startsWith(`${code}:`));
const readWith = (code, value) => parseInvoiceCode([...otherFields(code), `${code}:${value}`].join('*'));

test('an invoice is read, whatever the order, spacing and unknown fields', () => {
  assert.deepEqual(parseInvoiceCode(CODE), INVOICE);
  holdsFor(fc.shuffledSubarray(CODE.split('*'), { minLength: 16 }), (fields) => {
    assert.deepEqual(parseInvoiceCode([...fields, 'Z9:a:b', 'stray'].join(' * ')), INVOICE);
  });
});

test('a buyer may be foreign, and a number may hold a colon', () => {
  assert.equal(readWith('B', 'ESX1234567').buyerTaxId, 'ESX1234567');
  assert.equal(readWith('G', 'FT A:1/2').invoiceNumber, 'FT A:1/2');
});

test("the issuer's tax number comes out tidy", () => {
  assert.equal(readWith('A', 'PT123456789').providerTaxId, '123456789');
});

test('a code that lacks A, F, G or O, or garbles one, is no invoice', () => {
  for (const code of 'AFGO') assert.equal(parseInvoiceCode(otherFields(code).join('*')), null, code);
  for (const [code, value] of [
    ['A', '123456780'],
    ['F', '20190231'],
    ['G', ''],
    ['O', '1.234'],
    ['O', 'free'],
  ])
    assert.equal(readWith(code, value), null, value);
  holdsFor(anyText, (text) => parseInvoiceCode(text) === null);
});

test('only invoices and receipts that stand are usable', () => {
  const reasonFor = (type) => unusableReason(readWith('D', type));
  assert.deepEqual(['FT', 'FS', 'FR', 'RC', 'RG'].map(reasonFor), Array(5).fill(null));
  assert.deepEqual(['NC', 'PF', 'OR', 'GT', '', 'constructor'].map(reasonFor), [
    'credit_note',
    'quote',
    'quote',
    'not_an_invoice',
    'not_an_invoice',
    'not_an_invoice',
  ]);
  assert.equal(unusableReason(readWith('E', 'A')), 'annulled');
});

const RECEIPT = { ...INVOICE, documentType: 'RG', invoiceNumber: 'RG A/7', date: '2019-08-20' };
const NEXT_WEEK = { ...INVOICE, invoiceNumber: 'FS CDVF/12399', date: '2019-08-19' };

test('an invoice is one with its copy and with its receipt, and with nothing else', () => {
  for (const [other, expected] of [
    [{ ...INVOICE }, true],
    [RECEIPT, true],
    [NEXT_WEEK, false],
    [{ ...INVOICE, usable: false }, false],
    [{ ...RECEIPT, totalCents: 40 }, false],
    [{ ...RECEIPT, buyerTaxId: '123456789' }, false],
    [{ ...RECEIPT, providerTaxId: '599990015' }, false],
    [{ ...NEXT_WEEK, documentType: 'NC', usable: false }, false],
  ]) {
    assert.equal(isOneInvoice(INVOICE, other), expected, JSON.stringify(other));
    assert.equal(isOneInvoice(other, INVOICE), expected, JSON.stringify(other));
  }
  assert.equal(isOneInvoice(RECEIPT, { ...RECEIPT, invoiceNumber: 'RG A/8' }), false);
});

test('the one to claim is the invoice before its receipt, and none among different invoices', () => {
  assert.equal(mainInvoice([]), null);
  assert.equal(mainInvoice([RECEIPT]), RECEIPT);
  holdsFor(fc.shuffledSubarray([INVOICE, INVOICE, RECEIPT], { minLength: 2 }), (documents) => {
    assert.equal(mainInvoice(documents), INVOICE);
    assert.equal(mainInvoice([...documents, NEXT_WEEK]), null);
  });
});
