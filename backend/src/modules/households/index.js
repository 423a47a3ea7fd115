export { CONTACT_COLUMNS, findContact } from './members.js';
export { householdRoutes } from './routes.js';
export { contactFields, contactSchema } from './schemas.js';
