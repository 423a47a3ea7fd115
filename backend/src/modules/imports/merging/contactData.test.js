import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { duringImport, importRows, interleaving, sampleRows } from '../../../testing/imports.js';
import { startTestApp } from '../../../testing/index.js';
import { assertRefused, startWithTariff } from '../../../testing/scheme.js';
import { bodyOf, refundFields, sendRefund, stageWithFile } from '../../../testing/sendings.js';

const server = await startWithTariff();

const [HOLDERS, OTHER_HOLDERS, CHILDS, CHOSEN, NEWER] = ['167', '264', '361', '458', '555'].map(
  (end) => `PT50999900010000000000${end}`,
);

const importMembers = (...rows) => importRows(server, 'members', rows);

const stored = async ({ beneficiaryNumber }) =>
  (
    await server.db.query(
      'select *, household_id as "householdId" from members where beneficiary_number = $1',
      [beneficiaryNumber],
    )
  )[0];
const ibanOf = async (row) => (await stored(row)).iban;
const signIn = async (row) => server.signIn(await stored(row));

let serial = 0;
/** The imported rows of a new holder and dependant. */
async function family(holderIban = HOLDERS, childIban = CHILDS) {
  const householdNumber = `F${(serial += 1)}`;
  const rows = [holderIban, childIban].map((iban, at) => ({
    ...sampleRows('members')[at],
    householdNumber,
    beneficiaryNumber: String(700_000_000 + serial * 10 + at),
    nationalId: String(70_000_000 + serial * 10 + at),
    iban,
  }));
  await importMembers(...rows);
  return rows;
}

/** → a call that accepts the change. */
async function ask(holder, member, fields) {
  const { id: beneficiaryId } = await stored(member);
  await bodyOf((await signIn(holder)).post('/contact-changes', { beneficiaryId, ...fields }));
  const { items } = await bodyOf(server.operator.get('/operator/changes'));
  const { id } = items.find((change) => change.beneficiaryId === beneficiaryId);
  return () => server.operator.post(`/operator/changes/${id}/accept`, {});
}
const change = async (...asked) => bodyOf((await ask(...asked))());

async function paidTo(holder, member) {
  const client = await signIn(holder);
  const { id } = await sendRefund(client, await stored(member));
  return (await bodyOf(client.get(`/refunds/${id}`))).iban;
}

test("February's export with the new IBAN, then January's, leaves the accepted one, and says so", async () => {
  const [holder] = await family();
  await change(holder, holder, { iban: CHOSEN });
  const { unchanged, kept } = await importMembers(holder);
  assert.deepEqual([unchanged, kept], [1, 1]);
  assert.equal((await importMembers({ ...holder, iban: CHOSEN })).kept, 0);
  assert.equal((await importMembers({ ...holder, town: 'Faro' })).kept, 1);
  assert.deepEqual([await ibanOf(holder), (await stored(holder)).town], [CHOSEN, 'Faro']);
});

test('a really new value comes in and can be taken back, but never to the replaced one', async () => {
  const [holder] = await family();
  await change(holder, holder, { iban: CHOSEN });
  for (const [given, expected] of [
    [NEWER, NEWER],
    [HOLDERS, NEWER],
    [OTHER_HOLDERS, OTHER_HOLDERS],
    [NEWER, NEWER],
    [CHOSEN, CHOSEN],
  ]) {
    await importMembers({ ...holder, iban: given });
    assert.equal(await ibanOf(holder), expected);
  }
});

test('an export older than the last one, or an empty cell that was filled since, undoes nothing', async () => {
  const [holder, child] = await family();
  await importMembers({ ...child, iban: NEWER });
  await change(holder, child, { iban: CHOSEN, email: 'joao@example.org' });
  assert.equal((await importMembers(child)).kept, 2);
  assert.deepEqual([await ibanOf(child), (await stored(child)).email], [CHOSEN, 'joao@example.org']);
});

test('a member who moves loses what the former holder entered, and the new household is paid', async () => {
  const [[holder, child], [next]] = [await family(HOLDERS, ''), await family(OTHER_HOLDERS)];
  await change(holder, child, { iban: HOLDERS, addressLine: 'Rua Secreta 1' });
  await importMembers({ ...child, householdNumber: next.householdNumber });
  assert.equal((await stored(child)).address_line, child.addressLine);
  assert.equal(await paidTo(next, child), OTHER_HOLDERS);
});

test("a former holder's IBAN is not used even when the scheme's export has copied it", async () => {
  const [[holder, child], [next]] = [await family(), await family(OTHER_HOLDERS)];
  await change(holder, child, { iban: CHOSEN });
  const moved = { ...child, iban: CHOSEN, householdNumber: next.householdNumber };
  assert.match((await importMembers(moved)).warnings.join(), /former holder chose/);
  await importMembers({ ...moved, town: 'Faro' });
  assert.equal(await paidTo(next, child), OTHER_HOLDERS);

  await change(next, child, { iban: NEWER });
  await importMembers(moved);
  assert.equal(await paidTo(next, child), NEWER);
});

test('a replaced holder leaves nothing behind, even for members that the file leaves out', async () => {
  const [holder, child] = await family();
  await change(holder, child, { iban: CHOSEN });
  await change(holder, holder, { iban: CHOSEN });
  const accept = await ask(holder, child, { town: 'Faro' });
  await importMembers(
    { ...holder, role: 'dependant' },
    { ...holder, beneficiaryNumber: '55', nationalId: '' },
  );
  assert.deepEqual([await ibanOf(holder), await ibanOf(child)], [HOLDERS, CHILDS]);
  await assertRefused(accept(), 409, 'wrong_state');
});

test('a holder who moves, or is retired and brought back, keeps what they entered', async () => {
  const rows = await family();
  for (const member of rows) await change(rows[0], member, { iban: CHOSEN });
  for (const fields of [{ householdNumber: 'Moved' }, { active: 'no' }, {}]) {
    assert.equal((await importMembers(...rows.map((row) => ({ ...row, ...fields })))).updated, 2);
  }
  assert.deepEqual([await ibanOf(rows[0]), await ibanOf(rows[1])], [CHOSEN, CHOSEN]);
});

test('a change cannot be accepted while its holder is being replaced', interleaving, async () => {
  const [holder, child] = await family();
  const accept = await ask(holder, child, { iban: CHOSEN });
  const rows = [
    { ...holder, active: 'no' },
    { ...holder, beneficiaryNumber: '56', nationalId: '' },
  ];
  await assertRefused(duringImport(server, 'members', rows, accept), 409, 'wrong_state');
  assert.equal(await ibanOf(child), CHILDS);
});

test('a holder who is being replaced cannot ask for a change', interleaving, async () => {
  const [holder, child] = await family();
  const [client, { id: beneficiaryId }] = [await signIn(holder), await stored(child)];
  const rows = [
    { ...holder, role: 'dependant' },
    { ...holder, beneficiaryNumber: '57', nationalId: '' },
  ];
  const asking = () => client.post('/contact-changes', { beneficiaryId, iban: CHOSEN });
  await assertRefused(duringImport(server, 'members', rows, asking), 404, 'not_found');
});

test('a request sent while its member moves never reaches the new household', interleaving, async () => {
  const [[holder, child], [next]] = [await family(), await family(OTHER_HOLDERS)];
  await change(holder, child, { iban: CHOSEN });
  const { id, submit } = await stageWithFile(await signIn(holder), refundFields(await stored(child)));
  await bodyOf(
    duringImport(server, 'members', [{ ...child, householdNumber: next.householdNumber }], submit),
  );
  assert.deepEqual((await bodyOf(server.operator.get(`/operator/refunds/${id}`))).flags, ['payee_retired']);
  await assertRefused((await signIn(next)).get(`/refunds/${id}`), 404, 'not_found');
  assert.equal(await paidTo(next, child), CHILDS);
});

test("the upgrade takes back an IBAN that a moved member's former holder chose, and nothing else", async (t) => {
  const released = readFileSync(
    new URL('../../../testing/released/0.1.0/database.sql', import.meta.url),
    'utf8',
  );
  const dump = `${released}; reset search_path;
    update contact_changes set state = 'accepted' where state = 'pending';
    update members set iban = '${CHILDS}', email = 'joao@example.org',
      household_id = (select household_id from members where beneficiary_number = '000000201')
    where beneficiary_number = '000000102'`;
  const upgraded = await startTestApp({ dump });
  t.after(upgraded.close);
  const changed = `select iban, email, mobile from members where beneficiary_number = '000000102' or mobile = '960000009'
    order by mobile nulls first`;
  const [child, other] = await upgraded.db.query(changed);
  assert.deepEqual([child.iban, child.email, other.mobile], [null, null, '960000009']);

  await importRows(
    upgraded,
    'members',
    sampleRows('members').map((row) => ({ ...row, town: 'Faro' })),
  );
  assert.equal((await upgraded.db.query(changed))[1].mobile, '960000009');
});
