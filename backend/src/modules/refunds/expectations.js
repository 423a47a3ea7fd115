// When a request will probably be decided or paid, from how long others took lately.
import { EXPECTATION_HISTORY_DAYS, expectationFor, waitsOf } from '@beneficiary/rules';

const DAY_MS = 86_400_000;
const KEPT_MS = 10 * 60_000;
const MAX_OUTCOMES = 20_000;

const RECENT_WAITS = `
  select kind, array_agg(ceil(extract(epoch from v.at - began) / 60)::integer) as minutes from (
    select refund_id, state, at from movements
    where state in ('approved', 'rejected', 'paid') and event is null and at > $1 order by at desc limit ${MAX_OUTCOMES}
  ) v
  cross join lateral (
    select min(at) filter (where state = case v.state when 'paid' then 'approved' else 'submitted' end) as began,
      case
        when v.state = 'paid' then 'payment'
        when bool_or(state = 'awaiting_documents') then 'decision_after_asking'
        else 'decision'
      end as kind
    from movements where refund_id = v.refund_id
  ) history
  where began is not null group by kind`;

/** → `expectationOf(refund)`. The history is read at most once in ten minutes. */
export function createExpectations({ db, clock }) {
  let kept = { until: -Infinity };

  async function loadWaits() {
    const since = new Date(clock.now() - EXPECTATION_HISTORY_DAYS * DAY_MS).toISOString();
    return waitsOf(await db.query(RECENT_WAITS, [since]));
  }

  return async function expectationOf(refund) {
    if (clock.now() >= kept.until) {
      // A failure must not hide the request itself, which is then shown with no date.
      kept = { until: clock.now() + KEPT_MS, waits: loadWaits().catch(() => ({})) };
    }
    return expectationFor(refund, await kept.waits, clock.today);
  };
}
