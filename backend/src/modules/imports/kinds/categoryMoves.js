// A care type that changes category must neither escape its limit nor let a limit be paid twice.
import { USED_STATES } from '@beneficiary/rules';
import { limitsIn, SETS_A_LIMIT } from './categories.js';
import { check } from './columns.js';

/** The rows of the file's care types as they would be, each with its neighbours and the category stored for its day. */
const TIMELINE = `
  timeline as (
    select code, valid_from, category, line, coalesce(line, lag(line) over rising) as nearest_line,
      lag(category) over rising as previous, lead(valid_from, 1, 'infinity') over rising as until,
      (select category from care_type_on(code, valid_from)) as stored,
      (select category from care_type_on(code, valid_from - 1)) as stored_previous
    from (
      select code, valid_from, coalesce(s.category, t.category) as category, line from staged s
      full join (select * from care_types where code in (select code from staged)) t using (code, valid_from)
    ) merged
    window rising as (partition by code order by valid_from)
  )`;

const yearOf = (day) => `extract(year from ${day})::integer`;

/** The new category needs a row by the first year in which the old one would have limited the care type. */
const LEAVES_ITS_LIMIT = `
  with ${TIMELINE}
  select line, min(old.category) as detail from timeline c
  join category_limits old on old.category in (c.stored, c.previous) and old.category <> c.category and ${SETS_A_LIMIT}
  where line is not null and c.category is distinct from c.stored
    and old.year >= coalesce((select year from ${limitsIn('old.category', yearOf('valid_from'))} in_force), 0)
    and not exists ${limitsIn('c.category', `greatest(old.year, ${yearOf('valid_from')})`)}
  group by line`;

const periodOf = (name) => `(select period_years from ${limitsIn(name, yearOf('valid_from'))} in_force)`;

/** Care must not be counted in another category than it was, nor share a period with a new change of category. */
const MOVES_WHILE_USED = `
  with ${TIMELINE}, spans as materialized (
    select line, code, valid_from as first_day, until from timeline where category <> stored
    union all
    select nearest_line, code, make_date(${yearOf('valid_from')} - years + 1, 1, 1),
      make_date(${yearOf('valid_from - 1')} + years, 1, 1)
    from timeline, greatest(${periodOf('previous')}, ${periodOf('category')}, 1) years
    where category <> previous and (previous, category) is distinct from (stored_previous, stored)
  )
  select line, max(care_date) as detail from spans
  join refund_lines l on l.care_type_code = code and l.refunded_cents > 0
  join refunds r on r.id = l.refund_id and care_date >= first_day and care_date < until
  where exists (select from spans) and r.state in (${USED_STATES.map((state) => `'${state}'`)})
  group by line`;

export const categoryMoveChecks = [
  check('category_unlimited', 'category', LEAVES_ITS_LIMIT),
  check('category_in_use', 'category', MOVES_WHILE_USED),
];
