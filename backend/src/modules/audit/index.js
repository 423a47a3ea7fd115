export { auditRoutes } from './routes.js';
export { recordAuditedRoutes } from './recording.js';
