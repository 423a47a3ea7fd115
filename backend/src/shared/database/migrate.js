import { setTimeout as pause } from 'node:timers/promises';
import Postgrator from 'postgrator';
import { MIGRATIONS_DIR, SCHEMA_VERSION } from './schemaVersion.js';

const MAX_TRIES = 20;
const BETWEEN_TRIES_MS = 1000;

/** All at the start, so that no deadlock undoes a long migration; and briefly, since every call queues behind it. */
async function lockAllTables(tx) {
  const [{ names }] = await tx.query(`
    select string_agg(quote_ident(tablename), ', ') as names from pg_tables
    where schemaname = current_schema() and tableowner = current_user`);
  if (names) await tx.exec(`set local lock_timeout = '2s'; lock table ${names}; set local lock_timeout = 0`);
}

async function applyMigrations(tx) {
  await tx.exec('set local statement_timeout = 0; set local lock_timeout = 0');
  await tx.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
  const migrator = new Postgrator({
    driver: 'pg',
    // The folder's own name may hold characters that mean something in a pattern.
    migrationPattern: `${MIGRATIONS_DIR.replaceAll('\\', '/').replace(/[*?()[\]{}]/g, '\\$&')}*.sql`,
    newline: 'LF',
    execQuery: async (text) => ({ rows: await tx.query(text) }),
    execSqlScript: tx.exec,
  });
  const stored = await migrator.getDatabaseVersion();
  if (stored > SCHEMA_VERSION) {
    throw new Error(
      `Its schema is ${stored}, and this release knows only ${SCHEMA_VERSION}. Install the newer release.`,
    );
  }
  if (stored < SCHEMA_VERSION) await lockAllTables(tx);
  await migrator.migrate();
}

const LOCK_FAULTS = ['55P03', '40P01'];

/** One transaction under one lock: nodes that start together wait for each other, and a failure changes nothing. */
export async function migrate(db) {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    try {
      return await db.transaction(applyMigrations);
    } catch (error) {
      if (!LOCK_FAULTS.includes(error.cause?.code)) throw error;
      await pause(BETWEEN_TRIES_MS);
    }
  }
  throw new Error(
    'A backup, an import or an older node keeps its tables locked. Start again when that has ended.',
  );
}
