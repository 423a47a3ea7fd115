import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addCareType, bodyOf, startTestApp } from '../../testing/index.js';

const server = await startTestApp();
after(server.close);

test("a year's tariff takes each care type's latest row, leaves out the retired, and sorts by name", async () => {
  const rows = [
    { code: 'A', name: 'Psicologia', rateBasisPoints: 7250 },
    { code: 'A', name: 'Psicologia', year: 2027, rateBasisPoints: 8000, annualQtyLimit: 3 },
    { code: 'B', name: 'Óculos' },
    { code: 'B', name: 'Óculos', year: 2028, active: false },
    { code: 'C', name: 'análises', year: 2028 },
  ];
  for (const row of rows) await addCareType(server.db, { category: 'Any', ...row });
  const tariff = async (query) => {
    const { items } = await bodyOf(server.visitor.get(`/care-types${query}`));
    return items.map(({ code, refundRate, annualQtyLimit }) => `${code} ${refundRate} ${annualQtyLimit}`);
  };
  assert.deepEqual(await tariff('?year=2026'), ['B 0.8 null', 'A 0.725 null']);
  assert.deepEqual(await tariff(''), ['B 0.8 null', 'A 0.8 3']);
  assert.deepEqual(await tariff('?year=2030'), ['C 0.8 null', 'A 0.8 3']);
});
