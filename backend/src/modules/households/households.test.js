import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLDER_IBAN, bodyOf, startWithTariff } from '../../testing/index.js';

const server = await startWithTariff();

test('the household has its active members, holder first, with their cards and contact data', async () => {
  const { client, holder, child } = await server.family({
    holder: {
      beneficiaryNumber: '999999999',
      cardQrPayload: 'CARD:0',
      email: 'a@example.org',
      idDocExpiry: '2031-05-01',
    },
    dependants: [{ cardQrPayload: 'CARD:1' }, { active: false }],
  });
  await server.db.query(
    'insert into contact_changes (member_id, fields, created_at) values ($1, $2, now())',
    [holder.id, JSON.stringify({ email: 'b@example.org', mobile: null })],
  );
  const { id, holderId, members } = await bodyOf(client.get('/household'));

  assert.deepEqual(
    [id, holderId, members.map((member) => member.id)],
    [holder.householdId, holder.id, [holder.id, child.id]],
  );
  assert.deepEqual(members[0], {
    id: holder.id,
    householdId: id,
    role: 'holder',
    fullName: holder.fullName,
    beneficiaryNumber: '999999999',
    birthDate: '1980-01-01',
    cardValidUntil: '2035-12-31',
    cardQrPayload: 'CARD:0',
    taxId: holder.taxId,
    contact: {
      beneficiaryId: holder.id,
      email: 'a@example.org',
      mobile: null,
      addressLine: null,
      postcode: null,
      town: null,
      iban: HOLDER_IBAN,
      idDocType: null,
      idDocNumber: null,
      idDocExpiry: '2031-05-01',
      pendingChange: true,
      pending: { email: 'b@example.org', mobile: null },
      outcomes: [],
    },
  });
  const { cardQrPayload, contact } = members[1];
  assert.deepEqual([cardQrPayload, contact.pendingChange, contact.pending], ['CARD:1', false, null]);
});

test('each signed-in read finds that the session has ended', async () => {
  const { client, holder } = await server.family();
  const paths = ['/household', '/refunds', '/movements', '/limits'];
  for (const path of paths) await bodyOf(client.get(path));

  await server.db.query('delete from sessions where holder_id = $1', [holder.id]);
  for (const path of paths) assert.equal((await client.get(path)).status, 401, path);
});
