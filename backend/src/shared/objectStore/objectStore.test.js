import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { startRelay } from '../../testing/relay.js';
import { STORE_URL, createTestBucket, needsStore } from '../../testing/testBucket.js';
import { openNamelessFile } from '../tempFiles.js';
import { openObjectStore } from './index.js';

const { poolSize } = Buffer;
const SIZES = [1, 100, poolSize / 2 - 1, poolSize / 2, poolSize, poolSize + 1, 300_000, MAX_DOCUMENT_BYTES];

/** Part of a larger Buffer, as an upload is. */
const bytesOf = (size) =>
  Buffer.allocUnsafe(size + 2)
    .fill(`${size} bytes`)
    .subarray(1, -1);

async function faultOf(call) {
  const { status, cause } = await call.then(assert.fail, (error) => error);
  assert.equal(status, 503);
  return cause?.code;
}

test('files of any size, stored together, come back whole with their digests', needsStore, async () => {
  const store = await openObjectStore((await createTestBucket(STORE_URL)).settings);

  async function roundTrip(bytes) {
    const [key, sizeBytes, expected] = [`file-${bytes.length}`, bytes.length, bytesOf(bytes.length)];
    const sha256 = createHash('sha256').update(expected).digest();
    assert.deepEqual(await store.put(key, bytes), { sha256, sizeBytes });
    assert.deepEqual(await store.get(key), { sha256, bytes: expected });
    assert.deepEqual(await store.digest(key), sha256);

    const file = await openNamelessFile();
    assert.deepEqual((await store.get(key, file)).sha256, sha256);
    assert.deepEqual(await buffer(file.createReadStream({ start: 0 })), expected);
  }
  await Promise.all(SIZES.map(bytesOf).map(roundTrip));
});

test("a fault's code is kept for the log", needsStore, async () => {
  const { settings } = await createTestBucket(STORE_URL);
  const store = await openObjectStore(settings);
  assert.equal(await faultOf(store.get('missing')), 'NoSuchKey');
  const withWrongKey = await openObjectStore({ ...settings, secretKey: 'mistyped' });
  assert.equal(await faultOf(withWrongKey.put('file', bytesOf(100))), 'SignatureDoesNotMatch');
});

test('once a call has run out of time, the next is refused untried', needsStore, async (t) => {
  const bucket = await createTestBucket(STORE_URL);
  const relay = await startRelay(STORE_URL);
  t.after(relay.close);
  const store = await openObjectStore({ ...bucket.settings, url: relay.url });

  relay.silence();
  assert.equal(await faultOf(store.put('first', bytesOf(100))), 'ABORT_ERR');
  relay.restore();
  await faultOf(store.put('second', bytesOf(100)));
  assert.deepEqual(await bucket.keys(), []);
});

test('an address that the client cannot use is refused at the start', () =>
  assert.rejects(openObjectStore({ url: 'https://_store.invalid' }), /Invalid endPoint : _store\.invalid/));
