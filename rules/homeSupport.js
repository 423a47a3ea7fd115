import { applyRate, divideHalfUp } from './money.js';

export const SUPPORT_TYPES = ['residential', 'home_support'];
export const MAX_HOUSEHOLD_SIZE = 30;

/** Reads a typed household size. Returns `{ size }`, or `{ error }`. */
export function parseHouseholdSize(text) {
  const typed = text.trim();
  if (typed === '') return { error: 'required' };
  const size = /^\d+$/.test(typed) ? Number(typed) : 0;
  return size >= 1 && size <= MAX_HOUSEHOLD_SIZE ? { size } : { error: 'household_size_invalid' };
}

/** `bracket` is null, and the support 0, when the income per person falls in none. */
export function estimateHomeSupport({ supportType, costCents, householdSize, incomeCents }, brackets) {
  const perCapitaCents = divideHalfUp(incomeCents, householdSize);
  const bracket =
    brackets.find(
      (candidate) =>
        candidate.supportType === supportType &&
        candidate.incomeFromCents <= perCapitaCents &&
        perCapitaCents <= candidate.incomeToCents,
    ) ?? null;
  const supportCents = bracket ? Math.min(applyRate(costCents, bracket.rate), bracket.monthlyMaxCents) : 0;
  return { perCapitaCents, bracket, supportCents };
}
