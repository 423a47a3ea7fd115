// What 0.1.0 (commit d1190e2) stored must open whole. `database.sql` is a pg_dump of a database that it filled through
// its API, and `replies.json` is what it then answered. Neither file is ever edited.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { bodyOf, startTestApp } from './testing/index.js';

const read = (name) => readFileSync(new URL(`testing/released/0.1.0/${name}`, import.meta.url), 'utf8');
const released = JSON.parse(read('replies.json'));

// The dump leaves out the places list, which every real database has.
const A_PLACE = `
  insert into public.places values (1, 'municipality', 'coimbra', 'Coimbra', 'Coimbra', 'Coimbra', 40.2, -8.4);`;

const server = await startTestApp({ dump: read('database.sql') + A_PLACE, now: released.now });
after(server.close);
const holder = server.client(released.accessToken);

/** `actual` without the fields that were added since `expected` was written. */
function withoutNewFields(actual, expected) {
  if (Array.isArray(actual)) return actual.map((item, index) => withoutNewFields(item, expected?.[index]));
  if (actual?.constructor !== Object || !expected) return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, withoutNewFields(actual[key], expected[key])]),
  );
}

// `/limits` used to list unused care types too, all with zeroes.
for (const { careTypes } of ['2026', '2027'].flatMap(
  (year) => released.holder[`/limits?year=${year}`].items,
)) {
  careTypes.splice(0, Infinity, ...careTypes.filter(({ usedQty, pendingQty }) => usedQty + pendingQty > 0));
}

for (const [caller, client] of Object.entries({ operator: server.operator, holder })) {
  test(`the ${caller} is told every value that 0.1.0 told them`, async () => {
    for (const [path, expected] of Object.entries(released[caller])) {
      assert.deepEqual(withoutNewFields(await bodyOf(client.get(path)), expected), expected, path);
    }
  });
}

test('every file has the same bytes', async () => {
  const digests = {};
  for (const path of Object.keys(released.files)) {
    digests[path] = createHash('sha256')
      .update(await bodyOf(holder.get(path)))
      .digest('hex');
  }
  assert.deepEqual(digests, released.files);
  assert.equal(Object.keys(digests).length, 11);
});

test('the staged draft can be submitted, and the pending change accepted', async () => {
  const draft = Object.values(released.holder).find(({ state }) => state === 'draft');
  const documentIds = draft.documents.map(({ id }) => id);
  const sent = await bodyOf(holder.post(`/refunds/${draft.id}/submit`, { documentIds }));
  assert.deepEqual([sent.state, sent.amountClaimedCents], ['submitted', 4000]);

  const [change] = released.operator['/operator/changes'].items;
  const { current } = await bodyOf(server.operator.post(`/operator/changes/${change.id}/accept`, {}));
  assert.deepEqual(current, { ...change.current, ...change.fields });
});
