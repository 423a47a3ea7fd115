import { SESSION_IDLE_SECONDS } from '@beneficiary/rules';
import { createSigner, createVerifier } from 'fast-jwt';

const CACHED_TOKENS = 10_000;

/** A holder is `{ id, householdId, sessionId }`. */
export function createAccessTokens({ settings, clock }) {
  const key = settings.tokenSecret;
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is checked below, against the scheme's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: CACHED_TOKENS, ignoreExpiration: true });

  function claimsOf(token) {
    try {
      return verify(token);
    } catch {
      return {};
    }
  }

  return {
    issue({ id, householdId, sessionId }, expiresAt = clock.now() + SESSION_IDLE_SECONDS * 1000) {
      const [iat, exp] = [clock.now(), expiresAt].map((ms) => Math.floor(ms / 1000));
      return sign({ sub: id, hid: householdId, sid: sessionId, iat, exp });
    },
    /** Null for a token that is forged or has lapsed. */
    holderOf(token) {
      const { sub, hid, sid, exp } = claimsOf(token);
      return clock.now() < exp * 1000 ? { id: sub, householdId: hid, sessionId: sid } : null;
    },
  };
}
