import { SENT_STATES } from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import {
  AFTER_ALL,
  BEFORE_ALL,
  PAGE_SIZE,
  creationCursor,
  readCreationCursor,
  toPage,
} from '../../shared/paging.js';
import { ONE_IN_SCOPE, REFUND_COLUMNS, WITH_NAMES } from './rows.js';

const OPERATOR_PAGE_SIZE = 200;

const asInstant = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const DETAIL = `
  select ${REFUND_COLUMNS}, r.household_id as "householdId",
    case when $2 is null or r.iban_household_id = $2 then r.iban end as iban,
    (select coalesce(json_agg(t), '[]') from (
      select state, ${asInstant('at')} as at, message, actor from movements where refund_id = r.id order by id
    ) t) as timeline,
    (select coalesce(json_agg(d), '[]') from (
      select id, refund_id as "refundId", file_name as "fileName", mime_type as "mimeType",
        size_bytes as "sizeBytes", ${asInstant('uploaded_at')} as "uploadedAt"
      from documents where refund_id = r.id order by seq
    ) d) as documents
  from (select * from refunds r where ${ONE_IN_SCOPE}) r ${WITH_NAMES}`;

export async function readRefund(db, scope, id) {
  const [refund] = await db.read(DETAIL, [id, scope]);
  if (!refund) throw notFound();
  const { careTypeCode, careTypeName, quantity, amountClaimedCents, amountRefundedCents } = refund;
  refund.lineItems = [
    {
      careTypeCode,
      careTypeName,
      quantity,
      claimedCents: amountClaimedCents,
      refundedCents: amountRefundedCents,
    },
  ];
  return refund;
}

const OF_HOUSEHOLD = `
  select ${REFUND_COLUMNS} from refunds r ${WITH_NAMES}
  where r.household_id = $1 and (r.created_at, r.seq) < ($2, $3) and r.state <> 'draft'
    and ($4::text is null or r.state = $4) and ($5::uuid is null or r.member_id = $5)
    and ($6::text is null or c.category = $6) and ($7::integer is null or r.care_year = $7)
  order by r.created_at desc, r.seq desc limit ${PAGE_SIZE + 1}`;

async function assertMemberOf(db, householdId, memberId) {
  const rows = await db.query('select id from members where household_id = $1 and id = $2', [
    householdId,
    memberId,
  ]);
  if (rows.length === 0) throw notFound();
}

/** Newest first. */
export async function listHouseholdRefunds(db, householdId, filter) {
  const { cursor, state = null, beneficiaryId = null, category = null, year = null } = filter;
  const position = readCreationCursor(cursor, AFTER_ALL);
  const rows = await db.read(OF_HOUSEHOLD, [householdId, ...position, state, beneficiaryId, category, year]);
  if (rows.length === 0 && beneficiaryId) await assertMemberOf(db, householdId, beneficiaryId);
  return toPage(rows, PAGE_SIZE, creationCursor);
}

// Takes a page from each state's part of the index, then the oldest of those.
const OF_STATES = `
  select ${REFUND_COLUMNS}, r.iban
  from (
    select queued.* from unnest($1::text[]) wanted
    cross join lateral (
      select * from refunds where state = wanted and (created_at, seq) > ($2, $3)
      order by created_at, seq limit ${OPERATOR_PAGE_SIZE + 1}
    ) queued
    order by created_at, seq limit ${OPERATOR_PAGE_SIZE + 1}
  ) r ${WITH_NAMES}
  order by r.created_at, r.seq`;

/** Oldest first. */
export async function listSentRefunds(db, { state, cursor }) {
  const rows = await db.query(OF_STATES, [
    state ? [state] : SENT_STATES,
    ...readCreationCursor(cursor, BEFORE_ALL),
  ]);
  return toPage(rows, OPERATOR_PAGE_SIZE, creationCursor);
}
