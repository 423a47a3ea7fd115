import { movementKind } from '@beneficiary/rules';
import { AFTER_ALL, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { TARIFF_VERSION } from '../tariff/index.js';
import { LINE_ITEMS, completeRows } from './rows.js';

/** The amount that movement `v` of request `r` was about. */
export const MOVEMENT_CENTS = `
  case
    when v.state = 'submitted' then r.amount_claimed_cents
    when v.state in ('approved', 'paid') then coalesce(v.replaced_cents, r.amount_refunded_cents)
  end`;

const OF_HOUSEHOLD = `
  select v.id::text, v.refund_id as "refundId", v.member_id as "beneficiaryId", v.state, v.event, v.at, r.seq,
    (select full_name from members where id = v.member_id) as "beneficiaryName", r.care_date as "careDate",
    ${LINE_ITEMS} as "lineItems", ${MOVEMENT_CENTS} as "amountCents", ${TARIFF_VERSION}
  from (
    select * from movements where household_id = $1 and (at, id) < ($2, $3) order by at desc, id desc limit $4
  ) v
  join refunds r on r.id = v.refund_id
  order by v.at desc, v.id desc`;

/** Newest first. */
export async function listMovements(db, householdId, { limit, cursor }, language) {
  const rows = await db.read(OF_HOUSEHOLD, [
    householdId,
    ...readCreationCursor(cursor, AFTER_ALL),
    limit + 1,
  ]);
  const movements = await completeRows(db, rows, language);
  for (const row of movements) {
    Object.assign(row, { kind: movementKind(row.state, row.event), lineCount: row.lineItems.length });
  }
  return toPage(movements, limit, ({ at, id }) => creationCursor({ createdAt: at, seq: id }));
}
