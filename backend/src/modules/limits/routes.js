import { singlePage } from '../../shared/paging.js';
import { array, integer, list, nullable, object, string, uuid, year } from '../../shared/schemas.js';
import { listLimitUsage } from './usage.js';

const limit = nullable(integer);

export const limitUsageSchema = object({
  beneficiaryId: uuid,
  year: integer,
  category: string,
  limitQty: limit,
  usedQty: integer,
  pendingQty: integer,
  remainingQty: limit,
  limitCents: limit,
  usedCents: integer,
  pendingCents: integer,
  remainingCents: limit,
  careTypes: array(object({ code: string, limitQty: limit, usedQty: integer, pendingQty: integer })),
});

export async function limitRoutes(app, { db, clock }) {
  app.get('/limits', {
    config: { access: 'holder' },
    schema: {
      summary: 'What is used, pending and left in each category, for every member or for one',
      querystring: object({}, { beneficiaryId: uuid, year }),
      response: { 200: list(limitUsageSchema) },
    },
    async handler({ holder, query }) {
      const wanted = { year: query.year ?? clock.year(), beneficiaryId: query.beneficiaryId };
      return singlePage(await listLimitUsage(db, holder.householdId, wanted));
    },
  });
}
