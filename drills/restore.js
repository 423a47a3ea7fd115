// A backup made with pg_dump, restored into an empty database, gives the same requests, limits and file bytes.
// `npm run drill:restore [-- REQUESTS]`
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { openDatabase } from '../backend/src/shared/database/index.js';
import { bodyOf, sendRefund } from '../backend/src/testing/index.js';
import { postgresProgram } from '../scripts/postgres.js';
import { assertMatchesLedger } from './support/checks.js';
import { startLoad } from './support/load.js';
import { runDrill, startNode } from './support/scheme.js';

const REQUESTS = Number(process.argv[2] ?? 300);

async function copyByBackup(fromUrl, toUrl) {
  const dump = spawn(postgresProgram('pg_dump'), ['--format=custom', fromUrl], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const restore = spawn(
    postgresProgram('pg_restore'),
    ['--single-transaction', '--no-owner', '--dbname', toUrl],
    {
      stdio: [dump.stdout, 'inherit', 'inherit'],
    },
  );
  const exits = await Promise.all([once(dump, 'exit'), once(restore, 'exit')]);
  assert.deepEqual(
    exits.map(([code]) => code),
    [0, 0],
  );
}

await runDrill({ nodeCount: 1 }, async (scheme) => {
  const { cluster, databaseUrl, nodes, clock } = scheme;
  const load = startLoad(scheme);
  while (load.ledger.length < REQUESTS) await pause(100);
  await load.stop();

  const restoredUrl = await cluster.createDatabase('restored');
  await copyByBackup(databaseUrl, restoredUrl);
  const node = await startNode(restoredUrl);
  const counts = await assertMatchesLedger(
    { db: await openDatabase({ url: restoredUrl }), node },
    load.ledger,
  );

  const tokens = new Set(load.ledger.map(({ token }) => token));
  for (const token of tokens) {
    for (const path of ['/household', '/refunds', '/movements', '/limits', '/global-position']) {
      assert.deepEqual(
        await bodyOf(node.client(token).get(path)),
        await bodyOf(nodes[0].client(token).get(path)),
      );
    }
  }

  // The copy takes new work too, so its sequences came with it.
  const client = node.client(load.ledger[0].token);
  const [member] = (await bodyOf(client.get('/household'))).members;
  await sendRefund(client, member, { careDate: clock.today() });
  return { ...counts, 'households compared': tokens.size };
});
