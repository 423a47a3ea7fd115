import { CONTACT_FIELDS, ID_DOCUMENT_TYPES } from '@beneficiary/rules';
import {
  beneficiaryNumber,
  contactField,
  householdNumber,
  line,
  mobile,
  nationalId,
  oneOf,
  taxId,
} from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { active, check, extra, noRepeats, needsEveryRow, optional, required } from './columns.js';

const TYPED_CONTACT_FIELDS = {
  mobile: ['text', mobile],
  idDocType: ['text', oneOf(ID_DOCUMENT_TYPES)],
  idDocExpiry: ['date', date],
};

const contactColumns = CONTACT_FIELDS.map((field) =>
  optional(field, ...(TYPED_CONTACT_FIELDS[field] ?? ['text', contactField(field)])),
);

const IDENTITY = ['role', 'full_name', 'birth_date', 'card_valid_until', 'national_id', 'tax_id', 'active'];

const importedContact = `jsonb_strip_nulls(jsonb_build_object(
  ${contactColumns.map(({ heading, name }) => `'${heading}', s.${name}`)}))`;

/** A value that is the same as in the last import is ignored, so that it cannot undo a change accepted since. */
const contactValue = ({ heading, name }) =>
  `case when to_jsonb(s.${name}) is not distinct from m.imported_contact -> '${heading}'
     then m.${name} else s.${name} end`;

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
  ],
  prepare: (tx) =>
    tx.exec(`
      create temp table new_households on commit drop as
        select gen_random_uuid() as id, household_number as number from staged
        where not exists (select from households where number = household_number) group by household_number;
      analyze new_households`),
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
  target: {
    table: 'members',
    key: ['beneficiary_number'],
    values: [
      'household_id',
      ...IDENTITY,
      'card_qr_payload',
      ...contactColumns.map(({ name }) => name),
      'imported_contact',
    ],
    rows: `
      select s.line, s.beneficiary_number, coalesce(known.id, fresh.id) as household_id,
        ${IDENTITY.map((name) => `s.${name}`)},
        coalesce(s.card_qr_payload, m.card_qr_payload, new_card_payload()) as card_qr_payload,
        ${contactColumns.map((column) => `${contactValue(column)} as ${column.name}`)},
        ${importedContact} as imported_contact
      from staged s
      left join members m using (beneficiary_number)
      left join households known on known.number = s.household_number
      left join new_households fresh on fresh.number = s.household_number`,
    // A change may be accepted while the import runs, so these are worked out again from the locked row.
    onUpdate: Object.fromEntries(
      contactColumns.map(({ heading, name }) => [
        name,
        `case when s.imported_contact -> '${heading}' is not distinct from t.imported_contact -> '${heading}'
           then t.${name} else s.${name} end`,
      ]),
    ),
    before: [
      { table: 'households', sql: 'insert into households (id, number) select * from new_households' },
    ],
  },
};
