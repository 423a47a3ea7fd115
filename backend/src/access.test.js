import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { isUuid } from './shared/uuid.js';
import { addHousehold, startWithTariff } from './testing/index.js';
import { ROUTE_TABLE, callRoute, setScene } from './testing/routeTable.js';

// Heard from Fastify itself, so that a route left out of the OpenAPI document, or outside /api, is found too.
const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url, config }) =>
    registered.push(`${method} ${url} ${config?.access}`),
  ),
);
const server = await startWithTariff();

const newHolder = async () => server.signIn((await addHousehold(server.db)).holder);
const signedOut = await newHolder();
await signedOut.delete('/auth/session');

// Calls that only read can share one.
const sceneToRead = await setScene(server);

const TABLES = [
  'members',
  'contact_changes',
  'refunds',
  'refund_lines',
  'movements',
  'documents',
  'category_limits',
  'payment_runs',
];
const contents = () =>
  Promise.all(
    TABLES.map((table) =>
      // A file's `invoices` are read in the background, whoever calls.
      server.db.query(`select sum(hashtext((to_jsonb(t) - 'invoices' - 'content')::text)) from ${table} t`),
    ),
  );

const withUnknownIds = ({ files, ...call }) => ({
  ...JSON.parse(JSON.stringify(call), (key, value) =>
    typeof value === 'string' && isUuid(value) ? randomUUID() : value,
  ),
  files,
});

test('the table knows every route, and each declares the access that the table gives it', () => {
  const known = Object.entries(ROUTE_TABLE).map(
    ([route, { access }]) => `${route.replace(' ', ' /api')} ${access}`,
  );
  assert.deepEqual(registered.toSorted(), known.toSorted());
});

for (const [route, { access, call, status, namesHousehold }] of Object.entries(ROUTE_TABLE)) {
  test(`${route} is for ${access === 'public' ? 'anyone' : `the ${access} alone`}`, async () => {
    const scene = access === 'public' || route.startsWith('GET') ? sceneToRead : await setScene(server);
    const neighbour = await newHolder();
    const callAs = (client) => callRoute(client, route, call(scene));
    const before = await contents();

    if (access !== 'public') {
      const posing = access === 'operator' ? scene.client : server.operator;
      for (const client of [server.visitor, server.client('made-up'), signedOut, posing]) {
        assert.equal((await callAs(client)).status, 401);
      }
    }
    if (access === 'holder') {
      const reply = await callAs(neighbour);
      assert.equal(reply.status, namesHousehold ? 404 : status);
      if (namesHousehold)
        assert.deepEqual(reply.body, (await callRoute(neighbour, route, withUnknownIds(call(scene)))).body);
      for (const id of [scene.holder.id, scene.holder.householdId, scene.sent.id]) {
        assert.ok(!JSON.stringify(reply.body).includes(id), 'the reply names another household');
      }
    }
    assert.deepEqual(await contents(), before, 'a caller with no right changed something');

    const reply = await callAs(
      { public: server.visitor, holder: scene.client, operator: server.operator }[access],
    );
    assert.equal(reply.status, status, JSON.stringify(reply.body));
    assert.equal(reply.headers.get('x-content-type-options'), 'nosniff');
    if (access !== 'public') assert.match(reply.headers.get('cache-control'), /no-store/);
  });
}

test("another household's things cannot be reached through one's own", async () => {
  const [theirs, mine] = [await setScene(server), await setScene(server)];
  const before = await contents();
  const [document] = theirs.sent.documents;

  assert.equal((await mine.client.get(`/refunds/${mine.sent.id}/documents/${document.id}`)).status, 404);
  assert.equal((await mine.client.get(`/refunds?beneficiaryId=${theirs.holder.id}`)).status, 404);
  for (const { id } of [theirs.sent, theirs.draft]) {
    assert.equal((await mine.client.post('/refunds', { ...mine.newRequest, id })).status, 404);
  }
  const submitted = await mine.client.post(`/refunds/${mine.draft.id}/submit`, {
    documentIds: [theirs.draft.file.id],
  });
  assert.equal(submitted.body.code, 'document_missing');
  const { providerTaxId, invoiceNumber } = theirs.sent;
  const checked = await mine.client.post('/invoice-checks', {
    providerTaxId,
    invoiceNumber,
    beneficiaryId: theirs.holder.id,
  });
  assert.ok(!JSON.stringify(checked.body).includes(theirs.sent.id));
  assert.deepEqual(await contents(), before);
});
