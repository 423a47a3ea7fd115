// CSV files for tests, made from the samples that the docs show.
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { importCsv, toCsv } from '../modules/imports/index.js';
import { onPostgres } from './testDatabase.js';

export const samplePath = (kind) =>
  fileURLToPath(new URL(`../../../docs/samples/${kind}.csv`, import.meta.url));

export const sampleCsv = (kind) => readFileSync(samplePath(kind), 'utf8');

/** The sample's rows, by heading. */
export const sampleRows = (kind) => parse(sampleCsv(kind), { columns: true });

export const postCsv = (server, kind, csv, query = '') =>
  server.operator.post(`/operator/imports/${kind}${query}`, csv, { 'content-type': 'text/csv' });

/** Imports rows that are objects by heading → `{ added, updated, … }`, or the faults as `line column code`. */
export async function importRows(server, kind, rows) {
  const { body } = await postCsv(server, kind, toCsv(rows));
  return body.errors?.map(({ row, field, code }) => `${row} ${field} ${code}`) ?? body;
}

export async function importSamples(server, ...kinds) {
  for (const kind of kinds) {
    const { status, body } = await postCsv(server, kind, sampleCsv(kind));
    if (status !== 200) throw new Error(body.title);
  }
}

/** The options of a test of a race. */
export const interleaving = { skip: !onPostgres && 'the embedded database never interleaves' };

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Makes `call()` when an import has written its rows, and commits once the call waits for it or ends → its result. */
export async function duringImport(server, kind, rows, call) {
  let result;
  async function onMerged() {
    let hasEnded = false;
    result = call().finally(() => (hasEnded = true));
    while (!hasEnded && (await server.db.query(WAITING)).length === 0) await pause(10);
  }
  await importCsv(server, { kind, source: [toCsv(rows)], actor: 'operator:ana', onMerged });
  return result;
}
