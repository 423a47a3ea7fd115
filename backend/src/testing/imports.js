// CSV files for tests, made from the samples that the docs show.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { toCsv } from '../modules/imports/index.js';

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
