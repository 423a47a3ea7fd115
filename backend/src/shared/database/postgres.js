import pg from 'pg';
import { busy } from '../errors.js';
import { batchReads } from './readBatches.js';
import { CONNECTION_SETUP, PARSERS } from './types.js';
import { WatchedClient } from './watchedClient.js';

const CONNECT_TIMEOUT_MS = 4000;
const TIME_LIMITS = { lock_timeout: 3000, statement_timeout: 60_000 };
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

function openPool(url, { poolSize, unhurried }) {
  const pool = new pg.Pool({
    Client: WatchedClient,
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
    ...(!unhurried && TIME_LIMITS),
    // A node whose machine vanishes in mid-transaction would otherwise keep its locks for hours.
    idle_in_transaction_session_timeout: 60_000,
    types: new pg.TypeOverrides({ getTypeParser: (id) => PARSERS[id] ?? pg.types.getTypeParser(id) }),
    onConnect(client) {
      // A dropped connection fails its own query and leaves the pool. Unheard, the event would end the process.
      client.on('error', () => {}).on('silent', dropIdle);
      return Promise.all([client.watch(url), client.query(CONNECTION_SETUP)]);
    },
  });
  pool.on('error', () => {});

  // Connections go silent together, and each would otherwise hold up a call before it was found out.
  const idle = new Set();
  function dropIdle() {
    for (const client of idle) client.connection.stream.destroy();
  }
  pool.on('release', (error, client) => idle.add(client));
  for (const event of ['acquire', 'remove']) pool.on(event, (client) => idle.delete(client));
  return pool;
}

export function connectPostgres(url, options) {
  const pool = openPool(url, options);

  async function withConnection(work) {
    const client = await pool.connect().catch(rethrow);
    let isSuspect = false;
    try {
      return await work(connectionOver(client));
    } catch (error) {
      // Its server may have become a standby, and a new connection may find the one that took over.
      isSuspect = error.status === 503;
      throw error;
    } finally {
      client.release(isSuspect);
    }
  }

  const transaction = (work) =>
    withConnection(async (connection) => {
      try {
        await connection.exec('begin');
        const result = await work(connection);
        await connection.exec('commit');
        return result;
      } catch (error) {
        await connection.exec('rollback');
        throw error;
      }
    });

  return {
    query: (text, values) => withConnection(({ query }) => query(text, values)),
    exec: (script) => withConnection(({ exec }) => exec(script)),
    read: rowsFrom(batchReads(pool)),
    transaction,
    close: () => pool.end(),
  };
}
