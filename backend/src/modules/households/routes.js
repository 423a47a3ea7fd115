import { listMembers } from './members.js';
import { householdSchema } from './schemas.js';

export async function householdRoutes(app, { db }) {
  app.get('/household', {
    config: { access: 'holder' },
    schema: {
      summary: "The household's members, cards and contact data",
      response: { 200: householdSchema },
    },
    handler: async ({ holder }) => ({
      id: holder.householdId,
      holderId: holder.id,
      members: await listMembers(db, holder),
    }),
  });
}
