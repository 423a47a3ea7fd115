// Gives every route the check that its `config.access` names, and refuses a route that names none.
import { createHash } from 'node:crypto';
import { unauthorized } from '../../shared/errors.js';
import { createAccessTokens } from './accessTokens.js';
import { assertLiveSession, queryInLiveSession } from './liveSessions.js';

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

// Tokens are looked up by digest, so the time taken says nothing about them.
const digest = (token) => createHash('sha256').update(token).digest('hex');

/**
 * A holder's route with `config.singleRead` skips the session query, and reads through `request.reader`, which
 * checks the session within its own query. If the handler ends without such a read, the ordinary check runs
 * before anything is sent. Such a handler must not write, and must return its reply.
 */
function withSessionReader(db, handler) {
  return async function readAsHolder(request, reply) {
    let checked = false;
    request.reader = {
      async query(text, values) {
        const rows = await queryInLiveSession(db, request.holder, text, values);
        checked = true;
        return rows;
      },
    };
    try {
      return await handler.call(this, request, reply);
    } finally {
      if (!checked) await assertLiveSession(db, request.holder);
    }
  };
}

export function guardRoutes(app, { db, clock, settings }) {
  const tokens = createAccessTokens({ settings, clock });
  const operatorNames = new Map(settings.operators.map(({ name, token }) => [digest(token), name]));

  const checks = {
    public: null,
    async holder(request) {
      request.holder = tokens.holderOf(bearerToken(request));
      if (!request.routeOptions.config.singleRead) await assertLiveSession(db, request.holder);
    },
    async operator(request) {
      request.operator = operatorNames.get(digest(bearerToken(request)));
      if (!request.operator) throw unauthorized();
    },
  };

  for (const name of ['holder', 'operator', 'reader']) app.decorateRequest(name, null);
  app.addHook('onRoute', (route) => {
    const check = checks[route.config?.access];
    if (check === undefined) throw new Error(`${route.method} ${route.url} must declare config.access`);
    if (check) route.onRequest = [check, route.onRequest ?? []].flat();
    if (route.config.singleRead) route.handler = withSessionReader(db, route.handler);
  });
}
