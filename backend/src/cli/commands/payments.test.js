import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { HOLDER_IBAN, advanceTo, runOperatorCli, sendRefund, startWithTariff } from '../../testing/index.js';

const server = await startWithTariff();
const folder = await mkdtemp(join(tmpdir(), 'payments-cli-'));
after(() => rm(folder, { recursive: true }));
process.chdir(folder);

async function succeeds(...args) {
  const { code, stdout, stderr } = await runOperatorCli(server, ...args);
  assert.equal(code, 0, stderr);
  return stdout;
}

async function fails(...args) {
  const { code, stderr } = await runOperatorCli(server, ...args);
  assert.equal(code, 1);
  return stderr;
}

async function submitted(household) {
  const { client, child } = await server.family(household);
  return sendRefund(client, child);
}

test('no file is written over, a lost one can be had again, and a returned transfer is named', async () => {
  const refund = await submitted({ holder: { fullName: 'Inês Simões' } });
  const { reference } = await advanceTo(server.operator, refund, 'approved');
  await writeFile('payment-run-1.csv', 'mine');

  assert.doesNotMatch(await fails('payments', 'start', '--out', 'payment-run-1.csv'), /was started/);
  assert.match(await fails('payments', 'start'), /exists already[^]*`payments file 1 --out FILE`/);
  assert.match(await succeeds('payments', 'file', '1', '--out', 'bank.csv'), /1 transfer, €20\.00/);
  assert.equal(await readFile('payment-run-1.csv', 'utf8'), 'mine');
  assert.ok(
    (await readFile('bank.csv', 'utf8')).endsWith(`${reference},Inês Simões,${HOLDER_IBAN},20.00\r\n`),
  );
  assert.equal((await stat('bank.csv')).mode & 0o777, 0o600);

  assert.match(await succeeds('payments', 'done', '1', '--returned', reference), /Returned: 1 transfer/);
  assert.match(
    await succeeds('payments', 'start'),
    new RegExp(`no run[^]*${reference} .*returned[^]*--account same`),
  );
  assert.match(await succeeds('payments', 'list'), /operator:ana +1 +20\.00 +2027-03-15 +1 \(20\.00\)/);
  assert.deepEqual((await readdir('.')).sort(), ['bank.csv', 'payment-run-1.csv']);
});

test('plain requests take two commands each, and two more pay them all', async () => {
  const count = process.env.LONG_TESTS ? 200 : 2;
  const ids = [];
  while (ids.length < count) ids.push((await submitted()).id);

  let commands = 0;
  const type = (...args) => {
    commands += 1;
    return succeeds(...args);
  };
  for (let left = count; left > 0; left -= 1) {
    const [, reference] = /^Reference +(\S+)/m.exec(await type('refunds', 'next'));
    await type('refunds', 'approve', reference);
  }
  const [, run] = /`payments done (\d+)`/.exec(await type('payments', 'start'));
  await type('payments', 'done', run);

  const paid = await server.db.query(
    `select id from refunds where state = 'paid' and id = any ($1::uuid[])`,
    [ids],
  );
  assert.deepEqual([paid.length, commands], [count, 2 * count + 2]);
  assert.equal(await succeeds('refunds', 'next'), 'No request is waiting for review.\n');
});
