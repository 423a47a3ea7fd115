import { CONTACT_FIELDS, ID_DOCUMENT_TYPES } from '@beneficiary/rules';
import {
  contactOf,
  DECIDE_CONTACT_DATA,
  everImported,
  FORMER_HOLDERS_IBANS,
  KEPT_VALUES,
  WRITE_CONTACT_DATA,
} from '../merging/contactData.js';
import {
  beneficiaryNumber,
  contactField,
  householdNumber,
  line,
  mobile,
  nationalId,
  oneOf,
  taxId,
  yesOrNo,
} from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { active, check, extra, noRepeats, needsEveryRow, optional, required } from './columns.js';
import { leaveOut, leftOutWarning, ROWS_OF_ERASED } from './erasedMembers.js';

const TYPED_CONTACT_FIELDS = {
  mobile: ['text', mobile],
  idDocType: ['text', oneOf(ID_DOCUMENT_TYPES)],
  idDocExpiry: ['date', date],
};

const contactColumns = CONTACT_FIELDS.map((field) =>
  optional(field, ...(TYPED_CONTACT_FIELDS[field] ?? ['text', contactField(field)])),
);

const IDENTITY = ['role', 'full_name', 'birth_date', 'card_valid_until', 'national_id', 'tax_id', 'active'];

const CONTACT = contactColumns.map(({ name }) => name);

/** The households that the file's members join or leave, as they would be after it. */
const HOUSEHOLDS_AFTER = `
  with touched as (
    select h.id from staged s join households h on h.number = s.household_number
    union select m.household_id from staged s join members m using (beneficiary_number)
  ), members_after as (
    select household_number, line, active, active and role = 'holder' as is_holder from staged
    union all
    select h.number, s.line, m.active and s.line is null, m.active and s.line is null and m.role = 'holder'
    from touched join households h using (id) join members m on m.household_id = h.id
    left join staged s using (beneficiary_number)
  )
  select coalesce(max(line) filter (where is_holder), min(line)) as line, '' as detail
  from members_after group by household_number collate "C" having bool_or(active)`;

const holderCheck = (code, howMany) =>
  needsEveryRow(check(code, 'role', `${HOUSEHOLDS_AFTER} and count(*) filter (where is_holder) ${howMany}`));

/** Whoever signed in with a number that proves to be someone else's must not stay signed in. */
const END_MISTAKEN_SESSIONS = `
  delete from sessions where holder_id in (
    select m.id from changes c join members m using (beneficiary_number)
    where coalesce(m.national_id <> c.national_id, m.tax_id <> c.tax_id)
  )`;

const NUMBER_NEW_HOUSEHOLDS = `
  create temp table new_households on commit drop as
    select gen_random_uuid() as id, household_number as number from staged
    where not exists (select from households where number = household_number) group by household_number;
  analyze new_households`;

export const members = {
  columns: [
    required('beneficiaryNumber', 'text', beneficiaryNumber),
    required('householdNumber', 'text', householdNumber),
    required('role', 'text', oneOf(['holder', 'dependant'])),
    required('fullName', 'text', line),
    required('birthDate', 'date', date),
    required('cardValidUntil', 'date', date),
    extra(required('cardQrPayload', 'text', line)),
    optional('nationalId', 'text', nationalId),
    optional('taxId', 'text', taxId),
    ...contactColumns,
    active,
    extra(required('joinsAgain', 'boolean', yesOrNo)),
  ],
  async prepare(tx) {
    // An old export shows an erased member as active too, so joining again must be said.
    await leaveOut(tx, `${ROWS_OF_ERASED} and (s.active and s.joins_again) is not true`);
    await tx.exec(NUMBER_NEW_HOUSEHOLDS);
  },
  checks: [
    noRepeats('duplicate_key', 'beneficiaryNumber', ['beneficiary_number']),
    noRepeats('duplicate_value', 'nationalId', ['national_id']),
    noRepeats('duplicate_value', 'cardQrPayload', ['card_qr_payload']),
    needsEveryRow(
      check(
        'value_taken',
        'nationalId',
        `select s.line, m.beneficiary_number as detail from staged s join members m using (national_id)
         where not exists (select from staged own where own.beneficiary_number = m.beneficiary_number)`,
      ),
    ),
    holderCheck('no_holder', '= 0'),
    holderCheck('several_holders', '> 1'),
  ],
  kept: KEPT_VALUES,
  warnings: [
    {
      sql: `select line from staged s join members m using (beneficiary_number)
        join households h on h.id = m.household_id where h.number <> s.household_number`,
      message: 'The member moves to another household. Their earlier requests stay with the old one.',
    },
    { sql: FORMER_HOLDERS_IBANS, message: 'A former holder chose this IBAN, so it is not used.' },
    leftOutWarning(' If they have joined again, import it with joinsAgain = yes.'),
    { sql: ROWS_OF_ERASED, message: 'An erased member joins again, as a new member who has used nothing.' },
  ],
  target: {
    table: 'members',
    key: ['beneficiary_number'],
    values: ['household_id', ...IDENTITY, 'card_qr_payload', 'imported_contact'],
    onlyOnInsert: CONTACT,
    // The imported values are written, and then those that accepted changes decide.
    alsoOnUpdate: [...CONTACT.map((name) => `${name} = s.${name}`), `earlier_contact = ${everImported('t')}`],
    rows: `
      select s.line, s.beneficiary_number, coalesce(known.id, fresh.id) as household_id,
        ${[...IDENTITY, ...CONTACT].map((name) => `s.${name}`)}, ${contactOf('s')} as imported_contact,
        coalesce(s.card_qr_payload, m.card_qr_payload, new_card_payload()) as card_qr_payload
      from staged s
      left join members m using (beneficiary_number)
      left join households known on known.number = s.household_number
      left join new_households fresh on fresh.number = s.household_number`,
    before: [
      { table: 'households', sql: 'insert into households (id, number) select * from new_households' },
    ],
    beforeUpdate: [{ sql: DECIDE_CONTACT_DATA }, { sql: END_MISTAKEN_SESSIONS }],
    after: [{ sql: WRITE_CONTACT_DATA }],
  },
};
