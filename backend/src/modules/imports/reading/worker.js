// Reads the CSV on this thread's standard input, and writes its sound rows to a file in batches of JSON.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { KINDS } from '../kinds/index.js';
import { readRows } from './readRows.js';

// Small enough for the API's thread to pass one on to the database in well under a millisecond.
const BATCH_CHARACTERS = 100_000;

const kind = KINDS[workerData.kindName];
const digest = createHash('sha256');
const batchSizes = [];
let batch = '';
let rowCount = 0;

function writeBatch() {
  const bytes = Buffer.from(`[${batch.slice(1)}]`);
  writeFileSync(workerData.fd, bytes);
  batchSizes.push(bytes.length);
  batch = '';
}

function keepRow(values) {
  const stored = kind.columns.map(({ heading }) => values[heading]);
  const derived = (kind.derived ?? []).map(({ from }) => from(values));
  batch += `,${JSON.stringify([values.row, ...stored, ...derived])}`;
  rowCount += 1;
  if (batch.length > BATCH_CHARACTERS) writeBatch();
}

async function* input() {
  for await (const chunk of process.stdin) {
    digest.update(chunk);
    yield chunk;
  }
}

const { faults, ignoredColumns } = await readRows(input(), kind, keepRow);
if (batch) writeBatch();
parentPort.postMessage({ faults, ignoredColumns, rowCount, batchSizes, sha256: digest.copy().digest('hex') });
