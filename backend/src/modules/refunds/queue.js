// How the back office finds its work.
import { SENT_STATES, invoiceKey, serialOfReference, tidyTaxId } from '@beneficiary/rules';
import { operatorActor } from '../../shared/actors.js';
import { Problem, invalid, notFound } from '../../shared/errors.js';
import { BEFORE_ALL, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { findFlags } from './flags.js';
import { REFUND_COLUMNS, completeRows } from './rows.js';
import { recordStep } from './states.js';

const PAGE_SIZE = 200;
const MAX_MEMBERS_FOUND = 1000;

const pageOf = (candidates) => `
  select ${REFUND_COLUMNS}, r.iban, r.payment_run_id as "paymentRunId"
  from (select * from (${candidates}) found order by created_at, seq limit ${PAGE_SIZE + 1}) r
  order by r.created_at, r.seq`;

// Takes a page from each state's part of the index, then the oldest of those.
const OF_STATES = pageOf(`
  select queued.* from unnest($1::text[]) wanted cross join lateral (
    select * from refunds where state = wanted and (created_at, seq) > ($2, $3)
    order by created_at, seq limit ${PAGE_SIZE + 1}
  ) queued`);

const FOUND = pageOf(`
  select * from refunds where state = any ($1) and (created_at, seq) > ($2, $3) and id = any (array(
    select id from refunds where seq = $4
    union select id from refunds where invoice_key = $5 and state <> 'draft'
    union select id from refunds where member_id = any ($6::uuid[])
  ))`);

// Each word is quoted, and has no quote or backslash in it, so it stays text in the query.
const MEMBERS_NAMED = `
  select id from members where beneficiary_number = lpad($1, greatest(9, length($1)), '0')
  union select id from members where tax_id = $1
  union (
    select id from members where array_to_tsvector(name_words(full_name)) @@
      (select string_agg('''' || word || ''':*', ' & ')::tsquery from unnest(name_words($2)) word)
    limit ${MAX_MEMBERS_FOUND + 1}
  )`;

async function searchValues(db, text) {
  const members = await db.query(MEMBERS_NAMED, [tidyTaxId(text), text]);
  if (members.length > MAX_MEMBERS_FOUND) {
    const title = `Over ${MAX_MEMBERS_FOUND} members have that in their name. Give more of it, or their number`;
    throw invalid([{ field: 'q', code: 'too_many_matches' }], title);
  }
  return [serialOfReference(text), invoiceKey(text), members.map(({ id }) => id)];
}

/** Oldest first, each with its flags. `q` is a reference, an invoice number, or a member's number, tax number or name. */
export async function listSentRefunds(db, { state, q, cursor }) {
  const values = [state ? [state] : SENT_STATES, ...readCreationCursor(cursor, BEFORE_ALL)];
  const rows = await (q?.trim()
    ? db.query(FOUND, [...values, ...(await searchValues(db, q))])
    : db.query(OF_STATES, values));
  const flagsById = await findFlags(
    db,
    rows.map(({ id }) => id),
  );
  const refunds = await completeRows(db, rows);
  for (const refund of refunds) Object.assign(refund, flagsById.get(refund.id));
  return toPage(refunds, PAGE_SIZE, creationCursor);
}

export async function idOfReference(db, reference) {
  const serial = serialOfReference(reference);
  if (serial === null) {
    throw invalid(
      [{ field: 'id', code: 'invalid' }],
      'That is neither an id nor a reference. Check its digits',
    );
  }
  const [refund] = await db.query(`select id from refunds where seq = $1 and state <> 'draft'`, [serial]);
  if (!refund) throw notFound();
  return refund.id;
}

// A request that another operator is taking is locked, and so passed over.
const OLDEST_SUBMITTED = `
  select id from refunds where state = 'submitted' order by created_at, seq limit 1 for no key update skip locked`;

/** Takes the oldest Submitted request into review → its id. */
export const takeNextRefund = ({ db, clock }, operator) =>
  db.transaction(async (tx) => {
    const [refund] = await tx.query(OLDEST_SUBMITTED);
    if (!refund) throw new Problem(404, 'queue_empty', 'No request is waiting for review');
    await recordStep(tx, [refund.id], {
      state: 'under_review',
      at: clock.instant(),
      actor: operatorActor(operator),
    });
    return refund.id;
  });
