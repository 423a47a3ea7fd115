import { listMembers } from './members.js';
import { householdSchema } from './schemas.js';

export async function householdRoutes(app) {
  app.get('/household', {
    config: { access: 'holder', singleRead: true },
    schema: {
      summary: "The household's members, cards and contact data",
      response: { 200: householdSchema },
    },
    handler: async ({ reader, holder }) => ({
      id: holder.householdId,
      holderId: holder.id,
      members: await listMembers(reader, holder.householdId),
    }),
  });
}
