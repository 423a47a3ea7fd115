import { EVIDENCE_KINDS, dayShownFor } from '@beneficiary/rules';
import { languageOf } from '../../shared/languages.js';
import { prepareReply, sendPrepared } from '../../shared/publicReplies.js';
import {
  array,
  boolean,
  date,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
  year,
} from '../../shared/schemas.js';
import { currentTariff } from './currentTariff.js';
import { tariffReply } from './tariffReply.js';

// This year and last, in each language, with room to spare.
const MAX_KEPT_REPLIES = 16;

export const careTypeSchema = object({
  code: string,
  name: string,
  category: { ...string, description: 'The same in every language' },
  categoryName: string,
  refundRate: number,
  capPerActCents: integer,
  annualQtyLimit: { ...nullable(integer), description: 'The acts allowed in `periodYears`' },
  periodYears: integer,
  requires: array(oneOf(EVIDENCE_KINDS)),
  from: date,
  active: boolean,
});

const categoryLimit = object({
  category: string,
  year: integer,
  limitQty: nullable(integer),
  limitCents: nullable(integer),
  periodYears: integer,
});

export async function tariffRoutes(app, { db, clock }) {
  const replies = new Map();

  app.get('/care-types', {
    config: { access: 'public' },
    schema: {
      summary: 'The care types of a day, by name: `on`, or else the day of `year` that is nearest to today',
      querystring: object({}, { year, on: date }),
      response: {
        200: object({
          items: array(careTypeSchema),
          next: nullable(string),
          otherRows: { ...array(careTypeSchema), description: "The year's earlier, later and retired rows" },
          categoryLimits: array(categoryLimit),
        }),
      },
    },
    async handler(request, reply) {
      const tariff = await currentTariff(db);
      const day = request.query.on ?? dayShownFor(request.query.year ?? clock.year(), clock.today());
      const language = languageOf(request);
      const key = `${tariff.version} ${day} ${language}`;
      if (!replies.has(key)) {
        if (replies.size >= MAX_KEPT_REPLIES) replies.clear();
        replies.set(key, prepareReply(reply, tariffReply(tariff, day, language)));
      }
      return sendPrepared(request, reply, replies.get(key));
    },
  });
}
