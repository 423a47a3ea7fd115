// A token counts only while its session's row is there and its holder still holds the household.
import { unauthorized } from '../../shared/errors.js';

export async function openSession({ db, clock }, holderId) {
  const [{ id }] = await db.query(
    'insert into sessions (holder_id, created_at) values ($1, $2) returning id',
    [holderId, clock.instant()],
  );
  return id;
}

/** Takes the session's id and the household's as the two values after the first `offset`. */
const liveSession = (offset) => `
  select from sessions s join members m on m.id = s.holder_id
  where s.id = $${offset + 1} and m.household_id = $${offset + 2} and m.active and m.role = 'holder'`;

const LIVE_SESSION = liveSession(0);

export async function assertLiveSession(db, { sessionId, householdId }) {
  const rows = await db.read(LIVE_SESSION, [sessionId, householdId]);
  if (rows.length === 0) throw unauthorized();
}

const guardedTexts = new Map();

function guardedText(text, valueCount) {
  if (!guardedTexts.has(text)) {
    guardedTexts.set(
      text,
      `select result.* from (${liveSession(valueCount)}) live left join (${text}) result on true`,
    );
  }
  return guardedTexts.get(text);
}

/**
 * Runs a SELECT and checks the session in one round trip. The outer join gives no row for a dead session, and
 * one row of nulls for a live session with an empty result.
 */
export async function queryInLiveSession(db, { sessionId, householdId }, text, values) {
  const rows = await db.read(guardedText(text, values.length), [...values, sessionId, householdId]);
  if (rows.length === 0) throw unauthorized();
  return rows.length === 1 && Object.values(rows[0]).every((value) => value === null) ? [] : rows;
}
