import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** What is stored and compared in a secret's place. It is also PKCE's S256 challenge for a verifier. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

export const secondsFromNow = (clock, seconds) => new Date(clock.now() + seconds * 1000).toISOString();
