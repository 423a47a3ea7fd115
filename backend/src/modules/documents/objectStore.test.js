import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { openObjectStore } from '../../shared/objectStore/index.js';
import {
  aFile,
  addHousehold,
  addTariff,
  advanceTo,
  assertRefused,
  bodyOf,
  onPostgres,
  refundFields,
  runOperatorCli,
  sendRefund,
  stageWithFile,
  startTestApp,
  uploadFiles,
} from '../../testing/index.js';
import { makePlainPdf } from '../../testing/invoices.js';
import { startRelay } from '../../testing/relay.js';
import { STORE_URL, createTestBucket, needsStore } from '../../testing/testBucket.js';
import { attachDocuments } from '../refunds/index.js';
import { openDocument, sweepObjects } from './index.js';
import { putObject } from './objects.js';

const largePdf = () => makePlainPdf({ paddingBytes: 2_000_000 });

async function startWithStore(t) {
  const bucket = await createTestBucket(STORE_URL);
  const relay = await startRelay(STORE_URL);
  const server = await startTestApp({ settings: { objectStore: { ...bucket.settings, url: relay.url } } });
  t.after(() => server.close().then(relay.close));
  const { db } = server;
  await addTariff(db);
  const { holder } = await addHousehold(db);
  const client = await server.signIn(holder);
  const context = { db, objectStore: await openObjectStore(bucket.settings) };

  async function assertNoOrphan() {
    await db.query('update loose_objects set sweep_at = now()');
    await sweepObjects(context);
    const named = await db.query('select object_key from documents where object_key is not null order by 1');
    assert.deepEqual(
      await bucket.keys(),
      named.map((row) => row.object_key),
    );
  }
  const download = ({ id, documents }) => client.get(`/refunds/${id}/documents/${documents[0].id}`);
  return { server, db, bucket, relay, holder, client, context, assertNoOrphan, download };
}

test(
  'files are kept in the store alone, come back whole, and are refused once damaged',
  needsStore,
  async (t) => {
    const { db, bucket, holder, client, context, download } = await startWithStore(t);
    for (const bytes of [(await aFile()).bytes, await largePdf()]) {
      const refund = await sendRefund(client, holder, {}, { bytes });
      assert.deepEqual(await bodyOf(download(refund)), bytes);
      const [{ content, object_key: key }] = await db.query('select * from documents where refund_id = $1', [
        refund.id,
      ]);
      assert.equal(content, null);
      assert.ok((await bucket.keys()).includes(key) && !JSON.stringify(refund).includes(key));

      await context.objectStore.put(key, Buffer.from(bytes).reverse());
      await assertRefused(download(refund), 500, 'internal');
    }
  },
);

test('a file damaged on its way to the store is refused, and can be sent again', needsStore, async (t) => {
  const { relay, holder, client, download, assertNoOrphan } = await startWithStore(t);
  const { id } = await bodyOf(client.post('/refunds', refundFields(holder)));
  const file = await aFile({ bytes: await largePdf() });

  relay.damage();
  await assertRefused(uploadFiles(client, id, [file]), 503, 'busy');
  assert.deepEqual((await bodyOf(client.get(`/refunds/${id}`))).documents, []);

  relay.restore();
  const refund = await bodyOf(uploadFiles(client, id, [file]));
  assert.deepEqual(await bodyOf(download(refund)), file.bytes);
  await assertNoOrphan();
});

test('repeats, refusals, unlisted files and deleted drafts leave no object behind', needsStore, async (t) => {
  const { bucket, holder, client, assertNoOrphan } = await startWithStore(t);
  const kept = await stageWithFile(client, refundFields(holder));
  await bodyOf(uploadFiles(client, kept.id, [kept.file, await aFile()]));
  await bodyOf(kept.submit());
  await assertRefused(uploadFiles(client, kept.id, [await aFile()]), 409, 'wrong_state');
  await client.delete(`/refunds/${(await stageWithFile(client, refundFields(holder))).id}`);

  await assertNoOrphan();
  assert.equal((await bucket.keys()).length, 1);
});

test(
  'the sweep spares an upload under way, and one that it took can no longer be named',
  needsStore,
  async (t) => {
    const { db, bucket, holder, client, context } = await startWithStore(t);
    const object = await putObject(context, Buffer.from('on its way'));
    await sweepObjects(context);
    assert.deepEqual(await bucket.keys(), [object.key]);

    await db.query('update loose_objects set sweep_at = now()');
    await assert.rejects(
      sweepObjects({ db, objectStore: { remove: () => Promise.reject(new Error('down')) } }),
      /down/,
    );
    const { id } = await stageWithFile(client, refundFields(holder));
    await assert.rejects(
      db.query('update documents set object_key = $2 where refund_id = $1', [id, object.key]),
      onPostgres ? { status: 503 } : /swept/,
    );
  },
);

test('a silent store gives 503 and stores nothing, and the node recovers', needsStore, async (t) => {
  const { server, relay, holder, client, download, assertNoOrphan } = await startWithStore(t);
  const sent = await sendRefund(client, holder);
  const { id } = await bodyOf(client.post('/refunds', refundFields(holder)));
  const file = await aFile();

  relay.silence();
  const calls = [uploadFiles(client, id, [file]), download(sent), client.get('/health')];
  await Promise.all(calls.map((call) => assertRefused(call, 503, 'busy')));
  assert.deepEqual((await bodyOf(client.get(`/refunds/${id}`))).documents, []);

  relay.restore();
  while ((await server.visitor.get('/health')).status !== 200) await pause(200);
  await bodyOf(uploadFiles(client, id, [file]));
  await assertNoOrphan();
});

test('documents move empties the database, after a failure and beneath a reader', needsStore, async (t) => {
  const { server, db, relay, holder, client, context, assertNoOrphan } = await startWithStore(t);
  const { id } = await bodyOf(client.post('/refunds', refundFields(holder)));
  const files = [await aFile({ bytes: await largePdf() }), await aFile()];
  const fileReader = { inspect: async () => ({ mimeType: 'application/pdf' }) };
  const parts = files.map((file) => ({ field: file.id, fileName: file.name, read: () => file.bytes }));
  await attachDocuments({ db, clock: server.clock, fileReader }, holder, id, parts);
  const { content } = await openDocument(context, id, files[0].id);
  const reading = content[Symbol.asyncIterator]();
  const { value: beginning } = await reading.next();

  relay.cut();
  assert.equal((await runOperatorCli(server, 'documents', 'move')).code, 1);
  relay.restore();
  const { stdout, stderr } = await runOperatorCli(server, 'documents', 'move');
  assert.match(stdout, /Moved 2 files .* holds 0 files/);
  assert.match(stderr, /2 of 2 files/);

  assert.deepEqual(Buffer.concat([beginning, await buffer(reading)]), files[0].bytes);
  for (const file of files)
    assert.deepEqual(await bodyOf(client.get(`/refunds/${id}/documents/${file.id}`)), file.bytes);
  await assertNoOrphan();
});

test("an erased member's files leave the store", needsStore, async (t) => {
  const { server, db, bucket, holder, client, context } = await startWithStore(t);
  await advanceTo(server.operator, await sendRefund(client, holder), 'paid');
  await stageWithFile(client, refundFields(holder));
  assert.equal((await bucket.keys()).length, 2);

  await db.query('update members set active = false');
  await bodyOf(server.operator.post(`/operator/members/${holder.id}/erase`));
  await sweepObjects(context);
  assert.deepEqual(await bucket.keys(), []);
});
