import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { toCsv } from '../index.js';
import { importRows, importSamples, postCsv, sampleRows } from '../../../testing/imports.js';
import { startTestApp } from '../../../testing/index.js';

let server;
before(async () => {
  server = await startTestApp();
  await importSamples(server, 'care-types', 'members', 'providers', 'support-brackets');
});
after(() => server.close());

const itemsAt = async (path) => (await server.visitor.get(path)).body.items;

test('brackets with a gap, an overlap or a reversed range are refused', async () => {
  const [low, middle] = sampleRows('support-brackets');
  const faultsFrom = (incomeFrom) => importRows(server, 'support-brackets', [{ ...middle, incomeFrom }, low]);
  assert.deepEqual(await faultsFrom('500.02'), ['2 incomeFrom bracket_gap']);
  assert.deepEqual(await faultsFrom('500.00'), ['2 incomeFrom bracket_overlap']);
  assert.deepEqual(await faultsFrom('901'), ['2 incomeTo bracket_reversed']);
});

test('a file of brackets replaces them all, but a header alone does not wipe them', async () => {
  const [low] = sampleRows('support-brackets');
  assert.equal((await postCsv(server, 'support-brackets', Object.keys(low).join())).body.code, 'no_rows');
  const { updated, removed } = await importRows(server, 'support-brackets', [{ ...low, rate: 55 }]);
  assert.deepEqual([updated, removed], [1, 4]);
  assert.deepEqual(
    (await itemsAt('/support-brackets')).map(({ rate }) => rate),
    [0.55],
  );
});

test('an imported provider is found without accents until it is retired', async () => {
  const search = () => itemsAt('/providers?lat=38.57&lng=-7.91&q=otica');
  assert.equal((await search())[0].name, 'Ótica Amostra');
  await importRows(server, 'providers', [{ ...sampleRows('providers')[2], active: 'no' }]);
  assert.deepEqual(await search(), []);
});

test('network care needs a known member and provider', async () => {
  const [first, second] = sampleRows('network-care');
  const rows = [{ ...first, beneficiaryNumber: 9 }, { ...second, providerId: 'P9' }, second];
  assert.deepEqual(await importRows(server, 'network-care', rows), [
    '2 beneficiaryNumber unknown_member',
    '3 providerId unknown_provider',
    '4 id duplicate_key',
  ]);
});

test("a time with no zone is the scheme's", async () => {
  await importRows(server, 'news', [{ ...sampleRows('news')[0], publishedAt: '1 Jul 2026 09:00' }]);
  assert.equal((await itemsAt('/news'))[0].publishedAt, '2026-07-01T08:00:00.000Z');
});

test('a contact must be fit to call or write to', async () => {
  const [phone, email] = sampleRows('contacts');
  const rows = [
    { ...phone, value: 'call us' },
    { ...email, value: 'the desk' },
  ];
  assert.deepEqual(await importRows(server, 'contacts', rows), [
    '2 value phone_invalid',
    '3 value email_invalid',
  ]);
});

test('network care stays with its household, unless the row comes to name another member', async () => {
  const [row] = sampleRows('network-care');
  const holderOfCare = `select beneficiary_number from network_care join members using (household_id) where role = 'holder'`;
  await importRows(server, 'network-care', [row]);
  await importRows(server, 'network-care', [{ ...row, beneficiaryNumber: '201' }]);
  assert.deepEqual(await server.db.query(holderOfCare), [{ beneficiary_number: '000000201' }]);
});

test('an id that has lost its leading zeros is not added as another', async () => {
  const [row] = sampleRows('faq');
  await importRows(server, 'faq', [{ ...row, id: '007', active: 'no' }]);
  assert.deepEqual(await importRows(server, 'faq', [{ ...row, id: '7' }]), ['2 id key_respelt']);
});

test('cells that say NULL are empty', async () => {
  const csv = `id,name,specialty,lat,lng,phone,addressLine,town,active
Z1,Clínica Null Inventada,Dentistry,41.5,-8.4,\\N,NULL,(null),null`;
  await postCsv(server, 'providers', csv);
  const [{ name, phone, addressLine, town }] = await itemsAt('/providers?lat=41.5&lng=-8.4');
  assert.deepEqual([name, phone, addressLine, town], ['Clínica Null Inventada', null, null, null]);
});

/** The day that the first of a file's dates is stored as, or the faults. */
async function firstDayOf(dates, query) {
  const rows = dates.map((careDate, at) => ({ ...sampleRows('network-care')[0], id: `D${at}`, careDate }));
  const { body } = await postCsv(server, 'network-care', toCsv(rows), query);
  if (body.errors) return body.errors.map(({ row, code }) => `${row} ${code}`).join();
  return (await server.db.query(`select care_date from network_care where id = 'D0'`))[0].care_date;
}

for (const [dates, query, expected] of [
  [['12/03/2026', '14/03/2026'], '', '2026-03-12'],
  [['12/03/2026', '03/14/2026'], '', '2026-12-03'],
  [['12/03/2026', '2026-03-14'], '', '2 date_order_unknown'],
  [['12.3.2026'], '?dates=day-first', '2026-03-12'],
  [['12/03/2026 00:00'], '?dates=month-first', '2026-12-03'],
  [['03/03/2026', '4 Mar 2026'], '', '2026-03-03'],
  [['14/03/2026', '03/14/2026'], '', '3 date_orders_mixed'],
  [['12/03/2026', '03/14/2026'], '?dates=day-first', '3 date_order_differs'],
]) {
  test(`${dates.join(' with ')}${query} → ${expected}`, async () => {
    assert.equal(await firstDayOf(dates, query), expected);
  });
}

const getIn = (language, path, headers) =>
  server.visitor.send('GET', path, undefined, { 'accept-language': language, ...headers });

for (const [kind, field] of [
  ['faq', 'question'],
  ['contacts', 'label'],
  ['news', 'title'],
]) {
  test(`${kind} follow the reader's language, and a translation lasts as long as its text`, async () => {
    const row = { ...sampleRows(kind)[0], id: 'T1' };
    const textIn = async (language) =>
      (await getIn(language, `/${kind}`)).body.items.find(({ id }) => id === 'T1')[field];
    await importRows(server, kind, [{ ...row, [`${field}Pt`]: 'Olá' }]);
    assert.equal((await importRows(server, kind, [row])).unchanged, 1);
    assert.deepEqual(
      [await textIn('pt-PT'), await textIn('en-GB'), await textIn('fr')],
      ['Olá', row[field], row[field]],
    );

    const known = { 'if-none-match': (await getIn('pt', `/${kind}`)).headers.get('etag') };
    assert.equal((await getIn('pt', `/${kind}`, known)).status, 304);
    const { warnings } = await importRows(server, kind, [{ ...row, [field]: 'Changed' }]);
    assert.match(warnings.join(), /old translation is not shown/);
    assert.equal((await getIn('pt', `/${kind}`, known)).status, 200);
    assert.equal(await textIn('pt'), 'Changed');
  });
}

test('the brackets have an ETag', async () => {
  const known = { 'if-none-match': (await getIn('pt', '/support-brackets')).headers.get('etag') };
  assert.equal((await getIn('pt', '/support-brackets', known)).status, 304);
});

test('a specialty is shown in translation, and found by either name', async () => {
  await importRows(server, 'providers', [{ ...sampleRows('providers')[0], specialtyPt: 'Clínica geral' }]);
  assert.deepEqual((await getIn('pt', '/specialties')).body.items, [
    { name: 'Clínica geral' },
    { name: 'Dentistry' },
  ]);
  for (const name of ['clinica geral', 'General practice']) {
    const { items } = (await getIn('pt', `/providers?lat=40.2&lng=-8.42&specialty=${name}`)).body;
    assert.deepEqual(
      items.map(({ id, specialty }) => [id, specialty]),
      [['P1', 'Clínica geral']],
    );
  }
});
