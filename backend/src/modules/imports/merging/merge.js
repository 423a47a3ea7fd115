// A kind's `target` names a `table`, its `key` and its `values`; `rows` selects them from the staged rows.
// Only rows that are new or differ are written, so the others are neither locked nor rewritten.

// After this many new rows the table is analysed, so that PostgreSQL stops planning for a small one.
const MANY_ROWS = 1000;

const of = (alias, names) => names.map((name) => `${alias}.${name}`).join(', ');
const sameKey = ({ key }) => `(${of('t', key)}) = (${of('s', key)})`;
const leftOut = (target) =>
  `${target.table} t where not exists (select from staged s where ${sameKey(target)})`;

/** Fills the table `changes`, and counts them. It writes nothing that lasts. */
export async function planChanges(tx, target) {
  const { table, key, values, rows, replacesAll } = target;
  const isNew = `t.${key[0]} is null`;
  await tx.exec(`
    create temp table changes on commit drop as
      select s.*, ${isNew} as is_new from (${rows}) s left join ${table} t on ${sameKey(target)}
      where ${isNew} or (${of('t', values)}) is distinct from (${of('s', values)});
    analyze changes`);
  const [counts] = await tx.query(
    `select count(*) filter (where is_new) as added, count(*) filter (where not is_new) as updated,
       ${replacesAll ? `(select count(*) from ${leftOut(target)})` : 0} as removed
     from changes`,
  );
  return counts;
}

/** Rows that are in use are updated last, so that their locks are held for the shortest time. */
export async function writeChanges(tx, target, { added, updated, removed }) {
  const {
    table,
    key,
    values,
    onlyOnInsert = [],
    alsoOnUpdate = [],
    before = [],
    beforeUpdate = [],
    after = [],
  } = target;
  const inserted = [...key, ...values, ...onlyOnInsert];
  const assignments = [...values.map((name) => `${name} = s.${name}`), ...alsoOnUpdate];
  const steps = [
    ...before,
    removed > 0 && { sql: `delete from ${leftOut(target)}` },
    added > 0 && {
      table,
      sql: `insert into ${table} (${inserted}) select ${inserted} from changes where is_new order by line`,
    },
    ...beforeUpdate,
    updated > 0 && {
      sql: `update ${table} t set ${assignments} from changes s where not is_new and ${sameKey(target)}`,
    },
    ...after,
  ];

  await tx.exec('set constraints all deferred');
  for (const step of steps.filter(Boolean)) {
    await tx.exec(step.sql);
    if (step.table && added >= MANY_ROWS) await tx.exec(`analyze ${step.table}`);
  }
}
