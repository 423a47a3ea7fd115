import { foldText, searchWords } from '@beneficiary/rules';
import { invalid } from '../../shared/errors.js';
import { singlePage, toPage } from '../../shared/paging.js';
import { hasWordsBeginning } from './words.js';

const PROVIDERS_PAGE_SIZE = 50;
/** How many of the nearest are looked through: a few, and if any of those match, many. Past that a text is rare. */
const NEARBY_COUNTS = [100, 1000];

// Values stand in subqueries so that the planner cannot see them, and keeps to the index meant for each query.
const CIRCLE = 'circle(map_point($1, $2), $3 * map_scale(map_point($1, $2)))';
const IN_CIRCLE = `location <@ (select ${CIRCLE})`;
const MAP_DISTANCE = 'location <-> (select map_point($1, $2))';
const AFTER_CURSOR = `(${MAP_DISTANCE}, id) > ($4, $5)`;

const pageAmong = (candidates) => `
  select id, name, specialty, lat, lng, phone, address_line as "addressLine", town, translations, "mapDistance",
    round(("mapDistance" / (select map_scale(map_point($1, $2))))::numeric, 3) as "distanceKm"
  from (
    select * from (${candidates}) candidates
    where ($6 = '' or specialty_folded = $6) and ${hasWordsBeginning('$7')}
    order by "mapDistance" fetch first ${PROVIDERS_PAGE_SIZE + 1} rows with ties
  ) nearest
  order by "mapDistance", id limit ${PROVIDERS_PAGE_SIZE + 1}`;

/** Walks outwards from the centre and stops at a full page. */
const pageAmongNearby = (condition) =>
  pageAmong(`
    select *, ${MAP_DISTANCE} as "mapDistance" from providers
    where active and ${condition} and ${IN_CIRCLE} and ${AFTER_CURSOR}
    order by "mapDistance" fetch first (select $8::integer) rows with ties`);

const PAGE_AMONG_NEARBY = pageAmongNearby('true');
// The second test only rules out a clash of hashes, in a form that tempts the planner to no other index.
const PAGE_AMONG_SPECIALTY = pageAmongNearby(`
  specialty_point(specialty_folded) ~= (select specialty_point($6)) and specialty_folded is not distinct from $6`);

const TERMS = 'provider_terms(words, specialty_folded, location) collate "C"';

/** Starts from the providers that have the search's words, in the squares of the map that the circle touches. */
const PAGE_AMONG_MATCHING = pageAmong(`
  with matching as materialized (
    select * from providers where active
      and ${TERMS} @> (select array_remove(typed_starts($7) || ('is ' || $6), 'is '))
      and ${TERMS} && (select map_squares(box(${CIRCLE})))
  )
  select *, ${MAP_DISTANCE} as "mapDistance" from matching where ${IN_CIRCLE} and ${AFTER_CURSOR}`);

const MORE_THAN_NEARBY = `
  select from providers where active and ${IN_CIRCLE} order by ${MAP_DISTANCE} offset (select $4::integer) limit 1`;

const cursorAfter = ({ mapDistance, id }) => `${mapDistance}_${id}`;

function readCursor(cursor) {
  if (cursor === undefined) return [-1, ''];
  const [, distance, id] = /^(\d+(?:\.\d+)?(?:e-\d{1,2})?)_(.+)$/s.exec(cursor) ?? [];
  if (!id) throw invalid([{ field: 'cursor', code: 'invalid' }]);
  return [Number(distance), id];
}

async function findNearest(db, circle, position, [specialty, words]) {
  const values = [...circle, ...position, specialty, words];
  for (const count of NEARBY_COUNTS) {
    const nearby = await db.query(specialty ? PAGE_AMONG_SPECIALTY : PAGE_AMONG_NEARBY, [...values, count]);
    const mayLackSome =
      nearby.length <= PROVIDERS_PAGE_SIZE &&
      words.length > 0 &&
      (await db.query(MORE_THAN_NEARBY, [...circle, count])).length > 0;
    if (!mayLackSome) return nearby;
    if (nearby.length === 0) break;
  }
  return db.query(PAGE_AMONG_MATCHING, values);
}

/** A page of the active providers within `radiusKm` of a point, nearest first. */
export async function searchProviders(db, { lat, lng, radiusKm, specialty = '', q = '', cursor }) {
  const words = searchWords(q);
  // Marks alone, such as %, are no wildcard.
  if (words.length === 0 && q.trim() !== '') return singlePage([]);
  const rows = await findNearest(db, [lat, lng, radiusKm], readCursor(cursor), [foldText(specialty), words]);
  return toPage(rows, PROVIDERS_PAGE_SIZE, cursorAfter);
}

/** Steps through the index from one specialty to the next, so its cost does not grow with the providers. */
export const listSpecialties = (db) =>
  db.query(
    `with recursive found as (
       (select specialty, specialty_folded, translations from providers where active order by specialty_folded limit 1)
       union all
       select following.* from found, lateral (
         select specialty, specialty_folded, translations from providers
         where active and specialty_folded > found.specialty_folded order by specialty_folded limit 1
       ) following
     )
     select specialty, translations from found order by specialty_folded`,
  );
