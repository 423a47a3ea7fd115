// What a list of requests shows, worked out from the known rows and from the ids that the server listed.
import { fitsFilters } from './knownRefunds';
import { idsIn } from './refundQueries';

const newestFirst = (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt);

const isWhole = (list, known) => list?.pages.at(-1).next === null && idsIn(list).every((id) => known[id]);

/**
 * `own` and `all` are the pages of this list and of the unfiltered one, where the phone has them. While `canLoad`, the
 * rows end where `own` does, so that the next page adds below them. `isPartial` says that the server may have more.
 */
export function listRows(filters, { known, own, all, canLoad }) {
  const listed = new Set(idsIn(own));
  const last = canLoad && own?.pages.at(-1).next && known[idsIn(own).findLast((id) => known[id])];
  const isReached = ({ id, createdAt }) => !last || listed.has(id) || createdAt > last.createdAt;
  // Imported requests share one instant, and keep the order in which the server listed them.
  const rows = [...new Set([...listed, ...idsIn(all), ...Object.keys(known)])]
    .map((id) => known[id])
    .filter((row) => row && fitsFilters(row, filters) && isReached(row))
    .sort(newestFirst);
  return { rows, isPartial: !isWhole(own, known) && !isWhole(all, known) };
}
