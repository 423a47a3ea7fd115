import { movementKind } from '@beneficiary/rules';
import { AFTER_ALL, creationCursor, readCreationCursor, toPage } from '../../shared/paging.js';
import { WITH_NAMES } from './rows.js';

const OF_HOUSEHOLD = `
  select v.id::text, v.refund_id as "refundId", v.member_id as "beneficiaryId", v.state, v.at,
    m.full_name as "beneficiaryName", c.name as "careTypeName",
    case
      when v.state = 'submitted' then r.amount_claimed_cents
      when v.state in ('approved', 'paid') then r.amount_refunded_cents
    end as "amountCents"
  from (
    select * from movements where household_id = $1 and (at, id) < ($2, $3) order by at desc, id desc limit $4
  ) v
  join refunds r on r.id = v.refund_id ${WITH_NAMES}
  order by v.at desc, v.id desc`;

/** Newest first. */
export async function listMovements(db, householdId, { limit, cursor }) {
  const rows = await db.read(OF_HOUSEHOLD, [
    householdId,
    ...readCreationCursor(cursor, AFTER_ALL),
    limit + 1,
  ]);
  for (const row of rows) row.kind = movementKind(row.state);
  return toPage(rows, limit, ({ at, id }) => creationCursor({ createdAt: at, seq: id }));
}
