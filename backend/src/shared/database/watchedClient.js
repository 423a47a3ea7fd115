// A connection that has gone silent, as in a failover behind a proxy, looks just like one whose statement is slow.
// So after a short silence the server is asked, over a new connection, whether it is still at work on it.
import pg from 'pg';

const SILENCE_MS = 2500;
const ANSWER_MS = 4000;
const TOO_MANY_CONNECTIONS = '53300';

const IDENTITY = `
  select pid, extract(epoch from backend_start)::text as started from pg_stat_activity where pid = pg_backend_pid()`;

// A session that waits for us while we wait for it is ended, so that it lets go of its locks.
const AT_WORK = `
  select from pg_stat_activity where pid = $1 and extract(epoch from backend_start)::text = $2 and case
    when wait_event_type is distinct from 'Client' or state_change > now() - interval '2 seconds' then true
    else pg_terminate_backend(pid) is null
  end`;

async function isAtWork(url, { pid, started }) {
  const witness = new pg.Client(url).on('error', () => {});
  const timer = setTimeout(() => witness.connection.stream.destroy(), ANSWER_MS);
  try {
    await witness.connect();
    return (await witness.query(AT_WORK, [pid, started])).rowCount > 0;
  } catch ({ code }) {
    return code === TOO_MANY_CONNECTIONS;
  } finally {
    witness.end().then(() => clearTimeout(timer));
  }
}

/** Drops its connection, and emits `silent`, when the server has stopped answering. Queries take no callback. */
export class WatchedClient extends pg.Client {
  #waiting = 0;
  #identity;

  query(statement) {
    this.#waiting += 1;
    return super.query(statement).finally(() => (this.#waiting -= 1));
  }

  async watch(url) {
    const { stream } = this.connection;
    stream.setTimeout(SILENCE_MS).on('timeout', async () => {
      if (this.#waiting === 0) return;
      const { bytesRead } = stream;
      const isAlive = this.#identity && (await isAtWork(url, this.#identity));
      if (isAlive || stream.bytesRead > bytesRead) return stream.setTimeout(SILENCE_MS);
      stream.destroy();
      this.emit('silent');
    });
    [this.#identity] = (await this.query(IDENTITY)).rows;
  }
}
