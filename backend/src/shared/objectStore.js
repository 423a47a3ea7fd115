// The scheme's S3-compatible store. Its address, region and keys are always given, so the client looks nothing up.
import http from 'node:http';
import https from 'node:https';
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
  const { bucket } = settings;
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

  return {
    /** The store checks the bytes against their SHA-256. `putObject` would also copy them and work out an MD5. */
    put: (key, bytes) =>
      call(() => client.makeRequestAsyncOmit({ method: 'PUT', bucketName: bucket, objectName: key }, bytes)),
    /** Resolves to what `consume(stream)` does. */
    get: (key, consume) => call(async () => consume(await client.getObject(bucket, key))),
    remove: (key) => call(() => client.removeObject(bucket, key)),
  };
}
