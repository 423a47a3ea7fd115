// CSV files for tests, made from the samples that the docs show.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';

export const samplePath = (kind) =>
  fileURLToPath(new URL(`../../../docs/samples/${kind}.csv`, import.meta.url));

export const sampleCsv = (kind) => readFileSync(samplePath(kind), 'utf8');

/** The sample's rows, by heading. */
export const sampleRows = (kind) => parse(sampleCsv(kind), { columns: true });

export const postCsv = (server, kind, csv, query = '') =>
  server.operator.post(`/operator/imports/${kind}${query}`, csv, { 'content-type': 'text/csv' });
