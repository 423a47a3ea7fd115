import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aFile,
  assertRefused,
  bodyOf,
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
