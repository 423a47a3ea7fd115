import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { sampleCsv, samplePath } from '../../testing/imports.js';
import { runOperatorCli, startTestApp } from '../../testing/index.js';

let server;
let folder;
before(async () => {
  server = await startTestApp();
  folder = await mkdtemp(join(tmpdir(), 'import-'));
});
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const runImport = (...args) => runOperatorCli(server, 'import', ...args);

test('a dry run and an import print their counts', async () => {
  const tried = await runImport('members', samplePath('members'), '--dry-run');
  assert.match(tried.stdout, /^Dry run, nothing saved.* 4 added/);
  const done = await runImport('members', samplePath('members'));
  assert.deepEqual([done.code, done.stdout], [0, 'members: 4 added, 0 updated, 0 unchanged\n']);
});

test('faults are listed by line and column, and cannot control the terminal', async () => {
  const path = join(folder, 'care-types.csv');
  await writeFile(path, sampleCsv('care-types').replace(',80,', ',0.8,').replace('22.50', '\u001b[2J'));
  const { code, stdout, stderr } = await runImport('care-types', path);
  assert.equal(code, 1);
  assert.match(stdout, /^2 +refundRate +0\.8 +This could be a fraction/m);
  assert.match(stdout, /^7 +capPerAct +\\u001b\[2J /m);
  assert.match(stderr, /Nothing was imported/);

  assert.equal(JSON.parse((await runImport('care-types', path, '--json')).stdout).errors.length, 2);
});

test('a missing file is named', async () => {
  const { code, stderr } = await runImport('faq', join(folder, 'absent.csv'));
  assert.equal(code, 1);
  assert.match(stderr, /no file .*absent\.csv/);
});

test('a file whose dates could be read either way is imported once --dates says how', async () => {
  const path = join(folder, 'news.csv');
  await writeFile(path, sampleCsv('news').replace('2027-01-02T09:00:00Z', '01/02/2027'));
  assert.match((await runImport('news', path)).stderr, /Line 2, publishedAt: .*--dates/);
  await runImport('news', path, '--dates', 'month-first');
  assert.equal((await server.visitor.get('/news')).body.items[0].publishedAt, '2027-01-02T00:00:00.000Z');
});
