import cookie from '@fastify/cookie';
import { invalid } from '../../shared/errors.js';
import { sendPage } from '../../shared/page.js';
import { repeatWhileOpen } from '../../shared/repeat.js';
import { noContent, object, string, text } from '../../shared/schemas.js';
import { callbackPage } from './callbackPage.js';
import { authorizationUrl } from './portugal/mobileKey.js';
import { createSessionTokens, endSession } from './sessionTokens.js';
import { ATTEMPT_SECONDS, beginAttempt, finishAttempt, redeemCode } from './signIn.js';
import { sweepSessions } from './sweep.js';

const CALLBACK_PATH = '/api/auth/callback';
const COOKIE = 'sign-in';
const SWEEP_EVERY_MS = 5 * 60_000;

export const tokensReply = { 200: object({ accessToken: string, refreshToken: string }) };

export async function sessionRoutes(app, context) {
  const { signIn } = context.settings;
  const tokens = createSessionTokens(context);
  await app.register(cookie);
  repeatWhileOpen(app, SWEEP_EVERY_MS, () => sweepSessions(context));

  app.get('/auth/start', {
    config: { access: 'public' },
    schema: {
      summary: 'Begin signing in: the system browser opens this, and goes on to the mobile key',
      querystring: object({ codeChallenge: { ...string, pattern: '^[\\w-]{43}$' }, returnTo: text(200) }),
      response: { 302: { ...noContent, description: 'On to the key provider' } },
    },
    async handler(request, reply) {
      if (!signIn.allowsReturnTo(request.query.returnTo, request)) {
        throw invalid([{ field: 'returnTo', code: 'invalid' }], "returnTo is not one of the app's addresses");
      }
      const { browserSecret, state } = await beginAttempt(context, request.query);
      const origin = signIn.originOf(request);
      return reply
        .setCookie(COOKIE, browserSecret, {
          path: CALLBACK_PATH,
          maxAge: ATTEMPT_SECONDS,
          httpOnly: true,
          sameSite: 'lax',
          secure: origin.startsWith('https:'),
        })
        .redirect(authorizationUrl(signIn.mobileKey, { redirectUri: origin + CALLBACK_PATH, state }));
    },
  });

  app.get('/auth/callback', {
    config: { access: 'public' },
    schema: {
      summary: 'The page to which the mobile key sends the browser back',
      response: { 200: { description: 'A page', content: { 'text/html': { schema: string } } } },
    },
    handler: (request, reply) => sendPage(reply, callbackPage),
  });

  app.post('/auth/callback', {
    config: { access: 'public' },
    schema: {
      summary: "That page hands over the mobile key's reply, and learns the way back to the app",
      body: object({}, { accessToken: text(8000), state: text(200), error: text(200) }),
      response: { 200: object({ returnTo: string }) },
    },
    handler: async ({ body, cookies, log }) => ({
      returnTo: await finishAttempt(context, { ...body, browserSecret: cookies[COOKIE] }, log),
    }),
  });

  app.post('/auth/session', {
    config: { access: 'public' },
    schema: {
      summary: 'Trade the one-time code for tokens',
      body: object({ code: text(200), codeVerifier: text(128) }),
      response: tokensReply,
    },
    handler: async ({ body }) => tokens.start(await redeemCode(context, body)),
  });

  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: {
      summary: 'Trade a refresh token for new tokens',
      body: object({ refreshToken: text(1000) }),
      response: tokensReply,
    },
    handler: ({ body }) => tokens.renew(body.refreshToken),
  });

  app.delete('/auth/session', {
    config: { access: 'holder' },
    schema: { summary: 'Sign out', response: { 204: noContent } },
    async handler({ holder }, reply) {
      await endSession(context.db, holder.sessionId);
      return reply.code(204).send();
    },
  });
}
