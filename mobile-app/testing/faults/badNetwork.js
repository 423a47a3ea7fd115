// A proxy on loopback between the app and the backend, which breaks calls as a poor signal and a gateway do.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const NETWORK_FAULTS = [
  'dropped',
  'cut mid-body',
  'held up',
  'reply lost',
  '5xx before',
  '5xx after',
  'HTML before',
  'HTML after',
  'stalled',
  '401',
  'killed before',
  'killed after',
];

const GATEWAY_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<html>Accept the terms to go online</html>',
};
const BAD_GATEWAY = { status: 502, headers: { 'content-type': 'application/json' }, body: '{}' };
const STALL_MS = 50;

function kindOf({ url }) {
  if (url.endsWith('/close')) return 'close';
  if (url.endsWith('/submit')) return 'submit';
  return url.includes('/documents') ? 'upload' : 'stage';
}

/**
 * `faultFor(kind)` names the fault that a call meets, if any. `kill` ends the app, and `giveUp` is the user's
 * answer to a stall. A call that was held up or stalled reaches the backend late, at `deliverHeldUp`.
 */
export async function startBadNetwork(backendUrl, { faultFor, kill, giveUp }) {
  const heldUp = [];

  async function forward({ method, url, headers }, body, ownHeaders) {
    const call = request(backendUrl + url, { method, headers: { ...headers, ...ownHeaders } }).end(body);
    const [reply] = await once(call, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  function cutMidBody({ method, url, headers }, body) {
    const call = request(backendUrl + url, { method, headers, agent: false }).on('error', () => {});
    return new Promise((resolve) =>
      call.write(body.subarray(0, body.length / 2), () => resolve(call.destroy())),
    );
  }

  /** Resolves to the reply that the app gets, or to nothing for a broken connection. */
  async function answer(call, body, fault) {
    if (!fault) return forward(call, body);
    if (fault === '401') return forward(call, body, { authorization: 'Bearer lapsed' });
    if (fault === 'held up' || fault === 'stalled') heldUp.push(() => forward(call, body));
    if (fault === 'stalled') {
      giveUp();
      await sleep(STALL_MS);
    }
    if (fault === 'cut mid-body') await cutMidBody(call, body);
    if (fault === 'reply lost' || fault.endsWith('after')) await forward(call, body);
    if (fault.startsWith('killed')) kill();
    if (fault.startsWith('HTML')) return GATEWAY_PAGE;
    return fault.startsWith('5xx') ? BAD_GATEWAY : null;
  }

  const server = createServer(async (call, response) => {
    const body = await buffer(call);
    const reply = await answer(call, body, faultFor(kindOf(call)));
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async deliverHeldUp() {
      for (const deliver of heldUp.splice(0)) await deliver();
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
