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
import { checkInvoice } from '../invoiceChecks.js';
import { listMovements } from '../movements.js';
import { listHouseholdRefunds, readRefund } from '../queries.js';
import { downloadRoute } from './download.js';
import { idParams, listedRefund, movement, refundDetail, sentState } from './schemas.js';

const config = { access: 'holder' };

export function addQueryRoutes(app, { db }) {
  app.get('/refunds', {
    config,
    schema: {
      summary: "The household's requests, newest first",
      querystring: object({}, { state: sentState, beneficiaryId: uuid, category: text(200), year, cursor }),
      response: { 200: list(listedRefund) },
    },
    handler: ({ holder, query }) => listHouseholdRefunds(db, holder.householdId, query),
  });

  app.get('/refunds/:id', {
    config,
    schema: { summary: 'A request or a staged draft', params: idParams, response: { 200: refundDetail } },
    handler: ({ holder, params }) => readRefund(db, holder.householdId, params.id),
  });

  app.get(
    '/refunds/:id/documents/:documentId',
    downloadRoute(db, 'holder', ({ holder }) => holder.householdId),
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
    handler: ({ holder, query }) => listMovements(db, holder.householdId, query),
  });

  app.post('/invoice-checks', {
    config,
    schema: {
      summary: "What the household's earlier requests say about an invoice",
      body: object(
        { providerTaxId: text(200) },
        {
          id: nullable(uuid),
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
        }),
      },
    },
    handler: ({ holder, body }) => checkInvoice(db, holder.householdId, body),
  });
}
