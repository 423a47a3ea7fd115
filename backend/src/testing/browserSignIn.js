// What the app and a browser do to sign in, step by step, against a backend and the stand-in key provider.
import { createHash, randomBytes } from 'node:crypto';
import { APP_RETURN_ADDRESS } from '../shared/settings.js';
import { createHttpClient } from './httpClient.js';

export async function beginSignIn(origin, returnTo = APP_RETURN_ADDRESS) {
  const api = createHttpClient(`${origin}/api`);
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const started = await api.get(`/auth/start?${new URLSearchParams({ codeChallenge, returnTo })}`);
  const providerPage = new URL(started.headers.get('location') ?? '/', origin);
  const cookie = started.headers.get('set-cookie')?.split(';')[0];

  /** Presses a button on the provider's page → what the callback page would read from its address. */
  async function choose(form) {
    const { headers } = await fetch(providerPage, {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    });
    const fragment = new URLSearchParams(new URL(headers.get('location')).hash.slice(1));
    const { access_token: accessToken, state, error } = Object.fromEntries(fragment);
    return { accessToken, state, error };
  }

  const handOver = (reply) => api.post('/auth/callback', reply, { cookie });
  /** → the query of the app's deep link: `{ code }` or `{ error }`. */
  const finish = async (reply) =>
    Object.fromEntries(new URL((await handOver(reply)).body.returnTo).searchParams);
  const redeem = (code) => api.post('/auth/session', { code, codeVerifier });
  const signInAs = async (form) => redeem((await finish(await choose(form))).code);

  return { started, providerPage, choose, handOver, finish, redeem, signInAs };
}
