import { cursor, list, object, text } from '../../../shared/schemas.js';
import { isUuid } from '../../../shared/uuid.js';
import { setAuditSubject } from '../../audit/index.js';
import { downloadRoute } from '../../documents/index.js';
import { correctRefund } from '../corrections.js';
import { decideRefund, resumeRefund } from '../deciding.js';
import { readRefund } from '../queries.js';
import { idOfReference, listSentRefunds, takeNextRefund } from '../queue.js';
import { readForDecision } from '../review.js';
import { BACK_OFFICE } from '../rows.js';
import { findRefund } from '../states.js';
import {
  correction,
  decidedRefund,
  decision,
  queuedRefund,
  refundForDecision,
  resumption,
} from './operatorSchemas.js';
import { sentState } from './schemas.js';

const config = { access: 'operator' };
const params = object({ id: { ...text(60), description: "The request's id or its reference" } });

const STEPS = {
  transitions: { take: decideRefund, body: decision, summary: 'Takes a request to its next state' },
  corrections: {
    take: correctRefund,
    body: correction,
    summary: 'Corrects an approval, a rejection or the account to pay',
  },
  resume: {
    take: resumeRefund,
    body: resumption,
    summary: 'Takes a request from Awaiting documents back to Under review',
  },
};

export async function operatorRoutes(app, context) {
  const { db, readLater } = context;

  // Before the audit trail is written, so that it files a request under one name.
  app.addHook('preValidation', async (request) => {
    const { id } = request.params;
    if (id !== undefined) request.params.id = isUuid(id) ? id.toLowerCase() : await idOfReference(db, id);
  });

  app.get('/operator/refunds', {
    config,
    schema: {
      summary:
        "Sent requests, oldest first. `q` is a reference, an invoice number, or a member's number, tax number or name",
      querystring: object({}, { state: sentState, q: text(200), cursor }),
      response: { 200: list(queuedRefund) },
    },
    async handler({ query }) {
      const page = await listSentRefunds(db, query);
      for (const { id, filesRead, state } of page.items)
        if (!filesRead && state === 'submitted') readLater(id);
      return page;
    },
  });

  app.post('/operator/refunds/next', {
    config,
    schema: {
      summary: 'Takes the oldest Submitted request into review',
      response: { 200: refundForDecision },
    },
    async handler(request) {
      const id = await takeNextRefund(context, request.operator);
      await setAuditSubject(db, request, id);
      return readForDecision(context, request.operator, id);
    },
  });

  app.get('/operator/refunds/:id', {
    config,
    schema: {
      summary: 'A request with its flags, member, estimate, limits and similar requests',
      params,
      response: { 200: refundForDecision },
    },
    handler: ({ operator, params: { id } }) => readForDecision(context, operator, id),
  });

  app.get(
    '/operator/refunds/:id/documents/:documentId',
    downloadRoute(context, 'operator', ({ params: { id } }) => findRefund(db, BACK_OFFICE, id)),
  );

  for (const [path, { take, body, summary }] of Object.entries(STEPS)) {
    app.post(`/operator/refunds/:id/${path}`, {
      config,
      schema: { summary, params, body, response: { 200: decidedRefund } },
      async handler(request) {
        await take(context, request.operator, request.params.id, request.body);
        return readRefund(db, BACK_OFFICE, request.params.id);
      },
    });
  }
}
