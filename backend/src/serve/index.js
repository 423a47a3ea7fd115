// One node: a primary process that prepares the database, and workers that share the port.
import cluster from 'node:cluster';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { loadPlaces } from '../modules/providers/index.js';
import { FEW_ARENAS } from '../shared/childProcess.js';
import { claimDatabase, migrate, openDatabase } from '../shared/database/index.js';
import { stopOnSignal } from '../shared/listen.js';
import { createLog } from '../shared/log.js';
import { readServeSettings } from '../shared/settings.js';

const REPLACE_AFTER_MS = 1000;
// Uploaded bytes count against the heap's room to grow, and with the little that V8 leaves it collects the whole heap
// several times a second. A smaller young generation makes up for the memory that more room takes.
const HEAP_FLAGS = ['--heap-growing-percent=100', '--max-semi-space-size=8'];

async function prepareDatabase({ databaseUrl }) {
  const db = await openDatabase({ url: databaseUrl, poolSize: 2, unhurried: true });
  try {
    await claimDatabase(db, 'real');
    await migrate(db);
    await loadPlaces(db);
  } catch (error) {
    const { message, code } = error.cause ?? error;
    throw new Error(`DATABASE_URL cannot be used: ${message || code}`, { cause: error });
  } finally {
    await db.close();
  }
}

/** Resolves to the port once the worker listens. */
const startWorker = () =>
  new Promise((resolve, reject) => {
    const worker = cluster.fork(FEW_ARENAS);
    worker.once('listening', ({ port }) => resolve(port));
    worker.once('message', ({ failure }) => reject(new Error(failure)));
    worker.once('exit', () => reject(new Error('A worker process ended while starting')));
  });

function stopWorkers() {
  const workers = Object.values(cluster.workers).filter((worker) => !worker.isDead());
  for (const worker of workers) worker.process.kill('SIGTERM');
  return Promise.all(workers.map((worker) => once(worker, 'exit')));
}

export async function serve() {
  const settings = readServeSettings(process.env);
  const log = createLog('info', process.stdout);
  await prepareDatabase(settings);

  let stopping = false;
  stopOnSignal(async () => {
    stopping = true;
    await stopWorkers();
    log.info('stopped');
  });

  cluster.setupPrimary({
    exec: fileURLToPath(new URL('worker.js', import.meta.url)),
    args: [],
    execArgv: [...HEAP_FLAGS, ...process.execArgv],
  });
  const [port] = await Promise.all(Array.from({ length: settings.processes }, startWorker)).catch(
    async (error) => {
      await stopWorkers();
      throw error;
    },
  );
  log.info({ url: `http://${settings.host}:${port}`, processes: settings.processes }, 'ready');

  cluster.on('exit', (worker, code, signal) => {
    if (stopping) return;
    log.error({ code, signal }, 'a worker process ended, and will be replaced');
    setTimeout(() => stopping || cluster.fork(FEW_ARENAS), REPLACE_AFTER_MS);
  });
}
