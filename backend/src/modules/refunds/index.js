export { refundRoutes } from './routes/index.js';
export { attachDocuments } from './attaching.js';
export { decideRefund } from './deciding.js';
export { PAYEE_RETIRED } from './flags.js';
export { referenceIfSent } from './rows.js';
export { stageRefund, sweepStagedDrafts } from './staging.js';
export { recordStep } from './states.js';
export { submitRefund } from './submitting.js';
