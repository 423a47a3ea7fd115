export { CONTACT_COLUMNS, findContact } from './members.js';
export { householdRoutes } from './routes.js';
export { contactSchema } from './schemas.js';
