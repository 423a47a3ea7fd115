// A seeded mix of all that holders, operators and imports do, over HTTP. The test keeps its own books of who sent what
// and who gave which account, and holds the bank's files and each household's view against them.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { USED_STATES, parseAmount, sumOf } from '@beneficiary/rules';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { toCsv } from './modules/imports/index.js';
import {
  addTariff,
  bodyOf,
  correct,
  lineItem,
  refundFields,
  sendingCalls,
  aFile,
  startTestApp,
  transition,
} from './testing/index.js';
import { postCsv, sampleRows } from './testing/imports.js';
import { makeInvoicePdf } from './testing/invoices.js';

const isLong = process.env.LONG_TESTS === '1';
// Each round has new households, since their limits run out.
const ROUNDS = isLong ? 8 : 1;
const STEPS_A_ROUND = 150;
const CODES = ['CON-GP', 'DEN-SC', 'DEN-FI', 'OPT', 'OPT'];
const CATEGORY_OF = { 'CON-GP': 'Consultations', 'DEN-SC': 'Dental', 'DEN-FI': 'Dental', OPT: 'Optical' };
const LIMITS = { Consultations: [24, Infinity], Dental: [12, 30_000], Optical: [Infinity, 18_000] };
const SCALINGS_A_YEAR = 2;

const server = await startTestApp();
after(server.close);
await addTariff(server.db);
const { operator } = server;

const seen = new Set();
const oneOf = (items, die) => items[die % items.length];
let serial = 0;

function newIban() {
  const account = `99990001${String((serial += 1)).padStart(11, '0')}`;
  return `PT50${account}${String(98n - ((BigInt(account) * 100n) % 97n)).padStart(2, '0')}`;
}

/** The body of a call that succeeds, or null for one of the `refusals`. Anything else fails the test. */
async function unless(refusals, call) {
  const { body } = await call;
  if (!refusals.includes(body.code)) return bodyOf(call);
  seen.add(body.code);
  return null;
}

const importMembers = (members) =>
  bodyOf(
    postCsv(
      server,
      'members',
      toCsv(
        members.map(({ number, household, role, iban = '' }) => ({
          ...sampleRows('members')[0],
          ...{
            beneficiaryNumber: number,
            householdNumber: household.number,
            role,
            iban,
            nationalId: '',
            taxId: '',
          },
          ...{ birthDate: '1980-01-01', fullName: `Member ${number}` },
        })),
      ),
    ),
  );

async function newWorld() {
  const households = [1, 2, 3].map(() => ({ number: `W${(serial += 1)}`, accounts: [newIban()] }));
  const members = households.flatMap((household) =>
    ['holder', 'dependant', 'dependant'].map((role) => ({
      ...{ number: String(700_000_000 + (serial += 1)), household, role },
      iban: role === 'holder' ? household.accounts[0] : undefined,
    })),
  );
  await importMembers(members);
  for (const member of members) {
    const [ids] = await server.db.query(
      'select id, household_id as "householdId" from members where beneficiary_number = $1',
      [member.number],
    );
    member.id = ids.id;
    if (member.role === 'holder') member.household.client = await server.signIn(ids);
  }
  return { households, members, invoices: [], requests: [], runs: [], transfers: [] };
}

const dependantOf = ({ members }, die) =>
  oneOf(
    members.filter(({ role }) => role === 'dependant'),
    die,
  );

async function send(world, member, fields, file) {
  const { household } = member;
  const { stage, upload, submit } = sendingCalls(refundFields(member, fields), [await aFile(file)]);
  if (!(await unless(['duplicate_invoice'], household.client.call(stage)))) return;
  await bodyOf(household.client.call(upload));
  world.requests.push({ ...(await bodyOf(household.client.call(submit))), household });
}

const linesOf = (dice) =>
  dice
    .slice(0, 1 + (dice[0] % 2))
    .map((die, index) => lineItem(oneOf(CODES, die), 500 + (dice[index + 2] % 15_000), 1 + (die % 3)));
const APPROVAL_REFUSALS = ['limit_exceeded', 'invoice_exhausted', 'amount_above_claimed'];

async function bankFileOf(run) {
  return parse(await bodyOf(operator.get(`/operator/payments/${run.id}/file`)), { columns: true, bom: true });
}

async function finishRun(world, run, returnsOne) {
  const rows = await bankFileOf(run);
  assert.deepEqual(rows, run.rows, 'the file changed after the bank had it');
  const returned = rows.splice(0, returnsOne ? 1 : 0).map(({ reference }) => reference);
  await bodyOf(operator.post(`/operator/payments/${run.id}/done`, { returned }));
  world.transfers.push(...rows);
}

/** Each takes the world and some random whole numbers. */
const STEPS = {
  sendOwnInvoice: (world, [who, ...dice]) =>
    send(world, oneOf(world.members, who), { lineItems: linesOf(dice) }),

  async sendSharedInvoice(world, [who, which, ...dice]) {
    if (world.invoices.length === 0 || which % 4 === 0) {
      const code = { invoiceNumber: `FT shared/${(serial += 1)}`, totalCents: 2000 + (dice[3] % 20_000) };
      world.invoices.push({ ...code, bytes: await makeInvoicePdf(code) });
    }
    const { invoiceNumber, bytes } = world.invoices.at(-1);
    await send(world, oneOf(world.members, who), { invoiceNumber, lineItems: linesOf(dice) }, { bytes });
  },

  async decide(world, [fate]) {
    const request = await unless(['queue_empty'], operator.post('/operator/refunds/next'));
    if (!request) return;
    const { id, flags, lineItems, invoiceTotalCents, approvedElsewhereCents } = request;
    const approve = (decision) =>
      unless(APPROVAL_REFUSALS, transition(operator, id, 'approved', { checked: flags, ...decision }));
    if (fate % 8 > 0 && (await approve())) return;
    const leftCents = invoiceTotalCents - approvedElsewhereCents;
    if (leftCents > 0 && (await approve({ lineItems: [lineItem(lineItems[0].careTypeCode, leftCents)] })))
      return;
    await bodyOf(transition(operator, id, 'rejected', { rejectionReason: 'No', resendable: fate % 2 === 0 }));
  },

  async correctApproval(world, [which, ...dice]) {
    const { items } = await bodyOf(operator.get('/operator/refunds?state=approved'));
    if (items.length === 0) return;
    const { id, flags, amountClaimedCents } = oneOf(items, which);
    const lineItems = [lineItem(oneOf(CODES, dice[0]), amountClaimedCents, 1 + (dice[1] % 4))];
    // The list's flags may be incomplete, which is then a refusal like the others.
    const refusals = [...APPROVAL_REFUSALS, 'wrong_state', 'flags_unchecked'];
    if (await unless(refusals, correct(operator, id, { lineItems, checked: flags }))) seen.add('corrected');
  },

  async startRun(world, [die]) {
    const { run, heldBack } = await bodyOf(operator.post('/operator/payments'));
    if (run) world.runs.push({ id: run.id, rows: await bankFileOf(run) });
    for (const { id, reason } of heldBack) {
      seen.add(reason);
      await bodyOf(correct(operator, id, { account: die % 2 ? 'same' : 'current' }));
    }
  },

  finishRun: (world, [die]) => world.runs.length > 0 && finishRun(world, world.runs.shift(), die % 2 === 0),

  async enterAccount(world, [who, die]) {
    const { id, household } = dependantOf(world, who);
    const iban = die % 4 === 0 ? household.accounts[0] : newIban();
    household.accounts.push(iban);
    await bodyOf(
      household.client.post('/contact-changes', {
        beneficiaryId: id,
        iban,
        email: `m${(serial += 1)}@example.org`,
      }),
    );
    // Some are left pending, to be accepted after a move.
    if (die % 5 === 0) return;
    for (const change of (await bodyOf(operator.get('/operator/changes'))).items) {
      await bodyOf(operator.post(`/operator/changes/${change.id}/accept`, {}));
    }
  },

  async moveMember(world, [who, where]) {
    const member = dependantOf(world, who);
    member.household = oneOf(
      world.households.filter((other) => other !== member.household),
      where,
    );
    await importMembers([member]);
    await assertEachSeesItsOwn(world);
  },

  async importTariff(world, [which, slip, rate, cap]) {
    const code = oneOf(CODES, which);
    const category = slip % 3 === 0 ? `${CATEGORY_OF[code]} care` : CATEGORY_OF[code];
    const terms = {
      refundRate: 50 + (rate % 51),
      capPerAct: 20 + (cap % 160),
      annualQtyLimit: code === 'DEN-SC' ? SCALINGS_A_YEAR : '',
    };
    const { status } = await postCsv(
      server,
      'care-types',
      toCsv([{ code, name: code, category, ...terms, active: 'yes' }]),
    );
    seen.add(`tariff import ${status}`);
  },
};

async function readAll(client, path) {
  const pages = [await bodyOf(client.get(path))];
  while (pages.at(-1).next) pages.push(await bodyOf(client.get(`${path}?cursor=${pages.at(-1).next}`)));
  return pages.flatMap(({ items }) => items);
}

const distinct = (items, field) => [...new Set(items.map((item) => item[field]))].sort();

async function assertEachSeesItsOwn({ households, members, requests }) {
  for (const household of households) {
    const { client } = household;
    const isOwn = (item) => item.household === household;
    assert.deepEqual(
      distinct(await readAll(client, '/refunds'), 'id'),
      distinct(requests.filter(isOwn), 'id'),
    );
    assert.deepEqual(
      distinct(await readAll(client, '/movements'), 'refundId'),
      distinct(requests.filter(isOwn), 'id'),
    );
    assert.deepEqual(
      distinct(await readAll(client, '/limits'), 'beneficiaryId'),
      distinct(members.filter(isOwn), 'id'),
    );
    for (const iban of JSON.stringify(await bodyOf(client.get('/household'))).match(/PT50\d+/g)) {
      assert.ok(household.accounts.includes(iban), "a household is shown another's account");
    }
    const memberIds = distinct(members.filter(isOwn), 'id');
    for (const { id, documents } of requests.filter(
      (request) => !isOwn(request) && memberIds.includes(request.beneficiaryId),
    )) {
      seen.add('moved with a history');
      for (const path of ['', `/documents/${documents[0].id}`])
        assert.equal((await client.get(`/refunds/${id}${path}`)).status, 404);
    }
  }
}

function assertWithinTotalsAndLimits({ invoices, members }, stored) {
  const usedLines = (isCounted) =>
    stored
      .filter((request) => USED_STATES.includes(request.state) && isCounted(request))
      .flatMap(({ lineItems }) => lineItems);
  for (const { invoiceNumber, totalCents } of invoices) {
    const lines = usedLines((request) => request.invoiceNumber === invoiceNumber);
    assert.ok(sumOf(lines, 'claimedCents') <= totalCents, `${invoiceNumber} is refunded past its total`);
  }
  for (const { id } of members) {
    const lines = usedLines(({ beneficiaryId }) => beneficiaryId === id);
    for (const [category, [acts, cents]] of Object.entries(LIMITS)) {
      const counted = lines.filter(({ careTypeCode }) => CATEGORY_OF[careTypeCode] === category);
      assert.ok(
        sumOf(counted, 'refundedQuantity') <= acts && sumOf(counted, 'refundedCents') <= cents,
        `${category} is past its limit`,
      );
    }
    assert.ok(
      sumOf(
        lines.filter(({ careTypeCode }) => careTypeCode === 'DEN-SC'),
        'refundedQuantity',
      ) <= SCALINGS_A_YEAR,
    );
  }
}

function assertPaidOnceAndRightly({ requests, transfers }, stored) {
  const paid = stored.filter(({ state }) => state === 'paid');
  assert.deepEqual(
    transfers.map(({ reference, amount }) => `${reference} ${parseAmount(amount).cents}`).sort(),
    paid.map(({ reference, amountRefundedCents }) => `${reference} ${amountRefundedCents}`).sort(),
  );
  for (const { reference, iban } of transfers) {
    const { household } = requests.find((request) => request.reference === reference);
    assert.ok(
      household.accounts.includes(iban),
      `${reference} went to an account that its household did not give`,
    );
  }
}

/** Leaves nothing waiting, so that the next round starts clean. */
async function finishOpenWork(world) {
  while ((await bodyOf(operator.get('/operator/refunds?state=submitted'))).items.length > 0)
    await STEPS.decide(world, [1]);
  // The first run may hold requests back, whose accounts are then confirmed for the second.
  for (const confirm of [[1], [1]]) await STEPS.startRun(world, confirm);
  for (const run of world.runs) await finishRun(world, run);
}

const WEIGHTS = {
  sendOwnInvoice: 4,
  sendSharedInvoice: 3,
  decide: 7,
  correctApproval: 2,
  startRun: 1,
  finishRun: 1,
  enterAccount: 2,
  moveMember: 1,
  importTariff: 1,
};
const anyStep = fc.tuple(
  fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  fc.array(fc.nat(999_999), { minLength: 6, maxLength: 6 }),
);

test(`${ROUNDS * STEPS_A_ROUND} mixed steps make no wrong payment, and show no household another's data`, async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const world = await newWorld();
    for (const [name, dice] of fc.sample(anyStep, {
      seed: 2027 + round,
      numRuns: STEPS_A_ROUND,
      unbiased: true,
    }))
      await STEPS[name](world, dice);
    await finishOpenWork(world);

    await assertEachSeesItsOwn(world);
    const stored = (
      await Promise.all(world.households.map(({ client }) => readAll(client, '/refunds')))
    ).flat();
    assertWithinTotalsAndLimits(world, stored);
    assertPaidOnceAndRightly(world, stored);
  }
  const wanted = [
    'limit_exceeded',
    'invoice_exhausted',
    'corrected',
    'wrong_state',
    'transfer_returned',
    'moved with a history',
    'tariff import 200',
    'tariff import 422',
    ...(isLong ? ['payee_retired'] : []),
  ];
  assert.deepEqual(
    wanted.filter((kind) => !seen.has(kind)),
    [],
  );
});
