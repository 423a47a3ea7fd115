// A person's own rows are given whole, so that a new column needs no change here. Of other people's requests and
// changes, only what is about this person is given.
import { holderActor } from '../../shared/actors.js';
import { allowLongStatements } from '../../shared/database/index.js';
import { referenceIfSent } from '../refunds/index.js';
import { readMember } from './members.js';
import { findTraces } from './traces.js';

const rowsOf = (row, from, order) =>
  `(select coalesce(jsonb_agg(${row} order by ${order}), '[]') from ${from})`;

const MEMBER = `
  select to_jsonb(m) || jsonb_build_object('household_number', h.number) as member
  from members m join households h on h.id = m.household_id where m.id = $1`;

// The account is left out where it is someone else's.
const REQUESTS = `
  select to_jsonb(r) - case when r.id = any ($2::uuid[]) then '' else 'iban' end || jsonb_build_object(
    'line_items', ${rowsOf('to_jsonb(l)', 'refund_lines l where refund_id = r.id', 'position')},
    'timeline', ${rowsOf('to_jsonb(v)', 'movements v where refund_id = r.id', 'id')},
    'documents', ${rowsOf(
      'to_jsonb(d)',
      `(select id, seq, file_name, mime_type, size_bytes, uploaded_at, invoices from documents where refund_id = r.id) d`,
      'seq',
    )},
    'returned_transfers', ${rowsOf("to_jsonb(t) - 'iban'", 'returned_transfers t where refund_id = r.id', 'payment_run_id')}
  ) as request from refunds r where member_id = $1 order by seq`;

const PAID_TO_THEM = `
  select seq, state, iban, amount_refunded_cents, payment_run_id, updated_at,
    array(select message from movements where refund_id = r.id and event like 'account%' order by id) as messages
  from refunds r where id = any ($1::uuid[]) order by seq`;

const RETURNED_TRANSFERS = `
  select seq, t.payment_run_id, t.iban, t.amount_cents
  from json_populate_recordset(null::returned_transfers, $1::text::json) found
  join returned_transfers t using (payment_run_id, refund_id) join refunds r on r.id = refund_id order by seq`;

const CODES_NAMING_THEM = `
  select code from json_populate_recordset(null::documents, $1::text::json) found
  join documents d using (refund_id, id), jsonb_array_elements(d.invoices) code where code ->> 'buyerTaxId' = $2`;

const STEPS_FOR_OTHERS = `
  select seq, v.state, v.at from movements v join refunds r on r.id = v.refund_id
  where v.actor = $2 and v.member_id <> $1 order by v.id`;

const CHANGES_FOR_OTHERS = `
  select fields, state, reason, created_at, decided_at from contact_changes
  where entered_by = $1 and member_id <> $1 order by seq`;

const AUDIT_ENTRIES = 'select * from audit_entries where id = any ($1::bigint[]) or actor = $2 order by id';

const camelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

function withApiNames(value) {
  if (Array.isArray(value)) return value.map(withApiNames);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [camelCase(name), withApiNames(inner)]),
  );
}

const withReference = ({ seq, ...row }) => ({
  reference: referenceIfSent({ state: row.state, seq }),
  ...row,
});

async function collect(tx, id) {
  const member = await readMember(tx, id);
  const traces = await findTraces(tx, member);
  const actor = holderActor(member);
  const referenced = async (sql, ...values) => (await tx.query(sql, values)).map(withReference);
  const codes = await tx.query(CODES_NAMING_THEM, [JSON.stringify(traces.codesNamingThem), member.tax_id]);
  return {
    ...(await tx.query(MEMBER, [id]))[0],
    contactChanges: await tx.query('select * from contact_changes where member_id = $1 order by seq', [id]),
    requests: (await tx.query(REQUESTS, [id, traces.paidToThem])).map(({ request }) =>
      withReference(request),
    ),
    networkCare: await tx.query('select * from network_care where member_id = $1 order by care_date, id', [
      id,
    ]),
    requestsToTheirAccount: await referenced(PAID_TO_THEM, traces.paidToThem),
    returnedTransfers: await referenced(RETURNED_TRANSFERS, JSON.stringify(traces.returnedTransfers)),
    invoicesInOthersRequests: codes.map(({ code }) => code),
    sendingsForOthers: await referenced(STEPS_FOR_OTHERS, id, actor),
    changesForOthers: await tx.query(CHANGES_FOR_OTHERS, [id]),
    sessions: await tx.query('select created_at, renewed_at from sessions where holder_id = $1', [id]),
    auditEntries: await tx.query(AUDIT_ENTRIES, [[...traces.auditEntries, ...traces.searches], actor]),
  };
}

/** All that is held about one person, as it stood at one instant, but for the bytes of their files. */
export const exportMember = (db, id) =>
  db.transaction(async (tx) => {
    await tx.exec('set transaction isolation level repeatable read');
    await allowLongStatements(tx);
    return withApiNames(await collect(tx, id));
  });
