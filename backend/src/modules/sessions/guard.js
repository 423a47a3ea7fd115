// Gives every route the check that its `config.access` names, and refuses a route that names none.
import { unauthorized } from '../../shared/errors.js';
import { createAccessTokens } from './accessTokens.js';
import { assertLiveSession } from './liveSessions.js';
import { createRateLimiter } from './rateLimits.js';
import { digest } from './secrets.js';

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export async function guardRoutes(app, { db, clock, settings }) {
  const tokens = createAccessTokens({ settings, clock });
  // Tokens are looked up by digest, so the time taken says nothing about them.
  const operatorNames = new Map(settings.operators.map(({ name, token }) => [digest(token), name]));
  const limitRate = await createRateLimiter(app, settings.rateLimits);

  // The rate limit comes after naming the caller, and before any refusal or query.
  const checks = {
    public(request, reply) {
      if (request.headers.authorization) request.holder = tokens.holderOf(bearerToken(request));
      return limitRate(request, reply);
    },
    async holder(request, reply) {
      request.holder = tokens.holderOf(bearerToken(request));
      await limitRate(request, reply);
      if (!request.holder) throw unauthorized();
      await assertLiveSession(db, request.holder);
    },
    async operator(request, reply) {
      request.operator = operatorNames.get(digest(bearerToken(request))) ?? null;
      if (request.operator) return;
      await limitRate(request, reply);
      throw unauthorized();
    },
  };

  for (const name of ['holder', 'operator']) app.decorateRequest(name, null);
  app.addHook('onRoute', (route) => {
    const check = checks[route.config?.access];
    if (!check) throw new Error(`${route.method} ${route.url} must declare config.access`);
    route.onRequest = [check, route.onRequest ?? []].flat();
  });
}
