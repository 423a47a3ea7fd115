// From a file's bytes to checked rows. It needs no database, and keeps one chunk in memory at a time.
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { Fault, fault, MAX_FAULTS } from '../faults.js';
import { trackDateOrder } from './dateOrder.js';
import { findHeader, headingKey, isUndecoded } from './header.js';

const HEAD_BYTES = 65_536;
const MAX_ROW_BYTES = 262_144;
const SHOWN_VALUE_LENGTH = 60;
const DATE_TYPES = ['date', 'timestamptz'];

// How database tools write an empty cell.
const NULL_MARK = /^(null|\(null\)|<null>|\[null\]|\\N)$/i;
// A formula that failed. Taken as empty it could lift a limit, and taken as text it would be shown.
const FORMULA_ERROR = /^#(N\/[AD]|DIV\/0!|(REF|VALUE|VALOR|NUM|NÚM|NULL|NULO)!|(NAME|NOME)\?|#{2,})$/;

async function takeHead(chunks) {
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const { value, done } = await chunks.next();
    if (done) break;
    head = Buffer.concat([head, value]);
  }
  return head;
}

const lineBreaksIn = (cells) =>
  cells.reduce((sum, cell) => sum + (cell.match(/\r\n|\r|\n/g)?.length ?? 0), 0);

const repeatsHeader = (cells, { headings }) =>
  cells[0].length <= headings[0].length + 1 &&
  headings.every((heading, position) => headingKey(cells[position] ?? '') === headingKey(heading));

function shapeFault(cells, row, header) {
  const undecoded = cells.findIndex(isUndecoded);
  if (undecoded >= 0) return fault('not_utf8', row, header.headings[undecoded]);
  if (cells.length < header.width) return fault('too_few_cells', row);
  return cells.slice(header.width).some(Boolean) ? fault('too_many_cells', row) : null;
}

function cellFault({ code, detail }, row, heading, cell) {
  const cause = /^-?\d([.,]\d+)?e[+-]\d+$/i.test(cell) ? 'scientific_notation' : code;
  return { ...fault(cause, row, heading, detail), value: cell.slice(0, SHOWN_VALUE_LENGTH).toWellFormed() };
}

/** A column that the file leaves out gives null, and an empty cell the column's `whenEmpty`. */
function readCell(cell, { read, whenEmpty }, values) {
  if (cell === undefined) return null;
  if (cell === '' || NULL_MARK.test(cell)) return whenEmpty;
  return FORMULA_ERROR.test(cell) ? new Fault('formula_error') : read(cell, values);
}

/** `{ values }`, by the columns' headings, or `{ faults }`. */
function readRow(cells, row, { header, kind, dateOrder }) {
  const misshapen = shapeFault(cells, row, header);
  if (misshapen) return { faults: [misshapen] };

  const values = { row };
  const faults = [];
  kind.columns.forEach((column, index) => {
    const { heading, type } = column;
    const cell = cells[header.positions[index]]?.trim().normalize();
    let value = readCell(cell, column, values);
    if (DATE_TYPES.includes(type)) value = dateOrder.check(value, { row, heading, cell });
    values[heading] = value;
    if (value === undefined) faults.push(fault('required', row, heading));
    if (value instanceof Fault) faults.push(cellFault(value, row, heading, cell));
  });
  if (faults.length === 0 && kind.checkRow) {
    faults.push(...kind.checkRow(values).map(({ field, code }) => fault(code, row, field)));
  }
  return faults.length > 0 ? { faults } : { values };
}

/**
 * Calls `onRow(values)` for each valid row of `source`, an async iterable of bytes. Resolves to
 * `{ faults, ignoredColumns, dateOrder }`, early if the rest of the file could add nothing.
 */
export async function readRows(source, kind, onRow, statedDateOrder) {
  const chunks = source[Symbol.asyncIterator]();
  const head = await takeHead(chunks);
  const header = findHeader(head.subarray(0, HEAD_BYTES), kind.columns);
  if (header.faults) return { faults: header.faults, ignoredColumns: [] };

  const faults = [];
  const dateOrder = trackDateOrder(statedDateOrder);
  const enough = new AbortController();
  let nextRow = header.row;

  function onRecord(cells) {
    const row = nextRow;
    nextRow += 1 + lineBreaksIn(cells);
    if (enough.signal.aborted || !cells.some((cell) => cell.trim()) || repeatsHeader(cells, header)) return;
    const read = readRow(cells, row, { header, kind, dateOrder });
    if (read.values) return onRow(read.values);
    faults.push(...read.faults);
    if (faults.length >= MAX_FAULTS || read.faults[0].code === 'not_utf8') enough.abort();
  }

  async function* fromHeaderOn() {
    yield head.subarray(header.offset);
    yield* { [Symbol.asyncIterator]: () => chunks };
  }

  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    on_record: (cells) => void onRecord(cells),
  });
  try {
    await pipeline(fromHeaderOn, parser.resume(), { signal: enough.signal });
  } catch (error) {
    if (error instanceof CsvError) {
      faults.push(fault(error.code === 'CSV_MAX_RECORD_SIZE' ? 'row_too_long' : 'bad_quotes', nextRow));
    } else if (!enough.signal.aborted) throw error;
  }
  const { order, inDoubt } = dateOrder.conclude();
  if (inDoubt)
    faults.push(cellFault(new Fault('date_order_unknown'), inDoubt.row, inDoubt.heading, inDoubt.cell));
  return { faults, ignoredColumns: header.ignoredColumns, dateOrder: order };
}
