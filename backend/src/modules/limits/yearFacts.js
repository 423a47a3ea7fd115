import { PENDING_STATES, USED_STATES } from '@beneficiary/rules';

const among = (states) => `state in (${states.map((state) => `'${state}'`)})`;
const USED = among(USED_STATES);
const PENDING = among(PENDING_STATES);

const YEAR_FACTS = `
  select
    (select coalesce(json_agg(m), '[]') from (
      select id, active from members where household_id = $1 order by role desc, beneficiary_number
    ) m) as members,
    (select coalesce(json_agg(c order by code), '[]') from (
      select code, category, annual_qty_limit as "limitQty", active from care_types_in($2)
    ) c) as "careTypes",
    (select coalesce(json_agg(l), '[]') from (
      select category, limit_qty as "limitQty", limit_cents as "limitCents" from category_limits_in($2)
    ) l) as "categoryLimits",
    (select coalesce(json_agg(t), '[]') from (
      select member_id as "memberId", care_type_code as code,
        coalesce(sum(quantity) filter (where ${USED}), 0) as "usedQty",
        coalesce(sum(amount_refunded_cents) filter (where ${USED}), 0) as "usedCents",
        coalesce(sum(quantity) filter (where ${PENDING}), 0) as "pendingQty",
        coalesce(sum(amount_claimed_cents) filter (where ${PENDING}), 0) as "pendingCents"
      from refunds
      where household_id = $1 and care_year = $2 and (${USED} or ${PENDING})
      group by member_id, care_type_code
    ) t) as tallies`;

/** All that a household's limits for a year depend on, from one snapshot. */
export async function loadYearFacts(db, householdId, year) {
  const [facts] = await db.query(YEAR_FACTS, [householdId, year]);
  return facts;
}
