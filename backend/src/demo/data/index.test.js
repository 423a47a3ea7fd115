import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limitStatus, SENT_STATES } from '@beneficiary/rules';
import { loadPlaces } from '../../modules/providers/index.js';
import { startTestApp } from '../../testing/index.js';
import { loadDemoData } from './index.js';

async function signInAs(server, nationalId) {
  const [holder] = await server.db.query(
    'select id, household_id as "householdId" from members where national_id = $1',
    [nationalId],
  );
  return { holder, client: await server.signIn(holder) };
}

const itemsAt = async (client, path) => (await client.get(path)).body.items;

const statusOf = ({ limitQty, usedQty, limitCents, usedCents }) =>
  limitCents === null ? limitStatus(limitQty, usedQty) : limitStatus(limitCents, usedCents);

const SHOWN_CATEGORIES = ['Consultations', 'Dental', 'Diagnostics', 'Optical', 'Therapies', 'Thermal spa'];

for (const now of ['2028-01-01T00:00:00.000Z', '2027-08-31T23:10:00.000Z']) {
  test(`the demo's data is whole at ${now}`, async (t) => {
    const server = await startTestApp({ now });
    t.after(server.close);
    await loadPlaces(server.db);
    await loadDemoData(server);
    const { holder, client } = await signInAs(server, '90000001');
    const year = server.clock.year();

    const refunds = await itemsAt(client, '/refunds');
    assert.deepEqual(new Set(refunds.map(({ state }) => state)), new Set(SENT_STATES));
    assert.ok(refunds.every(({ updatedAt }) => updatedAt <= now));

    for (const { id, state } of refunds.filter((refund) => !['paid', 'rejected'].includes(refund.state))) {
      assert.ok((await client.get(`/refunds/${id}`)).body.expected?.by, state);
    }
    const flagged = [];
    for (const state of ['submitted', 'under_review', 'awaiting_documents', 'approved']) {
      flagged.push(
        ...(await itemsAt(server.operator, `/operator/refunds?state=${state}`)).flatMap(({ flags }) => flags),
      );
    }
    assert.deepEqual(flagged, ['document_missing']);

    for (const [path, field] of Object.entries({
      '/care-types': 'name',
      '/faq': 'answerMarkdown',
      '/contacts': 'label',
      '/news': 'body',
    })) {
      const textsIn = async (language) =>
        (await server.visitor.send('GET', path, undefined, { 'accept-language': language })).body.items.map(
          (item) => item[field],
        );
      const english = await textsIn('en');
      assert.deepEqual(
        (await textsIn('pt')).filter((text) => english.includes(text)),
        [],
        path,
      );
    }

    const limits = await itemsAt(client, `/limits?beneficiaryId=${holder.id}`);
    assert.deepEqual(
      limits
        .filter(({ category }) => SHOWN_CATEGORIES.includes(category))
        .map((usage) => [usage.category, usage.usedQty, statusOf(usage)]),
      [
        ['Consultations', 1, 'available'],
        ['Dental', 0, 'available'],
        ['Diagnostics', 1, 'no_limit'],
        ['Optical', 1, 'used_up'],
        ['Therapies', 10, 'available'],
        ['Thermal spa', 0, 'not_covered'],
      ],
    );

    for (const shown of [year, year - 1]) {
      const { body } = await client.get(`/global-position?year=${shown}`);
      assert.ok(body.discountsCents > 0 && body.refundedCents > 0);
    }
    for (const town of ['Coimbra', 'Lisboa', 'Porto', 'Évora']) {
      assert.ok((await itemsAt(client, `/providers?town=${town}&radiusKm=5`)).length >= 16, town);
    }
    assert.equal((await itemsAt(client, '/news')).length, 4);
    assert.deepEqual(await itemsAt((await signInAs(server, '90000004')).client, '/refunds'), []);
  });
}
