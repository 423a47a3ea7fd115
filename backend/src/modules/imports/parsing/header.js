// Finds the header among a file's first lines. The separator is the one under which most columns are known.
import { foldText } from '@beneficiary/rules';
import { CsvError, parse } from 'csv-parse/sync';
import { fault } from '../faults.js';
import { lookalikeOf } from '../lookalikes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;

/** Finds the characters that appear when another encoding, such as UTF-16, is decoded as UTF-8. */
export const isUndecoded = (text) => text.includes('\ufffd') || text.includes('\0');

/** "Full name", "FULL_NAME" and "fullName" are one column. */
export const headingKey = (heading) => foldText(heading).replace(/[^a-z0-9]/g, '');

function splitLine(text, delimiter) {
  try {
    return parse(text, { delimiter, trim: true })[0] ?? [];
  } catch (error) {
    // A title line above the header need not be valid CSV.
    if (error instanceof CsvError) return [];
    throw error;
  }
}

/** Each of the first lines, with its byte offset. In Latin-1 a character is a byte. */
const firstLines = (head) =>
  [...head.toString('latin1').matchAll(/(^\xef\xbb\xbf)?([^\r\n]*)(?:\r\n|\n|\r|$)/g)]
    .slice(0, MAX_TITLE_LINES + 1)
    .map(({ 1: byteOrderMark = '', 2: bytes, index }, at) => ({
      row: at + 1,
      offset: index + byteOrderMark.length,
      text: Buffer.from(bytes, 'latin1').toString(),
    }));

function* candidates(head, columns) {
  const byKey = new Map(columns.map((column) => [headingKey(column.heading), column]));
  for (const line of firstLines(head)) {
    for (const delimiter of DELIMITERS) {
      const headings = splitLine(line.text, delimiter);
      const found = headings.map((heading) => byKey.get(headingKey(heading)));
      yield { ...line, delimiter, headings, found, known: new Set(found.filter(Boolean)).size };
    }
  }
}

const unknownHeadings = ({ headings, found }) =>
  headings.filter((heading, position) => heading && !found[position]);

function headerFaults(header, columns) {
  const { row, found } = header;
  const unknown = unknownHeadings(header);
  return columns.flatMap((column) => {
    const times = found.filter((candidate) => candidate === column).length;
    if (times > 1) return [fault('duplicate_column', row, column.heading)];
    if (times === 1 || column.isTranslation) return [];
    if (!column.mayBeAbsent) return [fault('missing_column', row, column.heading)];
    // Left out in silence, a date, a period or a quantity would change what is paid.
    const misspelt = unknown.find((heading) => lookalikeOf(headingKey(heading), [column.heading]));
    return misspelt ? [fault('column_misspelt', row, column.heading, misspelt)] : [];
  });
}

/**
 * `head` is the file's first bytes. Returns `{ faults }`, or the header's `row`, byte `offset`, `delimiter` and
 * `width`, each column's position (-1 when absent), and the headings that mean nothing to this kind.
 */
export function findHeader(head, columns) {
  const best = [...candidates(head, columns)].reduce((most, next) => (next.known > most.known ? next : most));
  const isFound = best.known >= 2;
  const text = isFound ? best.text : head.toString();
  if (isUndecoded(text)) return { faults: [fault('not_utf8', best.row)] };
  if (!isFound) {
    const expected = columns.filter((column) => !column.mayBeAbsent).map((column) => column.heading);
    return { faults: [fault(text.trim() ? 'no_header' : 'file_empty', 1, null, expected.join(', '))] };
  }

  const faults = headerFaults(best, columns);
  if (faults.length > 0) return { faults };
  const { row, offset, delimiter, headings, found } = best;
  return {
    row,
    offset,
    delimiter,
    headings,
    width: headings.findLastIndex(Boolean) + 1,
    positions: columns.map((column) => found.indexOf(column)),
    ignoredColumns: unknownHeadings(best),
  };
}
