import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

// The system gives out ports above these by itself, and might take ours before its server starts, or while it is down.
const [FIRST, LAST] = [20_000, 32_767];

/** A loopback port, never the same one twice. The search starts anywhere, so that two processes seldom meet. */
export const freePort = () =>
  getPort({ host: '127.0.0.1', port: portNumbers(randomInt(FIRST, LAST - 1000), LAST), reserve: true });
