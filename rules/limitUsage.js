// Adds up a member's care against the limits of one year.
import { yearOf } from './dates.js';
import { isInPeriod, leftInPeriods, tightest, usedInPeriod, yearOfMoreRoom } from './periods.js';
import { PENDING_STATES, USED_STATES } from './refundStates.js';
import { dayShownFor } from './tariff.js';

// Fields are copied by name throughout: spreading rows made `GET /limits` cost twice as much.

function sumByYear(lines, states, field) {
  const sums = {};
  for (const { line, year } of lines) {
    if (states.includes(line.state)) sums[year] = (sums[year] ?? 0) + line[field];
  }
  return sums;
}

/** Every period that holds the year, its own first. A late claim must fit the later ones too. */
function periodsHolding(year, today, limitsIn) {
  const periods = [];
  for (let lastYear = year; lastYear <= Math.max(year, yearOf(today)); lastYear += 1) {
    const { limitQty, limitCents, periodYears } = limitsIn(lastYear);
    if (isInPeriod(year, lastYear, periodYears))
      periods.push({ lastYear, periodYears, limitQty, limitCents });
  }
  return periods;
}

const fallsIn = (periods, { year }) =>
  periods.some(({ lastYear, periodYears }) => isInPeriod(year, lastYear, periodYears));

/** One limit's figures. `fields` name a period's limit, and what a used and a pending line count against it. */
function measure(lines, periods, fields) {
  const [own, ...later] = periods.map((period) => ({
    lastYear: period.lastYear,
    periodYears: period.periodYears,
    limit: period[fields.limit],
  }));
  const usedByYear = sumByYear(lines, USED_STATES, fields.used);
  const leftLater = leftInPeriods(usedByYear, later);
  return {
    usedByYear,
    leftLater,
    limit: own.limit,
    used: usedInPeriod(usedByYear, own.lastYear, own.periodYears),
    pending: usedInPeriod(sumByYear(lines, PENDING_STATES, fields.pending), own.lastYear, own.periodYears),
    left: tightest(leftInPeriods(usedByYear, [own]), leftLater),
    moreIn: yearOfMoreRoom(usedByYear, own.lastYear, own),
  };
}

const ACTS = { limit: 'limitQty', used: 'refundedQuantity', pending: 'quantity' };
const MONEY = { limit: 'limitCents', used: 'refundedCents', pending: 'claimedCents' };

/** Undefined unless the care type has lines in a period that holds the year. */
function careTypeUsage(code, lines, { tariff, year, today }) {
  const rowIn = (someYear) => tariff.careTypeOn(code, dayShownFor(someYear, today));
  if (!rowIn(year)) return undefined;
  const periods = periodsHolding(year, today, (lastYear) => {
    const { annualQtyLimit, periodYears } = rowIn(lastYear);
    return { limitQty: annualQtyLimit, periodYears };
  });
  const { category } = rowIn(year);
  // Care on another day of the year may take a row with a longer period.
  const lengths = [tariff.limitsIn(category, year), ...tariff.rowsDuring(code, year)].map(
    (row) => row.periodYears,
  );
  const longest = { lastYear: year, periodYears: Math.max(...lengths) };
  if (!lines.some((line) => fallsIn([...periods, longest], line))) return undefined;

  const acts = measure(lines, periods, ACTS);
  const figures = {
    code,
    limitQty: acts.limit,
    periodYears: periods[0].periodYears,
    usedQty: acts.used,
    pendingQty: acts.pending,
    remainingQty: acts.left,
    moreAvailableIn: acts.moreIn,
    usedQtyByYear: acts.usedByYear,
    remainingInLaterPeriods: acts.leftLater,
  };
  return { category, figures };
}

const categoryPeriods = (category, { tariff, year, today }) =>
  periodsHolding(year, today, (lastYear) => tariff.limitsIn(category, lastYear));

/** A used-up limit holds the other back, so more comes free only when every used-up one has room. */
function moreAvailableIn(measures) {
  const blocking = measures.filter(({ left }) => left === 0).map(({ moreIn }) => moreIn);
  if (blocking.length > 0) return blocking.includes(null) ? null : Math.max(...blocking);
  return tightest(...measures.map(({ moreIn }) => moreIn));
}

/** Only last year's care can still be claimed late. */
const laterCareTypeLimits = (category, { tariff, year, today }) =>
  year === yearOf(today) - 1 ? tariff.loweredLimitsIn(category, today) : undefined;

function categoryUsage(category, lines, careTypes, whose) {
  const periods = categoryPeriods(category, whose);
  const [acts, money] = [measure(lines, periods, ACTS), measure(lines, periods, MONEY)];
  return {
    beneficiaryId: whose.beneficiaryId,
    year: whose.year,
    category,
    periodYears: periods[0].periodYears,
    limitQty: acts.limit,
    usedQty: acts.used,
    pendingQty: acts.pending,
    remainingQty: acts.left,
    limitCents: money.limit,
    usedCents: money.used,
    pendingCents: money.pending,
    remainingCents: money.left,
    moreAvailableIn: moreAvailableIn([acts, money]),
    careTypes: careTypes.map(({ figures }) => figures),
    laterCareTypeLimits: laterCareTypeLimits(category, whose),
  };
}

/** Whether a later period's lower limit holds a late claim back. The year's own tariff does not show that. */
const isHeldBack = ([own, ...later]) =>
  later.some((period) =>
    [ACTS, MONEY].some(({ limit }) => tightest(own[limit], period[limit]) !== own[limit]),
  );

const distinct = (items, field) => [...new Set(items.map((item) => item[field]))].sort();
const having = (items, field, value) => items.filter((item) => item[field] === value);

/**
 * A LimitUsage for each category that the year's tariff alone does not give: the member has care in it, or a later
 * period holds it back. `care` is the lines of their used and pending requests, of any year, each with its request's
 * `state` and `careDate`. `whose` is `{ beneficiaryId, year, today, tariff }`.
 */
export function limitsInUse(care, whose) {
  const lines = care.map((line) => ({
    line,
    careTypeCode: line.careTypeCode,
    year: yearOf(line.careDate),
    category: whose.tariff.careTypeOn(line.careTypeCode, line.careDate).category,
  }));
  const careTypes = distinct(lines, 'careTypeCode')
    .map((code) => careTypeUsage(code, having(lines, 'careTypeCode', code), whose))
    .filter(Boolean);
  const { tariff, year, today } = whose;
  const offered = year < yearOf(today) ? tariff.categoriesDuring(year) : [];
  const heldBack = offered.filter(
    (category) => isHeldBack(categoryPeriods(category, whose)) || laterCareTypeLimits(category, whose),
  );
  return [...new Set([...distinct([...lines, ...careTypes], 'category'), ...heldBack])]
    .map((category) => {
      const [itsLines, itsTypes] = [lines, careTypes].map((items) => having(items, 'category', category));
      const periods = categoryPeriods(category, whose);
      const hasCare = itsTypes.length > 0 || itsLines.some((line) => fallsIn(periods, line));
      return (hasCare || heldBack.includes(category)) && categoryUsage(category, itsLines, itsTypes, whose);
    })
    .filter(Boolean);
}

/** The LimitUsage of a category, from a member's `limitsInUse`. */
export const usageOfCategory = (category, inUse, whose) =>
  inUse.find((usage) => usage.category === category) ?? categoryUsage(category, [], [], whose);

/** A member's `limitsInUse`, with every other category of the year's tariff. */
export function withUnusedCategories(inUse, whose) {
  const offered = whose.tariff.categoriesOn(dayShownFor(whose.year, whose.today));
  return [...new Set([...inUse.map(({ category }) => category), ...offered])].map((category) =>
    usageOfCategory(category, inUse, whose),
  );
}
