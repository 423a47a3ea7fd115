import { SESSION_IDLE_SECONDS } from '@beneficiary/rules';
import { createSigner, createVerifier } from 'fast-jwt';
import { unauthorized } from '../../shared/errors.js';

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
      throw unauthorized();
    }
  }

  return {
    issue({ id, householdId, sessionId }) {
      const iat = Math.floor(clock.now() / 1000);
      return sign({ sub: id, hid: householdId, sid: sessionId, iat, exp: iat + SESSION_IDLE_SECONDS });
    },
    holderOf(token) {
      const { sub, hid, sid, exp } = claimsOf(token);
      if (!(clock.now() < exp * 1000)) throw unauthorized();
      return { id: sub, householdId: hid, sessionId: sid };
    },
  };
}
