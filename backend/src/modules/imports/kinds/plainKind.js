import { noRepeats, zerosDropped } from './columns.js';
import { outdatedTranslations, translationColumns, translationsOf } from './translations.js';

/** A kind whose staged rows are its table's, found by the id in the first column. `translated` names its texts. */
export function plainKind(table, { columns, translated, derived = [] }) {
  const texts = columns.filter(({ heading }) => translated.includes(heading));
  const values = [...columns.slice(1), ...derived].map(({ name }) => name);
  const pairs = `staged s left join ${table} t using (id)`;
  return {
    columns: [...columns, ...translationColumns(texts)],
    derived,
    checks: [noRepeats('duplicate_key', 'id', ['id']), zerosDropped(table)],
    warnings: [outdatedTranslations(texts, pairs)],
    target: {
      table,
      key: ['id'],
      values: [...values, 'translations'],
      rows: `select s.*, ${translationsOf(texts)} as translations from ${pairs}`,
    },
  };
}
