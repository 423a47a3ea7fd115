import { makeDate, yearOf } from '@beneficiary/rules';
import { compareNames } from '../../shared/ordering.js';

/** The care types of a day, and what else the app needs to know the tariff on any day of that year. */
export function tariffReply(tariff, date, language) {
  const year = yearOf(date);
  const [newYear, yearEnd] = [makeDate(year, 1, 1), makeDate(year, 12, 31)];
  const named = (row) => ({
    ...row,
    name: tariff.careTypeName(row, language),
    categoryName: tariff.categoryName(row.category, language),
  });
  const listed = new Set(tariff.careTypesOn(date));
  const holdsInYear = (row) =>
    row.from > newYear ? row.from <= yearEnd : row === tariff.careTypeOn(row.code, newYear);

  return {
    items: [...listed].map(named).sort((first, second) => compareNames(first.name, second.name)),
    next: null,
    otherRows: tariff.careTypes.filter((row) => holdsInYear(row) && !listed.has(row)).map(named),
    categoryLimits: [...new Set(tariff.categoryLimits.map(({ category }) => category))]
      .sort(compareNames)
      .map((category) => ({ category, year, ...tariff.limitsIn(category, year) })),
  };
}
