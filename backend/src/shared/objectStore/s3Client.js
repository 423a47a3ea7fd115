// The store's address, region and keys are always given, so the client looks nothing up.
import http from 'node:http';
import https from 'node:https';
import { Client } from 'minio';

const CALL_MS = 6000;

export function createS3Client({ url, region, accessKey, secretKey }) {
  const { protocol, hostname, port } = new URL(url);
  const useSSL = protocol === 'https:';
  const { request } = useSSL ? https : http;
  const client = new Client({
    ...{ endPoint: hostname, port: Number(port), useSSL, region, accessKey, secretKey },
    retryOptions: { disableRetry: true },
    transport: {
      request: (options, onReply) => request({ ...options, signal: AbortSignal.timeout(CALL_MS) }, onReply),
    },
  });
  // Over HTTPS too, so that each call's signature covers its bytes.
  client.enableSHA256 = true;
  return client;
}
