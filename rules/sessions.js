export const SIGN_IN_CODE_SECONDS = 60;
export const SESSION_IDLE_SECONDS = 15 * 60;
export const SESSION_MAX_SECONDS = 12 * 60 * 60;
/** The user's activity renews a token once it is this old. */
export const TOKEN_RENEWAL_AGE_SECONDS = 60;
