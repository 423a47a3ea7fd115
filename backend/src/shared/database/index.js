export { claimDatabase } from './claim.js';
export { MIGRATIONS_DIR, migrate } from './migrate.js';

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
 */
export async function openDatabase({ url, poolSize = DEFAULT_POOL_SIZE, dataDir, snapshot } = {}) {
  if (url) return (await import('./postgres.js')).connectPostgres(url, poolSize);
  return (await import('./embedded.js')).startEmbedded({ dataDir, snapshot });
}
