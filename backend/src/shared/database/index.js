export { claimDatabase } from './claim.js';
export { migrate } from './migrate.js';
export { MIGRATIONS_DIR, SCHEMA_VERSION } from './schemaVersion.js';
export { asInstant } from './types.js';

const DEFAULT_POOL_SIZE = 10;

/**
 * Opens PostgreSQL at `url`, or else the embedded engine in `dataDir` (in memory without one). Both give:
 *
 * - `query(text, values)` → rows. Each distinct text is prepared once, so values never go into it. Dates and
 *   instants come back as ISO strings, bigints as numbers, and bytea as a Buffer. Pass JSON as a string.
 * - `read(text, values)`: the same, for a short SELECT that waits for no lock. It may share a round trip.
 * - `exec(script)`: statements without values, not prepared.
 * - `transaction(work)`: `work` gets its own `{ query, read, exec }`, and must use nothing else until it ends.
 * - `close()`.
 *
 * On PostgreSQL, a long wait for a lock or a statement ends in a 503, unless the database is opened `unhurried`.
 */
export async function openDatabase({ url, poolSize = DEFAULT_POOL_SIZE, unhurried, dataDir, snapshot } = {}) {
  if (url) return (await import('./postgres.js')).connectPostgres(url, { poolSize, unhurried });
  return (await import('./embedded.js')).startEmbedded({ dataDir, snapshot });
}

/** For a transaction whose statements grow with the scheme, such as an import or a payment run. */
export const allowLongStatements = (tx) => tx.exec(`set local statement_timeout = '30min'`);
