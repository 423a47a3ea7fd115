// Generated bad requests on every route, then damaged and oversized files: no 5xx, crash or hang, within memory caps.
// `npm run drill:bad-input [-- SEED [REFUSALS]]`. Another seed tries other requests.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { DECODING_CAPS, PDF_CHECK_CAPS } from '../backend/src/modules/invoices/caps.js';
import { bodyOf } from '../backend/src/testing/index.js';
import { ROUTE_TABLE, callRoute, setScene } from '../backend/src/testing/routeTable.js';
import { badCalls } from './support/badCalls.js';
import { badFiles } from './support/badFiles.js';
import { runDrill } from './support/scheme.js';

const SEED = Number(process.argv[2] ?? 1);
const REFUSALS_WANTED = Number(process.argv[3] ?? 10_000);
const CALLS_PER_SCENE = Math.ceil(REFUSALS_WANTED / 100);
const HANG_MS = 30_000;
// A child is stopped once it is seen past its cap, by when it has taken a little more.
const OVERSHOOT = 1.25;
const childCapMb = ({ memoryBytes }) => (memoryBytes / 2 ** 20) * OVERSHOOT;
/** A process is the first of these whose program is in its command line. */
const PROCESSES = [
  { name: 'a decoder', program: /decoderProcess/, capMb: childCapMb(DECODING_CAPS), peakMb: 0 },
  { name: 'a PDF check', program: /pdfCheckerProcess/, capMb: childCapMb(PDF_CHECK_CAPS), peakMb: 0 },
  { name: 'the API or an import', program: /./, capMb: 512, peakMb: 0 },
];

const faults = new Map();
const counts = { calls: 0, refused: 0 };

/** Ends the drill as soon as one of the node's processes passes its cap. */
async function watchMemory(node) {
  for (;;) {
    const { stdout } = await promisify(execFile)('ps', [
      '-ww',
      '-o',
      'rss=,args=',
      '-g',
      String(node.process.pid),
    ]);
    for (const line of stdout.trim().split('\n')) {
      const kind = PROCESSES.find(({ program }) => program.test(line));
      kind.peakMb = Math.max(kind.peakMb, Math.round(parseInt(line) / 1024));
      assert.ok(kind.peakMb <= kind.capMb, `The process of ${kind.name} took ${kind.peakMb} MB`);
    }
    await pause(100);
  }
}

async function attempt(client, route, call) {
  const hang = setTimeout(() => assert.fail(`${route} hung`), HANG_MS);
  const reply = await callRoute(client, route, call).catch(({ cause }) => ({
    status: 'no reply',
    body: { code: cause?.code },
  }));
  clearTimeout(hang);
  const { status, body } = reply;
  const isClearRefusal = status >= 400 && status < 500 && body.status === status && body.code && body.title;
  counts.calls += 1;
  if (isClearRefusal) counts.refused += 1;
  else if (!(status < 400))
    faults.set(
      `${route} → ${status} ${body.code}`,
      fc
        .stringify({ ...call, files: call.files?.[0].name })
        .replace(/(.)\1{20,}/g, '$1…')
        .slice(0, 500),
    );
  return reply;
}

async function sendBadRequests(scheme) {
  const [node] = scheme.nodes;
  const { paths } = await bodyOf(node.client().get('/openapi.json'));
  assert.equal(
    Object.values(paths).flatMap(Object.keys).length,
    Object.keys(ROUTE_TABLE).length,
    'The table lacks a route',
  );
  // Some spoilt calls turn out to be good ones, so rounds go on until enough have been refused.
  for (let seed = SEED * 1000; counts.refused < REFUSALS_WANTED; seed += 1) {
    for (const [route, { access, call }] of Object.entries(ROUTE_TABLE)) {
      const [method, pattern] = route.split(' ');
      const operation = paths[`/api${pattern.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
      const scene = await setScene(scheme);
      const rightful = { holder: scene.client, operator: scheme.operator }[access]?.token;
      for (const { token = rightful, ...bad } of fc.sample(badCalls(call(scene), method, operation), {
        seed,
        numRuns: CALLS_PER_SCENE,
      })) {
        await attempt(node.client(token), route, bad);
      }
    }
  }
}

async function sendBadFiles(scheme, files) {
  const { client, draft } = await setScene(scheme);
  for (const { mayBeRead, ...file } of files) {
    const call = { params: { id: draft.id }, files: [{ id: randomUUID(), ...file }] };
    const [reading] = await Promise.all(
      ['POST /invoice-readings', 'POST /refunds/:id/documents'].map((route) => attempt(client, route, call)),
    );
    assert.ok(mayBeRead || !reading.body.invoice, `An invoice was read from the ${file.name}`);
  }
}

const files = await badFiles(SEED);
await runDrill({ nodeCount: 1 }, async (scheme) => {
  const [node] = scheme.nodes;
  watchMemory(node);
  // The scenes' files count as read, since searching each for a code would take most of the drill's time.
  await scheme.db.exec(`alter table documents alter invoices set default '[]'`);
  await sendBadRequests(scheme);
  const { calls, refused } = counts;
  await sendBadFiles(scheme, files);

  if (faults.size > 0) console.error(node.process.output());
  assert.deepEqual(Object.fromEntries(faults), {});
  assert.doesNotMatch(node.process.output(), /crashed|will be replaced/);
  return {
    routes: Object.keys(ROUTE_TABLE).length,
    'generated requests': calls,
    'refused with a problem document': refused,
    'bad files, each read and uploaded': files.length,
    ...Object.fromEntries(PROCESSES.map(({ name, peakMb }) => [`peak memory of ${name} (MB)`, peakMb])),
  };
});
