import { array, integer, object, string, uuid, year } from '../../shared/schemas.js';
import { globalPosition } from './position.js';

const amounts = { expensesCents: integer, discountsCents: integer, refundedCents: integer };

const position = object({
  householdId: uuid,
  year: integer,
  ...amounts,
  byMember: array(object({ beneficiaryId: uuid, beneficiaryName: string, ...amounts })),
});

export async function globalPositionRoutes(app, { clock }) {
  app.get('/global-position', {
    config: { access: 'holder', singleRead: true },
    schema: {
      summary: "The household's expenses, discounts and refunds for a year's care",
      querystring: object({}, { year }),
      response: { 200: position },
    },
    handler: ({ reader, holder, query }) =>
      globalPosition(reader, holder.householdId, query.year ?? clock.year()),
  });
}
