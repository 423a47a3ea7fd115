import { cursor, instant, list, object, oneOf, string, uuid } from '../../shared/schemas.js';
import { contactFields, contactSchema } from '../households/index.js';
import { decideChange, listPendingChanges } from './decisions.js';
import { requestChange } from './requests.js';

const change = object({
  id: uuid,
  state: oneOf(['pending', 'accepted', 'refused']),
  beneficiaryId: uuid,
  beneficiaryName: string,
  beneficiaryNumber: string,
  fields: { ...object({}, contactFields), description: 'The values asked for. Null empties a field' },
  current: { ...object(contactFields), description: 'The values in force' },
  createdAt: instant,
});

const DECISIONS = [
  { verb: 'accept', state: 'accepted', summary: 'Put a pending change into force' },
  { verb: 'refuse', state: 'refused', summary: 'Drop a pending change' },
];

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

  app.get('/operator/changes', {
    config: { access: 'operator' },
    schema: {
      summary: 'Pending changes to contact data, oldest first',
      querystring: object({}, { cursor }),
      response: { 200: list(change) },
    },
    handler: ({ query }) => listPendingChanges(context.db, query.cursor),
  });

  for (const { verb, state, summary } of DECISIONS) {
    app.post(`/operator/changes/:id/${verb}`, {
      config: { access: 'operator' },
      schema: { summary, params: object({ id: uuid }), response: { 200: change } },
      handler: ({ params, operator }) => decideChange(context, { id: params.id, state, operator }),
    });
  }
}
