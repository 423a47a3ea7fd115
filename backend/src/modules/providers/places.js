import { foldText, postcodeArea } from '@beneficiary/rules';
import { fieldProblem } from '../../shared/errors.js';

const MAX_SUGGESTIONS = 20;
const ENGLISH_NAMES = new Map([
  ['lisbon', 'lisboa'],
  ['oporto', 'porto'],
]);

/** A name as it is compared. Hyphens and other marks count as spaces: few people type Montemor-o-Novo in full. */
export const placeKey = (name) =>
  foldText(name)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

function keyOfTyped(text) {
  // An address gives the town after its postcode.
  const key = postcodeArea(text.replace(/\p{L}.*/u, '')) ?? placeKey(text);
  return ENGLISH_NAMES.get(key) ?? key;
}

/** Places whose name is or begins with the text, or that have its postcode; the likeliest first. */
export async function suggestPlaces(db, text) {
  const key = keyOfTyped(text);
  if (key === '') return [];
  return db.query(
    `select name, municipality, district, lat, lng from places
     where search_key >= $1 and search_key < $1 || '~' and (kind <> 'postcode' or search_key = $1)
     order by kind = 'municipality' desc, search_key, district, id limit ${MAX_SUGGESTIONS}`,
    [key],
  );
}

/** The one place that a name or a postcode means. A municipality goes before localities of its name. */
export async function findTown(db, text) {
  const places = await db.query(
    `select name, district, lat, lng from places where search_key = $1
     order by kind = 'municipality' desc fetch first row with ties`,
    [keyOfTyped(text)],
  );
  if (places.length === 0)
    throw fieldProblem(422, 'unknown_town', 'town', 'No town has this name or postcode');
  if (places.length > 1) throw fieldProblem(422, 'ambiguous_town', 'town', 'Several places have this name');
  return places[0];
}
