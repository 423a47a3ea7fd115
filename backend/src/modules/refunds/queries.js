import { notFound } from '../../shared/errors.js';
import { AFTER_ALL, PAGE_SIZE, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { MOVEMENT_CENTS } from './movements.js';
import { ONE_IN_SCOPE, REFUND_COLUMNS, completeRows } from './rows.js';

const asInstant = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const DETAIL = `
  select ${REFUND_COLUMNS}, r.claimed_lines as "claimedLineItems", r.iban, r.evidence,
    (select json_agg(calculation order by position) from refund_lines where refund_id = r.id) as calculations,
    (select full_name from members where id = r.payee_id) as "payeeName",
    r.checked_flags as "checkedFlags", r.payment_run_id as "paymentRunId",
    (select coalesce(json_agg(t), '[]') from (
      select state, event, ${asInstant('at')} as at, message, actor, ${MOVEMENT_CENTS} as "amountCents"
      from movements v where refund_id = r.id order by id
    ) t) as timeline,
    (select coalesce(json_agg(d), '[]') from (
      select id, refund_id as "refundId", file_name as "fileName", mime_type as "mimeType",
        size_bytes as "sizeBytes", ${asInstant('uploaded_at')} as "uploadedAt"
      from documents where refund_id = r.id order by seq
    ) d) as documents
  from refunds r where ${ONE_IN_SCOPE}`;

const NO_CALCULATION = {
  decidedBy: null,
  refundRate: null,
  capPerActCents: null,
  formulaCents: null,
  allowedCents: null,
};

export async function readRefund(db, scope, id, language) {
  const [refund] = await completeRows(db, await db.read(DETAIL, [id, scope]), language);
  if (!refund) throw notFound();
  refund.lineItems.forEach((line, index) =>
    Object.assign(line, refund.calculations[index] ?? NO_CALCULATION),
  );
  return refund;
}

const OF_HOUSEHOLD = `
  select ${REFUND_COLUMNS} from (
    select * from refunds r
    where household_id = $1 and (created_at, seq) < ($2, $3) and state <> 'draft'
      and ($4::text is null or state = $4) and ($5::uuid is null or member_id = $5)
      and ($6::integer is null or care_year = $6)
      and ($7::text is null or (
        select bool_or(c.category = $7) from refund_lines, care_type_on(care_type_code, r.care_date) c
        where refund_id = r.id
      ))
    order by created_at desc, seq desc limit ${PAGE_SIZE + 1}
  ) r order by r.created_at desc, r.seq desc`;

async function assertMemberOf(db, householdId, memberId) {
  const rows = await db.read('select id from members where household_id = $1 and id = $2', [
    householdId,
    memberId,
  ]);
  if (rows.length === 0) throw notFound();
}

/** Newest first. */
export async function listHouseholdRefunds(db, householdId, filter, language) {
  const { cursor, state = null, beneficiaryId = null, year = null, category = null } = filter;
  const position = readCreationCursor(cursor, AFTER_ALL);
  const rows = await db.read(OF_HOUSEHOLD, [householdId, ...position, state, beneficiaryId, year, category]);
  if (rows.length === 0 && beneficiaryId) await assertMemberOf(db, householdId, beneficiaryId);
  return toPage(await completeRows(db, rows, language), PAGE_SIZE, creationCursor);
}
