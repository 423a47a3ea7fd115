import { remaining } from '@beneficiary/rules';
import { notFound } from '../../shared/errors.js';
import { compareNames } from '../../shared/ordering.js';
import { loadYearFacts } from './yearFacts.js';

const UNTOUCHED = { usedQty: 0, usedCents: 0, pendingQty: 0, pendingCents: 0 };

/** The year's categories by name, each with its limits and care types. */
function categoriesOf({ careTypes, categoryLimits }) {
  const byName = new Map();
  for (const careType of careTypes) {
    const { category } = careType;
    if (!byName.has(category))
      byName.set(category, { category, limitQty: null, limitCents: null, careTypes: [] });
    byName.get(category).careTypes.push(careType);
  }
  for (const limits of categoryLimits) Object.assign(byName.get(limits.category) ?? {}, limits);
  return [...byName.values()].sort((first, second) => compareNames(first.category, second.category));
}

const talliesOf = ({ tallies }, memberId) =>
  new Map(tallies.filter((tally) => tally.memberId === memberId).map((tally) => [tally.code, tally]));

/** A retired care type is listed only while it has a tally. */
function toLimitUsage({ category, limitQty, limitCents, careTypes }, tallies, beneficiaryId, year) {
  const listed = [];
  let [usedQty, usedCents, pendingQty, pendingCents] = [0, 0, 0, 0];
  for (const { code, limitQty: ownLimit, active } of careTypes) {
    if (!active && !tallies.has(code)) continue;
    const tally = tallies.get(code) ?? UNTOUCHED;
    listed.push({ code, limitQty: ownLimit, usedQty: tally.usedQty, pendingQty: tally.pendingQty });
    usedQty += tally.usedQty;
    usedCents += tally.usedCents;
    pendingQty += tally.pendingQty;
    pendingCents += tally.pendingCents;
  }
  return {
    beneficiaryId,
    year,
    category,
    limitQty,
    usedQty,
    pendingQty,
    remainingQty: remaining(limitQty, usedQty),
    limitCents,
    usedCents,
    pendingCents,
    remainingCents: remaining(limitCents, usedCents),
    careTypes: listed,
  };
}

/** A LimitUsage for each category of each active member, or of one. */
export async function listLimitUsage(db, householdId, { year, beneficiaryId }) {
  const facts = await loadYearFacts(db, householdId, year);
  const wanted = beneficiaryId?.toLowerCase();
  const members = facts.members.filter(({ id, active }) => active && (!wanted || id === wanted));
  if (members.length === 0) throw notFound();

  const categories = categoriesOf(facts);
  return members.flatMap(({ id }) => {
    const tallies = talliesOf(facts, id);
    return categories
      .map((category) => toLimitUsage(category, tallies, id, year))
      .filter(({ careTypes }) => careTypes.length > 0);
  });
}

/** The LimitUsage that a member's care counts against, even if the member or the care type is retired. */
export async function usageForCare(db, { householdId, beneficiaryId, year, careType }) {
  const facts = await loadYearFacts(db, householdId, year);
  const tallies = new Map([[careType.code, UNTOUCHED], ...talliesOf(facts, beneficiaryId)]);
  const category = categoriesOf(facts).find(({ careTypes }) =>
    careTypes.some(({ code }) => code === careType.code),
  );
  return toLimitUsage(category, tallies, beneficiaryId, year);
}
