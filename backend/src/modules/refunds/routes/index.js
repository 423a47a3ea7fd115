import { languageOf } from '../../../shared/languages.js';
import { repeatWhileOpen } from '../../../shared/repeat.js';
import { createExpectations } from '../expectations.js';
import { readRefund } from '../queries.js';
import { readInBackground } from '../sentInvoices.js';
import { sweepStagedDrafts } from '../staging.js';
import { operatorRoutes } from './operator.js';
import { queryRoutes } from './queries.js';
import { sendingRoutes } from './sending.js';

const SWEEP_INTERVAL_MS = 10 * 60_000;

export async function refundRoutes(app, context) {
  const expectationOf = createExpectations(context);

  /** The request `id` as its holder sees it. */
  async function showRefund(request, id) {
    const refund = await readRefund(context.db, request.holder.householdId, id, languageOf(request));
    return { ...refund, expected: await expectationOf(refund) };
  }

  const readLater = readInBackground(app, context);
  for (const routes of [queryRoutes, sendingRoutes, operatorRoutes]) {
    await app.register(routes, { ...context, showRefund, readLater });
  }
  repeatWhileOpen(app, SWEEP_INTERVAL_MS, () => sweepStagedDrafts(context));
}
