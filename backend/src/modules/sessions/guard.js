// Gives every route the check that its `config.access` names, and refuses a route that names none.
import { unauthorized } from '../../shared/errors.js';
import { createAccessTokens } from './accessTokens.js';
import { assertLiveSession, queryInLiveSession } from './liveSessions.js';
import { createRateLimiter } from './rateLimits.js';
import { digest } from './secrets.js';

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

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

export async function guardRoutes(app, { db, clock, settings }) {
  const tokens = createAccessTokens({ settings, clock });
  // Tokens are looked up by digest, so the time taken says nothing about them.
  const operatorNames = new Map(settings.operators.map(({ name, token }) => [digest(token), name]));
  const limitRate = await createRateLimiter(app, settings.rateLimits);

  // The rate limit comes after naming the caller, and before any refusal or query.
  const checks = {
    public: () =>
      function checkAnyone(request, reply) {
        if (request.headers.authorization) request.holder = tokens.holderOf(bearerToken(request));
        return limitRate(request, reply);
      },
    holder: ({ singleRead }) =>
      async function checkHolder(request, reply) {
        request.holder = tokens.holderOf(bearerToken(request));
        await limitRate(request, reply);
        if (!request.holder) throw unauthorized();
        if (!singleRead) await assertLiveSession(db, request.holder);
      },
    operator: () =>
      async function checkOperator(request, reply) {
        request.operator = operatorNames.get(digest(bearerToken(request))) ?? null;
        if (request.operator) return;
        await limitRate(request, reply);
        throw unauthorized();
      },
  };

  for (const name of ['holder', 'operator', 'reader']) app.decorateRequest(name, null);
  app.addHook('onRoute', (route) => {
    const checkFor = checks[route.config?.access];
    if (!checkFor) throw new Error(`${route.method} ${route.url} must declare config.access`);
    route.onRequest = [checkFor(route.config), route.onRequest ?? []].flat();
    if (route.config.singleRead) route.handler = withSessionReader(db, route.handler);
  });
}
