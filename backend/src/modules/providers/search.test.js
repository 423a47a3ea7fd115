import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { searchWords } from '@beneficiary/rules';
import fc from 'fast-check';
import { addProvider, startTestApp } from '../../testing/index.js';
import { loadPlaces } from './index.js';

const server = await startTestApp();
after(server.close);
const { db } = server;

const COIMBRA = { lat: 40.2089, lng: -8.4266 };
const KM_IN_DEGREE = 111.195;
const northOfCoimbra = (km) => ({ ...COIMBRA, lat: COIMBRA.lat + km / KM_IN_DEGREE });

await addProvider(db, {
  id: 'far',
  name: 'Ótica 100% Exemplo',
  specialty: 'Ophthalmology',
  translations: { pt: { specialty: 'Oftalmologia' } },
  town: 'Ançã (Condeixa-a-Nova)',
  ...northOfCoimbra(12),
});
await addProvider(db, {
  id: 'near',
  name: 'Clínica São Exemplo',
  specialty: 'Dentistry',
  phone: '239000001',
  ...northOfCoimbra(0.5),
});
await addProvider(db, {
  id: 'mid',
  name: 'Centro Amostra',
  specialty: 'Clínica geral',
  town: 'Coimbra',
  ...northOfCoimbra(4),
});
await addProvider(db, {
  id: 'retired',
  name: 'Clínica Antiga',
  specialty: 'Podiatry',
  active: false,
  ...COIMBRA,
});

const search = async (query) => (await server.visitor.get(`/providers?${new URLSearchParams(query)}`)).body;
const idsNear = async (query) => (await search({ ...COIMBRA, ...query })).items.map(({ id }) => id);

async function everyPage(query) {
  const { items, next } = await search(query);
  return next ? [...items, ...(await everyPage({ ...query, cursor: next }))] : items;
}

test('active providers within the radius come nearest first', async () => {
  assert.deepEqual(await search({ ...COIMBRA, radiusKm: 1 }), {
    items: [
      {
        id: 'near',
        name: 'Clínica São Exemplo',
        specialty: 'Dentistry',
        ...northOfCoimbra(0.5),
        phone: '239000001',
        addressLine: null,
        town: null,
        distanceKm: 0.5,
      },
    ],
    next: null,
    centre: null,
  });
  assert.deepEqual(await idsNear({}), ['near', 'mid']);
  assert.deepEqual(await idsNear({ radiusKm: 25 }), ['near', 'mid', 'far']);
});

test('words are found by their beginnings, in any order, in the name, the specialty or the town', async () => {
  const found = (q) => idsNear({ radiusKm: 25, q });
  assert.deepEqual(await found('CLINICA'), ['near', 'mid']);
  for (const q of [' são  exe', 'exemplo, clín.', 'dentistry exemplo'])
    assert.deepEqual(await found(q), ['near'], q);
  for (const q of ['clínica coimbra', 'coim']) assert.deepEqual(await found(q), ['mid'], q);
  for (const q of ['100%', 'condeixa-a-nova ÂNÇÃ', 'oftalmo']) assert.deepEqual(await found(q), ['far'], q);
  for (const q of ['%', '_', '\\', "'", 'linica', 'ophthalmologist']) assert.deepEqual(await found(q), [], q);
});

test('the database splits a Latin text into the words that the rules do', async () => {
  const character = fc.constantFrom(...' -.,/()\'"%_\\&ºª’–aZ09áÀâÃçÇÉêíÓõÚüÑ\u0301');
  for (const characters of fc.sample(fc.array(character, { maxLength: 20 }), { seed: 7, numRuns: 200 })) {
    const text = characters.join('');
    const [{ words }] = await db.query('select search_words($1) as words', [text]);
    assert.deepEqual(words.split(' ').filter(Boolean), searchWords(text), text);
  }
});

test('a specialty narrows the search, and the specialties are listed', async () => {
  assert.deepEqual(await idsNear({ specialty: 'clinica GERAL' }), ['mid']);
  assert.deepEqual(await idsNear({ specialty: 'Dentistry', q: 'amostra' }), []);
  const { items } = (await server.visitor.get('/specialties')).body;
  assert.deepEqual(items, [{ name: 'Clínica geral' }, { name: 'Dentistry' }, { name: 'Ophthalmology' }]);
});

test('a town stands in for coordinates', async () => {
  await loadPlaces(db);
  const { centre, items } = await search({ town: 'coimbra' });
  assert.equal(items.length, 2);
  assert.deepEqual(items, (await search({ lat: centre.lat, lng: centre.lng })).items);
});

function greatCircleKm(from, to) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * 6371.0088 * Math.asin(Math.sqrt(haversine(to.lat - from.lat) + across));
}

test('pages hold each provider in the circle once, at its true distance, even where many share an address', async () => {
  const flores = { lat: 39.45, lng: -31.2 };
  const offsets = fc.sample(fc.tuple(fc.nat(500), fc.nat(500)), { seed: 7, numRuns: 150, unbiased: true });
  const providers = [];
  for (const [index, [north, east]] of [...offsets, ...Array(70).fill([260, 260])].entries()) {
    const position = { lat: flores.lat + (north - 250) / 1000, lng: flores.lng + (east - 250) / 1000 };
    providers.push(
      await addProvider(db, { id: `flores_${index}`, name: 'Posto', specialty: 'Dentistry', ...position }),
    );
  }
  const found = await everyPage({ ...flores, radiusKm: 25 });
  const inCircle = providers.filter((provider) => greatCircleKm(flores, provider) <= 25);
  assert.deepEqual(found.map(({ id }) => id).sort(), inCircle.map(({ id }) => id).sort());
  for (const [index, provider] of found.entries()) {
    assert.ok(Math.abs(provider.distanceKm - greatCircleKm(flores, provider)) < 0.01);
    assert.ok(index === 0 || provider.distanceKm >= found[index - 1].distanceKm);
  }
});

test('in a crowded city, a rare name or specialty is found beyond the nearest thousand', async () => {
  const porto = { lat: 41.15, lng: -8.61 };
  await db.query(
    `insert into providers (id, name, name_folded, specialty, specialty_folded, lat, lng)
     select 'porto_' || n, 'Posto', 'posto', 'Dentistry', 'dentistry', $1::float8 + n / 1e5, $2 from generate_series(1, 1100) n`,
    [porto.lat, porto.lng],
  );
  const rare = { name: 'Casa Zimbro', specialty: 'Nutrição', town: 'Águas Santas', lng: porto.lng };
  const ids = Array.from({ length: 60 }, (_, index) => `zimbro_${index}`);
  for (const [index, id] of ids.entries())
    await addProvider(db, { id, ...rare, lat: 41.1515 + index / 1000 });
  await addProvider(db, { id: 'beyond', ...rare, lat: 41.3 });
  await addProvider(db, { id: 'closed', ...rare, lat: 41.2, active: false });

  for (const filter of [
    { q: 'zimb casa' },
    { q: 'aguas nutricao' },
    { q: 'z' },
    { q: 'NUTRI' },
    { specialty: 'nutricao' },
    { specialty: 'nutricao', q: 'zi' },
  ]) {
    assert.deepEqual(
      (await everyPage({ ...porto, ...filter })).map(({ id }) => id),
      ids,
    );
  }
  assert.deepEqual(await everyPage({ ...porto, q: 'zimbro posto' }), []);
});

test('a search from anywhere else on Earth finds nothing', async () => {
  for (const [lat, lng] of [
    [90, 0],
    [-90, 180],
    [0, 0],
    [-39.5, 172],
    [-39.5001, 172],
    [1e-320, -8],
  ]) {
    assert.deepEqual((await search({ lat, lng, radiusKm: 25 })).items, [], `${lat} ${lng}`);
  }
});

test('a bad query names its field', async () => {
  const faults = [
    [{}, 'lat'],
    [{ lat: 40 }, 'lng'],
    [{ lat: 91, lng: 0 }, 'lat'],
    [{ ...COIMBRA, radiusKm: 26 }, 'radiusKm'],
    [{ ...COIMBRA, cursor: 'x' }, 'cursor'],
  ];
  for (const [query, field] of faults) {
    const problem = await search(query);
    assert.deepEqual([problem.status, problem.field], [422, field]);
  }
});
