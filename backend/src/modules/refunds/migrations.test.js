// What the migrations make of cases that the database kept from 0.1.0 lacks. They are added to it as 0.1.0 wrote them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { assertRefused, bodyOf, startTestApp } from '../../testing/index.js';

const IBANS = {
  ana: 'PT50999900010000000000167',
  rui: 'PT50999900010000000000264',
  own: 'PT50999900010000000000361',
};
const NAMES =
  'first second third ana rui eva tiago mover adult child sessions sentBefore sentAfter ownAccount orphaned rejected resent resentAgain';
const ids = Object.fromEntries(NAMES.split(' ').map((name) => [name, randomUUID()]));

const member = (name, household, role, iban = null, importedIban = iban) => `
  insert into members (id, household_id, beneficiary_number, role, full_name, birth_date, card_valid_until, iban, imported_contact)
  values ('${ids[name]}', '${ids[household]}', '${name}', '${role}', '${name}', '1980-01-01', '2035-12-31', ${iban && `'${iban}'`},
    '${JSON.stringify({ iban: importedIban ?? undefined })}');`;

const request = (
  name,
  {
    of,
    by,
    home = 'first',
    iban = IBANS[by],
    invoice = name,
    state = 'under_review',
    quantity = 1,
    cents = null,
  },
) => `
  insert into refunds (id, household_id, member_id, state, care_type_code, care_date, provider_tax_id, invoice_number,
    invoice_key, quantity, amount_claimed_cents, amount_refunded_cents, resendable, iban, iban_household_id, created_at, updated_at)
  values ('${ids[name]}', '${ids[home]}', '${ids[of]}', '${state}', 'PHY', '2027-03-01', '599990015', '${invoice}',
    upper('${invoice}'), ${quantity}, 35000, ${cents}, ${state === 'rejected'}, '${iban}', '${ids[home]}', '2027-03-02', '2027-03-02');
  insert into movements (refund_id, household_id, member_id, state, actor, at)
  values ('${ids[name]}', '${ids[home]}', '${ids[of]}', 'submitted', 'holder:${ids[by]}', '2027-03-02');`;

const move = (name, household) =>
  `update members set household_id = '${ids[household]}' where id = '${ids[name]}';`;

const CASES = [
  'set search_path = public;',
  ...['first', 'second', 'third'].map((name) => `insert into households values ('${ids[name]}', '${name}');`),
  member('ana', 'first', 'holder', IBANS.ana),
  member('rui', 'second', 'holder', IBANS.rui),
  member('adult', 'first', 'dependant', IBANS.own),
  request('sessions', { of: 'ana', by: 'ana', state: 'paid', quantity: 10, cents: 12_000 }),
  request('ownAccount', { of: 'adult', by: 'ana', iban: IBANS.own }),
  ...Object.entries({ rejected: 'rejected', resent: 'rejected', resentAgain: 'submitted' }).map(
    ([name, state]) => request(name, { of: 'ana', by: 'ana', invoice: 'FT1', state }),
  ),

  // A holder enters their own IBAN for a dependant, who then moves and is claimed for again.
  member('mover', 'first', 'dependant', IBANS.ana, null),
  `insert into contact_changes (member_id, fields, state, created_at)
   values ('${ids.mover}', '{"iban": "${IBANS.ana}"}', 'accepted', '2027-03-01');`,
  request('sentBefore', { of: 'mover', by: 'ana' }),
  move('mover', 'second'),
  request('sentAfter', { of: 'mover', by: 'rui', home: 'second', iban: IBANS.ana }),

  // A holder leaves, and another takes over the household.
  member('eva', 'third', 'dependant', IBANS.own),
  member('tiago', 'third', 'holder'),
  member('child', 'third', 'dependant'),
  request('orphaned', { of: 'child', by: 'eva', home: 'third', iban: IBANS.own }),
  move('eva', 'second'),
];

const released = readFileSync(new URL('../../testing/released/0.1.0/database.sql', import.meta.url), 'utf8');
const server = await startTestApp({ dump: [released, ...CASES].join('\n') });
after(server.close);

const ana = await server.signIn({ id: ids.ana, householdId: ids.first });
const rui = await server.signIn({ id: ids.rui, householdId: ids.second });
const show = (name) => bodyOf(server.operator.get(`/operator/refunds/${ids[name]}`));

test('a request becomes one line, and one approved for ten acts keeps the one act that was claimed', async () => {
  const { lineItems, claimedLineItems } = await show('sessions');
  assert.deepEqual(
    lineItems.map((line) => [
      line.quantity,
      line.refundedQuantity,
      line.claimedCents,
      line.refundedCents,
      line.decidedBy,
    ]),
    [[10, 10, 35_000, 12_000, null]],
  );
  assert.deepEqual(
    claimedLineItems.map(({ quantity }) => quantity),
    [1],
  );
});

test("a moved member's request goes back to the household that sent it, with its movements", async () => {
  await bodyOf(ana.get(`/refunds/${ids.sentBefore}`));
  await assertRefused(rui.get(`/refunds/${ids.sentBefore}`), 404, 'not_found');
  assert.deepEqual(
    (await bodyOf(rui.get('/movements'))).items.map(({ refundId }) => refundId),
    [ids.sentAfter],
  );
  const { items } = await bodyOf(rui.get(`/limits?inUse=true&beneficiaryId=${ids.mover}`));
  assert.equal(items[0].pendingQty, 2);
});

test("a former holder's IBAN leaves the member, and a request that would be paid to one is flagged", async () => {
  const { members } = await bodyOf(rui.get('/household'));
  assert.equal(members.find(({ id }) => id === ids.mover).contact.iban, null);
  const payees = await Promise.all(['sentBefore', 'ownAccount', 'sentAfter', 'orphaned'].map(show));
  assert.deepEqual(
    payees.map(({ payeeName, flags }) => [payeeName, flags.includes('payee_retired')]),
    [
      ['ana', false],
      ['adult', false],
      ['ana', true],
      ['eva', true],
    ],
  );
});

test('each rejected request is linked to the one sent in its place', async () => {
  const chain = await Promise.all(['rejected', 'resent', 'resentAgain'].map(show));
  assert.deepEqual(
    chain.map(({ replacesId, replacedById }) => [replacesId, replacedById]),
    [
      [null, ids.resent],
      [ids.rejected, ids.resentAgain],
      [ids.resent, null],
    ],
  );
});
