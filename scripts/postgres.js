// A throwaway PostgreSQL cluster on loopback, for the drills, the benchmarks and CI.
// `node scripts/postgres.js COMMAND…` runs a command with TEST_DATABASE_URL pointing at one.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, openSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { freePort } from '../backend/src/testing/freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const START_PATIENCE_MS = 120_000;

/** The path of one of PostgreSQL's programs: from PG_BIN, Debian's folder or the PATH. */
export function postgresProgram(name) {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folder = [
    process.env.PG_BIN,
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ].find((candidate) => candidate && existsSync(join(candidate, 'initdb')));
  if (!folder)
    throw new Error('PostgreSQL 15 or later is needed. Install it, or set PG_BIN to the folder of initdb.');
  return join(folder, name);
}

/** PostgreSQL refuses to run as root, so root runs it as the postgres user. */
function clusterOwner() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function runSql(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** `settings` are PostgreSQL's own, such as `{ shared_buffers: '1GB' }`. Commits are durable unless they say otherwise. */
export async function startPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'beneficiary-postgres-'));
  const [data, log] = [join(folder, 'data'), join(folder, 'log')];
  const owner = { ...clusterOwner(), cwd: folder };
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const urlOf = (database) => `postgres://postgres@127.0.0.1:${port}/${database}`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  let server;

  const hasEnded = () => server.exitCode !== null || server.signalCode !== null;
  const launch = () => {
    const output = openSync(log, 'a');
    const args = ['-D', data, ...flags.flatMap(([name, value]) => ['-c', `${name}=${value}`])];
    server = spawn(postgresProgram('postgres'), args, { ...owner, stdio: ['ignore', output, output] });
  };

  async function start() {
    launch();
    for (const deadline = Date.now() + START_PATIENCE_MS; Date.now() < deadline; await pause(100)) {
      // After a crash, a new server exits until the old one's processes have let go of their memory.
      if (hasEnded()) launch();
      if (
        await runSql(urlOf('postgres'), 'select').then(
          () => true,
          () => false,
        )
      )
        return;
    }
    throw new Error(`PostgreSQL did not start:\n${readFileSync(log, 'utf8').slice(-2000)}`);
  }

  async function end(signal) {
    if (hasEnded()) return;
    server.kill(signal);
    await once(server, 'exit');
  }

  const discard = () => {
    server.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
  };

  const initdb = ['-D', data, '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'];
  execFileSync(postgresProgram('initdb'), initdb, owner);
  process.once('exit', discard);
  await start();

  return {
    url: urlOf('postgres'),
    start,

    async createDatabase(name) {
      await runSql(urlOf('postgres'), `create database ${pg.escapeIdentifier(name)}`);
      return urlOf(name);
    },

    /** `kill -9` of the server and each of its processes. `start` then recovers from the write-ahead log. */
    async kill() {
      const children = execFileSync('pgrep', ['-P', String(server.pid)], { encoding: 'utf8' })
        .trim()
        .split('\n');
      const killing = spawn('kill', ['-9', String(server.pid), ...children], { stdio: 'ignore' });
      await Promise.all([once(killing, 'exit'), once(server, 'exit')]);
    },

    async stop() {
      await end('SIGQUIT');
      process.off('exit', discard);
      discard();
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [command, ...args] = process.argv.slice(2);
  const cluster = await startPostgres();
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  const [code] = await once(child, 'exit');
  await cluster.stop();
  process.exitCode = code ?? 1;
}
