import { claimedLines } from '@beneficiary/rules';
import { LINE_ITEMS } from './rows.js';

const READ = `select ${LINE_ITEMS} as "lineItems", claimed_lines as "claimedLineItems" from refunds r where id = $1`;

/** A locked request's `{ lineItems, claimedLineItems }`. The statement that waited for the lock would see old lines. */
export const readLines = async (tx, id) => (await tx.query(READ, [id]))[0];

const WRITE = `
  with given as (
    select * from rows from (json_to_recordset($2::text::json) as (
      "careTypeCode" text, quantity integer, "claimedCents" integer, "refundedQuantity" integer,
      "refundedCents" integer, calculation jsonb
    )) with ordinality
  ), surplus as (
    delete from refund_lines where refund_id = $1 and position > (select count(*) from given)
  )
  insert into refund_lines (care_type_code, quantity, claimed_cents, refunded_quantity, refunded_cents, calculation,
    position, refund_id)
  select *, $1 from given
  on conflict (refund_id, position) do update set care_type_code = excluded.care_type_code,
    quantity = excluded.quantity, claimed_cents = excluded.claimed_cents, calculation = excluded.calculation,
    refunded_quantity = excluded.refunded_quantity, refunded_cents = excluded.refunded_cents`;

const writeLines = (tx, id, lines) => tx.query(WRITE, [id, JSON.stringify(lines)]);

export const writeClaimedLines = (tx, request) => writeLines(tx, request.id, claimedLines(request));

/** Stores an estimate's lines as approved, each with how it was worked out. */
export const writeApprovedLines = (tx, id, { lineItems }) =>
  writeLines(
    tx,
    id,
    lineItems.map(({ decidedBy, refundRate, capPerActCents, formulaCents, allowedCents, ...line }) => ({
      ...line,
      calculation: { decidedBy, refundRate, capPerActCents, formulaCents, allowedCents },
    })),
  );
