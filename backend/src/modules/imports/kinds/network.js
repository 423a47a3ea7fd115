import { foldText } from '@beneficiary/rules';
import { beneficiaryNumber, degrees, euros, identifier, line, phone } from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { active, checkEach, knownMember, noRepeats, optional, plainKind, required } from './columns.js';

const folded = (heading) => ({
  name: `${heading}_folded`,
  type: 'text',
  from: (row) => foldText(row[heading]),
});

export const providers = plainKind('providers', {
  columns: [
    required('id', 'text', identifier),
    required('name', 'text', line),
    required('specialty', 'text', line),
    required('lat', 'double precision', degrees(90)),
    required('lng', 'double precision', degrees(180)),
    optional('phone', 'text', phone),
    optional('addressLine', 'text', line),
    optional('town', 'text', line),
    active,
  ],
  derived: [folded('name'), folded('specialty')],
});

export const networkCare = {
  columns: [
    required('id', 'text', identifier),
    required('beneficiaryNumber', 'text', beneficiaryNumber),
    required('careDate', 'date', date),
    required('providerId', 'text', identifier),
    required('amountPaid', 'integer', euros, 'amount_paid_cents'),
    required('discount', 'integer', euros, 'discount_cents'),
  ],
  checks: [
    noRepeats('duplicate_key', 'id', ['id']),
    knownMember,
    checkEach(
      'unknown_provider',
      'providerId',
      'not exists (select from providers p where p.id = provider_id)',
    ),
  ],
  target: {
    table: 'network_care',
    key: ['id'],
    values: ['member_id', 'care_date', 'provider_id', 'amount_paid_cents', 'discount_cents'],
    onlyOnInsert: ['household_id'],
    rows: 'select s.*, m.id as member_id, m.household_id from staged s join members m using (beneficiary_number)',
  },
};
