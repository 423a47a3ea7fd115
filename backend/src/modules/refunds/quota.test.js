import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aFile,
  assertRefused,
  bodyOf,
  onPostgres,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  uploadFiles,
} from '../../testing/index.js';
import { QUOTA_BYTES } from './quota.js';

const server = await startWithTariff();

const weigh = ({ id }, bytes) =>
  server.db.query('update documents set size_bytes = $2 where refund_id = $1', [id, bytes]);

test("a household's drafts and its last week's files share a quota, which stops no one else", async () => {
  const { holder, client } = await server.family();
  const [file, oneMore] = [await aFile(), await aFile()];
  await weigh(await sendRefund(client, holder), QUOTA_BYTES / 2);
  const draft = await stageWithFile(client, refundFields(holder));
  await weigh(draft, QUOTA_BYTES / 2 - file.bytes.length);

  await bodyOf(uploadFiles(client, draft.id, [file]));
  await assertRefused(uploadFiles(client, draft.id, [oneMore]), 429, 'quota_exceeded');
  assert.equal((await bodyOf(uploadFiles(client, draft.id, [file]))).documents.length, 2);

  const neighbour = await server.family();
  await sendRefund(neighbour.client, neighbour.holder);

  server.advanceTime(7 * 86_400_000);
  await bodyOf(uploadFiles(await server.signIn(holder), draft.id, [oneMore]));
});

test(
  'uploads to several drafts at once do not pass the quota together',
  { skip: !onPostgres && 'the embedded database never interleaves requests' },
  async () => {
    const file = await aFile();
    for (let round = 0; round < 5; round += 1) {
      const { holder, client } = await server.family();
      await weigh(await stageWithFile(client, refundFields(holder)), QUOTA_BYTES - file.bytes.length);
      const stage = () => bodyOf(client.post('/refunds', refundFields(holder)));
      const drafts = await Promise.all(Array.from({ length: 6 }, stage));

      const replies = await Promise.all(drafts.map(({ id }) => uploadFiles(client, id, [file])));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 429, 429, 429, 429, 429]);
    }
  },
);
