// Writing to a socket, and so waking a PostgreSQL process, costs more than a short read does. So the reads asked
// for in one turn of the event loop share a write. Each is still a statement of its own, with its own snapshot.

// A read waits for those ahead of it in its batch, and a batch uses one of the database's cores.
const MAX_BATCH = 8;

/** → `read(statement)`, over a pool whose connections are in pipeline mode. */
export function batchReads(pool) {
  const waiting = [];

  async function send(batch) {
    const client = await pool.connect();
    const { stream } = client.connection;
    stream.cork();
    const results = batch.map(({ statement }) => client.query(statement));
    stream.uncork();
    batch.forEach(({ resolve }, index) => resolve(results[index]));
    const outcomes = await Promise.allSettled(results);
    // Drop a connection on which anything failed.
    client.release(outcomes.some(({ status }) => status === 'rejected'));
  }

  function sendAll() {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_BATCH);
      send(batch).catch((error) => batch.forEach(({ reject }) => reject(error)));
    }
  }

  return (statement) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ statement, resolve, reject }) === 1) setImmediate(sendAll);
    });
}
