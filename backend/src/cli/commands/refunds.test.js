import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
  HOLDER_IBAN,
  OPERATOR,
  aFile,
  advanceTo,
  bodyOf,
  lineItem,
  runCli,
  runOperatorCli,
  sendRefund,
  startWithTariff,
  uploadFiles,
} from '../../testing/index.js';
import { makeInvoicePdf } from '../../testing/invoices.js';
import { announceDemo } from '../runningDemo.js';

const server = await startWithTariff();
const folder = await mkdtemp(join(tmpdir(), 'refunds-cli-'));
after(() => rm(folder, { recursive: true }));
process.env.BENEFICIARY_HOME = join(folder, 'home');

async function refunds(...args) {
  const { code, stdout, stderr } = await runOperatorCli(server, 'refunds', ...args);
  assert.equal(code, 0, stderr);
  return stdout;
}

test('a request travels from Submitted to Paid, and its files are saved under safe names', async () => {
  const { client, child, holder } = await server.family();
  const { id, reference } = await sendRefund(client, child, {
    careTypeCode: 'PHY',
    amountClaimedCents: 30_000,
  });
  await refunds('review', reference.toLowerCase());
  await refunds('ask', id, '--message', 'Send the report');
  await refunds('resume', reference, '--message', 'It came by post');
  await refunds('ask', id, '--message', 'Send the prescription');
  const answer = await aFile({ name: '..$(Receita Médica).exe' });
  await bodyOf(uploadFiles(client, id, [answer]));

  const files = join(folder, 'files');
  const shown = await refunds('show', id, '--save', files);
  assert.match(shown, /1 x PHY .* 300\.00 +70%, up to 12\.00 an act +1 +12\.00 +the cap per act/);
  assert.match(shown, /Therapies +1 +60 of 60 +600\.00 of 600\.00/);
  assert.match(shown, /awaiting_documents +operator:ana +Send the prescription/);
  assert.deepEqual((await readdir(files)).sort(), [`${id}-1-invoice.pdf`, `${id}-2-receita-medica.pdf`]);
  assert.deepEqual(await readFile(join(files, `${id}-2-receita-medica.pdf`)), answer.bytes);

  const approved = await refunds(
    'approve',
    id,
    '--quantity',
    '10',
    '--amount',
    '112,50 €',
    '--message',
    'One was private',
  );
  assert.equal(approved, `${reference} is now approved: €112.50 to ${HOLDER_IBAN} (${holder.fullName})\n`);
  assert.equal(JSON.parse(await refunds('pay', id, '--json')).state, 'paid');
  const trail = await runOperatorCli(server, 'audit', '--subject', reference, '--json');
  assert.deepEqual(JSON.parse(trail.stdout)[0].details, { to: 'paid' });
});

test('a flagged invoice is explained, and each refusal leads to the command that works', async () => {
  const { client, child } = await server.family({ dependants: [{ fullName: 'Zélia Brandão' }] });
  const invoice = { invoiceNumber: 'FR 2027/9', buyerTaxId: '123456789', totalCents: 9000 };
  const lineItems = [lineItem('DEN-SC', 4500), lineItem('DEN-FI', 6000)];
  const bytes = await makeInvoicePdf(invoice);
  const sent = await sendRefund(
    client,
    child,
    { invoiceNumber: invoice.invoiceNumber, lineItems },
    { bytes },
  );
  const { reference } = sent;
  const refusalOf = async (...args) =>
    (await runOperatorCli(server, 'refunds', 'approve', reference, ...args)).stderr;
  const checked = ['--checked', 'buyer_differs'];

  assert.ok((await refusalOf()).includes(`\`refunds review ${reference}\``));
  const shown = await refunds('next');
  assert.match(shown, /^Flags\n +buyer_differs: .*123456789/);
  assert.match(shown, /Invoice total +€90\.00\. THE CLAIM IS ABOVE/);
  assert.match(
    await refunds('list', '--find', 'zelia bran'),
    /2027-03-15 .* 1 x DEN-SC \+1 .* buyer_differs\n$/,
  );
  assert.match(await refusalOf(), /--checked buyer_differs\n$/);
  assert.match(
    await refusalOf(...checked, '--amount', '5'),
    /--line "1 x DEN-SC 45.00" --line "1 x DEN-FI 60.00"/,
  );
  assert.match(await refusalOf(...checked), /within €90\.00[^]*--line/);

  assert.match(
    await refunds('approve', reference, ...checked, '--line', '3 x DEN-SC 60.00'),
    /approved: €32\.00/,
  );
  const lines = ['--line', '1 x DEN-SC 30', '--line', '1 x DEN-FI 60 refund 10'];
  assert.match(
    await refunds('correct', reference, ...lines, '--message', 'Misread'),
    /still approved: €30\.00/,
  );
  assert.match(
    await refunds('show', reference),
    /10\.00 +the operator\n\nThe holder's own lines\n.*\n1 x DEN-SC .* 45\.00/,
  );
  await refunds('pay', reference);
});

test('a refusal exits non-zero and says why', async () => {
  const { client, child } = await server.family();
  const { id } = await advanceTo(server.operator, await sendRefund(client, child), 'under_review');
  const failures = [
    [['pay', id], /from under_review to paid \(wrong_state\)/],
    [['approve', id, '--amount', '1.234'], /ambiguous/],
    [['approve', id, '--amount', '25'], /at most €20\.00/],
    [['reject', id], /--reason/],
    [['approve', id, '--amount', '5'], /Add --message/],
    [['correct', id, '--message', 'Confirmed'], /one thing to correct[^]*--account/],
    [['show', '../changes'], /whole id/],
  ];
  for (const [args, cause] of failures) {
    const { code, stderr } = await runOperatorCli(server, 'refunds', ...args);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
  const rejected = JSON.parse(await refunds('reject', id, '--reason', 'Blurred', '--json'));
  assert.deepEqual([rejected.rejectionReason, rejected.resendable], ['Blurred', false]);
  assert.match(
    await refunds('correct', id, '--resendable', '--message', 'Send a sharper photo'),
    /may be sent again/,
  );
});

test("users' text cannot drive the terminal", async () => {
  const fullName = 'Eve\u001b[2J\u009b31m\u202e\nfake row';
  const { client, child } = await server.family({ dependants: [{ fullName }] });
  const { id } = await sendRefund(client, child);
  assert.ok(
    (await refunds('list', '--state', 'submitted')).includes('Eve\\u001b[2J\\u009b31m\\u202e fake row'),
  );
  const json = await refunds('show', id, '--json');
  assert.ok(!['\u001b', '\u009b', '\u202e'].some((character) => json.includes(character)));
  assert.equal(JSON.parse(json).beneficiaryName, fullName);
});

test('the payments desk gets every IBAN and amount, from all pages', async () => {
  const { child } = await server.family();
  await server.db.query(
    `with added as (insert into refunds (household_id, member_id, state, care_date, provider_tax_id, invoice_number,
       invoice_key, amount_claimed_cents, amount_refunded_cents, iban, created_at, updated_at)
     select $1, $2, 'approved', '2027-01-05', '599990015', n, n, 200, 101, $3, now(), now()
     from generate_series(1, 450) n returning id)
     insert into refund_lines select id, 1, 'OPT', 1, 200, 1, 101 from added`,
    [child.householdId, child.id, HOLDER_IBAN],
  );
  const lines = (await refunds('list', '--state', 'approved')).trim().split('\n');
  assert.equal(new Set(lines.filter((line) => line.endsWith(`${HOLDER_IBAN}  1.01`))).size, 450);
  assert.equal(lines.at(-1), 'To pay: €454.50');
});

test('commands find a running demo by themselves, and keep its token from other servers', async () => {
  const list = (...flags) => runCli(['refunds', 'list', '--limit', '1', ...flags]);
  assert.match((await list()).stderr, /No demo is running/);
  announceDemo({ url: server.url, token: OPERATOR.token });
  assert.equal((await list()).code, 0);
  assert.match((await list('--url', `${server.url}/other`)).stderr, /Give your operator token/);
  assert.match((await list('--token', 'wrong')).stderr, /unauthorized/);
});
