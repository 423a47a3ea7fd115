import { FROM_THE_START } from '@beneficiary/rules';
import {
  euros,
  evidenceKinds,
  identifier,
  line,
  percentage,
  periodYears,
  quantityLimit,
  year,
} from '../parsing/cells.js';
import { date } from '../parsing/dateCells.js';
import { category, categoryChecks, matchCategories } from './categories.js';
import { categoryMoveChecks } from './categoryMoves.js';
import {
  active,
  check,
  checkEach,
  extra,
  needsEveryRow,
  noRepeats,
  NOW,
  optional,
  required,
} from './columns.js';
import { outdatedTranslations, translationColumns, translationsOf } from './translations.js';

const TODAY = `${NOW}::date`;
const name = required('name', 'text', line);
const TEXTS = [name, category];
const TERMS = [
  'category',
  'rate_basis_points',
  'cap_per_act_cents',
  'annual_qty_limit',
  'period_years',
  'requires',
  'active',
];

/** Whether staged row `s` says what the stored `row` does. A column that the file leaves out says nothing. */
const saysTheSameAs = (row) => `
  (s.name, s.category, s.rate_basis_points, s.cap_per_act_cents, s.annual_qty_limit, s.active,
    coalesce(s.period_years, ${row}.period_years), coalesce(s.requires, ${row}.requires))
  is not distinct from (${row}.name, ${row}.category, ${row}.rate_basis_points, ${row}.cap_per_act_cents,
    ${row}.annual_qty_limit, ${row}.active, ${row}.period_years, ${row}.requires)`;

/** An undated row that repeats the last undated one is no change, even after a dated row has taken over. */
const DATE_ROWS = `
  alter table staged add is_dated boolean, add valid_from date;
  update staged s set is_dated = num_nonnulls(given_from, year) > 0, valid_from = coalesce(
    given_from,
    make_date(year, 1, 1),
    (select valid_from from (
      select * from care_types where code = s.code and not is_dated order by valid_from desc limit 1
    ) undated where ${saysTheSameAs('undated')}),
    (select valid_from from care_type_on(s.code, ${TODAY}) in_force where ${saysTheSameAs('in_force')}),
    case when exists (select from care_types where code = s.code) then ${TODAY} else '${FROM_THE_START}' end
  );
  analyze staged`;

/** Each row `s` with the stored row `t` that it changes or splits; or, if it comes before them all, the first. */
const WITH_STORED = `
  staged s left join lateral (
    select * from care_types where code = s.code
    order by valid_from > s.valid_from, abs(valid_from - s.valid_from) limit 1
  ) t on true`;

const ROWS = `
  select s.line, s.code, s.valid_from, s.name, s.category, s.rate_basis_points, s.cap_per_act_cents,
    s.annual_qty_limit, s.active, coalesce(s.period_years, t.period_years, 1) as period_years,
    coalesce(s.requires, t.requires, '{}') as requires, ${translationsOf(TEXTS)} as translations,
    s.is_dated
  from ${WITH_STORED}`;

/** The next stored row, which the file does not give, still has a value that this row changes. */
const UNDONE_LATER = `
  select s.line, later.valid_from as detail from (${ROWS}) s
  cross join lateral care_type_on(s.code, s.valid_from) earlier
  cross join lateral (
    select * from care_types where code = s.code and valid_from > s.valid_from order by valid_from limit 1
  ) later
  where not exists (
    select from staged o where o.code = s.code and o.valid_from > s.valid_from and o.valid_from <= later.valid_from
  ) and (${TERMS.map(
    (term) =>
      `(s.${term} is distinct from earlier.${term} and later.${term} is not distinct from earlier.${term})`,
  ).join(' or ')})`;

const UNDATED_OVER_DATED = `
  select s.line, min(o.line) as detail from staged s join staged o using (code)
  where not s.is_dated and o.is_dated and o.valid_from <= s.valid_from group by s.line`;

/** A spreadsheet drops leading zeros. As a new code, the row would leave the old price in force, with a second limit. */
const CODE_RESPELT = `
  select line, min(known.code) as detail from staged s
  join (select distinct code from care_types) known on upper(ltrim(known.code, '0')) = upper(ltrim(s.code, '0'))
  group by line, s.code having not bool_or(known.code = s.code)`;

export const careTypes = {
  columns: [
    required('code', 'text', identifier),
    extra(required('from', 'date', date, 'given_from')),
    extra(required('year', 'integer', year)),
    name,
    category,
    required('refundRate', 'integer', percentage, 'rate_basis_points'),
    required('capPerAct', 'integer', euros, 'cap_per_act_cents'),
    optional('annualQtyLimit', 'integer', quantityLimit),
    extra(required('periodYears', 'integer', periodYears), 1),
    extra(required('requires', 'text[]', evidenceKinds), '{}'),
    active,
    ...translationColumns(TEXTS),
  ],
  // The checks read what has been used, so no approval may add to it until the rows are written.
  holdsApprovalsFrom: 'checking',
  async prepare(tx) {
    await matchCategories(tx);
    await tx.exec(DATE_ROWS);
  },
  checks: [
    checkEach('year_differs', 'year', 'year <> extract(year from given_from)'),
    noRepeats('duplicate_key', 'code', ['code', `(case when is_dated then valid_from else 'infinity' end)`]),
    check('date_needed', 'from', UNDATED_OVER_DATED),
    check('key_respelt', 'code', CODE_RESPELT),
    ...categoryChecks('true'),
    ...categoryMoveChecks.map(needsEveryRow),
    needsEveryRow(check('undone_later', 'from', UNDONE_LATER)),
  ],
  warnings: [
    {
      sql: `select line from staged s, care_type_on(s.code, ${TODAY}) in_force
        where not s.is_dated and not ${saysTheSameAs('in_force')} and in_force.valid_from > s.valid_from
          and not exists (select from staged o where o.code = s.code and o.valid_from = in_force.valid_from)`,
      message:
        'This row was imported before, and a dated row has since taken over. To go back to it, give it a "from" date.',
    },
    {
      sql: `select line from ${WITH_STORED} where s.annual_qty_limit is null and t.annual_qty_limit is not null`,
      message: 'An empty annualQtyLimit lifts a limit that the care type had.',
    },
    {
      sql: `select line from staged where exists (select from category_limits)
        and category not in (select category from category_limits union select category from care_types)`,
      message: 'This category is new, and has no limit until category-limits gives it one.',
    },
    outdatedTranslations(TEXTS, WITH_STORED),
  ],
  target: {
    table: 'care_types',
    key: ['code', 'valid_from'],
    values: ['name', ...TERMS, 'translations'],
    onlyOnInsert: ['is_dated'],
    rows: ROWS,
  },
};
