// The back office's HTTP client. It uses node:http because fetch gives up on a reply after five minutes, and a
// large import can take longer.
import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

/** The server's refusal; `problem` is its problem document. A command may add `advice` on what to type next. */
export class Refusal extends Error {
  constructor(problem, { title = problem.title, advice } = {}) {
    super([`${title} (${problem.code})`, advice].filter(Boolean).join('\n'));
    this.problem = problem;
  }
}

const withoutUndefined = (query) => Object.entries(query).filter(([, value]) => value !== undefined);

async function failureOf(response, origin) {
  if (response.headers['content-type']?.includes('problem+json')) return new Refusal(await json(response));
  response.resume();
  return new Error(`${origin} answered ${response.statusCode}. Is that the backend's address?`);
}

/** Paths are those under /api/operator. */
export function createOperatorClient({ url, token }) {
  async function send(method, path, { query = {}, body, type }) {
    const target = new URL(`${url}/api/operator${path}`);
    target.search = new URLSearchParams(withoutUndefined(query));
    const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
    const request = (target.protocol === 'https:' ? https : http).request(target, { method, headers });

    const response = await new Promise((resolve, reject) => {
      request.on('response', resolve);
      request.on('error', ({ code }) => reject(new Error(`No answer from ${target.origin} (${code})`)));
      if (body instanceof Readable) body.on('error', reject).pipe(request);
      else request.end(body);
    }).catch((error) => {
      request.destroy();
      throw error;
    });
    if (response.statusCode < 300) return response;
    const failure = await failureOf(response, target.origin);
    request.destroy();
    throw failure;
  }

  const get = async (path, query) => json(await send('GET', path, { query }));

  /** The items of every page, or the first `limit` of them. */
  async function listAll(path, query, limit = Infinity) {
    const items = [];
    let cursor;
    do {
      const page = await get(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor && items.length < limit);
    return items.slice(0, limit);
  }

  return {
    get,
    listAll,
    post: async (path, body = {}) =>
      json(await send('POST', path, { body: JSON.stringify(body), type: 'application/json' })),
    /** Streams `body`, a Readable of the media type `type`. */
    upload: async (path, { query, body, type }) => json(await send('POST', path, { query, body, type })),
    /** Resolves to a Readable of the reply. */
    download: (path) => send('GET', path, {}),
  };
}
