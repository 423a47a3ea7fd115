// The calls to the store, in a thread of their own. On the API's thread, every other call would wait while a file
// was hashed and sent.
import { createHash } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { workerData as settings } from 'node:worker_threads';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { createS3Client } from './s3Client.js';

const { bucket, region } = settings;
let client;

/** Gives each chunk to `take` → their SHA-256. */
async function download(key, take) {
  const hash = createHash('sha256');
  for await (const chunk of await client.getObject(bucket, key)) {
    hash.update(chunk);
    take(chunk);
  }
  return hash.digest();
}

const CALLS = {
  async start() {},

  // The client's own `putObject` would copy the bytes, and hash them once more.
  async put({ key, bytes }) {
    const sha256 = createHash('sha256').update(bytes).digest();
    // Some stores, SeaweedFS among them, check the bytes against this and not against the signed SHA-256.
    const md5 = createHash('md5').update(bytes).digest('base64');
    const headers = { 'content-length': String(bytes.length), 'content-md5': md5 };
    const request = { method: 'PUT', bucketName: bucket, objectName: key, headers };
    const body = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    await text(await client.makeRequestStreamAsync(request, body, sha256.toString('hex'), [200], region));
    // The bytes go back to be freed, or each thread would keep its own pile of spent files.
    return move({ [valueSymbol]: { sha256, bytes }, [transferableSymbol]: [bytes.buffer] });
  },

  async get({ key, fd }) {
    const chunks = [];
    const take = (chunk) => (fd === undefined ? chunks.push(chunk) : appendFileSync(fd, chunk));
    return { sha256: await download(key, take), chunks };
  },

  digest: ({ key }) => download(key, () => {}),

  remove: ({ key }) => client.removeObject(bucket, key),
};

export default function answer(call) {
  // Made in a call, so that settings it refuses fail `start`, and do not crash the thread again and again.
  client ??= createS3Client(settings);
  // An Error would lose its name and code on the way to the other thread.
  return CALLS[call.name](call).catch(({ name, code }) => Promise.reject({ name, code }));
}
