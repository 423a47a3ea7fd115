import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TEST_NOW, insert, startTestApp } from '../../testing/index.js';

const server = await startTestApp();
after(server.close);
const { db, visitor } = server;

const idsOf = ({ body }) => body.items.map(({ id }) => id);

test('active questions come in the order of their ids', async () => {
  const question = { topic: 'Refunds', question: 'How long?', answerMarkdown: '**Six** months' };
  for (const id of ['F10', 'F2', 'F1']) await insert(db, 'faq', { id, ...question, active: id !== 'F1' });
  assert.deepEqual((await visitor.get('/faq')).body, {
    items: [
      { id: 'F2', ...question },
      { id: 'F10', ...question },
    ],
    next: null,
  });
});

test('active contacts are listed', async () => {
  const desk = { id: 'C2', kind: 'email', label: 'Refunds desk', value: 'refunds@example.org', hours: null };
  await insert(db, 'contacts', desk);
  await insert(db, 'contacts', { ...desk, id: 'C1', active: false });
  assert.deepEqual((await visitor.get('/contacts')).body.items, [desk]);
});

test('news comes newest first and in pages, each article from its date on', async () => {
  const article = { title: 'Limits', summary: 'In short', body: 'In full', publishedAt: TEST_NOW };
  const ids = Array.from({ length: 31 }, (_, index) => `A${index}`);
  await insert(db, 'news', { ...article, id: 'tomorrow', publishedAt: '2027-03-16T00:00:00Z' });
  await insert(db, 'news', { ...article, id: 'retired', active: false });
  for (const id of ids) await insert(db, 'news', { ...article, id });

  const first = await visitor.get('/news');
  const second = await visitor.get(`/news?cursor=${first.body.next}`);
  assert.deepEqual(idsOf(first), ids.slice(1).reverse());
  assert.deepEqual(second.body, { items: [{ id: 'A0', ...article }], next: null });

  server.setTime('2027-03-16T00:00:00Z');
  assert.equal(idsOf(await visitor.get('/news'))[0], 'tomorrow');
});
