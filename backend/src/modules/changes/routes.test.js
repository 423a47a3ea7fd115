import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { addHousehold, onPostgres, startTestApp } from '../../testing/index.js';

const server = await startTestApp();
after(server.close);
const { db, operator } = server;

const IBAN = 'PT50000201231234567890154';
const OTHER_IBAN = 'PT50999900010000000000264';

const ADDRESS = { addressLine: 'Rua do Exemplo 1', postcode: '3000-001', town: 'Coimbra' };
const DOCUMENT = { idDocType: 'citizen_card', idDocNumber: '90000001', idDocExpiry: '2020-01-01' };

/** A signed-in holder, and calls about their one dependant. */
async function family(dependant = {}) {
  const household = await addHousehold(db, { dependants: [{ ...ADDRESS, ...DOCUMENT, ...dependant }] });
  const beneficiaryId = household.dependants[0].id;
  const holder = await server.signIn(household.holder);
  return {
    id: household.id,
    beneficiaryId,
    ask: (fields) => holder.post('/contact-changes', { beneficiaryId, ...fields }),
    withdraw: (id = beneficiaryId) => holder.delete(`/contact-changes?beneficiaryId=${id}`),
    see: ({ id }) => holder.post(`/contact-changes/${id}/seen`),
    members: async () => (await holder.get('/household')).body.members,
    contact: async () => (await holder.get('/household')).body.members[1].contact,
    listed: async () =>
      (await operator.get('/operator/changes')).body.items.filter(
        (item) => item.beneficiaryId === beneficiaryId,
      ),
  };
}

const decide = ({ id }, verb, body) => operator.post(`/operator/changes/${id}/${verb}`, body);

test('a change is pending, with the accepted values in force, until an operator accepts it', async () => {
  const { ask, contact, listed } = await family({
    email: 'old@example.org',
    town: 'Faro',
    mobile: '910000001',
  });
  const fields = { iban: IBAN, email: null, idDocExpiry: '2031-05-01' };
  const asked = await ask({ ...fields, iban: 'pt50 0002 0123 1234 5678 9015 4', mobile: '+351 910 000 001' });
  assert.deepEqual(asked.body, await contact());
  assert.deepEqual([asked.body.pendingChange, asked.body.pending, asked.body.iban], [true, fields, null]);

  const [change] = await listed();
  assert.deepEqual([change.fields, change.current.town], [fields, 'Faro']);
  assert.equal((await decide(change, 'accept')).body.state, 'accepted');
  const { outcomes, ...after } = await contact();
  assert.deepEqual(
    { ...after, outcomes: [] },
    { ...asked.body, ...fields, pendingChange: false, pending: null },
  );
  assert.deepEqual(
    outcomes.map(({ state, fields }) => [state, fields]),
    [['accepted', fields]],
  );
  assert.deepEqual(await listed(), []);

  const [entry] = (await operator.get(`/operator/audit?subject=${change.id}`)).body.items;
  assert.deepEqual(
    [entry.actor, entry.action, entry.status],
    ['operator:ana', 'POST /operator/changes/:id/accept', 200],
  );
});

test('a refused change leaves the data as it was, and cannot be accepted afterwards', async () => {
  const { ask, contact, listed } = await family();
  const before = await contact();
  await ask({ iban: IBAN });
  const [change] = await listed();
  assert.equal((await decide(change, 'refuse')).body.state, 'refused');
  assert.equal((await decide(change, 'accept')).body.code, 'wrong_state');
  assert.deepEqual({ ...(await contact()), outcomes: [] }, before);
});

test('the holder is told of each decision, with its fields and reason, until they have seen it', async () => {
  const { ask, contact, listed, see } = await family();
  await ask({ iban: IBAN });
  const [refused] = await listed();
  await see(refused);
  const reason = 'The account is in another name';
  assert.equal((await decide(refused, 'refuse', { reason: '\u001b[2J' })).body.code, 'invalid_characters');
  assert.equal((await decide(refused, 'refuse', { reason: ` ${reason}\n` })).body.reason, reason);
  await ask({ town: 'Faro' });
  const [accepted] = await listed();
  await decide(accepted, 'accept');

  const { outcomes } = await contact();
  assert.deepEqual(
    outcomes.map(({ decidedAt: _decidedAt, ...outcome }) => outcome),
    [
      { id: refused.id, state: 'refused', fields: { iban: IBAN }, reason },
      { id: accepted.id, state: 'accepted', fields: { town: 'Faro' }, reason: null },
    ],
  );
  assert.match(outcomes[0].decidedAt, /^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
  for (const reply of [await see(refused), await see(refused)])
    assert.deepEqual(reply.body.outcomes, [outcomes[1]]);
  assert.deepEqual((await contact()).outcomes, [outcomes[1]]);
});

test("a member's next holder is not told what the former one asked for", async () => {
  const [former, next] = [await family(), await family()];
  await former.ask({ iban: IBAN });
  const [change] = await former.listed();
  await decide(change, 'refuse', { reason: 'Not this account' });
  await db.query('update members set household_id = $2 where id = $1', [former.beneficiaryId, next.id]);
  assert.deepEqual(
    (await next.members()).map(({ contact }) => contact.outcomes),
    [[], [], []],
  );
  for (const holder of [former, next]) assert.equal((await holder.see(change)).status, 404);
});

test('a withdrawn change cannot be accepted, and withdrawing again changes nothing', async () => {
  const { ask, contact, listed, withdraw, beneficiaryId } = await family();
  const before = await contact();
  await ask({ iban: IBAN });
  const [change] = await listed();
  assert.equal((await (await family()).withdraw(beneficiaryId)).status, 404);
  for (const reply of [await withdraw(), await withdraw()]) assert.deepEqual(reply.body, before);
  const { status, body } = await decide(change, 'accept');
  assert.deepEqual([status, await contact(), await listed()], [409, before, []]);
  assert.match(body.title, /withdrawn/);
});

test('a withdrawal that races an acceptance tells which won', { skip: !onPostgres }, async () => {
  for (let round = 0; round < 20; round += 1) {
    const { ask, listed, withdraw } = await family();
    await ask({ iban: IBAN });
    const [{ status }, { body }] = await Promise.all([decide((await listed())[0], 'accept'), withdraw()]);
    assert.deepEqual([body.iban, body.outcomes.length], { 200: [IBAN, 1], 409: [null, 0] }[status]);
  }
});

test('half an address, and a new passport with a past expiry, are refused', async () => {
  const { ask } = await family();
  const faults = async (fields) => (await ask(fields)).body.errors;
  assert.deepEqual(await faults({ postcode: null }), [{ field: 'postcode', code: 'address_incomplete' }]);
  assert.deepEqual(await faults({ idDocType: 'passport', idDocNumber: 'X003' }), [
    { field: 'idDocExpiry', code: 'expiry_not_future' },
  ]);
});

test('an operator cannot accept a change that was replaced after they listed it', async () => {
  const { ask, contact, listed } = await family();
  await ask({ iban: IBAN, email: 'new@example.org' });
  const [seen] = await listed();
  await ask({ iban: OTHER_IBAN });

  const { status, body } = await decide(seen, 'accept');
  assert.deepEqual([status, body.code], [409, 'wrong_state']);
  assert.match(body.title, /replaced/);
  const { iban, pending } = await contact();
  assert.deepEqual([iban, pending], [null, { iban: OTHER_IBAN }]);
});

test('acceptance racing with replacements takes only the listed values', { skip: !onPostgres }, async () => {
  for (let round = 0; round < 20; round += 1) {
    const { ask, contact, listed } = await family();
    await ask({ iban: IBAN });
    const [seen] = await listed();
    const [decision, ...replacements] = await Promise.all([
      decide(seen, 'accept'),
      ask({ iban: OTHER_IBAN }),
      ask({ town: 'Faro' }),
    ]);
    assert.deepEqual(
      replacements.map(({ status }) => status),
      [200, 200],
    );
    assert.equal((await contact()).iban, { 200: IBAN, 409: null }[decision.status]);
    const pending = await listed();
    assert.equal(pending.length, 1);
    await decide(pending[0], 'refuse');
  }
});

test('the same change sent twice is one change', async () => {
  const { ask, listed } = await family();
  await ask({ iban: IBAN });
  const first = await listed();
  assert.equal((await ask({ iban: IBAN })).status, 200);
  assert.deepEqual(await listed(), first);
});

test('only changed fields are validated, and every fault is named', async () => {
  const { ask, listed } = await family({ idDocExpiry: '2020-01-01' });
  const { status, body } = await ask({
    email: 'ines',
    iban: `${IBAN.slice(0, -1)}5`,
    idDocExpiry: server.clock.today(),
  });
  assert.deepEqual(
    [status, body.errors.map(({ code }) => code)],
    [422, ['email_invalid', 'iban_invalid', 'expiry_not_future']],
  );
  assert.equal((await ask({ idDocExpiry: '2020-01-01' })).body.code, 'no_changes');
  assert.equal((await ask({ town: 'Faro\ud800' })).body.code, 'invalid_characters');
  assert.deepEqual(await listed(), []);
  assert.equal((await ask({ email: 'ines@example.org', idDocExpiry: '2020-01-01' })).status, 200);
});

test("another household's member is not found, like an unknown member or change", async () => {
  const [own, other] = [await family(), await family()];
  for (const beneficiaryId of [other.beneficiaryId, randomUUID()]) {
    assert.equal((await own.ask({ beneficiaryId, iban: IBAN })).status, 404);
  }
  assert.equal((await decide({ id: randomUUID() }, 'accept')).status, 404);
});

test('a pending change lapses when its member moves to another household', async () => {
  const [former, next] = [await family(), await family()];
  await former.ask({ iban: IBAN });
  const [change] = await former.listed();
  await db.query('update members set household_id = $2 where id = $1', [former.beneficiaryId, next.id]);
  assert.equal((await decide(change, 'accept')).status, 409);
});
