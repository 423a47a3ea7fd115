// A date is a `YYYY-MM-DD` string, so dates compare as strings and no time zone can shift one.

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

const pad = (number, length) => String(number).padStart(length, '0');

export const makeDate = (year, month, day) => `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;

/** `[year, month, day]`, with January as 1. */
export const dateParts = (date) => date.split('-').map(Number);

export const yearOf = (date) => Number(date.slice(0, -'-MM-DD'.length));

const daysInMonth = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

export function isDate(text) {
  if (typeof text !== 'string' || !/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const [year, month, day] = dateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

/** The calendar day at an instant, where clocks run `utcOffsetMinutes` ahead of UTC. */
export function dateAt(epochMs, utcOffsetMinutes) {
  const shifted = new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
  return makeDate(shifted.getUTCFullYear(), shifted.getUTCMonth() + 1, shifted.getUTCDate());
}

function midnightUtc(date) {
  const [year, month, day] = dateParts(date);
  return Date.UTC(year, month - 1, day);
}

export const addDays = (date, days) => dateAt(midnightUtc(date) + days * DAY_MS, 0);

export const daysBetween = (from, to) => (midnightUtc(to) - midnightUtc(from)) / DAY_MS;

/** Calendar months, clamped to the end of the month reached. */
export function addMonths(date, months) {
  const [year, month, day] = dateParts(date);
  const monthsSinceYearZero = year * 12 + month - 1 + months;
  const reachedYear = Math.floor(monthsSinceYearZero / 12);
  const reachedMonth = (monthsSinceYearZero % 12) + 1;
  return makeDate(reachedYear, reachedMonth, Math.min(day, daysInMonth(reachedYear, reachedMonth)));
}
