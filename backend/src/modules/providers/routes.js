import { DEFAULT_RADIUS_KM, SEARCH_RADII_KM } from '@beneficiary/rules';
import { invalid } from '../../shared/errors.js';
import { languageOf } from '../../shared/languages.js';
import { compareNames } from '../../shared/ordering.js';
import { singlePage } from '../../shared/paging.js';
import { array, list, nullable, number, object, string, text } from '../../shared/schemas.js';
import { findTown, suggestPlaces } from './places.js';
import { listSpecialties, searchProviders } from './search.js';
import { specialtyAsGiven, specialtyIn } from './specialties.js';

const searchText = text(200);
const position = { lat: number, lng: number };

const provider = object({
  id: string,
  name: string,
  specialty: string,
  ...position,
  phone: nullable(string),
  addressLine: nullable(string),
  town: nullable(string),
  distanceKm: number,
});

const providerQuery = object(
  {},
  {
    lat: { ...number, minimum: -90, maximum: 90 },
    lng: { ...number, minimum: -180, maximum: 180 },
    town: { ...searchText, description: 'A name or a postcode, in place of lat and lng' },
    radiusKm: { ...number, minimum: 0.001, maximum: SEARCH_RADII_KM.at(-1), default: DEFAULT_RADIUS_KM },
    specialty: searchText,
    q: {
      ...searchText,
      description: 'Beginnings of words of the name, specialty or town, in any order, case or accents',
    },
    cursor: text(300),
  },
);

/** The place to search around; null when the query brings its own coordinates. */
async function centreOf(db, { town, lat, lng }) {
  if (lat !== undefined && lng !== undefined) return null;
  if (town !== undefined) return findTown(db, town);
  throw invalid(
    [{ field: lat === undefined ? 'lat' : 'lng', code: 'required' }],
    'Give lat and lng, or town',
  );
}

export async function providerRoutes(app, { db }) {
  app.get('/providers', {
    config: { access: 'public' },
    schema: {
      summary: "The network's providers around a point or a town, nearest first",
      querystring: providerQuery,
      response: {
        200: object({
          items: array(provider),
          next: nullable(string),
          centre: nullable(object({ name: string, district: string, ...position })),
        }),
      },
    },
    async handler(request) {
      const { query } = request;
      const language = languageOf(request);
      const centre = await centreOf(db, query);
      const specialty = await specialtyAsGiven(db, query.specialty);
      const { items, next } = await searchProviders(db, { ...query, ...centre, specialty });
      return { items: items.map((row) => ({ ...row, specialty: specialtyIn(language, row) })), next, centre };
    },
  });

  app.get('/specialties', {
    config: { access: 'public' },
    schema: {
      summary: "The providers' specialties, by name",
      response: { 200: list(object({ name: string })) },
    },
    async handler(request) {
      const names = (await listSpecialties(db)).map((row) => specialtyIn(languageOf(request), row));
      return singlePage(names.sort(compareNames).map((name) => ({ name })));
    },
  });

  app.get('/places', {
    config: { access: 'public' },
    schema: {
      summary: 'Towns for the beginnings of words of a name, or for a postcode, the likeliest first',
      querystring: object({ q: searchText }),
      response: { 200: list(object({ name: string, municipality: string, district: string, ...position })) },
    },
    handler: async ({ query }) => singlePage(await suggestPlaces(db, query.q)),
  });
}
