// Is sent a CSV file in chunks, and writes its valid rows to standard output, a file, in batches of JSON.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { answerCalls } from '../../../shared/childProcess.js';
import { KINDS } from '../kinds/index.js';
import { readRows } from './readRows.js';

const BATCH_CHARACTERS = 100_000;

const [kindName, dates] = process.argv.slice(2);
const kind = KINDS[kindName];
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

const input = new PassThrough();
const chunks = () => input.iterator({ destroyOnReturn: false });

async function parse() {
  const findings = await readRows(chunks(), kind, keepRow, dates);
  // Parsing may stop early at a fault. A sender sees the refusal only after sending everything, so drop the rest.
  for await (const _chunk of chunks());
  if (batch) writeBatch();
  return { ...findings, rowCount, batchSizes, sha256: digest.digest('hex') };
}
const parsed = parse();

answerCalls(({ chunk, isEnd }) => {
  if (isEnd) {
    input.end();
    return parsed;
  }
  digest.update(chunk);
  // Answering only when the chunk is taken keeps the sender to the parser's pace.
  return new Promise((resolve) => input.write(chunk, resolve));
});
