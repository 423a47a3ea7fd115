export { createAccessTokens } from './accessTokens.js';
export { guardRoutes } from './guard.js';
export { findHolderId, notAHolder } from './holders.js';
export { openSession } from './liveSessions.js';
export {
  ATTRIBUTES_PATH,
  AUTHORIZATION_PATH,
  FOREIGN_DOCUMENT_ATTRIBUTES,
  NATIONAL_ID_ATTRIBUTE,
  TAX_ID_ATTRIBUTE,
} from './portugal/mobileKey.js';
export { sessionRoutes, tokensReply } from './routes.js';
export { newSecret } from './secrets.js';
export { createSessionTokens } from './sessionTokens.js';
