import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { FLAGS } from '@beneficiary/rules';
import { importRows, importSamples, sampleRows } from '../../testing/imports.js';
import {
  OPERATOR,
  addTariff,
  advanceTo,
  assertRefused,
  bodyOf,
  correct,
  refundFields,
  runCli,
  runOperatorCli,
  sendRefund,
  stageWithFile,
  startTestApp,
  transition,
} from '../../testing/index.js';
import { makeInvoicePdf } from '../../testing/invoices.js';

const [INES, JOAO, CEU] = sampleRows('members');
const NEW_IBAN = 'PT50000201231234567890154';
const checked = { checked: FLAGS };

// All that Inês's household will tell the scheme about her, and about nobody else.
const HERS = [
  ...[
    INES.beneficiaryNumber,
    'Conceição',
    INES.birthDate,
    INES.nationalId,
    INES.taxId,
    INES.email,
    INES.mobile,
  ],
  ...[
    INES.iban,
    NEW_IBAN,
    'newer@example.org',
    'refused@example.org',
    'not her address',
    'her-scan',
    'her-draft',
  ],
  ...['FT HERS/1', 'her biopsy', 'her diagnosis', 'her bank', 'N-HERS', 'FT SETTLED/1'],
];

async function startScheme(t) {
  const server = await startTestApp();
  t.after(server.close);
  const { db, operator } = server;
  await addTariff(db);
  await importSamples(server, 'members', 'providers');
  const [ines, joao, ceu] = await db.query(
    'select id, household_id as "householdId" from members order by beneficiary_number',
  );
  const erase = (name = INES.beneficiaryNumber) => operator.post(`/operator/members/${name}/erase`);
  const retireInes = () =>
    importRows(server, 'members', [
      { ...INES, active: 'no' },
      { ...CEU, role: 'holder' },
    ]);
  return { ...server, ines, joao, ceu, erase, retireInes, client: await server.signIn(ines) };
}

const HISTORY = {
  'settled-refunds': [
    {
      ...sampleRows('settled-refunds')[0],
      beneficiaryNumber: INES.beneficiaryNumber,
      invoiceNumber: 'FT SETTLED/1',
    },
  ],
  'network-care': [{ ...sampleRows('network-care')[0], id: 'N-HERS' }],
};

/** Puts something of Inês's in every place that can hold it. */
async function liveAYear(scheme) {
  const { db, operator, client, ines, joao } = scheme;
  async function change(member, fields, verb, body) {
    await bodyOf(client.post('/contact-changes', { beneficiaryId: member.id, ...fields }));
    const [{ id }] = await db.query(`select id from contact_changes where state = 'pending'`);
    await bodyOf(operator.post(`/operator/changes/${id}/${verb}`, body));
  }
  async function payAll(returned) {
    const { run } = await bodyOf(operator.post('/operator/payments'));
    await bodyOf(operator.post(`/operator/payments/${run.id}/done`, { returned }));
  }

  for (const [kind, rows] of Object.entries(HISTORY)) await importRows(scheme, kind, rows);
  const own = await sendRefund(client, ines, { invoiceNumber: 'FT HERS/1' }, { name: 'her-scan.pdf' });
  await advanceTo(operator, own, 'approved', { message: 'For her biopsy' });
  await advanceTo(operator, await sendRefund(client, ines), 'rejected', {
    rejectionReason: 'Not her diagnosis',
  });
  const draft = await stageWithFile(client, refundFields(ines), { name: 'her-draft.pdf' });

  const invoice = { invoiceNumber: 'FT SON/1', buyerTaxId: INES.taxId };
  const sons = await sendRefund(client, joao, invoice, { bytes: await makeInvoicePdf(invoice) });
  await advanceTo(operator, sons, 'approved');
  await payAll([sons.id]);
  await change(ines, { iban: NEW_IBAN, email: 'newer@example.org' }, 'accept');
  await change(ines, { email: 'refused@example.org' }, 'refuse', { reason: 'That is not her address' });
  await bodyOf(correct(operator, sons.id, { account: 'current', message: 'She changed her bank' }));
  await payAll([]);
  await change(joao, { iban: NEW_IBAN }, 'accept');

  for (const q of ['ines Conceição', INES.taxId, `PT ${INES.taxId}`, INES.beneficiaryNumber, 'FT HERS/1']) {
    await bodyOf(operator.get(`/operator/refunds?${new URLSearchParams({ q })}`));
  }
  return { own, draft, sons };
}

async function wholeDatabase(db) {
  const tables = await db.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'places'`,
  );
  const rowsOf = ({ tablename }) =>
    db.query(`select to_jsonb(t) - 'content' as "${tablename}" from ${tablename} t`);
  return JSON.stringify(await Promise.all(tables.map(rowsOf)));
}

const foundIn = (text) =>
  HERS.filter((value) => text.replaceAll(' ', '').includes(value.replaceAll(' ', '')));

test("members export writes all of a person's data and files, and none of anyone else's care", async (t) => {
  const scheme = await startScheme(t);
  const { own, draft } = await liveAYear(scheme);
  const folder = await mkdtemp(join(tmpdir(), 'beneficiary-export-'));
  t.after(() => rm(folder, { recursive: true }));
  const exportHer = () => runOperatorCli(scheme, 'members', 'export', '101', '--out', folder);

  assert.match((await exportHer()).stdout, /4 requests and 3 files/);
  const text = await readFile(join(folder, 'member.json'), 'utf8');
  assert.deepEqual(foundIn(text), HERS);
  const data = JSON.parse(text);
  for (const { id } of [own, draft]) {
    const [{ savedAs }] = data.requests.find((request) => request.id === id).documents;
    assert.deepEqual(await readFile(join(folder, savedAs)), draft.file.bytes);
  }
  const counts = [
    'requestsToTheirAccount',
    'returnedTransfers',
    'invoicesInOthersRequests',
    'sendingsForOthers',
  ];
  assert.deepEqual(
    [...counts, 'changesForOthers', 'sessions'].map((part) => data[part].length),
    [3, 1, 1, 1, 1, 1],
  );
  assert.ok(!text.includes(JOAO.fullName) && !text.includes(scheme.joao.id));
  assert.match((await exportHer()).stderr, /is not empty/);

  const sons = await bodyOf(scheme.operator.get(`/operator/members/${JOAO.beneficiaryNumber}/export`));
  assert.deepEqual([sons.requests.length, sons.requests[0].iban], [1, undefined]);
});

test('members erase asks first, leaves nothing of a person, keeps the totals, and is audited', async (t) => {
  const scheme = await startScheme(t);
  const { db, operator, ines, ceu } = scheme;
  const { own, sons } = await liveAYear(scheme);
  await scheme.retireInes();
  const heir = await scheme.signIn(ceu);
  async function totals() {
    const paths = ['/global-position?year=2026', '/global-position?year=2027', '/limits?year=2027'];
    const replies = await Promise.all(paths.map((path) => bodyOf(heir.get(path))));
    return [
      replies.map(({ byMember: _, ...rest }) => rest),
      await bodyOf(operator.get('/operator/payments')),
    ];
  }
  const before = await totals();
  const eraseTyping = (typed) =>
    runCli(['members', 'erase', '101', '--url', scheme.url, '--token', OPERATOR.token], {}, typed);

  for (const typed of ['', 'no\n'])
    assert.match((await eraseTyping(typed)).stderr, /Conceição[^]*Nothing was erased/);
  assert.deepEqual(foundIn(await wholeDatabase(db)), HERS);
  assert.equal((await eraseTyping('yes\n')).code, 0);
  await assertRefused(scheme.erase(), 409, 'already_erased');
  assert.deepEqual(foundIn(await wholeDatabase(db)), []);

  assert.deepEqual(await totals(), before);
  for (const [client, under] of [
    [heir, ''],
    [operator, '/operator'],
  ]) {
    const fileOf = ({ id, documents }) => client.get(`${under}/refunds/${id}/documents/${documents[0].id}`);
    assert.deepEqual([(await fileOf(own)).status, (await fileOf(sons)).status], [404, 200]);
    const kept = await bodyOf(client.get(`${under}/refunds/${own.id}`));
    assert.equal(kept.amountRefundedCents, 2000);
    assert.doesNotMatch(JSON.stringify(kept), /erased-/);
  }
  const [entry] = (await bodyOf(operator.get(`/operator/audit?subject=${ines.id}`))).items;
  assert.deepEqual(
    [entry.actor, entry.action, entry.status],
    ['operator:ana', 'POST /operator/members/:memberId/erase', 200],
  );

  // Neither an old export nor a new one brings her back, or pays her son's refunds into her account.
  const exports = { ...HISTORY, members: [INES, { ...JOAO, iban: NEW_IBAN }] };
  for (const [kind, rows] of Object.entries(exports)) {
    const { added, warnings } = await importRows(scheme, kind, rows);
    assert.equal(added, 0);
    assert.match(warnings.join(), /erased, so the row is left out/);
  }
  assert.deepEqual(await db.query('select id from members where iban = $1', [NEW_IBAN]), []);
  assert.deepEqual(foundIn(await wholeDatabase(db)), [NEW_IBAN]);
  assert.deepEqual(await totals(), before);
});

test('an active member is not erased, nor one whose request or account waits for a payment', async (t) => {
  const { client, operator, ines, joao, erase, retireInes } = await startScheme(t);
  const requests = [await sendRefund(client, ines), await sendRefund(client, joao)];
  await assertRefused(erase(), 409, 'member_active');
  await retireInes();
  for (const request of requests) {
    await advanceTo(operator, request, 'approved', checked);
    assert.ok((await assertRefused(erase(), 409, 'unpaid_requests')).title.includes(request.reference));
    await bodyOf(transition(operator, request.id, 'paid'));
  }
  await bodyOf(erase());
  await assertRefused(erase('999'), 404, 'not_found');
});

test("an erased share of an invoice still counts against that invoice's total", async (t) => {
  const scheme = await startScheme(t);
  const { client, operator, ines, ceu } = scheme;
  const invoice = { invoiceNumber: 'FT SHARED/1', totalCents: 5000 };
  await advanceTo(
    operator,
    await sendRefund(client, ines, invoice, { bytes: await makeInvoicePdf(invoice) }),
    'paid',
  );
  await scheme.retireInes();
  await bodyOf(scheme.erase());

  const rest = await advanceTo(
    operator,
    await sendRefund(await scheme.signIn(ceu), ceu, invoice),
    'under_review',
  );
  await assertRefused(transition(operator, rest.id, 'approved', checked), 409, 'invoice_exhausted');
});

test('a member who joins again is a new one, whose old care is not counted twice', async (t) => {
  const scheme = await startScheme(t);
  const { ines, ceu } = scheme;
  await liveAYear(scheme);
  const client = await scheme.signIn(ceu).then(async (heir) => (await scheme.retireInes(), heir));
  const position = async () => (await bodyOf(client.get('/global-position?year=2026'))).expensesCents;
  const before = await position();
  await bodyOf(scheme.erase());

  const back = { ...INES, role: 'dependant', joinsAgain: 'yes' };
  const { added, warnings } = await importRows(scheme, 'members', [back]);
  assert.equal(added, 1);
  assert.match(warnings.join(), /joins again, as a new member/);
  for (const [kind, rows] of Object.entries(HISTORY))
    assert.equal((await importRows(scheme, kind, rows)).added, 0);
  assert.equal(await position(), before);

  const anew = await bodyOf(scheme.operator.get(`/operator/members/${INES.beneficiaryNumber}`));
  assert.deepEqual([anew.id === ines.id, anew.requestCount], [false, 0]);
  const { id } = await sendRefund(client, anew, { invoiceNumber: 'ft hers/1' });
  assert.deepEqual((await bodyOf(scheme.operator.get(`/operator/refunds/${id}`))).flags, [
    'claimed_elsewhere',
  ]);
  await advanceTo(scheme.operator, { id, state: 'submitted' }, 'rejected');

  await importRows(scheme, 'members', [{ ...back, active: 'no' }]);
  await bodyOf(scheme.erase());
  assert.deepEqual(foundIn(await wholeDatabase(scheme.db)), []);
});

test("an erased member's number leads to none of their rows, nor does its place in the list", async (t) => {
  const scheme = await startScheme(t);
  await liveAYear(scheme);
  const family = [INES, JOAO, CEU];
  await importRows(
    scheme,
    'members',
    family.map((row) => ({ ...row, active: 'no' })),
  );
  const digestOf = ({ beneficiaryNumber }) => createHash('md5').update(beneficiaryNumber).digest('hex');
  const digests = family.map(digestOf).sort();
  for (const digest of digests.toReversed())
    await bodyOf(scheme.erase(family.find((row) => digestOf(row) === digest).beneficiaryNumber));

  assert.deepEqual((await wholeDatabase(scheme.db)).match(new RegExp(digests.join('|'), 'g')), digests);
});

test('an account that 0.1.0 paid to, without saying whose it was, is erased with its owner', async (t) => {
  const scheme = await startScheme(t);
  await advanceTo(scheme.operator, await sendRefund(scheme.client, scheme.joao), 'paid');
  await scheme.db.query('update refunds set payee_id = null');
  await importRows(scheme, 'members', [{ ...INES, iban: '' }]);
  await importRows(
    scheme,
    'members',
    [INES, JOAO, CEU].map((row) => ({ ...row, iban: '', active: 'no' })),
  );
  await bodyOf(scheme.erase());
  assert.deepEqual(foundIn(await wholeDatabase(scheme.db)), []);

  for (const { beneficiaryNumber } of [JOAO, CEU]) await bodyOf(scheme.erase(beneficiaryNumber));
  assert.deepEqual(await scheme.db.query(`select number from households where number like 'H%'`), [
    { number: 'H2' },
  ]);
});
