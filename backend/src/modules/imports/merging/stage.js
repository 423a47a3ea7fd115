import { fault, MAX_FAULTS } from '../faults.js';

/** Fills the table `staged`, which only this transaction sees and which ends with it. */
export async function stageRows(tx, kind, { batches, dateOrder }) {
  const columns = [{ name: 'line', type: 'integer' }, ...kind.columns, ...(kind.derived ?? [])];
  await tx.exec(
    `create temp table staged (${columns.map(({ name, type }) => `${name} ${type}`)}) on commit drop`,
  );
  await tx.exec(`set local datestyle = 'ISO, ${dateOrder === 'month-first' ? 'MDY' : 'DMY'}'`);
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

/** Each of the kind's warnings that applies, once, with the first line that it is about. */
export async function findWarnings(tx, { warnings = [] }) {
  const found = [];
  for (const { sql, message } of warnings) {
    const [{ line, count }] = await tx.query(`select min(line) as line, count(*) from (${sql}) found`);
    if (count > 0) found.push(`Line ${line}${count > 1 ? ` and ${count - 1} more` : ''}: ${message}`);
  }
  return found;
}
