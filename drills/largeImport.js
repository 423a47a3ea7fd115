// Imports 1.3 million made-up members into `serve` on a throwaway PostgreSQL, while a holder keeps using the API.
// `npm run drill:import [-- MEMBERS]`. It reads peak memory from /proc, so it needs Linux.
import assert from 'node:assert/strict';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { taxIdCheckDigit } from '@beneficiary/rules';
import { createAccessTokens, openSession } from '../backend/src/modules/sessions/index.js';
import { createClock } from '../backend/src/shared/clock.js';
import { openDatabase } from '../backend/src/shared/database/index.js';
import { createHttpClient } from '../backend/src/testing/httpClient.js';
import { sampleCsv } from '../backend/src/testing/imports.js';
import {
  addHousehold,
  addTariff,
  launch,
  runOperatorCli,
  sendRefund,
  serveEnv,
} from '../backend/src/testing/index.js';
import { childrenOf, commandOf, peakMegabytes } from '../bench/support/servers.js';
import { startPostgres } from '../scripts/postgres.js';

const MEMBERS = Number(process.argv[2] ?? 1_300_000);
const HOUSEHOLD_SIZE = 3;
const MAX_MEMORY_MB = 300;
const QUIET_MS = 20_000;
const BETWEEN_READS_MS = 5;
const BETWEEN_SENDINGS_MS = 2000;
const BETWEEN_LOOKS_MS = 250;
const MAX_DRILL_MS = 30 * 60_000;

/** `edition` changes every tenth member's e-mail. */
function* memberLines(edition) {
  yield `${sampleCsv('members').split('\n')[0]}\n`;
  for (let serial = 1; serial <= MEMBERS; serial += 1) {
    const household = Math.ceil(serial / HOUSEHOLD_SIZE);
    const role = serial % HOUSEHOLD_SIZE === 1 ? 'holder' : 'dependant';
    const nationalId = String(10_000_000 + serial);
    const email = `member${serial}.${serial % 10 === 0 ? edition : 1}@example.org`;
    yield (
      `${serial},H${household},${role},Conceição Exemplo ${serial},14/03/1982,2035-12-31,${nationalId},` +
      `${nationalId}${taxIdCheckDigit(nationalId)},${email},910000001,"Rua do Exemplo ${household}, 2.º Esq",` +
      `3000-001,Coimbra,PT50999900010000000000167,citizen_card,${nationalId},2031-05-01,yes\n`
    );
  }
}

async function signInHolder(db, url, tokenSecret) {
  const clock = createClock();
  const { holder } = await addHousehold(db);
  const sessionId = await openSession({ db, clock }, holder.id);
  const token = createAccessTokens({ settings: { tokenSecret }, clock }).issue({ ...holder, sessionId });
  const client = createHttpClient(`${url}/api`, token);
  return {
    read: async () => assert.equal((await client.get('/household')).status, 200),
    send: () => sendRefund(client, holder, { careDate: clock.today() }),
  };
}

/** The sorted times, in milliseconds, of `call` repeated until `work` ends. */
async function timesDuring(work, call, gapMs) {
  let isOver = false;
  work.finally(() => (isOver = true));
  const times = [];
  while (!isOver) {
    const started = performance.now();
    await call();
    times.push(performance.now() - started);
    await pause(gapMs);
  }
  return times.sort((first, second) => first - second);
}

const rounded = (number) => Number(number.toFixed(1));

/** Of the worker and its parser, which ends with the import. The PDF checker is there for the holder's sendings. */
async function peakMbDuring(work, workerPid) {
  let most = 0;
  const parsers = () => childrenOf(workerPid).filter((pid) => commandOf(pid).includes('parserProcess'));
  await timesDuring(
    work,
    () => (most = Math.max(most, peakMegabytes(workerPid, parsers()))),
    BETWEEN_LOOKS_MS,
  );
  return Math.round(most);
}

async function measure(holder, workerPid, work) {
  const started = performance.now();
  const [seconds, reads, sendings, peakMb] = await Promise.all([
    work.then(() => (performance.now() - started) / 1000),
    timesDuring(work, holder.read, BETWEEN_READS_MS),
    timesDuring(work, holder.send, BETWEEN_SENDINGS_MS),
    peakMbDuring(work, workerPid),
  ]);
  return {
    seconds: rounded(seconds),
    'peak MB': peakMb,
    'read p50 ms': rounded(reads[Math.floor(reads.length * 0.5)]),
    'read p99 ms': rounded(reads[Math.floor(reads.length * 0.99)]),
    'slowest sending ms': Math.round(sendings.at(-1)),
  };
}

async function importFile(url, path, expected) {
  const { stdout, stderr } = await runOperatorCli({ url }, 'import', 'members', path, '--json');
  const { added, updated } = JSON.parse(stdout || '{}');
  assert.deepEqual({ added, updated }, expected, stderr);
}

setTimeout(() => assert.fail('The drill ran out of time'), MAX_DRILL_MS).unref();
const folder = await mkdtemp(join(tmpdir(), 'large-import-'));
const postgres = await startPostgres({ shared_buffers: '512MB', max_wal_size: '4GB' });
const env = serveEnv(postgres.url, { RATE_LIMIT_PER_HOLDER: '1000000', LOG_LEVEL: 'error' });
const node = launch(['serve'], env);
const db = await openDatabase({ url: postgres.url });
try {
  const url = await node.ready();
  const [workerPid] = childrenOf(node.pid);
  const [first, second] = [join(folder, 'first.csv'), join(folder, 'second.csv')];
  await pipeline(memberLines(1), createWriteStream(first));
  await pipeline(memberLines(2), createWriteStream(second));
  console.log(`${MEMBERS} members, ${Math.round((await stat(first)).size / 2 ** 20)} MB`);

  await addTariff(db);
  // The holder's files count as read, since a decoder's memory is not the import's.
  await db.exec(`alter table documents alter invoices set default '[]'`);
  const newHolder = () => signInHolder(db, url, env.TOKEN_SECRET);
  await measure(await newHolder(), workerPid, pause(QUIET_MS / 4));
  const phases = {
    quiet: () => pause(QUIET_MS),
    'first import': () => importFile(url, first, { added: MEMBERS, updated: 0 }),
    'a tenth changed': () => importFile(url, second, { added: 0, updated: Math.floor(MEMBERS / 10) }),
    'quiet again': () => pause(QUIET_MS),
  };
  const results = {};
  for (const [name, begin] of Object.entries(phases))
    results[name] = await measure(await newHolder(), workerPid, begin());
  console.table(results);

  const [{ count }] = await db.query('select count(*) from members where beneficiary_number < $1', ['8']);
  assert.equal(count, MEMBERS);
  assert.ok(
    Object.values(results).every((phase) => phase['peak MB'] < MAX_MEMORY_MB),
    `The worker and its parser passed ${MAX_MEMORY_MB} MB`,
  );
} finally {
  await db.close();
  await node.kill();
  await postgres.stop();
  await rm(folder, { recursive: true });
}
