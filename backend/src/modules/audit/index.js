export { auditRoutes } from './routes.js';
export { addAuditDetails, recordAuditedRoutes } from './recording.js';
