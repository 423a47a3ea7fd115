import {
  MAX_PERIOD_YEARS,
  PENDING_STATES,
  USED_STATES,
  limitsInUse,
  withUnusedCategories,
  yearOf,
} from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import { compareNames } from '../../shared/ordering.js';
import { TARIFF_VERSION, currentTariff } from '../tariff/index.js';

const COUNTED_STATES = [...USED_STATES, ...PENDING_STATES].map((state) => `'${state}'`);

/** The lines of member `m` from the year $2 on, whichever household sent them. */
const CARE = `
  select r.state, r.care_date as "careDate", l.care_type_code as "careTypeCode", l.quantity,
    l.claimed_cents as "claimedCents", l.refunded_quantity as "refundedQuantity", l.refunded_cents as "refundedCents"
  from refunds r join refund_lines l on l.refund_id = r.id
  where r.member_id = m.id and r.care_year >= $2 and r.state in (${COUNTED_STATES})`;

const OF_HOUSEHOLD = `
  select m.id, ${TARIFF_VERSION}, (select coalesce(json_agg(c), '[]') from (${CARE}) c) as care
  from members m where m.household_id = $1 and m.active and ($3::uuid is null or m.id = $3)
  order by m.role desc, m.beneficiary_number`;

const OF_MEMBER_BUT_ONE = `select c.* from members m, lateral (${CARE} and r.id <> $3) c where m.id = $1`;

const earliestYearInPeriods = (year) => year - MAX_PERIOD_YEARS + 1;

/** A LimitUsage for each category of each active member, or of one. `inUse` leaves out those that the tariff implies. */
export async function listLimitUsage({ db, clock }, householdId, { year, beneficiaryId = null, inUse }) {
  const members = await db.read(OF_HOUSEHOLD, [householdId, earliestYearInPeriods(year), beneficiaryId]);
  if (members.length === 0) throw notFound();
  const tariff = await currentTariff(db, members[0]);

  return members.flatMap(({ id, care }) => {
    const whose = { beneficiaryId: id, year, today: clock.today(), tariff };
    const used = limitsInUse(care, whose);
    const listed = inUse ? used : withUnusedCategories(used, whose);
    return listed.sort((first, second) => compareNames(first.category, second.category));
  });
}

/** The limits that a request's `lineItems` bear on, with those lines counted as in its `state`. */
export async function usageForRequest(
  { db, clock },
  { id, beneficiaryId, careDate, state, lineItems },
  tariff,
) {
  const year = yearOf(careDate);
  const others = await db.query(OF_MEMBER_BUT_ONE, [beneficiaryId, earliestYearInPeriods(year), id]);
  const own = lineItems
    .filter(({ careTypeCode }) => tariff.careTypeOn(careTypeCode, careDate))
    .map((line) => ({ ...line, careDate, state }));
  return limitsInUse([...others, ...own], { beneficiaryId, year, today: clock.today(), tariff });
}
