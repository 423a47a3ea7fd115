import { repeatWhileOpen } from '../../shared/repeat.js';
import { integer, nullable, object, uuid } from '../../shared/schemas.js';
import { countUnmoved, moveBatch } from './moving.js';
import { sweepObjects } from './objects.js';

const SWEEP_INTERVAL_MS = 60_000;

const config = { access: 'operator' };

export async function documentRoutes(app, context) {
  app.get('/operator/documents', {
    config,
    schema: {
      summary: 'How many files the database itself holds',
      response: { 200: object({ inDatabase: integer }) },
    },
    handler: async () => ({ inDatabase: await countUnmoved(context.db) }),
  });

  app.post('/operator/documents/move', {
    config,
    schema: {
      summary: 'Moves a batch of files to the object store. Call it with each `next`, until that is null',
      body: object({}, { cursor: nullable(uuid) }),
      response: { 200: object({ moved: integer, next: nullable(uuid) }) },
    },
    handler: ({ body }) => moveBatch(context, body.cursor),
  });

  repeatWhileOpen(app, SWEEP_INTERVAL_MS, () => sweepObjects(context));
}
