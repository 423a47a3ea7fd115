export { limitRoutes, limitUsageSchema } from './routes.js';
export { usageForCare } from './usage.js';
