export { limitRoutes, limitUsageSchema } from './routes.js';
export { usageForCare } from './usage.js';
export { lockAllUsage, lockMemberUsage } from './locks.js';
