import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { estimateHomeSupport } from '@beneficiary/rules';
import { insert, startTestApp } from '../../testing/index.js';

const server = await startTestApp();
after(server.close);

test('a visitor gets the brackets in order, as the simulator takes them', async () => {
  const low = {
    supportType: 'residential',
    incomeFromCents: 0,
    incomeToCents: 50_000,
    monthlyMaxCents: 40_000,
  };
  const next = { ...low, incomeFromCents: 50_001, incomeToCents: 90_000 };
  await insert(server.db, 'support_brackets', { ...next, rateBasisPoints: 3750 });
  await insert(server.db, 'support_brackets', { ...low, rateBasisPoints: 5000 });

  const { items } = (await server.visitor.get('/support-brackets')).body;
  assert.deepEqual(items, [
    { ...low, rate: 0.5 },
    { ...next, rate: 0.375 },
  ]);
  const household = { supportType: 'residential', costCents: 80_000, householdSize: 2, incomeCents: 100_001 };
  assert.equal(estimateHomeSupport(household, items).supportCents, 30_000);
});
