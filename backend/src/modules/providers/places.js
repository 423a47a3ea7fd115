import { postcodeArea, searchWords } from '@beneficiary/rules';
import { fieldProblem } from '../../shared/errors.js';
import { hasWordsBeginning } from './words.js';

const MAX_SUGGESTIONS = 20;
const COUNTRY = 'portugal';
const OTHER_SPELLINGS = new Map(
  Object.entries({ lisbon: 'lisboa', oporto: 'porto', azores: 'acores', sta: 'santa', sto: 'santo' }),
);

/** The words of a place's name, listed or typed, as they are compared. */
export const placeWords = (text) => searchWords(text).map((word) => OTHER_SPELLINGS.get(word) ?? word);

const COLUMNS = 'name, municipality, district, lat, lng';

const BY_POSTCODE = `select ${COLUMNS}, 1 as rank from places where kind = 'postcode' and search_key = $1`;

// A word may also name the municipality or the district, as in "Lagoa (Açores)". Municipalities come first, but a
// locality's whole name goes before a municipality's unfinished one.
const BY_WORDS = `
  select ${COLUMNS}, rank() over (
    order by words_beyond_name, case
      when kind = 'municipality' and is_whole_name then 1
      when kind = 'municipality' and has_whole_words then 2
      when is_whole_name then 3
      when kind = 'municipality' then 4
      else 5
    end
  )
  from (
    select *, string_to_array(search_key collate "default", ' ') <@ $1::text[] as is_whole_name,
      string_to_array(words, ' ') @> $1 as has_whole_words,
      (select count(*) from unnest($1::text[]) word where strpos(' ' || search_key, ' ' || word) = 0) as words_beyond_name
    from places
    where kind <> 'postcode' and word_starts(words) collate "C" @> (select typed_starts($1)) and ${hasWordsBeginning('$1')}
  ) matching
  where words_beyond_name < cardinality($1)
  order by rank, not starts_with(search_key, $1[1]), search_key, district, id limit ${MAX_SUGGESTIONS}`;

/** Places that have the text's postcode or its words; the likeliest first, and equally likely ones of one `rank`. */
export async function suggestPlaces(db, text) {
  // An address gives the town after its postcode.
  const postcode = postcodeArea(text.replace(/\p{L}.*/u, ''));
  if (postcode) return db.query(BY_POSTCODE, [postcode]);
  const words = placeWords(text).filter((word) => word !== COUNTRY);
  return words.length > 0 ? db.query(BY_WORDS, [words]) : [];
}

/** The one place that a name or a postcode most likely means. */
export async function findTown(db, text) {
  const [best, next] = await suggestPlaces(db, text);
  if (!best) throw fieldProblem(422, 'unknown_town', 'town', 'No town has this name or postcode');
  if (next?.rank === best.rank)
    throw fieldProblem(422, 'ambiguous_town', 'town', 'Several places fit this name');
  const { name, district, lat, lng } = best;
  return { name, district, lat, lng };
}
