import { REFUND_STATES } from '@beneficiary/rules';
import {
  array,
  boolean,
  cursor,
  date,
  integer,
  list,
  nullable,
  object,
  oneOf,
  string,
  text,
  uuid,
} from '../../../shared/schemas.js';
import { limitUsageSchema } from '../../limits/index.js';
import { careTypeSchema } from '../../tariff/index.js';
import { decideRefund, readForDecision } from '../deciding.js';
import { listSentRefunds, readRefund } from '../queries.js';
import { BACK_OFFICE } from '../rows.js';
import { downloadRoute } from './download.js';
import {
  detailFields,
  idParams,
  listedRefund,
  refundDetail,
  refundFields,
  sentState,
  timelineFields,
} from './schemas.js';

const config = { access: 'operator' };

const member = object({
  id: uuid,
  role: string,
  active: boolean,
  fullName: string,
  beneficiaryNumber: string,
  birthDate: date,
  cardValidUntil: date,
  taxId: nullable(string),
});

const estimate = object({
  tariffCents: integer,
  formulaCents: integer,
  payableCents: integer,
  outOfPocketCents: integer,
  decidedBy: string,
  actsLeft: nullable(integer),
  centsLeft: nullable(integer),
});

const refundForDecision = object({
  ...detailFields,
  timeline: array(object({ ...timelineFields, actor: string })),
  member,
  careType: careTypeSchema,
  estimate: nullable(estimate),
  limits: limitUsageSchema,
  similar: array(listedRefund),
});

const decision = object(
  { to: oneOf(REFUND_STATES) },
  {
    message: nullable(text(2000)),
    quantity: nullable({ ...integer, minimum: 1, maximum: 1000 }),
    amountRefundedCents: nullable(integer),
    rejectionReason: nullable(text(2000)),
    resendable: nullable(boolean),
  },
);

export function addOperatorRoutes(app, context) {
  const { db } = context;

  app.get('/operator/refunds', {
    config,
    schema: {
      summary: 'Sent requests, oldest first',
      querystring: object({}, { state: sentState, cursor }),
      response: { 200: list(object({ ...refundFields, iban: nullable(string) })) },
    },
    handler: ({ query }) => listSentRefunds(db, query),
  });

  app.get('/operator/refunds/:id', {
    config,
    schema: {
      summary: 'A request with its member, estimate, limits and similar requests',
      params: idParams,
      response: { 200: refundForDecision },
    },
    handler: ({ params }) => readForDecision(db, params.id),
  });

  app.get(
    '/operator/refunds/:id/documents/:documentId',
    downloadRoute(db, 'operator', () => BACK_OFFICE),
  );

  app.post('/operator/refunds/:id/transitions', {
    config,
    schema: {
      summary: 'Takes a request to its next state',
      params: idParams,
      body: decision,
      response: { 200: refundDetail },
    },
    async handler({ operator, params, body }) {
      await decideRefund(context, operator, params.id, body);
      return readRefund(db, BACK_OFFICE, params.id);
    },
  });
}
