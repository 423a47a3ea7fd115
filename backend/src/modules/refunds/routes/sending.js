import { MAX_DOCUMENTS_PER_SENDING } from '@beneficiary/rules';
import { notFound } from '../../../shared/errors.js';
import { array, integer, noContent, nullable, object, string, uuid } from '../../../shared/schemas.js';
import { filesBody } from '../../../shared/uploads.js';
import { attachDocuments } from '../attaching.js';
import { closeAttempt } from '../attempts.js';
import { deleteDraft, stageRefund } from '../staging.js';
import { findRefund } from '../states.js';
import { submitRefund } from '../submitting.js';
import { claimedLineFields, evidence, holdersRefund, idParams } from './schemas.js';

const config = { access: 'holder' };
const response = { 200: holdersRefund };
const attemptId = { ...uuid, description: 'The same in every call of one attempt, which can then be closed' };

export async function sendingRoutes(app, context) {
  const { db, uploads, showRefund, readLater } = context;

  async function showAndRead(request) {
    const refund = await showRefund(request, request.params.id);
    if (refund.state !== 'draft') readLater(refund.id);
    return refund;
  }

  app.post('/refunds', {
    config,
    schema: {
      summary: "Checks a request's fields, and stages or restages it as a draft",
      // Only the types: the rules judge the values, and name each fault.
      body: object(
        {
          id: uuid,
          beneficiaryId: uuid,
          careTypeCode: string,
          careDate: string,
          providerTaxId: string,
          invoiceNumber: string,
          amountClaimedCents: integer,
        },
        { lineItems: nullable(array(object(claimedLineFields))), replacesId: nullable(uuid), attemptId },
      ),
      response,
    },
    async handler(request) {
      await stageRefund(context, request.holder, request.body);
      return showRefund(request, request.body.id);
    },
  });

  app.post('/refunds/:id/documents', {
    config: {
      ...config,
      documentedBody: filesBody("1 to 5 files; each part's name is that document's UUID"),
    },
    schema: {
      summary: 'Adds files to a draft, or answers Awaiting documents',
      params: idParams,
      querystring: object({}, { attemptId }),
      response,
    },
    async handler(request) {
      const { holder, params, query } = request;
      if (!(await findRefund(db, holder.householdId, params.id))) throw notFound();
      await uploads.receive(request, MAX_DOCUMENTS_PER_SENDING, (files, caller) =>
        attachDocuments(context, holder, params.id, files, { attemptId: query.attemptId, caller }),
      );
      return showAndRead(request);
    },
  });

  app.post('/refunds/:id/submit', {
    config,
    schema: {
      summary: 'Sends a staged draft with the files listed',
      params: idParams,
      body: object({ documentIds: array(uuid) }, { evidence: nullable(evidence), attemptId }),
      response,
    },
    async handler(request) {
      await submitRefund(context, request.holder, request.params.id, request.body);
      return showAndRead(request);
    },
  });

  app.post('/refunds/:id/attempts/:attemptId/close', {
    config,
    schema: {
      summary: "Refuses an attempt's calls from now on. The reply shows for good whether it took effect",
      params: object({ id: uuid, attemptId }),
      response,
    },
    async handler(request) {
      const { holder, params } = request;
      await closeAttempt(db, holder, params.id, params.attemptId);
      return showRefund(request, params.id);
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
