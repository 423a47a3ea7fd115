// Two nodes under a load of sendings, approvals and payment runs, while they and the services are killed with SIGKILL.
// `npm run drill:crashes [-- [--store] NODE_KILLS]`. Every tenth is followed by a kill of the database and, with
// `--store`, of the object store. Each service also goes silent twice.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startRelay } from '../backend/src/testing/relay.js';
import { createTestBucket } from '../backend/src/testing/testBucket.js';
import { startSeaweed } from '../scripts/seaweed.js';
import { assertMatchesLedger, assertNoOrphan } from './support/checks.js';
import { startLoad } from './support/load.js';
import { runDrill } from './support/scheme.js';

const { values, positionals } = parseArgs({
  options: { store: { type: 'boolean' } },
  allowPositionals: true,
});
const NODE_KILLS = Number(positionals[0] ?? 50);
const NODE_KILLS_PER_SERVICE_KILL = 10;
const SILENCES = 2;
const SILENCE_MS = 12_000;
const MAX_REFUSAL_MS = 10_000;
const MAX_STOP_MS = 25_000;

const store = values.store && (await startSeaweed());
const bucket = store && (await createTestBucket(store.url));
const relays = {};

async function envFor(databaseUrl) {
  relays.database = await startRelay(databaseUrl);
  if (store) relays.store = await startRelay(store.url);
  return { DATABASE_URL: relays.database.url, ...(store && { ...bucket.env, S3_URL: relays.store.url }) };
}

/** Asks until the node's health has that status → the milliseconds that it took. */
async function awaitHealth(node, status) {
  const startedAt = Date.now();
  while ((await node.client().get('/health')).status !== status) await pause(100);
  assert.doesNotMatch(node.process.output(), /crashed|will be replaced/);
  return Date.now() - startedAt;
}

/** With a call under way → the milliseconds that it took. */
async function stopWhileSilenced(node) {
  for (const relay of Object.values(relays)) relay.silence();
  const waiting = node.client().get('/health');
  await pause(500);
  const startedAt = Date.now();
  assert.deepEqual([await node.process.stop(), (await waiting).status], [0, 503]);
  return Date.now() - startedAt;
}

await runDrill({ nodeCount: 2, envFor }, async (scheme) => {
  const { cluster, nodes, db } = scheme;
  const load = startLoad(scheme);
  const awaitAll = (status) => Promise.all(nodes.map((node) => awaitHealth(node, status)));

  /** Each fault comes at a random moment, once requests are going through again. */
  async function awaitTraffic() {
    const sent = load.ledger.length;
    while (load.ledger.length < sent + 5) await pause(20);
    await pause(randomInt(300));
  }

  for (let kills = 1; kills <= NODE_KILLS; kills += 1) {
    await awaitTraffic();
    const node = nodes[randomInt(nodes.length)];
    await node.process.kill();
    await node.start();
    if (kills % NODE_KILLS_PER_SERVICE_KILL !== 0) continue;

    for (const service of [cluster, store].filter(Boolean)) {
      await awaitTraffic();
      await service.kill();
      await awaitAll(503);
      await service.start();
      await awaitAll(200);
    }
    console.log(`${kills} node kills, and a kill of each service; ${load.ledger.length} requests so far`);
  }

  const refusalTimes = [];
  for (const [name, relay] of Array(SILENCES).fill(Object.entries(relays)).flat()) {
    await awaitTraffic();
    relay.silence();
    const [times] = await Promise.all([awaitAll(503), pause(SILENCE_MS)]);
    refusalTimes.push(...times);
    relay.restore();
    await awaitAll(200);
    console.log(`The ${name} was silent; ${load.ledger.length} requests so far`);
  }

  await load.stop();
  const { repeated, repliesLost, stoppedByLimit, payments, slowestMs } = load.counts;
  assert.ok(repeated > 0 && stoppedByLimit > 0, 'The load met no fault or no limit, so it proves nothing');
  const counts = await assertMatchesLedger({ db, node: nodes[0] }, load.ledger);
  const swept = store && { 'loose objects left for the last sweep': await assertNoOrphan(db, bucket) };
  const [refusalMs, stopMs] = [Math.max(...refusalTimes), await stopWhileSilenced(nodes[0])];
  assert.ok(refusalMs < MAX_REFUSAL_MS, `Health took ${refusalMs} ms to answer 503`);
  assert.ok(stopMs < MAX_STOP_MS, `A node took ${stopMs} ms to stop`);
  return {
    ...{ ...counts, payments, ...swept },
    'calls cut short or answered 503, and repeated': repeated,
    'decisions stored whose reply was lost': repliesLost,
    'approvals stopped by a limit': stoppedByLimit,
    'ms from a silence to a 503, at most': refusalMs,
    'ms of the slowest call': slowestMs,
    'ms to stop a node whose services were silent': stopMs,
  };
});
