// An erased member's row and requests stay, with no name or number: their amounts are in the household's position,
// invoice totals and payment runs. What an import or an approval must still recognise is kept as a digest.
import { PENDING_STATES, invoiceTotal, referenceOf } from '@beneficiary/rules';
import { allowLongStatements } from '../../shared/database/index.js';
import { Problem } from '../../shared/errors.js';
import { CONTACT_COLUMNS } from '../households/index.js';
import { contactValueDigest, lockImports } from '../imports/index.js';
import { describeMember, readMember } from './members.js';
import { findTraces } from './traces.js';

// For a text that cannot be null. It reads the same in every language.
const BLANK = `'—'`;
const NO_NUMBER = 'erased(gen_random_uuid()::text)';
const MAX_UNPAID_NAMED = 20;
const KEPT_AUDIT_DETAILS = ['to', 'checked', 'account', 'resendable', 'amountRefundedCents', 'documentId'];

const OWN_REQUESTS = 'select id from refunds where member_id = $1';

const LOCK_REQUESTS = `
  select seq, state from refunds where member_id = $1 or id = any ($2::uuid[]) order by seq for update`;

async function assertNothingUnpaid(tx, id, { paidToThem }) {
  const requests = await tx.query(LOCK_REQUESTS, [id, paidToThem]);
  const unpaid = requests.filter(({ state }) => [...PENDING_STATES, 'approved'].includes(state));
  if (unpaid.length === 0) return;
  const references = unpaid.slice(0, MAX_UNPAID_NAMED).map(({ seq }) => referenceOf(seq));
  const title = `Pay or reject the requests for this member, or to their account, first: ${references.join(', ')}`;
  throw new Problem(409, 'unpaid_requests', title);
}

const CODES = `
  select r.id, provider_tax_id as "providerTaxId", invoice_number as "invoiceNumber", jsonb_agg(code) as invoices
  from refunds r join documents d on d.refund_id = r.id, jsonb_array_elements(d.invoices) code
  where member_id = $1 group by r.id`;

/** Another member's share of an invoice is still held to the total that only these files may give. */
async function keepInvoiceTotals(tx, id) {
  for (const request of await tx.query(CODES, [id])) {
    await tx.query('update refunds set erased_invoice_total_cents = $2 where id = $1', [
      request.id,
      invoiceTotal(request, []),
    ]);
  }
}

const UNNAME_BUYER = `
  update documents d set invoices = (
    select jsonb_agg(case when code ->> 'buyerTaxId' = m.tax_id
      -- A buyer from outside the household must still raise its flag.
      then code || jsonb_build_object('buyerTaxId', case when r.household_id <> m.household_id then ${BLANK} end)
      else code end)
    from jsonb_array_elements(d.invoices) code
  ) from json_populate_recordset(null::documents, $2::text::json) found, refunds r, members m
  where (d.refund_id, d.id) = (found.refund_id, found.id) and r.id = d.refund_id and m.id = $1`;

// A holder may have given their own account or address for someone else. Where it is in force, it is that member's.
const UNNAME_AUTHOR = `
  update contact_changes set entered_by = null, reason = null, fields = (
    select jsonb_object_agg(field, case
      when (lapsed or state not in ('pending', 'accepted')) and ${contactValueDigest('field', 'value')} = any ($2::uuid[])
      then erased(value) else value end)
    from jsonb_each_text(fields) each_field (field, value)
  ) where entered_by = $1`;

async function eraseTraces(tx, id, traces) {
  await tx.query(UNNAME_BUYER, [id, JSON.stringify(traces.codesNamingThem)]);
  await tx.query(UNNAME_AUTHOR, [id, traces.contactDigests]);
  await tx.query(
    `update returned_transfers t set iban = ${BLANK}
     from json_populate_recordset(null::returned_transfers, $1::text::json) found
     where (t.payment_run_id, t.refund_id) = (found.payment_run_id, found.refund_id)`,
    [JSON.stringify(traces.returnedTransfers)],
  );
  for (const sql of [
    'update refunds set iban = null, payee_id = null where id = any ($1::uuid[])',
    `update movements set message = null where refund_id = any ($1::uuid[]) and event like 'account%'`,
    `update audit_entries set details = details - 'message' where subject = any ($1::text[]) and details ? 'account'`,
  ]) {
    await tx.query(sql, [traces.paidToThem]);
  }
  await tx.query(
    `update audit_entries set details = (
       select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(details) where key = any ($2::text[])
     ) where id = any ($1::bigint[])`,
    [[...traces.auditEntries, ...traces.searches], KEPT_AUDIT_DETAILS],
  );
}

// The list is written anew, or its order would pair each number with an erasure in the audit trail.
const NOTE_NUMBER = `
  with earlier as (delete from erased_numbers returning digest)
  insert into erased_numbers select digest from earlier union select erased($1) order by digest`;

const ERASE_OWN_ROWS = [
  'delete from sessions where holder_id = $1',
  'delete from sign_in_codes where holder_id = $1',
  'delete from contact_changes where member_id = $1',
  `delete from refunds where member_id = $1 and state = 'draft'`,
  `delete from documents where refund_id in (${OWN_REQUESTS})`,
  `update movements set message = null where refund_id in (${OWN_REQUESTS})`,
  `update returned_transfers set iban = ${BLANK} where refund_id in (${OWN_REQUESTS})`,
  `update refunds set invoice_number = ${BLANK}, invoice_key = erased(invoice_key), iban = null, payee_id = null,
     rejection_reason = case when state = 'rejected' then ${BLANK} end
   where member_id = $1`,
  `update network_care set id = erased(id) where member_id = $1`,
  `update members set beneficiary_number = ${NO_NUMBER}, full_name = ${BLANK}, birth_date = '1900-01-01',
     card_valid_until = '1900-01-01', card_qr_payload = default, national_id = null, tax_id = null,
     imported_contact = default, earlier_contact = default,
     ${Object.values(CONTACT_COLUMNS).map((column) => `${column} = null`)}
   where id = $1`,
  // A household's number names its last member as well as their own does.
  `update households h set number = ${NO_NUMBER}
   where id = (select household_id from members where id = $1)
     and not exists (select from members where household_id = h.id and not is_erased(beneficiary_number))`,
];

/** Erases a retired member who has nothing unpaid → what `describeMember` said of them just before. */
export const eraseMember = (db, id) =>
  db.transaction(async (tx) => {
    await allowLongStatements(tx);
    // Only an import can make the member active again.
    await lockImports(tx);
    const member = await readMember(tx, id);
    if (member.active) {
      throw new Problem(
        409,
        'member_active',
        'Only a retired member can be erased. Import them with active = no first',
      );
    }
    const traces = await findTraces(tx, member);
    await assertNothingUnpaid(tx, id, traces);
    const described = await describeMember(tx, id);
    await keepInvoiceTotals(tx, id);
    await eraseTraces(tx, id, traces);
    await tx.query(NOTE_NUMBER, [member.beneficiary_number]);
    for (const sql of ERASE_OWN_ROWS) await tx.query(sql, [id]);
    return described;
  });
