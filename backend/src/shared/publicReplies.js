// Replies that are the same for everyone. A caller that has one already is told so, and not sent it again.
import { createHash } from 'node:crypto';

/** Serialises `body` by the route's schema → `{ json, etag }`, which can be kept and sent many times. */
export function prepareReply(reply, body) {
  const json = reply.serialize(body);
  // Weak, since the bytes sent depend on compression.
  return { json, etag: `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"` };
}

export function sendPrepared(request, reply, { json, etag }) {
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-language' });
  const isKnown = request.headers['if-none-match']?.includes(etag.slice(2));
  return isKnown ? reply.code(304).send() : reply.type('application/json').send(json);
}
