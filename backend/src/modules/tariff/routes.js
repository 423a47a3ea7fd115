import { singlePage } from '../../shared/paging.js';
import { integer, list, nullable, number, object, string, year } from '../../shared/schemas.js';
import { listCareTypes } from './careTypes.js';

export const careTypeSchema = object({
  code: string,
  name: string,
  category: string,
  refundRate: number,
  capPerActCents: integer,
  annualQtyLimit: nullable(integer),
});

export async function tariffRoutes(app, { db, clock }) {
  app.get('/care-types', {
    config: { access: 'public' },
    schema: {
      summary: "A year's tariff, by name",
      querystring: object({}, { year }),
      response: { 200: list(careTypeSchema) },
    },
    handler: async ({ query }) => singlePage(await listCareTypes(db, query.year ?? clock.year())),
  });
}
