// A token counts only while its session's row is there and its holder still holds the household.
import { unauthorized } from '../../shared/errors.js';

export async function openSession({ db, clock }, holderId) {
  const [{ id }] = await db.query(
    'insert into sessions (holder_id, created_at) values ($1, $2) returning id',
    [holderId, clock.instant()],
  );
  return id;
}

const LIVE_SESSION = `
  select from sessions s join members m on m.id = s.holder_id
  where s.id = $1 and m.household_id = $2 and m.active and m.role = 'holder'`;

export async function assertLiveSession(db, { sessionId, householdId }) {
  const rows = await db.read(LIVE_SESSION, [sessionId, householdId]);
  if (rows.length === 0) throw unauthorized();
}
