// From the app's PKCE challenge, through the key provider, to a one-time code that only that app can redeem.
import { SIGN_IN_CODE_SECONDS } from '@beneficiary/rules';
import { Problem, unauthorized } from '../../shared/errors.js';
import { findHolderId, notAHolder } from './holders.js';
import { MobileKeyError, identify } from './portugal/mobileKey.js';
import { digest, newSecret, secondsFromNow } from './secrets.js';

/** Time to find the phone, read a text message and type a PIN. */
export const ATTEMPT_SECONDS = 15 * 60;

/** → `state` for the provider, and `browserSecret` for the cookie that ties it to this browser. */
export async function beginAttempt({ db, clock }, { codeChallenge, returnTo }) {
  const [browserSecret, state] = [newSecret(), newSecret()];
  await db.query(
    `insert into sign_in_attempts (browser_digest, state_digest, code_challenge, return_to, expires_at)
     values ($1, $2, $3, $4, $5)`,
    [digest(browserSecret), digest(state), codeChallenge, returnTo, secondsFromNow(clock, ATTEMPT_SECONDS)],
  );
  return { browserSecret, state };
}

async function takeAttempt({ db, clock }, browserSecret) {
  const [attempt] = await db.query(
    `delete from sign_in_attempts where browser_digest = $1 and expires_at > $2
     returning state_digest as "stateDigest", code_challenge as "codeChallenge", return_to as "returnTo"`,
    [digest(browserSecret), clock.instant()],
  );
  if (!attempt) throw new Problem(409, 'wrong_state', 'This browser has no sign-in under way');
  return attempt;
}

async function issueCode({ db, clock }, codeChallenge, holderId) {
  const code = newSecret();
  await db.query(
    'insert into sign_in_codes (digest, code_challenge, holder_id, expires_at) values ($1, $2, $3, $4)',
    [digest(code), codeChallenge, holderId, secondsFromNow(clock, SIGN_IN_CODE_SECONDS)],
  );
  return code;
}

/** Takes the provider's reply, once, and resolves to the address that leads back to the app. */
export async function finishAttempt(context, { browserSecret = '', accessToken, state = '', error }, log) {
  const { stateDigest, codeChallenge, returnTo } = await takeAttempt(context, browserSecret);
  const failed = (reason) => {
    log.warn({ reason }, 'sign-in failed');
    return `${returnTo}?error=failed`;
  };

  // The manual's error replies carry no state, and they open nothing.
  if (error === 'cancelled') return `${returnTo}?error=cancelled`;
  if (error || !accessToken) return failed('the provider gave no token');
  if (digest(state) !== stateDigest) return failed('the state is missing or not this browser’s');
  try {
    const holderId = await findHolderId(
      context.db,
      await identify(context.settings.signIn.mobileKey, accessToken),
    );
    return `${returnTo}?code=${await issueCode(context, codeChallenge, holderId)}`;
  } catch (fault) {
    if (fault instanceof MobileKeyError) return failed(fault.message);
    throw fault;
  }
}

/** → the holder's id. A wrong verifier leaves the code for the app that has the right one. */
export async function redeemCode({ db, clock }, { code, codeVerifier }) {
  const [redeemed] = await db.query(
    `delete from sign_in_codes where digest = $1 and code_challenge = $2 and expires_at > $3
     returning holder_id as "holderId"`,
    [digest(code), digest(codeVerifier), clock.instant()],
  );
  if (!redeemed) throw unauthorized();
  if (!redeemed.holderId) throw notAHolder();
  return redeemed.holderId;
}
