// Keyset paging: a cursor holds the sort key of the last row sent, so a page costs the same at any depth.
import { invalid } from './errors.js';

export const PAGE_SIZE = 30;

/** `rows` were fetched with a limit of `size + 1`; `cursorOf` gives the cursor that follows a row. */
export function toPage(rows, size, cursorOf) {
  if (rows.length <= size) return { items: rows, next: null };
  return { items: rows.slice(0, size), next: String(cursorOf(rows[size - 1])) };
}

export const singlePage = (items) => ({ items, next: null });

/** The cursor of lists ordered by `(created_at, seq)`. */
export const creationCursor = ({ createdAt, seq }) => `${Date.parse(createdAt)}_${seq}`;

export const BEFORE_ALL = ['-infinity', 0];
export const AFTER_ALL = ['infinity', 0];

/** The `[createdAt, seq]` that a creation cursor holds, or `start` without one. */
export function readCreationCursor(cursor, start) {
  if (cursor === undefined) return start;
  const [, epochMs, seq] = /^(-?\d{1,13})_(\d{1,15})$/.exec(cursor) ?? [];
  if (!seq) throw invalid([{ field: 'cursor', code: 'invalid' }]);
  return [new Date(Number(epochMs)).toISOString(), Number(seq)];
}
