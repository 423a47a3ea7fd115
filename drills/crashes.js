// Two nodes under a load of sendings and approvals, while nodes and the database are killed with SIGKILL.
// `npm run drill:crashes [-- NODE_KILLS]`. Every tenth is followed by a kill of the database.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { assertMatchesLedger } from './support/checks.js';
import { startLoad } from './support/load.js';
import { runDrill } from './support/scheme.js';

const NODE_KILLS = Number(process.argv[2] ?? 50);
const NODE_KILLS_PER_DATABASE_KILL = 10;

const isHealthy = async (node) => (await node.client().get('/health')).status === 200;

await runDrill({ nodeCount: 2 }, async (scheme) => {
  const { cluster, nodes, db } = scheme;
  const load = startLoad(scheme);

  /** Each kill comes at a random moment, once requests are going through again. */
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
    if (kills % NODE_KILLS_PER_DATABASE_KILL !== 0) continue;

    await awaitTraffic();
    await cluster.kill();
    assert.equal((await node.client().get('/health')).status, 503);
    await cluster.start();
    for (const survivor of nodes) {
      while (!(await isHealthy(survivor))) await pause(100);
      assert.doesNotMatch(survivor.process.output(), /crashed|will be replaced/);
    }
    console.log(`${kills} node kills and a database kill; ${load.ledger.length} requests so far`);
  }

  await load.stop();
  const { repeated, repliesLost, stoppedByLimit } = load.counts;
  assert.ok(repeated > 0 && stoppedByLimit > 0, 'The load met no fault or no limit, so it proves nothing');
  return {
    ...(await assertMatchesLedger({ db, node: nodes[0] }, load.ledger)),
    'calls cut short or answered 503, and repeated': repeated,
    'decisions stored whose reply was lost': repliesLost,
    'approvals stopped by a limit': stoppedByLimit,
  };
});
