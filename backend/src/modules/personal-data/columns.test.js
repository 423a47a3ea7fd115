import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestDatabase } from '../../testing/index.js';

const ABOUT_NOBODY = `
  care_types category_limits contacts deployment faq loose_objects news payment_runs places places_source providers
  schemaversion sign_in_attempts support_brackets tariff_version`;

// Numbers, dates and ids aside, since a name or a note can only be in one of these.
const TEXT_COLUMNS = {
  audit_entries: { erased: 'details', kept: 'action actor subject' },
  contact_changes: { erased: 'decided_by fields reason replaced state' },
  documents: { erased: 'content file_name invoices mime_type sha256' },
  erased_numbers: { kept: 'digest' },
  households: { erased: 'number' },
  members: {
    erased: `address_line beneficiary_number card_qr_payload earlier_contact email full_name iban id_doc_number
      id_doc_type imported_contact mobile national_id postcode tax_id town`,
    kept: 'role',
  },
  movements: { erased: 'message', kept: 'actor event state' },
  network_care: { erased: 'id', kept: 'provider_id' },
  refresh_tokens: { erased: 'digest predecessor_digest' },
  refund_lines: { kept: 'calculation care_type_code' },
  refunds: {
    erased: 'iban invoice_key invoice_number rejection_reason',
    kept: 'checked_flags claimed_lines closed_attempt_ids evidence provider_tax_id source state',
  },
  returned_transfers: { erased: 'iban' },
  sessions: { erased: 'used_digest' },
  sign_in_codes: { erased: 'code_challenge digest' },
};

const MEMBER_DATES = ['birth_date', 'card_valid_until', 'id_doc_expiry'];

const words = (text = '') => text.match(/\w+/g) ?? [];

test('whoever adds a table, a text or a fact about a member decides how it is exported and erased', async (t) => {
  const db = await openTestDatabase();
  t.after(db.close);
  const columns = await db.query(
    `select table_name || '.' || column_name as name, table_name as "table",
       data_type in ('text', 'character varying', 'json', 'jsonb', 'bytea', 'ARRAY') as "isText"
     from information_schema.columns where table_schema = 'public' and table_name <> all ($1::text[])`,
    [words(ABOUT_NOBODY)],
  );
  const decided = [
    ...Object.entries(TEXT_COLUMNS).flatMap(([table, { erased, kept }]) =>
      [...words(erased), ...words(kept)].map((column) => `${table}.${column}`),
    ),
    ...['id', 'household_id', 'active', ...MEMBER_DATES].map((column) => `members.${column}`),
  ];
  const needsDeciding = ({ table, isText }) => isText || table === 'members' || !(table in TEXT_COLUMNS);
  assert.deepEqual(
    columns
      .filter(needsDeciding)
      .map(({ name }) => name)
      .sort(),
    decided.sort(),
  );
});
