// The scheme's rates, caps and limits over time. A row holds from its date or year until a later one takes over.
import { makeDate, yearOf } from './dates.js';

/** The `from` of a care type's row that has always held. */
export const FROM_THE_START = '1000-01-01';
export const MAX_PERIOD_YEARS = 10;
/** The documents that a care type can require. */
export const EVIDENCE_KINDS = ['prescription', 'report'];

const MAX_CACHED = 8;
const NO_LIMITS = { limitQty: null, limitCents: null, periodYears: 1 };

/** The day whose tariff stands for a year: today, or the day of that year nearest to it. */
export function dayShownFor(year, today) {
  if (year === yearOf(today)) return today;
  return year < yearOf(today) ? makeDate(year, 12, 31) : makeDate(year, 1, 1);
}

/** A Map of the rows by one of their fields, in the order that they came. */
function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row[field]);
    if (group) group.push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}

function latestFirstBy(rows, key, start) {
  const groups = groupBy(rows, key);
  for (const group of groups.values()) {
    if (group.length > 1) group.sort((first, second) => (first[start] < second[start] ? 1 : -1));
  }
  return groups;
}

/** `find`, with its last few answers kept: nearly every caller asks about today or last year. */
function cached(find) {
  const answers = new Map();
  return (key) => {
    if (!answers.has(key)) {
      if (answers.size >= MAX_CACHED) answers.clear();
      answers.set(key, find(key));
    }
    return answers.get(key);
  };
}

/**
 * `careTypes` are CareType rows with `from`, `active`, `periodYears` and `requires`. `categoryLimits` are
 * `{ category, year, limitQty, limitCents, periodYears }`.
 */
export function createTariff({ careTypes, categoryLimits }) {
  const rowsByCode = latestFirstBy(careTypes, 'code', 'from');
  const limitsByCategory = latestFirstBy(categoryLimits, 'category', 'year');

  /** The row in force on a date, even if it retires the care type. */
  const careTypeOn = (code, date) => rowsByCode.get(code)?.find(({ from }) => from <= date);

  const listOn = cached((date) => {
    const active = [...rowsByCode.keys()].map((code) => careTypeOn(code, date)).filter((row) => row?.active);
    const byCategory = groupBy(active, 'category');
    return { active, byCategory, categories: [...byCategory.keys()] };
  });

  /** A care type's rows under which care could be claimed at some time in a year, the latest first. */
  function rowsDuring(code, year) {
    const since = careTypeOn(code, makeDate(year, 1, 1))?.from ?? FROM_THE_START;
    return rowsByCode.get(code).filter(({ from, active }) => active && from >= since && yearOf(from) <= year);
  }

  const categoriesDuring = cached((year) => {
    const rows = [...rowsByCode.keys()].flatMap((code) => rowsDuring(code, year));
    return [...new Set(rows.map(({ category }) => category))];
  });

  const loweredLimitsOn = cached((today) => {
    const byCategory = new Map();
    for (const code of rowsByCode.keys()) {
      const { periodYears = 1, annualQtyLimit: limit } = careTypeOn(code, today) ?? {};
      if (periodYears === 1 || limit === null) continue;
      const higher = rowsDuring(code, yearOf(today) - 1).find(
        (row) => (row.annualQtyLimit ?? Infinity) > limit,
      );
      if (higher) byCategory.set(higher.category, { ...byCategory.get(higher.category), [code]: limit });
    }
    return byCategory;
  });

  return {
    careTypeOn,
    rowsDuring,
    /** What can be claimed for care on a date, in the order in which the codes were given. */
    careTypesOn: (date) => listOn(date).active,
    careTypesIn: (category, date) => listOn(date).byCategory.get(category) ?? [],
    categoriesOn: (date) => listOn(date).categories,
    categoriesDuring,
    /** `{ code: limit }` for care types whose period now reaches back into last year with a lower limit than it had. */
    loweredLimitsIn: (category, today) => loweredLimitsOn(today).get(category),
    limitsIn(category, year) {
      const { limitQty, limitCents, periodYears } =
        limitsByCategory.get(category)?.find((row) => row.year <= year) ?? NO_LIMITS;
      return { limitQty, limitCents, periodYears };
    },
  };
}

/** The tariff in a reply of `GET /care-types`. It answers for every day of that reply's year. */
export const tariffFromReply = ({ items, otherRows, categoryLimits }) =>
  createTariff({ careTypes: [...items, ...otherRows], categoryLimits });

/** The documents that some line's care type requires. */
export const requiredEvidence = ({ lineItems, careDate }, tariff) =>
  EVIDENCE_KINDS.filter((kind) =>
    lineItems.some(({ careTypeCode }) => tariff.careTypeOn(careTypeCode, careDate)?.requires.includes(kind)),
  );
