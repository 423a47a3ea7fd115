import { cursor, instant, list, nullable, object, oneOf, string, text, uuid } from '../../shared/schemas.js';
import { contactFields, contactSchema } from '../households/index.js';
import { decideChange, listPendingChanges } from './decisions.js';
import { markOutcomeSeen, requestChange, withdrawChange } from './requests.js';

const change = object({
  id: uuid,
  state: oneOf(['pending', 'accepted', 'refused']),
  beneficiaryId: uuid,
  beneficiaryName: string,
  beneficiaryNumber: string,
  fields: { ...object({}, contactFields), description: 'The values asked for. Null empties a field' },
  current: { ...object(contactFields), description: 'The values in force' },
  reason: nullable(string),
  createdAt: instant,
});

const byId = object({ id: uuid });
const refusal = object({}, { reason: { ...nullable(text(2000)), description: 'Shown to the holder' } });

export async function changeRoutes(app, context) {
  app.post('/contact-changes', {
    config: { access: 'holder' },
    schema: {
      summary: "Ask to change a member's contact data. It replaces any change still pending",
      body: object({ beneficiaryId: uuid }, contactFields),
      response: { 200: contactSchema },
    },
    handler: ({ holder, body }) => requestChange(context, holder, body),
  });

  app.delete('/contact-changes', {
    config: { access: 'holder' },
    schema: {
      summary: "Withdraw a member's pending change, if there is one",
      querystring: object({ beneficiaryId: uuid }),
      response: { 200: contactSchema },
    },
    handler: ({ holder, query }) => withdrawChange(context, holder, query.beneficiaryId),
  });

  app.post('/contact-changes/:id/seen', {
    config: { access: 'holder' },
    schema: {
      summary: "Stop listing a decided change's outcome",
      params: byId,
      response: { 200: contactSchema },
    },
    handler: ({ holder, params }) => markOutcomeSeen(context, holder, params.id),
  });

  app.get('/operator/changes', {
    config: { access: 'operator' },
    schema: {
      summary: 'Pending changes to contact data, oldest first',
      querystring: object({}, { cursor }),
      response: { 200: list(change) },
    },
    handler: ({ query }) => listPendingChanges(context.db, query.cursor),
  });

  app.post('/operator/changes/:id/accept', {
    config: { access: 'operator' },
    schema: { summary: 'Put a pending change into force', params: byId, response: { 200: change } },
    handler: ({ params, operator }) => decideChange(context, { id: params.id, state: 'accepted', operator }),
  });

  app.post('/operator/changes/:id/refuse', {
    config: { access: 'operator' },
    schema: {
      summary: 'Drop a pending change. The body is optional',
      params: byId,
      body: refusal,
      response: { 200: change },
    },
    preValidation: async (request) => void (request.body ??= {}),
    handler: ({ params, operator, body }) =>
      decideChange(context, { id: params.id, state: 'refused', operator, reason: body.reason }),
  });
}
