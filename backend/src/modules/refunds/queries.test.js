import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  aFile,
  advanceTo,
  assertRefused,
  bodyOf,
  lineItem,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  transition,
  uploadFiles,
} from '../../testing/index.js';
import { listedRefund } from './routes/schemas.js';

const server = await startWithTariff();
const idsOf = (items) => items.map(({ id }) => id);

async function pagesOf(client, path) {
  const pages = [await bodyOf(client.get(path))];
  while (pages.at(-1).next) pages.push(await bodyOf(client.get(`${path}&cursor=${pages.at(-1).next}`)));
  return pages.map(({ items }) => items);
}

test('lists page without gaps or repeats: newest first for the holder, oldest first for the back office', async () => {
  const { client, child } = await server.family();
  const sent = [];
  for (let count = 0; count < 35; count += 1) {
    if (count % 10 === 0) server.advanceTime(1);
    sent.push((await sendRefund(client, child)).id);
  }
  const newestFirst = sent.toReversed();
  assert.deepEqual((await pagesOf(client, '/refunds?')).map(idsOf), [
    newestFirst.slice(0, 30),
    newestFirst.slice(30),
  ]);
  const movements = await pagesOf(client, '/movements?limit=5');
  assert.deepEqual([movements.length, movements.flat().map(({ refundId }) => refundId)], [7, newestFirst]);
  assert.deepEqual(idsOf((await pagesOf(server.operator, '/operator/refunds?')).flat()), sent);
  await assertRefused(client.get('/refunds?cursor=1'), 422, 'invalid', 'cursor');
});

test("a listed request has exactly the schema's fields, each as its detail gives it", async () => {
  const { client, child } = await server.family({ dependants: [{ fullName: 'Zé "}" \\ \t\n\v d’Água' }] });
  const lineItems = [lineItem('PHY', 1000), lineItem('OPT', 2000)];
  const { id } = await advanceTo(server.operator, await sendRefund(client, child, { lineItems }), 'approved');
  const detail = await bodyOf(client.get(`/refunds/${id}`));
  const asListed = (value, { properties, items }) =>
    items
      ? value.map((item) => asListed(item, items))
      : properties
        ? Object.fromEntries(
            Object.entries(properties).map(([name, part]) => [name, asListed(value[name], part)]),
          )
        : value;
  assert.deepEqual(await bodyOf(client.get('/refunds')), {
    items: [asListed(detail, listedRefund)],
    next: null,
  });
});

test('the list filters by state, member, category and care year', async () => {
  const { client, child, holder } = await server.family();
  const paid = await advanceTo(
    server.operator,
    await sendRefund(client, child, { lineItems: [lineItem('PHY', 1000), lineItem('OPT', 2000)] }),
    'paid',
  );
  const rejected = await advanceTo(
    server.operator,
    await sendRefund(client, holder, { careDate: '2026-12-31' }),
    'rejected',
  );
  const expected = {
    'state=paid': [paid],
    'state=approved': [],
    [`beneficiaryId=${holder.id}`]: [rejected],
    'category=Optical': [paid],
    'year=2026': [rejected],
    [`beneficiaryId=${child.id}&year=2026`]: [],
  };
  for (const [query, refunds] of Object.entries(expected)) {
    assert.deepEqual(idsOf((await bodyOf(client.get(`/refunds?${query}`))).items), idsOf(refunds), query);
  }
  await assertRefused(client.get('/refunds?state=draft'), 422, 'invalid', 'state');
});

test("another household's member, request, file or limit answers exactly as one that does not exist", async () => {
  const theirs = await server.family();
  const ours = await server.family();
  const draft = await stageWithFile(theirs.client, refundFields(theirs.child));
  const sent = await sendRefund(theirs.client, theirs.child);
  const file = await aFile();
  const probe = async (id, documentId, memberId) => {
    const replies = await Promise.all([
      ours.client.get(`/refunds/${id}`),
      ours.client.get(`/refunds/${id}/documents/${documentId}`),
      ours.client.delete(`/refunds/${id}`),
      ours.client.post(`/refunds/${id}/submit`, { documentIds: [documentId] }),
      uploadFiles(ours.client, id, [file]),
      ours.client.post('/refunds', refundFields({ id: memberId })),
      ours.client.get(`/refunds?beneficiaryId=${memberId}`),
      ours.client.get(`/limits?beneficiaryId=${memberId}`),
    ]);
    return replies.map(({ body }) => body);
  };
  const unknown = await probe(randomUUID(), randomUUID(), randomUUID());
  assert.ok(unknown.every(({ status }) => status === 404));
  assert.deepEqual(await probe(draft.id, draft.file.id, theirs.child.id), unknown);
  assert.deepEqual(await probe(sent.id, sent.documents[0].id, theirs.holder.id), unknown);

  await assertRefused(
    ours.client.post('/refunds', refundFields(ours.child, { id: draft.id })),
    404,
    'not_found',
  );
  assert.equal((await bodyOf(draft.submit())).beneficiaryId, theirs.child.id);
  assert.deepEqual((await bodyOf(ours.client.get('/movements'))).items, []);
});

test('a request stays with the household that sent it, and still counts in the limits of a member who moves', async () => {
  const [former, next] = [await server.family(), await server.family()];
  const { child } = former;
  const glasses = { careTypeCode: 'OPT', amountClaimedCents: 21_000 };
  const { id, documents, providerTaxId } = await advanceTo(
    server.operator,
    await sendRefund(former.client, child, glasses),
    'paid',
  );
  await server.db.query('update members set household_id = $2 where id = $1', [
    child.id,
    next.holder.householdId,
  ]);

  const seenBy = async ({ client }) => ({
    statuses: await Promise.all(
      [
        `/refunds/${id}`,
        `/refunds/${id}/documents/${documents[0].id}`,
        `/limits?beneficiaryId=${child.id}`,
      ].map(async (path) => (await client.get(path)).status),
    ),
    requests: (await bodyOf(client.get(`/refunds?beneficiaryId=${child.id}`))).items.length,
    movements: (await bodyOf(client.get('/movements'))).items.length,
    lastCare: (await bodyOf(client.post('/invoice-checks', { providerTaxId, beneficiaryId: child.id })))
      .lastCareTypeCode,
    refundedCents: (await bodyOf(client.get('/global-position'))).refundedCents,
  });
  assert.deepEqual(await seenBy(former), {
    statuses: [200, 200, 404],
    requests: 1,
    movements: 4,
    lastCare: 'OPT',
    refundedCents: 16_800,
  });
  assert.deepEqual(await seenBy(next), {
    statuses: [404, 404, 200],
    requests: 0,
    movements: 0,
    lastCare: null,
    refundedCents: 0,
  });

  await assertRefused(former.client.post('/refunds', refundFields(child)), 404, 'not_found');
  const later = await advanceTo(server.operator, await sendRefund(next.client, child, glasses), 'approved');
  assert.deepEqual([later.amountRefundedCents, later.payeeName], [1200, next.holder.fullName]);
  await assertRefused(former.client.get(`/refunds/${later.id}`), 404, 'not_found');
});

test('an invoice check gives the last care type, the duplicate and the similar requests', async () => {
  const { client, child, holder } = await server.family();
  const childs = await sendRefund(client, child, { careTypeCode: 'PHY', invoiceNumber: 'FT 1' });
  const holders = await sendRefund(client, holder, { careTypeCode: 'OPT', amountClaimedCents: 9900 });
  const check = async (fields, caller = client) => {
    const found = await bodyOf(caller.post('/invoice-checks', { providerTaxId: 'PT 599990015', ...fields }));
    return [found.lastCareTypeCode, found.duplicate?.id, idsOf(found.similar)];
  };
  assert.deepEqual(await check(), ['OPT', undefined, []]);
  assert.deepEqual(await check({ beneficiaryId: child.id, invoiceNumber: 'ft1' }), ['PHY', childs.id, []]);
  assert.deepEqual(await check({ beneficiaryId: holder.id, invoiceNumber: 'ft1' }), [
    'OPT',
    undefined,
    [childs.id],
  ]);
  assert.deepEqual(await check({ careDate: holders.careDate, amountClaimedCents: 9900 }), [
    'OPT',
    undefined,
    [holders.id],
  ]);
  assert.deepEqual(await check({ id: childs.id, beneficiaryId: child.id, invoiceNumber: 'FT 1' }), [
    'OPT',
    undefined,
    [],
  ]);
  const stranger = (await server.family()).client;
  assert.deepEqual(await check({ beneficiaryId: child.id, invoiceNumber: 'FT 1' }, stranger), [
    null,
    undefined,
    [],
  ]);
});

test('with enough recent history, a request says by when four in five like it were decided or paid', async () => {
  const DAY_MS = 86_400_000;
  server.setTime('2027-07-01T10:00:00Z');
  const { holder, client, child } = await server.family();
  const send = (sender) => sendRefund(sender, child, { careDate: '2027-07-01' });
  const history = await Promise.all(Array.from({ length: 20 }, () => send(client)));
  assert.equal(history[0].expected, null);
  for (const refund of history) {
    server.advanceTime(DAY_MS);
    await advanceTo(server.operator, refund, 'approved');
  }
  server.advanceTime(3 * DAY_MS);
  for (const { id } of history) await bodyOf(transition(server.operator, id, 'paid'));

  const returning = await server.signIn(holder);
  const sent = await send(returning);
  assert.deepEqual(sent.expected, { outcome: 'decided', by: '2027-08-09' });
  await advanceTo(server.operator, sent, 'approved');
  const expected = async () =>
    (await bodyOf((await server.signIn(holder)).get(`/refunds/${sent.id}`))).expected;
  assert.deepEqual(await expected(), { outcome: 'paid', by: '2027-08-11' });
  server.advanceTime(91 * DAY_MS);
  assert.equal(await expected(), null);
});
