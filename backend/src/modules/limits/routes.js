import { singlePage } from '../../shared/paging.js';
import { array, boolean, integer, list, nullable, object, string, uuid, year } from '../../shared/schemas.js';
import { listLimitUsage } from './usage.js';

const limit = nullable(integer);

const acts = {
  periodYears: integer,
  limitQty: limit,
  usedQty: integer,
  pendingQty: integer,
  remainingQty: { ...limit, description: 'What every period that holds the year still has room for' },
  moreAvailableIn: { ...nullable(integer), description: 'The first year in which more is left than now' },
};

const careTypeUsage = object({
  code: string,
  ...acts,
  usedQtyByYear: { type: 'object', additionalProperties: integer },
  remainingInLaterPeriods: limit,
});

export const limitUsageSchema = object(
  {
    beneficiaryId: uuid,
    year: integer,
    category: string,
    ...acts,
    limitCents: limit,
    usedCents: integer,
    pendingCents: integer,
    remainingCents: limit,
    careTypes: { ...array(careTypeUsage), description: 'Only those that are used or pending' },
  },
  {
    laterCareTypeLimits: {
      type: 'object',
      additionalProperties: integer,
      description: "By code, a later period's lower limit of acts, which a late claim must fit too",
    },
  },
);

export async function limitRoutes(app, context) {
  app.get('/limits', {
    config: { access: 'holder' },
    schema: {
      summary: 'What is used, pending and left in each category, for every member or for one',
      querystring: object(
        {},
        {
          beneficiaryId: uuid,
          year,
          inUse: {
            ...boolean,
            description: 'Leave out categories with no care and all of their limits left',
          },
        },
      ),
      response: { 200: list(limitUsageSchema) },
    },
    handler: async ({ holder, query }) =>
      singlePage(await listLimitUsage(context, holder.householdId, { year: context.clock.year(), ...query })),
  });
}
