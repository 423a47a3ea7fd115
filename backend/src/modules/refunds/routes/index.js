import { repeatWhileOpen } from '../../../shared/repeat.js';
import { sweepStagedDrafts } from '../staging.js';
import { addOperatorRoutes } from './operator.js';
import { addQueryRoutes } from './queries.js';
import { addSendingRoutes } from './sending.js';

const SWEEP_INTERVAL_MS = 10 * 60_000;

export async function refundRoutes(app, context) {
  addQueryRoutes(app, context);
  addSendingRoutes(app, context);
  addOperatorRoutes(app, context);

  repeatWhileOpen(app, SWEEP_INTERVAL_MS, () => sweepStagedDrafts(context));
}
