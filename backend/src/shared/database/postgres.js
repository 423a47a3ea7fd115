import pg from 'pg';
import { busy } from '../errors.js';
import { batchReads } from './readBatches.js';
import { CONNECTION_SETUP, PARSERS } from './types.js';

const CONNECT_TIMEOUT_MS = 5000;
// Connection faults, deadlocks, lock time-outs, exhausted resources, shutdowns, a server that has become a standby, and a
// transaction that was left idle.
const PASSING_FAULTS = /^(08|40|53|57|25006|55P03)/;

const statementNames = new Map();

function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** Anything but the server's refusal of a statement means that the database cannot serve us just now. */
function rethrow(error) {
  throw error instanceof pg.DatabaseError && !PASSING_FAULTS.test(error.code) ? error : busy(error);
}

const rowsFrom = (run) => (text, values) =>
  run({ name: statementName(text), text, values }).then(({ rows }) => rows, rethrow);

function connectionOver(client) {
  const query = rowsFrom((statement) => client.query(statement));
  return { query, read: query, exec: (script) => client.query(script).then(() => {}, rethrow) };
}

export function connectPostgres(url, poolSize) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
    // A node whose machine vanishes in mid-transaction would otherwise keep its locks for hours.
    idle_in_transaction_session_timeout: 60_000,
    types: new pg.TypeOverrides({ getTypeParser: (id) => PARSERS[id] ?? pg.types.getTypeParser(id) }),
    onConnect: (client) => client.query(CONNECTION_SETUP),
  });
  // A dropped connection fails its own query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow);
    const connection = connectionOver(client);
    let brokenBy;
    try {
      await connection.exec('begin');
      const result = await work(connection);
      await connection.exec('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch((failure) => (brokenBy = failure));
      throw error;
    } finally {
      client.release(brokenBy);
    }
  }

  return { ...connectionOver(pool), read: rowsFrom(batchReads(pool)), transaction, close: () => pool.end() };
}
