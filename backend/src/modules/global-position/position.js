import { USED_STATES } from '@beneficiary/rules';

// A retired member keeps a row for the years in which they had care, so that the rows add up to the totals.
const BY_MEMBER = `
  select m.id as "beneficiaryId", m.full_name as "beneficiaryName",
    coalesce(free.claimed, 0) + coalesce(network.paid, 0) as "expensesCents",
    coalesce(network.discounts, 0) as "discountsCents",
    coalesce(free.refunded, 0) as "refundedCents"
  from members m
  left join (
    select member_id, sum(amount_claimed_cents) as claimed, sum(amount_refunded_cents) as refunded from refunds
    where household_id = $1 and care_year = $2 and state = any($3) group by member_id
  ) free on free.member_id = m.id
  cross join lateral (
    select sum(amount_paid_cents) as paid, sum(discount_cents) as discounts from network_care
    where member_id = m.id and care_date between make_date($2, 1, 1) and make_date($2, 12, 31)
  ) network
  where m.household_id = $1 and (m.active or free.claimed is not null or network.paid is not null)
  order by m.role <> 'holder', m.beneficiary_number`;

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
