import { buildApp } from '../app.js';
import { createAccessTokens, openSession } from '../modules/sessions/index.js';
import { createClock } from '../shared/clock.js';
import { signInSettings } from '../shared/settings.js';
import { createHttpClient } from './httpClient.js';
import { usualFile } from './sendings.js';
import { openTestDatabase } from './testDatabase.js';

/** Where the tests' clock stands until they move it. */
export const TEST_NOW = '2027-03-15T10:00:00.000Z';
export const OPERATOR = { name: 'ana', token: 'test-operator-token-0123456789abcdef' };

export const TOKEN_SECRET = 'test-token-secret-0123456789abcdef';

const TEST_SETTINGS = {
  tokenSecret: TOKEN_SECRET,
  operators: [OPERATOR],
  rateLimits: { perHolder: 1_000_000, perAddress: 1_000_000 },
  // A test that signs in through the key brings its own provider.
  signIn: signInSettings({
    publicUrl: 'https://refunds.example',
    mobileKey: { url: 'http://127.0.0.1:1', clientId: 'test' },
  }),
  demo: false,
};

/** Searching the usual file for a code that it lacks would take most of the tests' time. Every other file is read. */
async function skipUsualFile(app, { fileReader }) {
  const { readInvoices } = fileReader;
  fileReader.readInvoices = async (bytes, caller) =>
    bytes.equals(await usualFile())
      ? { mimeType: 'application/pdf', invoices: [], gaveUp: false }
      : readInvoices(bytes, caller);
}

/**
 * The real app on a free loopback port, over a fresh database. `visitor`, `operator` and what `signIn` resolves
 * to are HTTP clients. Start one for a file, and give each test a household of its own.
 */
export async function startTestApp({ now = TEST_NOW, settings: ownSettings, log, dump } = {}) {
  let nowMs = Date.parse(now);
  const clock = createClock({ now: () => nowMs });
  const settings = { ...TEST_SETTINGS, ...ownSettings };
  const db = await openTestDatabase(dump);
  const app = await buildApp({ db, clock, settings, log, extraRoutes: [skipUsualFile] });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const client = (token) => createHttpClient(`${url}/api`, token);
  const tokens = createAccessTokens({ settings, clock });

  return {
    app,
    db,
    clock,
    url,
    client,
    visitor: client(),
    operator: client(OPERATOR.token),
    setTime: (instant) => (nowMs = Date.parse(instant)),
    advanceTime: (ms) => (nowMs += ms),
    /** `holder` has `id` and `householdId`, as `addHousehold` returns it. */
    async signIn({ id, householdId }) {
      const sessionId = await openSession({ db, clock }, id);
      return client(tokens.issue({ id, householdId, sessionId }));
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.close();
    },
  };
}
