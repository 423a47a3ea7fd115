import { instant, integer, list, nullable, object, string, text } from '../../shared/schemas.js';
import { listAuditEntries } from './trail.js';

const auditEntry = object({
  id: integer,
  at: instant,
  actor: string,
  action: string,
  subject: nullable(string),
  details: { type: 'object', additionalProperties: true },
  status: nullable(integer),
});

export async function auditRoutes(app, { db }) {
  app.get('/operator/audit', {
    config: { access: 'operator' },
    schema: {
      summary: 'Operator actions and document reads, newest first',
      querystring: object(
        {},
        { actor: text(200), subject: text(200), cursor: { ...string, pattern: '^\\d{1,15}$' } },
      ),
      response: { 200: list(auditEntry) },
    },
    handler: (request) => listAuditEntries(db, request.query),
  });
}
