import { fault, MAX_FAULTS } from '../faults.js';

/** Fills the table `staged`, which only this transaction sees and which ends with it. */
export async function stageRows(tx, kind, batches) {
  const columns = [{ name: 'line', type: 'integer' }, ...kind.columns, ...(kind.derived ?? [])];
  await tx.exec(
    `create temp table staged (${columns.map(({ name, type }) => `${name} ${type}`)}) on commit drop`,
  );
  const insert = `insert into staged
    select ${columns.map(({ type }, index) => `(cells ->> ${index})::${type}`)}
    from jsonb_array_elements(convert_from($1, 'UTF8')::jsonb) cells`;
  for await (const batch of batches) await tx.query(insert, [batch]);
  await tx.exec('analyze staged');
  await kind.prepare?.(tx);
}

/** Finds the faults that need a row compared with others, in the file or in the database. */
export async function crossCheck(tx, kind, { hasEveryRow }) {
  const faults = [];
  for (const { code, field, sql, needsEveryRow } of kind.checks) {
    if (needsEveryRow && !hasEveryRow) continue;
    const rows = await tx.query(
      `select line, detail::text from (${sql}) found order by line limit ${MAX_FAULTS}`,
    );
    faults.push(...rows.map(({ line, detail }) => fault(code, line, field, detail)));
  }
  return faults;
}
