// The real backend, filled with the stand-in's data. It is a process of its own, since Jest cannot load ES modules.
// Each message is `[command, ...args]`, and is answered with the command's result.
import { CONTACT_FIELDS, FLAGS, foldText } from '@beneficiary/rules';
import process from 'node:process';
import { createSessionTokens } from '../../backend/src/modules/sessions/index.js';
import * as testing from '../../backend/src/testing/index.js';
import { makeInvoicePdf } from '../../backend/src/testing/invoices.js';

const { url, db, clock, operator, setTime, close } = await testing.startTestApp();
const sessions = createSessionTokens({ db, clock, settings: { tokenSecret: testing.TOKEN_SECRET } });
const basisPoints = (rate) => Math.round(rate * 10_000);

const COMMANDS = {
  async setTariff(data) {
    await db.query('truncate care_types, category_limits');
    for (const { refundRate, ...careType } of data.careTypes) {
      delete careType.categoryName;
      await testing.addCareType(db, {
        ...careType,
        rateBasisPoints: basisPoints(refundRate),
      });
    }
    for (const limits of data.categoryLimits) await testing.addCategoryLimit(db, limits);
  },

  async addReferenceData(data) {
    for (const { rate, ...bracket } of data.supportBrackets)
      await testing.insert(db, 'support_brackets', { ...bracket, rateBasisPoints: basisPoints(rate) });
    for (const provider of data.providers) {
      delete provider.distanceKm;
      await testing.addProvider(db, provider);
    }
    for (const [id, place] of data.places.entries())
      await testing.insert(db, 'places', {
        ...place,
        id,
        kind: 'municipality',
        searchKey: foldText(place.name),
        words: ` ${foldText(`${place.name} ${place.district}`)}`,
      });
    for (const table of ['faq', 'contacts', 'news'])
      for (const row of data[table]) await testing.insert(db, table, row);
  },

  /** Puts this household, with nothing filed, in place of the last one. */
  async setHousehold({ id, members }) {
    await db.query('truncate households cascade');
    await testing.insert(db, 'households', { id, number: 'H1' });
    for (const { contact, ...member } of members) {
      const fields = Object.fromEntries(CONTACT_FIELDS.map((field) => [field, contact[field]]));
      await testing.insert(db, 'members', { ...member, ...fields });
    }
  },

  signInAt(instant, holderId) {
    setTime(instant);
    return sessions.start(holderId);
  },

  correct: async ({ id }, correction) => testing.bodyOf(testing.correct(operator, id, correction)),

  advanceTo: (refund, state, decision) =>
    testing.advanceTo(operator, refund, state, { checked: FLAGS, ...decision }),
};

process.on('message', async ([command, ...args]) => process.send((await COMMANDS[command](...args)) ?? null));
process.once('disconnect', close);
process.send({ url, invoicePdf: (await makeInvoicePdf()).toString('base64') });
