// What every drill starts from: a throwaway PostgreSQL, real `serve` nodes on it, and a small tariff.
import { createSessionTokens } from '../../backend/src/modules/sessions/index.js';
import { createClock } from '../../backend/src/shared/clock.js';
import { openDatabase } from '../../backend/src/shared/database/index.js';
import { freePort } from '../../backend/src/testing/freePort.js';
import { createHttpClient } from '../../backend/src/testing/httpClient.js';
import {
  OPERATOR,
  TOKEN_SECRET,
  addTariff as addSmallTariff,
  launch,
  serveEnv,
} from '../../backend/src/testing/index.js';
import { startPostgres } from '../../scripts/postgres.js';

const TIME_LIMIT_MS = 30 * 60_000;
const NO_RATE_LIMIT = { RATE_LIMIT_PER_HOLDER: '1000000', RATE_LIMIT_PER_ADDRESS: '1000000' };

/** A node that comes back on the same port. */
export async function startNode(databaseUrl, env, executable) {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const node = {
    url,
    client: (token) => createHttpClient(`${url}/api`, token),
    async start() {
      node.process = launch(
        ['serve'],
        serveEnv(databaseUrl, { PORT, LOG_LEVEL: 'warn', ...NO_RATE_LIMIT, ...env }),
        executable,
      );
      await node.process.ready();
    },
  };
  await node.start();
  return node;
}

/**
 * Runs `drill(scheme)`, prints the facts that it resolves to, and exits: non-zero if it failed or ran too long.
 * `envFor(databaseUrl)` resolves to settings for the nodes.
 */
export async function runDrill(options, drill) {
  const { nodeCount, executable, addTariff = addSmallTariff, envFor = () => ({}) } = options;
  setTimeout(() => {
    throw new Error('The drill ran out of time');
  }, TIME_LIMIT_MS);
  // Exiting is what ends the nodes and removes the cluster.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  const cluster = await startPostgres();
  const databaseUrl = await cluster.createDatabase('scheme');
  const env = await envFor(databaseUrl);
  const nodes = await Promise.all(
    Array.from({ length: nodeCount }, () => startNode(databaseUrl, env, executable)),
  );
  const db = await openDatabase({ url: databaseUrl });
  await addTariff(db);
  const clock = createClock();
  const sessions = createSessionTokens({ db, clock, settings: { tokenSecret: TOKEN_SECRET } });
  const tokenOf = async (holder) => (await sessions.start(holder.id)).accessToken;

  const facts = await drill({
    cluster,
    databaseUrl,
    nodes,
    db,
    clock,
    tokenOf,
    signIn: async (holder) => nodes[0].client(await tokenOf(holder)),
    operator: nodes[0].client(OPERATOR.token),
  });
  for (const [name, value] of Object.entries(facts)) console.log(`${name}: ${value}`);
  console.log(`Passed in ${Math.round(process.uptime())} s.`);
  process.exit();
}
