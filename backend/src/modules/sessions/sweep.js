import { SESSION_IDLE_SECONDS } from '@beneficiary/rules';
import { secondsFromNow } from './secrets.js';

/** Removes what can no longer be used. Nothing depends on when it runs, or on which node. */
export async function sweepSessions({ db, clock }) {
  await db.query('delete from sign_in_attempts where expires_at <= $1', [clock.instant()]);
  await db.query('delete from sign_in_codes where expires_at <= $1', [clock.instant()]);
  await db.query('delete from sessions where coalesce(renewed_at, created_at) < $1', [
    secondsFromNow(clock, -SESSION_IDLE_SECONDS),
  ]);
}
