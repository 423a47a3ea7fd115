import { dateAt, yearOf } from '@beneficiary/rules';

export const DEFAULT_TIME_ZONE = 'Europe/Lisbon';
const MINUTE_MS = 60_000;

/** The scheme's time. `now` returns epoch milliseconds; tests and the demo's history pass their own. */
export function createClock({ timeZone = DEFAULT_TIME_ZONE, now = Date.now } = {}) {
  const offsetFormat = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  let known = {};

  /** Asking Intl is slow, and an offset changes only on the minute. */
  function utcOffsetMinutes(at = now()) {
    const minute = Math.floor(at / MINUTE_MS);
    if (known.minute !== minute) {
      const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(
        offsetFormat.format(at),
      );
      known = { minute, offset: Number(`${sign}1`) * (hours * 60 + Number(minutes)) };
    }
    return known.offset;
  }

  const today = (at = now()) => dateAt(at, utcOffsetMinutes(at));

  return {
    timeZone,
    now,
    instant: () => new Date(now()).toISOString(),
    utcOffsetMinutes,
    today,
    year: () => yearOf(today()),
  };
}
