const REFUSALS = {
  demo: "This database is a real scheme's. The demo lets anyone sign in as anyone, so it will not open it.",
  real: "This database is a demo's, with made-up people in it. Give `serve` a database of its own.",
};

/** Marks a database as a `demo` or a `real` one on first use, and refuses the other kind before changing anything. */
export const claimDatabase = (db, kind) =>
  db.transaction(async (tx) => {
    await tx.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await tx.exec(
      'create table if not exists deployment (kind text primary key, filled boolean not null default false)',
    );
    const [mark] = await tx.query('select kind from deployment');
    if (!mark) await tx.query('insert into deployment (kind) values ($1)', [kind]);
    else if (mark.kind !== kind) throw new Error(REFUSALS[kind]);
  });
