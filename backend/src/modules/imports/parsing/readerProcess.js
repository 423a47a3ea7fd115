// Reads the CSV on standard input, and writes its sound rows to standard output, a file, in batches of JSON.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { followParent } from '../../../shared/aides.js';
import { KINDS } from '../kinds/index.js';
import { readRows } from './readRows.js';

// Small enough for the API's thread to pass one on to the database in well under a millisecond.
const BATCH_CHARACTERS = 100_000;

followParent();

const kind = KINDS[process.argv[2]];
const digest = createHash('sha256');
const batchSizes = [];
let batch = '';
let rowCount = 0;

function writeBatch() {
  const bytes = Buffer.from(`[${batch.slice(1)}]`);
  writeFileSync(process.stdout.fd, bytes);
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
process.send({ faults, ignoredColumns, rowCount, batchSizes, sha256: digest.copy().digest('hex') });
