// Whatever is printed may hold users' text, which must not move the cursor, recolour or reorder a line.
import stringWidth from 'string-width';

const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const printable = (value) =>
  String(value ?? '')
    .replace(/[\r\n\t]+/g, ' ')
    .replace(UNPRINTABLE, escaped);

export const printLine = (text = '') => console.log(printable(text));

export const printFailure = (error) =>
  console.error(`error: ${String(error.message).split('\n').map(printable).join('\n')}`);

export const printJson = (value) =>
  console.log(
    JSON.stringify(value, null, 2).replace(UNPRINTABLE, (found) => (found === '\n' ? found : escaped(found))),
  );

function printRows(rows) {
  const cells = rows.map((row) => row.map(printable).map((text) => ({ text, width: stringWidth(text) })));
  const widths = cells[0].map((_, at) => cells.reduce((widest, row) => Math.max(widest, row[at].width), 0));
  const padded = ({ text, width }, at) => text + ' '.repeat(widths[at] - width);
  console.log(cells.map((row) => row.map(padded).join('  ').trimEnd()).join('\n'));
}

/** `columns` maps each heading to a function of the item. */
export function printTable(items, columns, whenEmpty = 'None.') {
  if (items.length === 0) return printLine(whenEmpty);
  const cellsOf = (item) => Object.values(columns).map((cell) => cell(item));
  printRows([Object.keys(columns), ...items.map(cellsOf)]);
}

/** One labelled value a line; empty ones are left out. */
export const printFacts = (facts) =>
  printRows(Object.entries(facts).filter(([, value]) => value !== null && value !== undefined));

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** `2027-03-15T10:00:00.000Z` → `2027-03-15 10:00`, still in UTC. */
export const toMinute = (instant) => instant.slice(0, 16).replace('T', ' ');
