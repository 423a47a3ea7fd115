import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApp } from '../../testing/index.js';
import { loadPlaces } from './index.js';
import { findTown } from './places.js';

const server = await startTestApp();
after(server.close);
await Promise.all([loadPlaces(server.db), loadPlaces(server.db), loadPlaces(server.db)]);

const around = async (town) => (await server.visitor.get(`/providers?${new URLSearchParams({ town })}`)).body;
const suggested = async (q) =>
  (await server.visitor.get(`/places?${new URLSearchParams({ q })}`)).body.items.map(
    ({ name, district }) => `${name}, ${district}`,
  );
const countKinds = () => server.db.query('select kind, count(*) from places group by kind order by count');

test('the places are loaded once, and again only when the file has changed', async () => {
  const loaded = await countKinds();
  assert.deepEqual(
    loaded.map(({ count }) => count),
    [308, 750, 5364],
  );
  await server.db.query(`delete from places where kind = 'locality'`);
  await loadPlaces(server.db);
  assert.equal((await countKinds()).length, 2);
  await server.db.query(`update places_source set digest = 'of an older file'`);
  await loadPlaces(server.db);
  assert.deepEqual(await countKinds(), loaded);
});

test('a town is found as people type it', async () => {
  const typedByName = {
    Évora: ['evora', ' ÉVORA ', '7000', '7000-001', '7000001', '7000-001 Évora'],
    'Montemor-o-Novo': ['montemor o novo'],
    Lisboa: ['Lisbon', '1050', '1050\u2011123 Lisboa', 'Lis'],
    Coimbra: ['Coim'],
    Porto: ['Porto, Portugal', 'Oporto'],
    'Vila Nova de Gaia': ['Gaia', 'V. N. Gaia', 'gaia vila nova'],
    'Vila Nova de Famalicão': ['Famalicão'],
    'São João da Madeira': ['S. João da Madeira'],
    'São Pedro do Sul': ['S. Pedro do Sul'],
    'Santo Tirso': ['Sto. Tirso'],
    Alva: ['Alva'],
  };
  for (const [name, texts] of Object.entries(typedByName)) {
    for (const text of texts) {
      assert.equal((await around(text)).centre?.name, name, text);
      assert.equal((await suggested(text))[0].split(', ')[0], name, text);
    }
  }
  assert.deepEqual((await around('Águeda')).centre, {
    name: 'Águeda',
    district: 'Aveiro',
    lat: 40.5772,
    lng: -8.4444,
  });
});

test('a municipality goes before localities of its name', async () => {
  assert.equal((await around('Vila Verde')).centre.district, 'Braga');
  const [first, ...localities] = await suggested('Vila Verde');
  assert.equal(first, 'Vila Verde, Braga');
  assert.ok(localities.some((place) => place.startsWith('Vila Verde, ')));
});

test('where towns share a name, the user picks', async () => {
  const { status, code, field } = await around('Lagoa');
  assert.deepEqual([status, code, field], [422, 'ambiguous_town', 'town']);
  assert.deepEqual((await suggested('lagoa')).slice(0, 2), ['Lagoa, Açores', 'Lagoa, Faro']);
});

test('a district tells namesakes apart', async () => {
  for (const text of ['Lagoa (Açores)', 'lagoa azores'])
    assert.equal((await around(text)).centre.district, 'Açores', text);
  assert.equal((await around('Lagoa, Faro')).centre.district, 'Faro');
});

test('every municipality is found by its name and district', async () => {
  const all = await server.db.query(
    `select name, district, lat, lng from places where kind = 'municipality'`,
  );
  for (const { name, district, ...point } of all) {
    const { lat, lng } = await findTown(server.db, `${name}, ${district}`);
    assert.deepEqual({ lat, lng }, point, name);
  }
});

test('an unknown town is refused', async () => {
  for (const text of ['Atlantis', '0000', 'oimbra', '%', ''])
    assert.equal((await around(text)).code, 'unknown_town', text);
});

test('places are suggested for a beginning or a postcode', async () => {
  assert.equal((await suggested('coim'))[0], 'Coimbra, Coimbra');
  assert.deepEqual(await suggested('3000-001'), ['Coimbra, Coimbra']);
  for (const text of ['30', '%', '']) assert.deepEqual(await suggested(text), [], text);
});
