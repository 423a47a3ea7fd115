import { limitUsage } from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import { compareNames } from '../../shared/ordering.js';

// One statement, so that everything comes from one snapshot.
const YEAR_FACTS = `
  select
    (select coalesce(json_agg(m), '[]') from (
      select id, active from members where household_id = $1 order by role desc, beneficiary_number
    ) m) as members,
    (select coalesce(json_agg(c order by code), '[]') from (
      select code, category, annual_qty_limit as "annualQtyLimit", active from care_types_in($2)
    ) c) as "careTypes",
    (select coalesce(json_agg(l), '[]') from (
      select category, limit_qty as "limitQty", limit_cents as "limitCents" from category_limits_in($2)
    ) l) as "categoryLimits",
    (select coalesce(json_agg(r), '[]') from (
      select member_id as "memberId", care_type_code as "careTypeCode", state, quantity,
        amount_refunded_cents as "amountRefundedCents", amount_claimed_cents as "amountClaimedCents"
      from refunds where household_id = $1 and care_year = $2 and state not in ('draft', 'rejected')
    ) r) as care`;

/** A retired care type is listed only while the member has care of it, or if it is `askedCode`. */
function usageOfMember(facts, beneficiaryId, year, askedCode) {
  const care = facts.care.filter(({ memberId }) => memberId === beneficiaryId);
  const listed = facts.careTypes.filter(
    ({ code, active }) => active || code === askedCode || care.some((item) => item.careTypeCode === code),
  );
  return [...new Set(listed.map(({ category }) => category))].sort(compareNames).map((category) => {
    const limits = facts.categoryLimits.find((row) => row.category === category);
    const careTypes = listed.filter((careType) => careType.category === category);
    const unlimited = { category, limitQty: null, limitCents: null };
    return limitUsage({ beneficiaryId, year, ...unlimited, ...limits, careTypes, care });
  });
}

/** A LimitUsage for each category of each active member, or of one. */
export async function listLimitUsage(db, householdId, { year, beneficiaryId }) {
  const [facts] = await db.read(YEAR_FACTS, [householdId, year]);
  const wanted = beneficiaryId?.toLowerCase();
  const members = facts.members.filter(({ id, active }) => active && (!wanted || id === wanted));
  if (members.length === 0) throw notFound();
  return members.flatMap(({ id }) => usageOfMember(facts, id, year));
}

/** The LimitUsage that a member's care counts against, even if the member or the care type is retired. */
export async function usageForCare(db, { householdId, beneficiaryId, year, careType }) {
  const [facts] = await db.read(YEAR_FACTS, [householdId, year]);
  const usage = usageOfMember(facts, beneficiaryId, year, careType.code);
  return usage.find(({ category }) => category === careType.category);
}
