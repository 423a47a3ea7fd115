import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_IDLE_SECONDS, SESSION_MAX_SECONDS, TOKEN_RENEWAL_AGE_SECONDS } from './sessions.js';

test('a token can be renewed before it lapses, and lapses before the session ends', () => {
  assert.ok(TOKEN_RENEWAL_AGE_SECONDS < SESSION_IDLE_SECONDS);
  assert.ok(SESSION_IDLE_SECONDS < SESSION_MAX_SECONDS);
});
