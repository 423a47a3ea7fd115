// Starting, renewing and ending a session. Each start or renewal gives `{ accessToken, refreshToken }`.
import { SESSION_IDLE_SECONDS, SESSION_MAX_SECONDS } from '@beneficiary/rules';
import { unauthorized } from '../../shared/errors.js';
import { createAccessTokens } from './accessTokens.js';
import { notAHolder } from './holders.js';
import { openSession } from './liveSessions.js';
import { digest, newSecret } from './secrets.js';

const REFRESH_TOKEN = `
  select s.id as "sessionId", s.holder_id as id, m.household_id as "householdId", s.created_at as "createdAt",
    t.expires_at > $2 and m.active and m.role = 'holder' as live,
    t.digest is not distinct from s.used_digest or t.predecessor_digest is not distinct from s.used_digest as current
  from refresh_tokens t join sessions s on s.id = t.session_id join members m on m.id = s.holder_id
  where t.digest = $1
  for update of s`;

export const endSession = (db, sessionId) => db.query('delete from sessions where id = $1', [sessionId]);

export function createSessionTokens({ db, clock, settings }) {
  const accessTokens = createAccessTokens({ settings, clock });

  async function issue(tx, { createdAt, ...holder }, predecessorDigest = null) {
    const expiresAt = Math.min(
      clock.now() + SESSION_IDLE_SECONDS * 1000,
      Date.parse(createdAt) + SESSION_MAX_SECONDS * 1000,
    );
    const refreshToken = newSecret();
    await tx.query(
      'insert into refresh_tokens (digest, session_id, predecessor_digest, expires_at) values ($1, $2, $3, $4)',
      [digest(refreshToken), holder.sessionId, predecessorDigest, new Date(expiresAt).toISOString()],
    );
    return { accessToken: accessTokens.issue(holder, expiresAt), refreshToken };
  }

  const start = (holderId) =>
    db.transaction(async (tx) => {
      const [holder] = await tx.query(
        `select id, household_id as "householdId" from members where id = $1 and active and role = 'holder'`,
        [holderId],
      );
      if (!holder) throw notAHolder();
      const sessionId = await openSession({ db: tx, clock }, holderId);
      return issue(tx, { ...holder, sessionId, createdAt: clock.instant() });
    });

  /**
   * A used token works until a successor is used, in case the reply was lost. After that, it and the successor's
   * siblings can only be in a thief's hands, or the thief got ahead of the owner: either way the session ends.
   */
  async function renew(refreshToken) {
    const usedDigest = digest(refreshToken);
    const tokens = await db.transaction(async (tx) => {
      const [{ live, current, ...session } = {}] = await tx.query(REFRESH_TOKEN, [
        usedDigest,
        clock.instant(),
      ]);
      if (current === false) await endSession(tx, session.sessionId);
      if (!current || !live) return null;
      await tx.query('update sessions set used_digest = $2, renewed_at = $3 where id = $1', [
        session.sessionId,
        usedDigest,
        clock.instant(),
      ]);
      return issue(tx, session, usedDigest);
    });
    if (!tokens) throw unauthorized();
    return tokens;
  }

  return { start, renew };
}
