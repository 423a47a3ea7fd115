import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tariffFromReply } from '@beneficiary/rules';
import { addCareType, addCategoryLimit, bodyOf, onPostgres, startTestApp } from '../../testing/index.js';
import { createHttpClient } from '../../testing/httpClient.js';
import { postCsv } from '../../testing/imports.js';
import { launch, serveEnv } from '../../testing/processes.js';

const server = await startTestApp();
after(server.close);

test("a year's tariff takes each care type's latest row, leaves out the retired, and sorts by name", async () => {
  const rows = [
    { code: 'A', name: 'Psicologia', rateBasisPoints: 7250 },
    { code: 'A', name: 'Psicologia', from: '2027-01-01', rateBasisPoints: 8000, annualQtyLimit: 3 },
    { code: 'B', name: 'Óculos' },
    { code: 'B', name: 'Óculos', from: '2028-01-01', active: false },
    { code: 'C', name: 'análises', from: '2028-01-01' },
  ];
  for (const row of rows) await addCareType(server.db, { category: 'Any', ...row });
  const tariff = async (query) => {
    const { items } = await bodyOf(server.visitor.get(`/care-types${query}`));
    return items.map(({ code, refundRate, annualQtyLimit }) => `${code} ${refundRate} ${annualQtyLimit}`);
  };
  assert.deepEqual(await tariff('?year=2026'), ['B 0.8 null', 'A 0.725 null']);
  assert.deepEqual(await tariff(''), ['B 0.8 null', 'A 0.8 3']);
  assert.deepEqual(await tariff('?year=2030'), ['C 0.8 null', 'A 0.8 3']);
});

const getTariff = (headers, query = '') =>
  server.visitor.send('GET', `/care-types${query}`, undefined, headers);

test("one year's reply answers for every day of that year", async () => {
  const caps = { '2026-05-01': 100, '2027-02-01': 200, '2027-09-01': 300, '2028-01-01': 400 };
  for (const [from, capPerActCents] of Object.entries(caps)) {
    await addCareType(server.db, { code: 'D', category: 'Dated', from, capPerActCents });
  }
  await addCategoryLimit(server.db, { category: 'Dated', year: 2025, limitQty: 4, periodYears: 2 });
  const reply = await bodyOf(getTariff());
  const tariff = tariffFromReply(reply);
  for (const [on, cap] of Object.entries({ '2027-01-31': 100, '2027-02-01': 200, '2027-12-31': 300 })) {
    const { items } = await bodyOf(getTariff({}, `?on=${on}`));
    assert.equal(items.find(({ code }) => code === 'D').capPerActCents, cap);
    assert.equal(tariff.careTypeOn('D', on).capPerActCents, cap);
  }
  assert.equal(reply.otherRows.length, 2);
  assert.deepEqual(tariff.limitsIn('Dated', 2027), { limitQty: 4, limitCents: null, periodYears: 2 });
});

test('texts follow the language asked for, and fall back to those given', async () => {
  const translations = JSON.stringify({ pt: { name: 'Lentes', category: 'Ótica' } });
  await addCareType(server.db, { code: 'L', name: 'Lenses', category: 'Optical', translations });
  await addCareType(server.db, { code: 'M', name: 'Frames', category: 'Optical' });
  const names = async (language) =>
    (await bodyOf(getTariff({ 'accept-language': language }))).items
      .filter(({ category }) => category === 'Optical')
      .map(({ name, categoryName }) => `${name} in ${categoryName}`);
  assert.deepEqual(await names('fr, pt-PT;q=0.8, en;q=0.5'), ['Frames in Ótica', 'Lentes in Ótica']);
  for (const language of ['en-GB, pt;q=0.9', 'fr', ';;,']) {
    assert.deepEqual(await names(language), ['Frames in Optical', 'Lenses in Optical']);
  }
});

test('the tariff is sent compressed, and not again until it or the language differs', async () => {
  for (const code of 'PQRSTUVWXYZ') await addCareType(server.db, { code, category: 'Any' });
  const { headers } = await getTariff({ 'accept-encoding': 'gzip' });
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.deepEqual(headers.get('vary').split(', ').sort(), ['accept-encoding', 'accept-language']);

  const known = { 'if-none-match': headers.get('etag') };
  const unchanged = await getTariff(known);
  assert.deepEqual([unchanged.status, unchanged.body.length], [304, 0]);
  assert.equal((await getTariff({ ...known, 'accept-language': 'pt' })).status, 200);
  await addCategoryLimit(server.db, { category: 'Any', year: 2027, limitQty: 1 });
  assert.equal((await getTariff(known)).status, 200);
});

test(
  'an import on one node shows at once on another',
  { skip: !onPostgres && 'needs TEST_DATABASE_URL' },
  async (t) => {
    const node = launch(['serve'], serveEnv(server.db.url));
    t.after(node.kill);
    const other = createHttpClient(`${await node.ready()}/api`);
    const isOffered = async () =>
      (await bodyOf(other.get('/care-types'))).items.some(({ code }) => code === 'NEW');
    assert.equal(await isOffered(), false);
    await bodyOf(
      postCsv(
        server,
        'care-types',
        'code,name,category,refundRate,capPerAct,annualQtyLimit,active\nNEW,New,Any,80,20,,yes\n',
      ),
    );
    assert.equal(await isOffered(), true);
  },
);
