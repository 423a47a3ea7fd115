// A proxy on loopback between the app and the backend, which breaks calls as a poor signal and a gateway do.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const NETWORK_FAULTS = [
  'dropped',
  'cut mid-body',
  'held up',
  'reply lost',
  '5xx before',
  '5xx after',
  '401',
  'killed before',
  'killed after',
];

function kindOf({ method, url }) {
  if (method === 'GET') return 'ask';
  if (url.endsWith('/submit')) return 'submit';
  return url.endsWith('/documents') ? 'upload' : 'stage';
}

/** `faultFor(kind)` names the fault that a call meets, if any. `kill` ends the app. */
export async function startBadNetwork(backendUrl, { faultFor, kill }) {
  const heldUp = [];

  async function forward({ method, url, headers }, body, ownHeaders) {
    const call = request(backendUrl + url, { method, headers: { ...headers, ...ownHeaders } }).end(body);
    const [reply] = await once(call, 'response');
    return { status: reply.statusCode, body: await buffer(reply) };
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
    if (fault === 'held up') heldUp.push(() => forward(call, body));
    if (fault === 'cut mid-body') await cutMidBody(call, body);
    if (fault === 'reply lost' || fault.endsWith('after')) await forward(call, body);
    if (fault.startsWith('killed')) kill();
    return fault.startsWith('5xx') ? { status: 502, body: '{}' } : null;
  }

  const server = createServer(async (call, response) => {
    const body = await buffer(call);
    const reply = await answer(call, body, faultFor(kindOf(call)));
    if (reply) response.writeHead(reply.status, { 'content-type': 'application/json' }).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    hasDelayedCalls: () => heldUp.length > 0,
    async deliverHeldUp() {
      for (const deliver of heldUp.splice(0)) await deliver();
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
