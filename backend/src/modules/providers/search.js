import { foldText } from '@beneficiary/rules';
import { invalid } from '../../shared/errors.js';
import { toPage } from '../../shared/paging.js';

const PROVIDERS_PAGE_SIZE = 50;

// The index gives providers nearest first, so a page costs the same however many lie beyond it. The count is a
// subquery because the planner, shown the number, would rather fetch the whole circle and sort it.
const NEAREST = `
  select id, name, specialty, lat, lng, phone, address_line as "addressLine", town, "mapDistance",
    round(("mapDistance" / map_scale(map_point($1, $2)))::numeric, 3) as "distanceKm"
  from (
    select *, location <-> (select map_point($1, $2)) as "mapDistance" from providers
    where active and location <@ (select circle(map_point($1, $2), $3 * map_scale(map_point($1, $2))))
      and (location <-> (select map_point($1, $2)), id) > ($4, $5)
      and ($6 = '' or specialty_folded = $6)
      and (strpos(name_folded, $7) > 0 or strpos(specialty_folded, $7) > 0)
    order by "mapDistance" fetch first (select ${PROVIDERS_PAGE_SIZE + 1}) rows with ties
  ) nearest
  order by "mapDistance", id limit ${PROVIDERS_PAGE_SIZE + 1}`;

const cursorAfter = ({ mapDistance, id }) => `${mapDistance}_${id}`;

function readCursor(cursor) {
  if (cursor === undefined) return [-1, ''];
  const [, distance, id] = /^(\d+(?:\.\d+)?(?:e-\d{1,2})?)_(.+)$/s.exec(cursor) ?? [];
  if (!id) throw invalid([{ field: 'cursor', code: 'invalid' }]);
  return [Number(distance), id];
}

/** A page of the active providers within `radiusKm` of a point, nearest first. */
export async function searchProviders(db, { lat, lng, radiusKm, specialty = '', q = '', cursor }) {
  const values = [lat, lng, radiusKm, ...readCursor(cursor), foldText(specialty), foldText(q)];
  return toPage(await db.query(NEAREST, values), PROVIDERS_PAGE_SIZE, cursorAfter);
}

/** Steps through the index from one specialty to the next, so its cost does not grow with the providers. */
export const listSpecialties = (db) =>
  db.query(
    `with recursive found as (
       (select specialty, specialty_folded from providers where active order by specialty_folded limit 1)
       union all
       select following.* from found, lateral (
         select specialty, specialty_folded from providers
         where active and specialty_folded > found.specialty_folded order by specialty_folded limit 1
       ) following
     )
     select specialty as name from found order by specialty_folded`,
  );
