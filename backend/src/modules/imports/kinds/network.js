import { foldText } from '@beneficiary/rules';
import { beneficiaryNumber, degrees, euros, identifier, line, phone } from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { active, checkEach, knownMember, noRepeats, optional, required, zerosDropped } from './columns.js';
import { ERASED_CARE, leaveOut, leftOutWarning, ROWS_OF_ERASED } from './erasedMembers.js';
import { plainKind } from './plainKind.js';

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
  translated: ['specialty'],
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
  prepare: (tx) => leaveOut(tx, `${ROWS_OF_ERASED} union ${ERASED_CARE}`),
  warnings: [leftOutWarning()],
  checks: [
    noRepeats('duplicate_key', 'id', ['id']),
    zerosDropped('network_care'),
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
    values: ['member_id', 'household_id', 'care_date', 'provider_id', 'amount_paid_cents', 'discount_cents'],
    // Care stays with the household that its member was in, unless the row now names another member.
    rows: `
      select s.*, m.id as member_id, coalesce(t.household_id, m.household_id) as household_id
      from staged s join members m using (beneficiary_number)
      left join network_care t on t.id = s.id and t.member_id = m.id`,
  },
};
