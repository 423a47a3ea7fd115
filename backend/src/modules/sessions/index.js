export { guardRoutes } from './guard.js';
export { createAccessTokens } from './accessTokens.js';
export { openSession } from './liveSessions.js';
