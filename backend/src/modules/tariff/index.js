export { findCareType } from './careTypes.js';
export { careTypeSchema, tariffRoutes } from './routes.js';
