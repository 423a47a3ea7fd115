import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  CONTACT_FIELDS,
  contactChanges,
  formatIban,
  tidyContactField,
  validateContactChanges,
} from './contactData.js';
import { anyText, holdsFor } from './testing/properties.js';

const TODAY = '2027-01-06';
const IBAN = 'PT50000201231234567890154';

const ADDRESS = { addressLine: 'Rua do Exemplo 1', postcode: '3000-002', town: 'Coimbra' };
const DOCUMENT = { idDocType: 'citizen_card', idDocNumber: '90000001', idDocExpiry: '2031-05-01' };
const ACCEPTED = { ...ADDRESS, ...DOCUMENT };

const faultsOf = (edited, accepted = ACCEPTED) =>
  validateContactChanges(contactChanges(accepted, edited), { accepted, today: TODAY }).map(
    ({ field, code }) => `${field} ${code}`,
  );
const errorOf = (field, text) => faultsOf({ [field]: text })[0]?.split(' ')[1];

test('values as people type them are stored clean', () => {
  const typed = {
    email: ' Ines@Example.ORG ',
    mobile: '+351 910 000 001',
    postcode: '3000 001',
    iban: 'pt50 0002 0123 1234 5678 9015 4',
    town: ' Vila  Real ',
    idDocNumber: 'x 003',
  };
  const changes = contactChanges({}, typed);
  assert.deepEqual(changes, {
    email: 'ines@example.org',
    mobile: '910000001',
    postcode: '3000-001',
    iban: IBAN,
    town: 'Vila Real',
    idDocNumber: 'X003',
  });
  assert.deepEqual(faultsOf(typed), []);
});

test('values as people paste them are stored clean', () => {
  const pasted = [
    ['mobile', '+351 912\u2011345\u2011678', '912345678'],
    ['mobile', 'tel:9\ufe0f12 345\u2212678\u200d', '912345678'],
    ['iban', 'IBAN PT50 0002 0123 1234 5678 9015 4', IBAN],
    ['iban', 'iban: PT50\u20130002\u20130123 1234 5678 9015 4', IBAN],
    ['postcode', '3000\u2011001', '3000-001'],
    ['email', 'mailto:Ana\u2011Rita@example.org\ufe0f', 'ana-rita@example.org'],
    ['idDocNumber', 'x\u2011003', 'X-003'],
  ];
  for (const [field, text, stored] of pasted) assert.equal(tidyContactField(field, text), stored, text);
});

test('an address or a document that changes is left whole, or removed whole', () => {
  assert.deepEqual(faultsOf({ postcode: '', town: ' ' }), [
    'postcode address_incomplete',
    'town address_incomplete',
  ]);
  assert.deepEqual(faultsOf({ addressLine: 'Rua Nova 2', town: 'Faro' }, {}), [
    'postcode address_incomplete',
  ]);
  assert.deepEqual(faultsOf({ idDocNumber: '' }), ['idDocNumber id_doc_incomplete']);
  assert.deepEqual(faultsOf({ addressLine: '', postcode: '', town: '' }), []);
  assert.deepEqual(faultsOf({ email: 'a@example.org' }, { town: 'Faro', idDocNumber: '1' }), []);
});

test("a new document cannot keep the old one's past expiry", () => {
  const expired = { ...DOCUMENT, idDocExpiry: '2020-01-01' };
  const passport = { idDocType: 'passport', idDocNumber: 'X003' };
  assert.deepEqual(faultsOf(passport, expired), ['idDocExpiry expiry_not_future']);
  assert.deepEqual(faultsOf({ ...passport, idDocExpiry: '2032-01-01' }, expired), []);
});

test('each fault has its code', () => {
  const faults = [
    ['iban', 'pt50 0002 0123 1234 5678 9015 5', 'iban_invalid'],
    ['iban', IBAN.slice(4), 'iban_invalid'],
    ['iban', 'PT23 1234', 'iban_invalid'],
    ...['ines', 'ines@example', 'a b@example.org', 'a@example..org', 'a@b.org,c@d.org'].map((text) => [
      'email',
      text,
      'email_invalid',
    ]),
    ['mobile', '91000000', 'mobile_invalid'],
    ['mobile', '000000000', 'mobile_invalid'],
    ['postcode', '3000', 'postcode_invalid'],
    ['postcode', '0123-456', 'postcode_invalid'],
    ['idDocType', 'licence', 'id_doc_type_invalid'],
    ['idDocExpiry', '2030-02-30', 'date_invalid'],
    ['idDocExpiry', TODAY, 'expiry_not_future'],
    ['town', 'x'.repeat(255), 'too_long'],
    ['town', 'Faro\u0000', 'invalid_characters'],
  ];
  for (const [field, text, code] of faults) assert.equal(errorOf(field, text), code, text);
  assert.equal(errorOf('idDocExpiry', '2027-01-07'), undefined);
});

test('any one wrong digit in an IBAN is caught', () => {
  holdsFor(fc.integer({ min: 2, max: 24 }), fc.integer({ min: 1, max: 9 }), (at, shift) => {
    const mistyped = IBAN.slice(0, at) + ((Number(IBAN[at]) + shift) % 10) + IBAN.slice(at + 1);
    return errorOf('iban', mistyped) === 'iban_invalid';
  });
});

test('an expired ID card does not block a new e-mail', () => {
  const accepted = { email: 'old@example.org', idDocExpiry: '2020-01-01', iban: IBAN, mobile: null };
  const changes = contactChanges(accepted, {
    ...accepted,
    email: 'new@example.org',
    iban: formatIban(IBAN),
    mobile: '',
  });
  assert.deepEqual(changes, { email: 'new@example.org' });
  assert.deepEqual(faultsOf(changes, accepted), []);
});

test('a field can be emptied', () => {
  assert.deepEqual(contactChanges({ town: 'Faro', iban: IBAN }, { town: ' ', iban: null }), {
    town: null,
    iban: null,
  });
});

test('what is stored is no change when sent again', () => {
  holdsFor(fc.constantFrom(...CONTACT_FIELDS), anyText, (field, text) => {
    const stored = { [field]: tidyContactField(field, text) };
    assert.deepEqual(contactChanges(stored, stored), {});
  });
});

test('an IBAN is shown in fours', () => assert.equal(formatIban(IBAN), 'PT50 0002 0123 1234 5678 9015 4'));
