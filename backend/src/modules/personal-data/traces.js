// Where one person shows outside their own rows. The export gives what is found here, and the erasure removes it.
import { contactOf, contactValueDigest, everImported } from '../imports/index.js';

/** Digests of every contact value that member $1 has had or asked for. */
const CONTACT_DIGESTS = `
  select ${everImported('m')} || array(
    select ${contactValueDigest('field', 'value')} from (
      select ${contactOf('m')} as contact
      union all select unnest(array[fields, replaced]) from contact_changes where member_id = m.id
      union all select jsonb_build_object('iban', iban) from refunds where payee_id = m.id
    ) known, jsonb_each_text(contact) each_field (field, value)
  ) as digests from members m where id = $1`;

/** Whether `iban`, used in the household of `refunds r`, was member $1's and is no one else's there. */
const isTheirIban = (iban) => `
  ${iban} is not null and ${contactValueDigest("'iban'", iban)} = any ($2::uuid[]) and not exists (
    select from members other where other.household_id = r.household_id and other.active and other.id <> $1
      and other.iban = ${iban})`;

// 0.1.0 did not record whose account a finished request was paid to.
const PAID_TO_THEM = `select id from refunds r where payee_id = $1 or (payee_id is null and ${isTheirIban('r.iban')})`;

const RETURNED_FROM_THEIR_ACCOUNT = `
  select t.payment_run_id, t.refund_id from returned_transfers t join refunds r on r.id = t.refund_id
  where case when t.iban = r.iban then r.id = any ($3::uuid[]) else ${isTheirIban('t.iban')} end`;

const CODES_NAMING_THEM = `
  select d.refund_id, d.id from documents d join refunds r on r.id = d.refund_id
  where r.member_id <> $1 and d.invoices @> jsonb_build_array(jsonb_build_object('buyerTaxId', $2::text))`;

const bare = (text) => `regexp_replace(upper(${text}), '^\\s*(PT)?[\\s0]*|\\W', '', 'g')`;

// For the member's name, or for one of their numbers or invoices, however it was spaced.
const SEARCHES = `
  select a.id from members m, audit_entries a, ${bare("coalesce(details ->> 'q', details ->> 'subject')")} typed
  where m.id = $1 and details ?| array['q', 'subject'] and (
    typed in (${['beneficiary_number', 'tax_id', 'national_id'].map(bare)})
    or typed in (select ${bare('invoice_key')} from refunds where member_id = $1)
    or (select bool_and(exists (select from unnest(name_words(m.full_name)) own where starts_with(own, word)))
      from unnest(name_words(details ->> 'q')) word)
  )`;

const ENTRIES_ABOUT = `
  select id from audit_entries where subject = any (array(
    select id::text from refunds where member_id = $1
    union all select id::text from contact_changes where member_id = $1
    union all select $1::uuid::text
  ))`;

const idsOf = (rows) => rows.map(({ id }) => id);

/** `member` is a row of `members`. It reads whole tables, so the transaction must allow long statements. */
export async function findTraces(tx, member) {
  const [{ digests }] = await tx.query(CONTACT_DIGESTS, [member.id]);
  const paidToThem = idsOf(await tx.query(PAID_TO_THEM, [member.id, digests]));
  return {
    contactDigests: digests,
    paidToThem,
    returnedTransfers: await tx.query(RETURNED_FROM_THEIR_ACCOUNT, [member.id, digests, paidToThem]),
    codesNamingThem: member.tax_id ? await tx.query(CODES_NAMING_THEM, [member.id, member.tax_id]) : [],
    auditEntries: idsOf(await tx.query(ENTRIES_ABOUT, [member.id])),
    searches: idsOf(await tx.query(SEARCHES, [member.id])),
  };
}
