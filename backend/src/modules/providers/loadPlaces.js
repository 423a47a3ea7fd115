import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { placeWords } from './places.js';

const PLACES_FILE = new URL('../../../data/places.csv', import.meta.url);

const isPostcodeRow = ({ name, postcode4 }) => name === postcode4;

/** The file lists the municipalities, then the postcodes, then the localities. */
function readPlaces(csv) {
  const rows = parse(csv, { columns: true });
  const firstPostcode = rows.findIndex(isPostcodeRow);
  return rows.map((row, id) => {
    const words = placeWords(`${row.name} ${row.municipality} ${row.district}`);
    const place = { ...row, id, search_key: placeWords(row.name).join(' '), words: ` ${words.join(' ')}` };
    if (isPostcodeRow(row)) return { ...place, kind: 'postcode', name: row.municipality };
    return { ...place, kind: id < firstPostcode ? 'municipality' : 'locality' };
  });
}

/** Brings the places table up to the file. Of nodes that start together, only the first has work. */
export async function loadPlaces(db) {
  const csv = await readFile(PLACES_FILE);
  const digest = createHash('sha256').update(csv).digest('hex');
  await db.transaction(async (tx) => {
    await tx.query(`select pg_advisory_xact_lock(hashtext('places'))`);
    const [loaded] = await tx.query('select digest from places_source');
    if (loaded?.digest === digest) return;
    await tx.exec('delete from places; delete from places_source');
    await tx.query('insert into places select * from json_populate_recordset(null::places, $1::text::json)', [
      JSON.stringify(readPlaces(csv)),
    ]);
    await tx.query('insert into places_source values ($1)', [digest]);
    await tx.exec('analyze places');
  });
}
