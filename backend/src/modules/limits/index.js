export { limitRoutes, limitUsageSchema } from './routes.js';
export { usageForRequest } from './usage.js';
export { lockAllUsage, lockMemberUsage } from './locks.js';
