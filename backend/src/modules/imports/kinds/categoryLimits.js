import { euros, periodYears, quantityLimit, year } from '../parsing/cells.js';
import { category, categoryChecks, limitsIn, matchCategories, SETS_A_LIMIT } from './categories.js';
import { extra, noRepeats, optional, required } from './columns.js';
import { translationColumns, translationsOf } from './translations.js';

const WITH_STORED = `staged s left join lateral ${limitsIn('s.category', 's.year')} t on true`;

export const categoryLimits = {
  columns: [
    required('year', 'integer', year),
    category,
    optional('limitQty', 'integer', quantityLimit),
    optional('limitAmount', 'integer', euros, 'limit_cents'),
    extra(required('periodYears', 'integer', periodYears), 1),
    ...translationColumns([category]),
  ],
  prepare: matchCategories,
  // A row with no limits does no harm, and is how a new category that looks like another is brought in.
  checks: [noRepeats('duplicate_key', 'category', ['year', 'category']), ...categoryChecks(SETS_A_LIMIT)],
  warnings: [
    {
      sql: `select line from staged where ${SETS_A_LIMIT} and category not in (select category from care_types)`,
      message: 'No care type is in this category, so its limit has no effect yet.',
    },
    {
      sql: `select line from ${WITH_STORED}
        where (s.limit_qty is null and t.limit_qty is not null) or (s.limit_cents is null and t.limit_cents is not null)`,
      message: 'An empty cell lifts a limit that the category had.',
    },
  ],
  target: {
    table: 'category_limits',
    key: ['year', 'category'],
    values: ['limit_qty', 'limit_cents', 'period_years', 'translations'],
    rows: `
      select s.line, s.year, s.category, s.limit_qty, s.limit_cents,
        coalesce(s.period_years, t.period_years, 1) as period_years, ${translationsOf([category])} as translations
      from ${WITH_STORED}`,
  },
};
