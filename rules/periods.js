// A limit's period is a calendar year and the `periodYears - 1` before it. `usedByYear` is `{ 2026: 2, 2027: 1 }`.
import { remaining } from './limits.js';

export const isInPeriod = (year, lastYear, periodYears) => year <= lastYear && year > lastYear - periodYears;

export function usedInPeriod(usedByYear, lastYear, periodYears) {
  let total = 0;
  for (let year = lastYear; year > lastYear - periodYears; year -= 1) total += usedByYear[year] ?? 0;
  return total;
}

/** The least of what several limits leave; null if none of them limits. */
export function tightest(...amountsLeft) {
  const limited = amountsLeft.filter((left) => left !== null);
  return limited.length > 0 ? Math.min(...limited) : null;
}

/** What the periods `[{ lastYear, periodYears, limit }]` all still have room for. */
export const leftInPeriods = (usedByYear, periods) =>
  tightest(
    ...periods.map(({ lastYear, periodYears, limit }) =>
      remaining(limit, usedInPeriod(usedByYear, lastYear, periodYears)),
    ),
  );

/** The first year after `year` in which a limit leaves more than it does now; null if none does. */
export function yearOfMoreRoom(usedByYear, year, { limit, periodYears }) {
  const leftIn = (lastYear) => remaining(limit, usedInPeriod(usedByYear, lastYear, periodYears));
  if (limit === null) return null;
  for (let later = year + 1; later <= year + periodYears; later += 1) {
    if (leftIn(later) > leftIn(year)) return later;
  }
  return null;
}
