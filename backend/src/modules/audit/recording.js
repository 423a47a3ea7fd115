import { holderActor, operatorActor } from '../../shared/actors.js';

const isJson = (request) => request.mediaType === 'application/json';

/**
 * Puts every operator route, and any other with `config.audited`, into the trail. The entry is committed before
 * the handler runs, so nothing happens unrecorded; the outcome is added to it afterwards.
 */
export function recordAuditedRoutes(app, { db, clock }) {
  async function recordAttempt(request) {
    const { id, kind, ...otherParams } = request.params;
    const [entry] = await db.query(
      `insert into audit_entries (at, actor, action, subject, details) values ($1, $2, $3, $4, $5) returning id`,
      [
        clock.instant(),
        request.operator ? operatorActor(request.operator) : holderActor(request.holder),
        `${request.method} ${request.routeOptions.url.replace(/^\/api/, '')}`,
        (id ?? kind ?? otherParams.memberId)?.toString().toLowerCase() ?? null,
        JSON.stringify({ ...request.query, ...(isJson(request) && request.body), ...otherParams }),
      ],
    );
    request.auditEntryId = entry.id;
  }

  async function recordOutcome(request, reply) {
    if (request.auditEntryId === null) return;
    // The action has been taken by now, so its reply must go out even if this fails.
    const recording = db
      .query('update audit_entries set status = $2 where id = $1', [request.auditEntryId, reply.statusCode])
      .catch(() => request.log.error({ auditEntryId: request.auditEntryId }, 'outcome not recorded'));
    // A database that has just failed the call would hold up its refusal as long again.
    if (reply.statusCode !== 503) await recording;
  }

  app.decorateRequest('auditEntryId', null);
  app.addHook('onRoute', (route) => {
    if (route.config.access !== 'operator' && !route.config.audited) return;
    route.preHandler = [recordAttempt, route.preHandler ?? []].flat();
    route.onSend = [recordOutcome, route.onSend ?? []].flat();
  });
}

/** Adds what a handler found out to its request's entry. */
export const addAuditDetails = (db, request, details) =>
  db.query('update audit_entries set details = details || $2::text::jsonb where id = $1', [
    request.auditEntryId,
    JSON.stringify(details),
  ]);

/** For a call that finds its own subject. */
export const setAuditSubject = (db, request, subject) =>
  db.query('update audit_entries set subject = $2 where id = $1', [request.auditEntryId, subject]);
