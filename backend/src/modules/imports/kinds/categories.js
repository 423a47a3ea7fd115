// Limits find their care types by the category's name, so a name that is spelt another way would escape its limit.
import { foldText } from '@beneficiary/rules';
import { lookalikeOf } from '../lookalikes.js';
import { identifier } from '../parsing/cells.js';
import { check, required } from './columns.js';

export const category = required('category', 'text', identifier);

const SPELLINGS = `
  select category, min(line) as line from (
    select category, 0 as line from care_types
    union select category, 0 from category_limits
    union select category, min(line) from staged group by category
  ) known group by category order by 2, 1`;

const TRANSLATIONS = `
  select distinct category, texts ->> 'category' as translation
  from (select category, translations from care_types union select category, translations from category_limits) known,
    jsonb_each(translations) as each_language (language, texts)
  where texts ->> 'category' is not null`;

// Each new name is compared with all before it.
const MAX_CATEGORIES = 1000;

/** "dental" becomes the "Dental" already known. A new name that only looks like one is noted in `looks_like`. */
export async function matchCategories(tx) {
  const translations = await tx.query(TRANSLATIONS);
  const known = new Map();
  const matches = [];
  for (const { category: given, line } of await tx.query(`${SPELLINGS} limit ${MAX_CATEGORIES + 1}`)) {
    const key = foldText(given);
    const translated = translations.find(({ translation }) => foldText(translation) === key);
    const isNew = line > 0 && !known.has(key);
    const looksLike = isNew ? (translated?.category ?? lookalikeOf(given, [...known.values()])) : null;
    if (!known.has(key)) known.set(key, given);
    matches.push({ given, category: known.get(key), looks_like: looksLike });
  }
  await tx.exec('alter table staged add looks_like text');
  await tx.query(
    `update staged s set category = m.category, looks_like = m.looks_like
     from json_to_recordset($1::text::json) m (given text, category text, looks_like text) where s.category = given`,
    [JSON.stringify(matches)],
  );
}

export const categoryChecks = (mattersWhen) => [
  check(
    'category_lookalike',
    'category',
    `select line, looks_like as detail from staged where looks_like is not null and ${mattersWhen}`,
  ),
  check(
    'too_many_categories',
    'category',
    `select greatest(line, 1) as line, ${MAX_CATEGORIES} as detail from (${SPELLINGS} offset ${MAX_CATEGORIES} limit 1) next`,
  ),
];

export const SETS_A_LIMIT = '(limit_qty is not null or limit_cents is not null)';

/** The row of a category's limits that is in force in a year, as a subquery. */
export const limitsIn = (name, year) =>
  `(select * from category_limits l where l.category = ${name} and l.year <= ${year} order by l.year desc limit 1)`;
