import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../../../migrations/', import.meta.url));

/** One transaction under one lock: nodes that start together wait for each other, and a failure changes nothing. */
export const migrate = (db) =>
  db.transaction(async (tx) => {
    await tx.exec('set local statement_timeout = 0; set local lock_timeout = 0');
    await tx.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await new Postgrator({
      driver: 'pg',
      // The folder's own name may hold characters that mean something in a pattern.
      migrationPattern: `${MIGRATIONS_DIR.replaceAll('\\', '/').replace(/[*?()[\]{}]/g, '\\$&')}*.sql`,
      newline: 'LF',
      execQuery: async (text) => ({ rows: await tx.query(text) }),
      execSqlScript: tx.exec,
    }).migrate();
  });
