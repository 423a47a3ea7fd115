import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, test } from 'node:test';
import { postCsv, sampleCsv, sampleRows } from '../../testing/imports.js';
import { OPERATOR, startTestApp } from '../../testing/index.js';
import { IMPORT_KINDS } from './index.js';

let server;
before(async () => (server = await startTestApp()));
after(() => server.close());

const countsOf = ({ body: { added, updated, unchanged } }) => [added, updated, unchanged];
const faqCount = async () => (await server.db.query('select count(*) from faq'))[0].count;
const manyFaq = (count, answer = 'Yes.') =>
  `id,topic,question,answerMarkdown,active\n${Array.from({ length: count }, (_, at) => `M${at},Topic,Why?,${answer},yes\n`).join('')}`;

function beginUpload(headers) {
  const upload = request(`${server.url}/api/operator/imports/faq`, {
    method: 'POST',
    headers: { authorization: `Bearer ${OPERATOR.token}`, 'content-type': 'text/csv', ...headers },
  });
  return upload.on('error', () => {});
}

for (const kind of IMPORT_KINDS) {
  test(`the ${kind} sample: a dry run saves nothing, and a second import changes nothing`, async () => {
    const rows = sampleRows(kind).length;
    const tried = await postCsv(server, kind, sampleCsv(kind), '?dryRun=true');
    assert.deepEqual(countsOf(tried), [rows, 0, 0], JSON.stringify(tried.body));
    assert.deepEqual(countsOf(await postCsv(server, kind, sampleCsv(kind))), [rows, 0, 0]);
    assert.deepEqual(countsOf(await postCsv(server, kind, sampleCsv(kind))), [0, 0, rows]);
  });
}

test('the audit trail says who imported which file, with what result', async () => {
  const csv = sampleCsv('faq').replace('F1', 'F2');
  await postCsv(server, 'faq', csv);
  const [entry] = (await server.operator.get('/operator/audit?subject=faq')).body.items;
  assert.deepEqual(
    [entry.actor, entry.status, entry.details.added, entry.details.sha256],
    ['operator:ana', 200, 1, createHash('sha256').update(csv).digest('hex')],
  );
});

test('one bad row at the end of a long file changes nothing', async () => {
  const known = await faqCount();
  const { status, body } = await postCsv(server, 'faq', `${manyFaq(6000)}Z,Topic,,Yes.,yes\n`);
  assert.equal(status, 422);
  assert.deepEqual(body.errors, [
    { row: 6002, field: 'question', code: 'required', message: 'This cell cannot be empty.' },
  ]);
  assert.equal(await faqCount(), known);
});

test('a large file with a fault in every row gets the first hundred', async () => {
  const { body } = await postCsv(server, 'faq', manyFaq(100_000, ''));
  assert.equal(body.errors.length, 100);
  assert.match(body.title, /100 or more faults/);
});

test('stalled uploads hold up no read, and once broken they leave nothing behind', async () => {
  const known = await faqCount();
  const uploads = [beginUpload(), beginUpload()];
  await Promise.all(uploads.map((upload) => new Promise((resolve) => upload.write(manyFaq(5000), resolve))));
  assert.equal((await server.visitor.get('/health')).status, 200);

  for (const upload of uploads) upload.destroy();
  assert.equal((await postCsv(server, 'faq', sampleCsv('faq'))).status, 200);
  assert.equal(await faqCount(), known);
});

test('two imports of one file at once add it once', async () => {
  const replies = await Promise.all([1, 2].map(() => postCsv(server, 'faq', manyFaq(1500))));
  assert.deepEqual(replies.map(countsOf).sort(), [
    [0, 0, 1500],
    [1500, 0, 0],
  ]);
});

test('a file said to be over 1 GB is refused before it is sent', async () => {
  const upload = beginUpload({ 'content-length': 1024 ** 3 + 1 });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  assert.equal(response.statusCode, 413);
});

test('a wrong kind, a wrong media type, no body and no token are each refused', async () => {
  assert.equal((await postCsv(server, 'pets', 'a,b')).body.field, 'kind');
  assert.equal((await server.operator.post('/operator/imports/faq', { id: 1 })).status, 415);
  assert.equal((await server.operator.post('/operator/imports/faq')).body.code, 'file_empty');
  assert.equal((await postCsv({ operator: server.visitor }, 'faq', sampleCsv('faq'))).status, 401);
});
