// An upgrade from 0.1.0 under load, done the careless way: a node of that release is left running, and a backup holds
// its locks at first. `npm run drill:upgrade -- FOLDER`, where FOLDER is a checkout of 0.1.0 with its packages.
import assert from 'node:assert/strict';
import { dirname, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { openDatabase } from '../backend/src/shared/database/index.js';
import {
  OPERATOR,
  aFile,
  addHousehold,
  advanceTo,
  bodyOf,
  refundFields,
  sendingCalls,
  transition,
} from '../backend/src/testing/index.js';
import { sha256 } from './support/load.js';
import { runDrill, startNode } from './support/scheme.js';

const SENDERS = 4;
const REQUESTS_EACH_SIDE = 60;
const BACKUP_MS = 6000;

assert.ok(process.argv[2], 'Name the folder of a checkout of 0.1.0');
const inRelease = (path) => resolve(process.argv[2], 'backend/src', path);
const { addTariff } = await import(pathToFileURL(inRelease('testing/fixtures.js')));

const contentsOf = async (db) => {
  const tables = await db.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  return Promise.all(
    tables.map(({ tablename }) => db.query(`select sum(hashtext(t::text)) from ${tablename} t`)),
  );
};

await runDrill({ nodeCount: 1, executable: inRelease('cli/main.js'), addTariff }, async (scheme) => {
  const { databaseUrl, nodes, db, clock, tokenOf } = scheme;
  const [oldNode] = nodes;
  const holders = [];
  while (holders.length < SENDERS * 5) {
    const { holder } = await addHousehold(db);
    holders.push({ ...holder, token: await tokenOf(holder) });
  }

  const ledger = [];
  let failures = 0;
  let stopping = false;

  /** Tries each node in turn, the old one first, until one serves the call. */
  const clientOf = (token) => ({
    async call(call) {
      for (let turn = 0; ; turn += 1) {
        const client = nodes[turn % nodes.length].client(token);
        const reply = await client.call(call);
        // The old node stored the step just before the migration, and then failed to read it back.
        if (turn > 0 && reply.body.code === 'wrong_state') return client.get(dirname(call.path));
        if (reply.status < 500) return reply;
        failures += 1;
        await pause(50);
      }
    },
  });

  /** The three calls of 0.1.0's app: no lines, no attempt and no evidence. */
  async function send(holder) {
    const file = await aFile();
    const fields = refundFields(holder, {
      careDate: clock.today(),
      careTypeCode: 'PHY',
      amountClaimedCents: 1000,
    });
    for (const call of Object.values(sendingCalls(fields, [file])))
      await bodyOf(clientOf(holder.token).call(call));
    const entry = { id: fields.id, token: holder.token, file, state: 'submitted' };
    if (ledger.push(entry) % 3 === 0) {
      await advanceTo(clientOf(OPERATOR.token), entry, 'paid');
      entry.state = 'paid';
    }
  }

  const sending = Array.from({ length: SENDERS }, async (_, first) => {
    for (let turn = first; !stopping; turn += SENDERS) await send(holders[turn % holders.length]);
  });
  async function awaitRequests() {
    const wanted = ledger.length + REQUESTS_EACH_SIDE;
    while (ledger.length < wanted) await pause(50);
  }

  await awaitRequests();
  const backup = db.transaction(async (tx) => {
    await tx.exec('lock table refunds, documents in access share mode');
    await pause(BACKUP_MS);
  });
  const newNode = await startNode(databaseUrl);
  nodes.push(newNode);
  const sentBefore = ledger.length;
  await awaitRequests();
  stopping = true;
  await Promise.all([backup, ...sending]);

  const operator = newNode.client(OPERATOR.token);
  for (const { id, token, file, state } of ledger) {
    const client = newNode.client(token);
    const refund = await bodyOf(client.get(`/refunds/${id}`));
    assert.deepEqual([refund.state, refund.amountRefundedCents], [state, state === 'paid' ? 700 : null]);
    assert.equal(sha256(await bodyOf(client.get(`/refunds/${id}/documents/${file.id}`))), sha256(file.bytes));
  }
  assert.equal(
    (await bodyOf(operator.post('/operator/payments'))).run,
    null,
    'A paid request became payable',
  );
  await newNode.process.stop();

  const upgraded = await openDatabase({ url: databaseUrl });
  assert.deepEqual(await upgraded.query('select count(*) from refunds'), [{ count: ledger.length }]);
  const before = await contentsOf(upgraded);
  const [oldHolder, oldOperator] = [holders[0].token, OPERATOR.token].map(oldNode.client);
  const replies = await Promise.all([
    oldHolder.post('/refunds', refundFields(holders[0], { careDate: clock.today() })),
    oldHolder.post('/contact-changes', { beneficiaryId: holders[0].id, email: 'late@example.org' }),
    transition(oldOperator, ledger[0].id, 'under_review'),
    oldOperator.post(
      '/operator/imports/category-limits',
      'year,category,limitQty,limitAmount\n2026,Dental,1,1\n',
      {
        'content-type': 'text/csv',
      },
    ),
  ]);
  for (const { status } of replies) assert.ok(status >= 500, `The old node answered ${status}`);
  assert.deepEqual(await contentsOf(upgraded), before);

  return {
    'requests sent before the upgrade': sentBefore,
    'requests sent after it': ledger.length - sentBefore,
    'calls that failed, and were repeated': failures,
  };
});
