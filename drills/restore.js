// A scheme with files both in its database and in an object store is backed up and restored as the manual says. The
// copy gives the same requests, limits and file bytes, also after a `documents move` that is killed and run again.
// `npm run drill:restore [-- REQUESTS]`
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { openDatabase } from '../backend/src/shared/database/index.js';
import {
  OPERATOR,
  bodyOf,
  launch,
  refundFields,
  sendRefund,
  stageWithFile,
} from '../backend/src/testing/index.js';
import { createTestBucket } from '../backend/src/testing/testBucket.js';
import { postgresProgram } from '../scripts/postgres.js';
import { startSeaweed } from '../scripts/seaweed.js';
import { assertMatchesLedger, assertNoOrphan, namedKeys } from './support/checks.js';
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

async function copyObjects(from, to, keys) {
  for (const key of keys) {
    const bytes = await buffer(await from.client.getObject(from.settings.bucket, key));
    await to.client.putObject(to.settings.bucket, key, bytes);
  }
}

/** Kills the node as soon as the first file has moved → how many were left. */
async function moveWithCrash(db, node) {
  const move = () => launch(['documents', 'move', '--url', node.url, '--token', OPERATOR.token]).ended;
  const countLeft = async () =>
    (await db.query('select count(*) from documents where content is not null'))[0].count;
  const [before, cutShort] = [await countLeft(), move()];
  while ((await countLeft()) === before) await pause(5);
  await node.process.kill();
  assert.equal(await cutShort, 1);
  const left = await countLeft();
  await node.start();
  assert.deepEqual([await move(), await countLeft()], [0, 0]);
  return `${left} of ${before}`;
}

const store = await startSeaweed();
const [bucket, restoredBucket] = [await createTestBucket(store.url), await createTestBucket(store.url)];

await runDrill({ nodeCount: 1 }, async (scheme) => {
  const { cluster, databaseUrl, nodes, clock } = scheme;
  const load = startLoad(scheme);
  while (load.ledger.length < REQUESTS / 2) await pause(100);
  const [first] = nodes.splice(0, 1, await startNode(databaseUrl, bucket.env));
  await first.process.stop();
  const wanted = load.ledger.length + REQUESTS / 2;
  while (load.ledger.length < wanted) await pause(100);
  await load.stop();

  // Between the dump and the copy of the bucket, a draft that the dump holds goes, and one that it lacks comes.
  const [{ token }] = load.ledger;
  const holder = nodes[0].client(token);
  const [member] = (await bodyOf(holder.get('/household'))).members;
  const stageDraft = () => stageWithFile(holder, refundFields(member, { careDate: clock.today() }));
  const draft = await stageDraft();
  const restoredUrl = await cluster.createDatabase('restored');
  await copyByBackup(databaseUrl, restoredUrl);
  await holder.delete(`/refunds/${draft.id}`);
  await stageDraft();

  const db = await openDatabase({ url: restoredUrl });
  await db.query(`delete from refunds where state = 'draft'`);
  const keys = await namedKeys(db);
  await copyObjects(bucket, restoredBucket, keys);
  const node = await startNode(restoredUrl, restoredBucket.env);
  const counts = await assertMatchesLedger({ db, node }, load.ledger);
  assert.ok(keys.length > 0 && keys.length < counts.files, 'One of the stores held no file');

  const tokens = new Map(load.ledger.map((entry) => [entry.holder.id, entry.token]));
  for (const token of tokens.values()) {
    for (const path of ['/household', '/refunds', '/movements', '/limits', '/global-position']) {
      assert.deepEqual(
        await bodyOf(node.client(token).get(path)),
        await bodyOf(nodes[0].client(token).get(path)),
      );
    }
  }

  const leftByCrash = await moveWithCrash(db, node);
  await assertMatchesLedger({ db, node }, load.ledger);
  // The copy takes new work too, so its sequences came with it.
  await sendRefund(node.client(token), member, { careDate: clock.today() });
  await assertNoOrphan(db, restoredBucket);
  return {
    ...counts,
    'files that were in the object store': keys.length,
    'households compared': tokens.size,
    'files left to move when the node was killed': leftByCrash,
  };
});
