import { SUPPORT_TYPES } from '@beneficiary/rules';
import { singlePage } from '../../shared/paging.js';
import { prepareReply, sendPrepared } from '../../shared/publicReplies.js';
import { integer, list, number, object, oneOf } from '../../shared/schemas.js';
import { listSupportBrackets } from './brackets.js';

const bracket = object({
  supportType: oneOf(SUPPORT_TYPES),
  incomeFromCents: integer,
  incomeToCents: integer,
  monthlyMaxCents: integer,
  rate: number,
});

export async function homeSupportRoutes(app, { db }) {
  app.get('/support-brackets', {
    config: { access: 'public' },
    schema: { summary: 'Income brackets for homes and home support', response: { 200: list(bracket) } },
    handler: async (request, reply) =>
      sendPrepared(request, reply, prepareReply(reply, singlePage(await listSupportBrackets(db)))),
  });
}
