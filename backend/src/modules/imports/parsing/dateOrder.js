// Whether 12/03/2026 is in March or December. The file's other dates may prove it; otherwise the sender must say.
import { Fault } from '../faults.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

const MONTHS = 12;

/** Follows a file's dates, as dateCells.js gives them. `stated` is one of DATE_ORDERS, if the sender gave one. */
export function trackDateOrder(stated) {
  let order = stated;
  let provedOn;
  let firstInDoubt;

  return {
    /** Gives `value` back, or a Fault if it goes against the order. `place` is its `{ row, heading, cell }`. */
    check(value, place) {
      const [, first, second] = /^(\d+)\/(\d+)\//.exec(value)?.map(Number) ?? [];
      if (first === second) return value;
      if (first <= MONTHS && second <= MONTHS) {
        firstInDoubt ??= place;
        return value;
      }
      const proved = DATE_ORDERS[first > MONTHS ? 0 : 1];
      if (!order) [order, provedOn] = [proved, place.row];
      if (proved === order) return value;
      return provedOn ? new Fault('date_orders_mixed', provedOn) : new Fault('date_order_differs', order);
    },
    /** `{ order }`, or `{ inDoubt }`: the first date that could be either of two days. */
    conclude: () => (order || !firstInDoubt ? { order } : { inDoubt: firstInDoubt }),
  };
}
