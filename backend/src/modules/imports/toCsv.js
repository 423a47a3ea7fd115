const quoted = (value) => `"${String(value ?? '').replaceAll('"', '""')}"`;

/** A file to import, from rows that are objects by heading. Every heading that any row has is a column. */
export function toCsv(rows) {
  const headings = [...new Set(rows.flatMap(Object.keys))];
  const lines = [headings, ...rows.map((row) => headings.map((heading) => row[heading]))];
  return lines.map((cells) => `${cells.map(quoted).join(',')}\n`).join('');
}
