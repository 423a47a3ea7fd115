import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { notFound } from '../../../shared/errors.js';
import { array, integer, noContent, object, string, uuid } from '../../../shared/schemas.js';
import { filesBody } from '../../../shared/uploads.js';
import { attachDocuments } from '../attaching.js';
import { readRefund } from '../queries.js';
import { deleteDraft, stageRefund } from '../staging.js';
import { findRefund } from '../states.js';
import { submitRefund } from '../submitting.js';
import { idParams, refundDetail } from './schemas.js';

const config = { access: 'holder' };
const response = { 200: refundDetail };

export function addSendingRoutes(app, context) {
  const { db, uploads } = context;

  app.post('/refunds', {
    config,
    schema: {
      summary: "Checks a request's fields, and stages or restages it as a draft",
      // Only the types: the rules judge the values, and name each fault.
      body: object({
        id: uuid,
        beneficiaryId: uuid,
        careTypeCode: string,
        careDate: string,
        providerTaxId: string,
        invoiceNumber: string,
        amountClaimedCents: integer,
      }),
      response,
    },
    async handler({ holder, body }) {
      await stageRefund(context, holder, body);
      return readRefund(db, holder.householdId, body.id);
    },
  });

  app.post('/refunds/:id/documents', {
    config: {
      ...config,
      documentedBody: filesBody("1 to 5 files; each part's name is that document's UUID"),
    },
    schema: { summary: 'Adds files to a draft, or answers Awaiting documents', params: idParams, response },
    async handler(request) {
      const { holder, params } = request;
      if (!(await findRefund(db, holder.householdId, params.id))) throw notFound();
      await uploads.receive(request, MAX_DOCUMENTS_PER_SENDING, (files) =>
        attachDocuments(context, holder, params.id, files),
      );
      return readRefund(db, holder.householdId, params.id);
    },
  });

  app.post('/refunds/:id/submit', {
    config,
    schema: {
      summary: 'Sends a staged draft with the files listed',
      params: idParams,
      body: object({ documentIds: array(uuid) }),
      response,
    },
    async handler({ holder, params, body }) {
      await submitRefund(context, holder, params.id, body.documentIds);
      return readRefund(db, holder.householdId, params.id);
    },
  });

  app.delete('/refunds/:id', {
    config,
    schema: { summary: 'Deletes a staged draft', params: idParams, response: { 204: noContent } },
    async handler({ holder, params }, reply) {
      await deleteDraft(db, holder, params.id);
      reply.code(204);
    },
  });
}
