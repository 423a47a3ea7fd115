// Thousands of households can share one mobile carrier's address. So a signed-in holder has an allowance of their
// own, and an address's is spent only by calls without a valid token. Operators are few, named and audited.
import rateLimit from '@fastify/rate-limit';

const TRACKED_CALLERS = 50_000;
const UPLOADS_SHARE = 1 / 10;
const NO_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

/** → an onRequest hook, for requests whose caller has been identified. Allowances are per minute and process. */
export async function createRateLimiter(app, { perHolder, perAddress }) {
  await app.register(rateLimit, { global: false, cache: TRACKED_CALLERS, addHeadersOnExceeding: NO_HEADERS });
  const allowance = (max, options) => app.rateLimit({ max, cache: TRACKED_CALLERS, ...options });
  const byHolder = { keyGenerator: ({ holder }) => holder.id };

  const limitAddress = allowance(perAddress);
  const limitHolder = allowance(perHolder, byHolder);
  const limitUploads = allowance(Math.ceil(perHolder * UPLOADS_SHARE), byHolder);

  return function limitRate(request, reply) {
    if (!request.holder) return limitAddress(request, reply);
    const isUpload = request.method === 'POST' && request.mediaType === 'multipart/form-data';
    return (isUpload ? limitUploads : limitHolder)(request, reply);
  };
}
