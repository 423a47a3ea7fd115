import { Readable } from 'node:stream';
import { formatPlainAmount, referenceOf } from '@beneficiary/rules';
import { stringify } from 'csv-stringify/sync';
import { transferBatches } from './runs.js';

const COLUMNS = ['reference', 'name', 'iban', 'amount'];
const FORMAT = { record_delimiter: 'windows', escape_formulas: true };

// A spreadsheet set to split at semicolons or tabs would start a new cell there, which could then be a formula.
const asOneCell = (name) => name?.replace(/[;\s\p{Cc}]+/gu, ' ').trim();

const rowOf = ({ seq, payeeName, iban, amountCents }) => [
  referenceOf(seq),
  asOneCell(payeeName),
  iban,
  formatPlainAmount(amountCents),
];

async function* csvParts(db, runId) {
  // Without the byte order mark, Excel misreads accents.
  yield stringify([COLUMNS], { ...FORMAT, bom: true });
  for await (const batch of transferBatches(db, runId)) yield stringify(batch.map(rowOf), FORMAT);
}

/** A run's transfers, as a stream of CSV. */
export const bankFile = (db, runId) => Readable.from(csvParts(db, runId), { objectMode: false });
