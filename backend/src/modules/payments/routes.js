import {
  array,
  date,
  instant,
  integer,
  list,
  nullable,
  object,
  oneOf,
  string,
  text,
  uuid,
} from '../../shared/schemas.js';
import { setAuditSubject } from '../audit/index.js';
import { bankFile } from './bankFile.js';
import { finishRun } from './finishing.js';
import { listRuns, readRun } from './runs.js';
import { HOLD_REASONS, startRun } from './starting.js';

const MAX_RETURNED = 1000;

const config = { access: 'operator' };
const runNumber = { ...string, pattern: '^[1-9]\\d{0,8}$' };
const params = object({ id: runNumber });

const run = object({
  id: integer,
  startedAt: instant,
  startedBy: string,
  transferCount: integer,
  totalCents: { ...integer, description: 'As the run was started, with the transfers that were returned' },
  paidOn: { ...nullable(date), description: 'Null until the run is done' },
  returnedCount: integer,
  returnedCents: integer,
});

const heldRefund = object({
  id: uuid,
  reference: string,
  payeeName: nullable(string),
  iban: string,
  amountCents: integer,
  reason: oneOf(HOLD_REASONS),
});

const start = object({
  run: { ...nullable(run), description: 'Null when there is nothing to pay' },
  heldBack: {
    ...array(heldRefund),
    description: 'The oldest requests whose account must be confirmed or changed',
  },
  heldBackCount: integer,
});

const outcome = object(
  {},
  {
    paidOn: { ...nullable(date), description: 'Today unless given' },
    returned: {
      ...nullable(array(text(60))),
      maxItems: MAX_RETURNED,
      description: 'The references or ids of the requests whose transfers came back',
    },
  },
);

export async function paymentRoutes(app, context) {
  const { db } = context;

  app.post('/operator/payments', {
    config,
    schema: {
      summary: 'Starts a payment run with the approved requests that are in none',
      response: { 200: start },
    },
    async handler(request) {
      const started = await startRun(context, request.operator);
      if (started.run) await setAuditSubject(db, request, String(started.run.id));
      return started;
    },
  });

  app.get('/operator/payments', {
    config,
    schema: {
      summary: 'Payment runs, newest first',
      querystring: object({}, { cursor: runNumber }),
      response: { 200: list(run) },
    },
    handler: ({ query }) => listRuns(db, query),
  });

  app.get('/operator/payments/:id', {
    config,
    schema: { summary: 'A payment run', params, response: { 200: run } },
    handler: (request) => readRun(db, request.params.id),
  });

  app.get('/operator/payments/:id/file', {
    config,
    schema: {
      summary: "A run's transfers as CSV, without those that were returned",
      params,
      response: { 200: { description: 'The file', content: { 'text/csv': { schema: string } } } },
    },
    async handler(request, reply) {
      const { id } = await readRun(db, request.params.id);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="payment-run-${id}.csv"`)
        .send(bankFile(db, id));
    },
  });

  app.post('/operator/payments/:id/done', {
    config,
    schema: {
      summary: 'Records a run as paid, except for the transfers that were returned',
      params,
      body: outcome,
      response: { 200: run },
    },
    handler: ({ operator, params: { id }, body }) => finishRun(context, operator, id, body),
  });
}
