import { boolean, integer, object, string, text, uuid } from '../../shared/schemas.js';
import { downloadRoute } from '../documents/index.js';
import { eraseMember } from './erasing.js';
import { exportMember } from './exporting.js';
import { describeMember, idOfMember } from './members.js';

const config = { access: 'operator' };
const memberId = { ...text(60), description: "The member's id or beneficiary number" };
const params = object({ memberId });

const member = object({
  id: uuid,
  fullName: string,
  beneficiaryNumber: string,
  active: boolean,
  requestCount: integer,
  documentCount: integer,
});

export async function personalDataRoutes(app, context) {
  const { db } = context;

  // Before the audit trail is written, so that it never holds the number.
  app.addHook('preValidation', async (request) => {
    request.params.memberId = await idOfMember(db, request.params.memberId);
  });

  app.get('/operator/members/:memberId', {
    config,
    schema: { summary: 'Who a member is, and how much is held', params, response: { 200: member } },
    handler: (request) => describeMember(db, request.params.memberId),
  });

  app.get('/operator/members/:memberId/export', {
    config,
    schema: {
      summary: 'All that is held about one person, but for the bytes of their files',
      params,
      response: { 200: { type: 'object', additionalProperties: true } },
    },
    handler: (request) => exportMember(db, request.params.memberId),
  });

  const findOwnRequest = async ({ params }) =>
    (
      await db.query('select id from refunds where id = $1 and member_id = $2', [params.id, params.memberId])
    )[0];
  app.get(
    '/operator/members/:memberId/refunds/:id/documents/:documentId',
    downloadRoute(context, 'operator', findOwnRequest, { memberId }),
  );

  app.post('/operator/members/:memberId/erase', {
    config,
    schema: {
      summary: "Erases a retired member's personal data and files, for good",
      params,
      response: { 200: member },
    },
    handler: (request) => eraseMember(db, request.params.memberId),
  });
}
