export { refundRoutes } from './routes/index.js';
export { attachDocuments } from './attaching.js';
export { decideRefund } from './deciding.js';
export { stageRefund, sweepStagedDrafts } from './staging.js';
export { submitRefund } from './submitting.js';
