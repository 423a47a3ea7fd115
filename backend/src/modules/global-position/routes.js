import { array, integer, object, string, uuid, year } from '../../shared/schemas.js';
import { globalPosition } from './position.js';

const amounts = { expensesCents: integer, discountsCents: integer, refundedCents: integer };

const position = object({
  householdId: uuid,
  year: integer,
  ...amounts,
  byMember: array(object({ beneficiaryId: uuid, beneficiaryName: string, ...amounts })),
});

export async function globalPositionRoutes(app, { db, clock }) {
  app.get('/global-position', {
    config: { access: 'holder' },
    schema: {
      summary: "The household's expenses, discounts and refunds for a year's care",
      querystring: object({}, { year }),
      response: { 200: position },
    },
    handler: ({ holder, query }) => globalPosition(db, holder.householdId, query.year ?? clock.year()),
  });
}
