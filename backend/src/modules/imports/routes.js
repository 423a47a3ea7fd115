import PQueue from 'p-queue';
import { operatorActor } from '../../shared/actors.js';
import { busy, Problem } from '../../shared/errors.js';
import { array, boolean, integer, object, oneOf, string } from '../../shared/schemas.js';
import { addAuditDetails } from '../audit/index.js';
import { importCsv } from './importCsv.js';
import { IMPORT_KINDS } from './kinds/index.js';
import { DATE_ORDERS } from './parsing/dateOrder.js';
import { boundedBody, refuseDeclaredExcess } from './upload.js';

const MAX_RUNNING = 2;
const MAX_WAITING = 20;

const summary = object({
  kind: oneOf(IMPORT_KINDS),
  dryRun: boolean,
  rows: integer,
  added: integer,
  updated: integer,
  unchanged: integer,
  removed: integer,
  kept: { ...integer, description: "Contact values that stay as the app's accepted changes left them" },
  warnings: array(string),
  sha256: string,
});

export async function importRoutes(app, context) {
  const imports = new PQueue({ concurrency: MAX_RUNNING });

  // The handler streams the body itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('text/csv', (request, body, done) => done(null));
  app.addContentTypeParser('*', async () => {
    throw new Problem(415, 'invalid', 'Send the file as the body, with Content-Type: text/csv');
  });

  app.post('/operator/imports/:kind', {
    config: { access: 'operator', documentedBody: { consumes: ['text/csv'], body: string } },
    schema: {
      summary: "Import the scheme's data from a CSV file of up to 1 GB, all or nothing",
      params: object({ kind: oneOf(IMPORT_KINDS) }),
      querystring: object({}, { dryRun: boolean, dates: oneOf(DATE_ORDERS) }),
      response: { 200: summary },
    },
    async handler(request) {
      refuseDeclaredExcess(request.raw);
      if (imports.size >= MAX_WAITING) throw busy();
      return imports.add(() =>
        importCsv(context, {
          kind: request.params.kind,
          source: boundedBody(request.raw),
          actor: operatorActor(request.operator),
          dates: request.query.dates,
          dryRun: request.query.dryRun,
          onMerged: (tx, details) => addAuditDetails(tx, request, details),
        }),
      );
    },
  });
}
