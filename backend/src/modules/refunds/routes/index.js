import { sweepStagedDrafts } from '../staging.js';
import { addOperatorRoutes } from './operator.js';
import { addReadingRoutes } from './reading.js';
import { addSendingRoutes } from './sending.js';

const SWEEP_INTERVAL_MS = 10 * 60_000;

export async function refundRoutes(app, context) {
  addReadingRoutes(app, context);
  addSendingRoutes(app, context);
  addOperatorRoutes(app, context);

  const sweep = () => sweepStagedDrafts(context).catch(() => app.log.warn('staged drafts not swept'));
  const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
}
