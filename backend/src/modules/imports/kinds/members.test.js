import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { importRows, interleaving, sampleRows } from '../../../testing/imports.js';
import { addTariff, sendRefund, startTestApp } from '../../../testing/index.js';
import { importCsv, toCsv } from '../index.js';

let server;
before(async () => (server = await startTestApp()));
after(() => server.close());

const importMembers = (...rows) => importRows(server, 'members', rows);

let serial = 0;
/** A holder and a dependant that no other test knows. */
function family() {
  const householdNumber = `F${(serial += 1)}`;
  return sampleRows('members')
    .slice(0, 2)
    .map((row, at) => ({
      ...row,
      householdNumber,
      beneficiaryNumber: String(700_000_000 + serial * 10 + at),
      nationalId: String(70_000_000 + serial * 10 + at),
    }));
}

const stored = async ({ beneficiaryNumber }) =>
  (await server.db.query('select * from members where beneficiary_number = $1', [beneficiaryNumber]))[0];

test('values are stored tidied', async () => {
  const [holder] = family();
  const typed = {
    mobile: '+351 910 000 001',
    iban: 'pt50 9999 0001 0000 0000 0016 7',
    birthDate: '14/3/1982',
  };
  await importMembers({
    ...holder,
    ...typed,
    beneficiaryNumber: '42',
    nationalId: '4567890',
    role: 'Holder',
  });
  const member = await stored({ beneficiaryNumber: '000000042' });
  assert.deepEqual(
    [member.mobile, member.iban, member.birth_date, member.national_id, member.role],
    ['910000001', 'PT50999900010000000000167', '1982-03-14', '04567890', 'holder'],
  );
});

test("a card's payload is random and lasts, unless the file gives one", async () => {
  const [holder, child] = family();
  await importMembers(holder, child);
  const payload = (await stored(holder)).card_qr_payload;
  assert.match(payload, /^[0-9A-F]{32}$/);
  assert.notEqual((await stored(child)).card_qr_payload, payload);

  await importMembers({ ...holder, fullName: 'Inês Nova' }, { ...child, cardQrPayload: 'SCHEME-1' });
  assert.equal((await stored(holder)).card_qr_payload, payload);
  assert.equal((await stored(child)).card_qr_payload, 'SCHEME-1');
});

test('a household needs one active holder, counting the members that the file leaves out', async () => {
  const [holder, child] = family();
  assert.deepEqual(await importMembers(child), ['2 role no_holder']);
  await importMembers(holder, child);

  assert.deepEqual(await importMembers({ ...child, role: 'holder' }), ['2 role several_holders']);
  assert.deepEqual(await importMembers({ ...holder, active: 'no' }), ['2 role no_holder']);
  assert.deepEqual(await importMembers({ ...holder, householdNumber: 'Away' }), ['2 role no_holder']);
  assert.equal((await importMembers({ ...holder, active: 'no' }, { ...child, role: 'holder' })).updated, 2);
  assert.equal((await importMembers({ ...child, active: 'no' })).updated, 1);
});

test('a dependant can leave to hold a household, and keeps their id', async () => {
  const [holder, child] = family();
  await importMembers(holder, child);
  const atHome = await stored(child);
  await importMembers({ ...child, role: 'holder', householdNumber: 'Own' });
  const moved = await stored(child);
  assert.equal(moved.id, atHome.id);
  assert.notEqual(moved.household_id, atHome.household_id);
});

test("a national id is one member's, and two members can swap theirs", async () => {
  const [holder, child] = family();
  const twin = { ...child, nationalId: holder.nationalId };
  assert.deepEqual(await importMembers(holder, twin), ['3 nationalId duplicate_value']);
  await importMembers(holder, { ...child, nationalId: '' });
  assert.deepEqual(await importMembers(twin), ['2 nationalId value_taken']);

  const newcomer = { ...twin, beneficiaryNumber: '77' };
  const { added, updated } = await importMembers({ ...holder, nationalId: child.nationalId }, newcomer);
  assert.deepEqual([added, updated], [1, 1]);
});

test("faults of cells and of rows come together, and a bad holder's row is not also a missing holder", async () => {
  const [holder, child] = family();
  const faults = await importMembers({ ...holder, iban: 'PT50999900010000000000168' }, child, {
    ...child,
    nationalId: '',
  });
  assert.deepEqual(faults, ['2 iban iban_invalid', '4 beneficiaryNumber duplicate_key']);
  assert.equal(await stored(child), undefined);
});

test('a member whom an import is changing still signs in, reads and sends', interleaving, async () => {
  const [holder] = family();
  await addTariff(server.db);
  await importMembers(holder);
  const { id, household_id: householdId } = await stored(holder);

  await importCsv(server, {
    kind: 'members',
    source: [toCsv([{ ...holder, fullName: 'Inês Nova' }])],
    actor: 'operator:ana',
    async onMerged() {
      const client = await server.signIn({ id, householdId });
      assert.equal((await sendRefund(client, { id })).beneficiaryName, holder.fullName);
    },
  });
  assert.equal((await stored(holder)).full_name, 'Inês Nova');
});

test("a holder whose national id is corrected is signed out, since the session may be someone else's", async () => {
  const [holder] = family();
  await importMembers(holder);
  const { id, household_id: householdId } = await stored(holder);
  const client = await server.signIn({ id, householdId });
  await importMembers({ ...holder, fullName: 'Inês Nova', taxId: '299990044' });
  assert.equal((await client.get('/household')).status, 200);
  await importMembers({ ...holder, nationalId: '61234567' });
  assert.equal((await client.get('/household')).status, 401);
});
