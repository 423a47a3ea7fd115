// The scheme's S3-compatible store. Its address, region and keys are always given, so the client looks nothing up.
import { createHash } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { busy } from './errors.js';

const CALL_MS = 6000;
// After a call has run out of time, those queued behind it are refused at once, and do not each wait as long.
const REST_MS = 2000;

export async function createS3Client({ url, region, accessKey, secretKey }) {
  const { Client } = await import('minio');
  const { protocol, hostname, port } = new URL(url);
  const useSSL = protocol === 'https:';
  const { request } = useSSL ? https : http;
  return new Client({
    ...{ endPoint: hostname, port: Number(port), useSSL, region, accessKey, secretKey },
    retryOptions: { disableRetry: true },
    transport: {
      request: (options, onReply) => request({ ...options, signal: AbortSignal.timeout(CALL_MS) }, onReply),
    },
  });
}

/** Every fault is a 503, with a title that says nothing of the store. */
export async function openObjectStore(settings) {
  const client = await createS3Client(settings);
  // Over HTTPS too, so that each call's signature covers its bytes.
  client.enableSHA256 = true;
  const { bucket, region } = settings;
  let restingUntil = 0;

  async function call(work) {
    const startedAt = performance.now();
    if (startedAt < restingUntil) throw busy();
    try {
      return await work();
    } catch (error) {
      if (error.name === 'AbortError') restingUntil = performance.now() + REST_MS;
      throw busy(error);
    }
  }

  // The client's own `putObject` would copy the bytes, and hash them once more.
  async function put(key, bytes) {
    const sha256 = createHash('sha256').update(bytes).digest();
    // Some stores, SeaweedFS among them, check the bytes against this and not against the signed SHA-256.
    const md5 = createHash('md5').update(bytes).digest('base64');
    const headers = { 'content-length': String(bytes.length), 'content-md5': md5 };
    const request = { method: 'PUT', bucketName: bucket, objectName: key, headers };
    await text(await client.makeRequestStreamAsync(request, bytes, sha256.toString('hex'), [200], region));
    return sha256;
  }

  return {
    /** Resolves to the bytes' SHA-256, once the store has them undamaged. */
    put: (key, bytes) => call(() => put(key, bytes)),
    /** Resolves to what `consume(stream)` does. */
    get: (key, consume) => call(async () => consume(await client.getObject(bucket, key))),
    remove: (key) => call(() => client.removeObject(bucket, key)),
  };
}
