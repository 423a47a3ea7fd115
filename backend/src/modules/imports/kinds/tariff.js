import { foldText } from '@beneficiary/rules';
import { MAX_FAULTS } from '../faults.js';
import { euros, identifier, line, percentage, quantityLimit, year } from '../parsing/cells.js';
import { active, extra, noRepeats, optional, required } from './columns.js';

const FROM_THE_START = 1000;

/** Limits find their care types by the category's name, so "dental" must become the "Dental" already known. */
async function unifyCategories(tx) {
  const spellings = await tx.query(
    `select category from (
       select category, 0 as line from care_types
       union select category, 0 from category_limits
       union select category, min(line) from staged group by category
     ) known order by line desc`,
  );
  const earliest = new Map(spellings.map(({ category }) => [foldText(category), category]));
  const renamed = spellings.map(({ category }) => [category, earliest.get(foldText(category))]);
  await tx.query(`update staged set category = $1::text::jsonb ->> category`, [
    JSON.stringify(Object.fromEntries(renamed)),
  ]);
}

/** Not a fault, since the care types may be imported next; but a misspelt category would limit nothing. */
async function unusedCategories(tx) {
  const unused = await tx.query(
    `select category from staged except select category from care_types order by 1 limit ${MAX_FAULTS}`,
  );
  return unused.map(
    ({ category }) => `No care type is in the category "${category}", so its limit has no effect.`,
  );
}

export const careTypes = {
  columns: [
    required('code', 'text', identifier),
    extra(required('year', 'integer', year), FROM_THE_START),
    required('name', 'text', line),
    required('category', 'text', identifier),
    required('refundRate', 'integer', percentage, 'rate_basis_points'),
    required('capPerAct', 'integer', euros, 'cap_per_act_cents'),
    optional('annualQtyLimit', 'integer', quantityLimit),
    active,
  ],
  prepare: unifyCategories,
  checks: [noRepeats('duplicate_key', 'code', ['code', 'year'])],
  target: {
    table: 'care_types',
    key: ['code', 'valid_from'],
    values: ['name', 'category', 'rate_basis_points', 'cap_per_act_cents', 'annual_qty_limit', 'active'],
    rows: 'select *, make_date(year, 1, 1) as valid_from from staged',
  },
};

export const categoryLimits = {
  columns: [
    required('year', 'integer', year),
    required('category', 'text', identifier),
    optional('limitQty', 'integer', quantityLimit),
    optional('limitAmount', 'integer', euros, 'limit_cents'),
  ],
  prepare: unifyCategories,
  checks: [noRepeats('duplicate_key', 'category', ['year', 'category'])],
  warnings: unusedCategories,
  target: {
    table: 'category_limits',
    key: ['year', 'category'],
    values: ['limit_qty', 'limit_cents'],
    rows: 'select * from staged',
  },
};
