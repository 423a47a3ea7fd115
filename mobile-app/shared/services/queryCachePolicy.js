// Which replies are saved on the phone, how much of each, and which give way when there is no room for all.
import { yearOf } from '@beneficiary/rules';
import { schemeToday } from './schemeStore';

const SAVED_PAGES = 5;
const SAVED_REQUESTS = 500;
/** For the replies whose key ends in a year: how many years, up to this one, the app shows. */
export const YEARS_SHOWN = { tariff: 2, limits: 2, globalPosition: 4 };
const MOST_NEEDED = ['household', 'movements', 'limits', 'tariff', 'knownRefunds'];
const CLOSED_STATES = ['paid', 'rejected'];

function openOrNewest(refundsById) {
  const order = ({ state, createdAt }) => `${Number(!CLOSED_STATES.includes(state))} ${createdAt}`;
  // Imported requests share one instant, and keep the order in which the server listed them.
  const refunds = Object.values(refundsById).sort(
    (first, second) => Number(order(first) < order(second)) - Number(order(first) > order(second)),
  );
  return Object.fromEntries(refunds.slice(0, SAVED_REQUESTS).map((refund) => [refund.id, refund]));
}

export function savedPartOf([kind], data) {
  if (kind === 'knownRefunds') return openOrNewest(data);
  if (!data.pages) return data;
  return { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) };
}

/** The queries that a screen can still show, the most needed first, and then the latest. */
export function worthSaving(queries) {
  const thisYear = yearOf(schemeToday());
  const yearsAgo = ({ queryKey: [kind, year] }) => (kind in YEARS_SHOWN ? thisYear - year : 0);
  function need(query) {
    const place = MOST_NEEDED.indexOf(query.queryKey[0]);
    if (place < 0) return 2 * MOST_NEEDED.length;
    return yearsAgo(query) > 0 ? MOST_NEEDED.length + place : place;
  }
  return queries
    .filter((query) => yearsAgo(query) < (YEARS_SHOWN[query.queryKey[0]] ?? Infinity))
    .sort(
      (first, second) => need(first) - need(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
}
