// How long after the care a refund can be asked for.
import { addDays, addMonths, daysBetween, makeDate, yearOf } from './dates.js';

export const CLAIM_WINDOW_MONTHS = 6;
const DEADLINE_WARNING_DAYS = 14;

export const earliestCareDate = (today) => addMonths(today, -CLAIM_WINDOW_MONTHS);

/** The last day on which care of that date is accepted. Month ends clamp, so it is searched for. */
export function lastDayToSend(careDate) {
  let day = addMonths(careDate, CLAIM_WINDOW_MONTHS);
  while (earliestCareDate(addDays(day, 1)) <= careDate) day = addDays(day, 1);
  return day;
}

/** The last day to send, once it is near and until it has passed; otherwise null. */
export function approachingDeadline(careDate, today) {
  const lastDay = lastDayToSend(careDate);
  const daysLeft = daysBetween(today, lastDay);
  return daysLeft >= 0 && daysLeft <= DEADLINE_WARNING_DAYS ? lastDay : null;
}

/** The last day to send any of last year's care, or null once it has passed. */
export function lastYearOpenUntil(today) {
  const lastDay = lastDayToSend(makeDate(yearOf(today) - 1, 12, 31));
  return today <= lastDay ? lastDay : null;
}
