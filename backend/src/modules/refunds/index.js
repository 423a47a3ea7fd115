export { refundRoutes } from './routes/index.js';
export { sweepStagedDrafts } from './staging.js';
