import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { importRows, importSamples, postCsv, sampleRows } from '../../../testing/imports.js';
import { startTestApp } from '../../../testing/index.js';

let server;
before(async () => {
  server = await startTestApp();
  await importSamples(server, 'care-types', 'members', 'providers', 'support-brackets');
});
after(() => server.close());

const itemsAt = async (path) => (await server.visitor.get(path)).body.items;

test("a care type's row with a year leaves earlier years as they were", async () => {
  const [careType] = sampleRows('care-types');
  await importRows(server, 'care-types', [{ ...careType, year: 2027, refundRate: '72,5%' }]);
  const rateIn = async (year) =>
    (await server.db.query('select * from care_type_in($1, $2)', [careType.code, year]))[0].rate_basis_points;
  assert.deepEqual([await rateIn(2026), await rateIn(2027)], [8000, 7250]);
});

test('a category in another letter case is the same category', async () => {
  const limit = { year: 2027, category: 'DENTAL', limitQty: 0, limitAmount: '' };
  const twice = [limit, { ...limit, category: 'dental' }];
  assert.deepEqual(await importRows(server, 'category-limits', twice), ['3 category duplicate_key']);
  await importRows(server, 'category-limits', [limit]);
  assert.deepEqual(await server.db.query('select category, limit_qty, limit_cents from category_limits'), [
    { category: 'Dental', limit_qty: 0, limit_cents: null },
  ]);
});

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
  await importRows(server, 'news', [{ ...sampleRows('news')[0], publishedAt: '01/07/2026 09:00' }]);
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

test('a limit on a category that no care type has, and an unknown column, are pointed out', async () => {
  const limit = { year: 2027, category: 'Dentall', limitQty: 1, limitAmount: '', note: 'new' };
  assert.deepEqual((await importRows(server, 'category-limits', [limit])).warnings, [
    'The column "note" is unknown, and was left out.',
    'No care type is in the category "Dentall", so its limit has no effect.',
  ]);
});
