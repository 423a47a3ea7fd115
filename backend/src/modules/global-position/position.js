import { USED_STATES } from '@beneficiary/rules';

// A member who has retired or moved keeps a row for the years in which they had care, so that the rows add up.
const BY_MEMBER = `
  select m.id as "beneficiaryId", m.full_name as "beneficiaryName", sum(expenses) as "expensesCents",
    sum(discounts) as "discountsCents", sum(refunded) as "refundedCents"
  from (
    select r.member_id, l.claimed_cents as expenses, 0 as discounts, l.refunded_cents as refunded
    from refunds r join refund_lines l on l.refund_id = r.id
    where r.household_id = $1 and r.care_year = $2 and r.state = any($3)
    union all
    select member_id, amount_paid_cents, discount_cents, 0 from network_care
    where household_id = $1 and care_date between make_date($2, 1, 1) and make_date($2, 12, 31)
    union all
    select id, 0, 0, 0 from members where household_id = $1 and active
  ) care join members m on m.id = care.member_id
  group by m.id order by (m.role, m.household_id) <> ('holder', $1), m.beneficiary_number`;

/** What a household spent and was given back for the care of one year. */
export async function globalPosition(db, householdId, year) {
  const byMember = await db.read(BY_MEMBER, [householdId, year, USED_STATES]);
  const total = (field) => byMember.reduce((sum, member) => sum + member[field], 0);
  return {
    householdId,
    year,
    expensesCents: total('expensesCents'),
    discountsCents: total('discountsCents'),
    refundedCents: total('refundedCents'),
    byMember,
  };
}
