import { languageOf } from '../../../shared/languages.js';
import { PAGE_SIZE } from '../../../shared/paging.js';
import {
  array,
  cursor,
  integer,
  list,
  nullable,
  object,
  string,
  text,
  uuid,
  year,
} from '../../../shared/schemas.js';
import { downloadRoute } from '../../documents/index.js';
import { checkInvoice } from '../invoiceChecks.js';
import { listMovements } from '../movements.js';
import { listHouseholdRefunds } from '../listing.js';
import { findRefund } from '../states.js';
import { holdersRefund, idParams, listedRefund, movement, sentState } from './schemas.js';

const config = { access: 'holder' };

export async function queryRoutes(app, context) {
  const { db, showRefund } = context;

  app.get('/refunds', {
    config,
    // Gzip would be a third of this call's time, so it is left to the proxy.
    compress: false,
    schema: {
      summary: "The household's requests, newest first",
      querystring: object({}, { state: sentState, beneficiaryId: uuid, category: text(200), year, cursor }),
      response: { 200: list(listedRefund) },
    },
    handler(request, reply) {
      reply.type('application/json');
      return listHouseholdRefunds(db, request.holder.householdId, request.query, languageOf(request));
    },
  });

  app.get('/refunds/:id', {
    config,
    schema: { summary: 'A request or a staged draft', params: idParams, response: { 200: holdersRefund } },
    handler: (request) => showRefund(request, request.params.id),
  });

  app.get(
    '/refunds/:id/documents/:documentId',
    downloadRoute(context, 'holder', ({ holder, params }) => findRefund(db, holder.householdId, params.id)),
  );

  app.get('/movements', {
    config,
    schema: {
      summary: "The household's movements, newest first",
      querystring: object(
        {},
        { limit: { ...integer, minimum: 1, maximum: 100, default: PAGE_SIZE }, cursor },
      ),
      response: { 200: list(movement) },
    },
    handler: (request) => listMovements(db, request.holder.householdId, request.query, languageOf(request)),
  });

  app.post('/invoice-checks', {
    config,
    schema: {
      summary: "What the household's earlier requests say about an invoice",
      body: object(
        { providerTaxId: text(200) },
        {
          id: nullable(uuid),
          replacesId: nullable(uuid),
          beneficiaryId: nullable(uuid),
          invoiceNumber: nullable(text(200)),
          careDate: nullable(text(200)),
          amountClaimedCents: nullable(integer),
        },
      ),
      response: {
        200: object({
          lastCareTypeCode: nullable(string),
          duplicate: nullable(listedRefund),
          similar: array(listedRefund),
          claimedCents: { ...integer, description: 'How much of the invoice they have claimed already' },
        }),
      },
    },
    handler: (request) => checkInvoice(db, request.holder.householdId, request.body, languageOf(request)),
  });
}
