export { auditRoutes } from './routes.js';
export { addAuditDetails, recordAuditedRoutes, setAuditSubject } from './recording.js';
