import { randomUUID } from 'node:crypto';
import { createS3Client } from '../shared/objectStore/s3Client.js';

export const STORE_URL = process.env.TEST_S3_URL;
export const needsStore = { skip: !STORE_URL && 'needs TEST_S3_URL' };

/** The keys of the throwaway store that `scripts/seaweed.js` starts. */
export const TEST_STORE_KEYS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };

/** A new bucket in the store at `url` → its `settings`, the same as `env` for `serve`, a `client` and `keys()`. */
export async function createTestBucket(url) {
  const settings = { url, bucket: `test-${randomUUID()}`, region: 'us-east-1', ...TEST_STORE_KEYS };
  const { bucket, accessKey, secretKey } = settings;
  const client = createS3Client(settings);
  await client.makeBucket(bucket);
  // The first write makes the bucket's volume, which takes a while.
  await client.putObject(bucket, 'health', Buffer.alloc(100_000));
  return {
    settings,
    client,
    env: { S3_URL: url, S3_BUCKET: bucket, S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey },
    /** Those of documents, sorted. */
    async keys() {
      const objects = await client.listObjectsV2(bucket, '', true).toArray();
      return objects
        .map(({ name }) => name)
        .filter((name) => name !== 'health')
        .sort();
    },
  };
}
