import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import {
  TEST_NOW,
  addCareType,
  assertRefused,
  bodyOf,
  lineItem,
  refundFields,
  stageWithFile,
  startWithTariff,
} from '../../testing/index.js';
import { MAX_STAGED_DRAFTS, sweepStagedDrafts } from './staging.js';

const server = await startWithTariff();
afterEach(() => server.setTime(TEST_NOW));

test('each faulty field is named with its cause', async () => {
  const { client, child } = await server.family();
  const cases = [
    ['careTypeCode', 'NONE', 'unknown_care_type'],
    ['careDate', '2027-03-16', 'care_date_future'],
    ['careDate', '2026-09-14', 'care_date_too_old'],
    ['careDate', '2027-02-30', 'date_invalid'],
    ['providerTaxId', '123456780', 'tax_id_invalid'],
    ['providerTaxId', '000000000', 'tax_id_invalid'],
    ['providerTaxId', '999999990', 'tax_id_is_buyers'],
    ['providerTaxId', child.taxId, 'tax_id_is_buyers'],
    ['invoiceNumber', '  ', 'required'],
    ['invoiceNumber', 'x'.repeat(61), 'too_long'],
    ['invoiceNumber', 'FT\u00001', 'invalid_characters'],
    ['amountClaimedCents', 0, 'amount_not_positive'],
    ['amountClaimedCents', 1_000_001, 'amount_too_high'],
    ['amountClaimedCents', 12.85, 'invalid'],
    ['amountClaimedCents', true, 'invalid'],
    ['amountClaimedCents', undefined, 'invalid'],
  ];
  for (const [field, value, code] of cases) {
    await assertRefused(client.post('/refunds', refundFields(child, { [field]: value })), 422, code, field);
  }
  const { body } = await client.post(
    '/refunds',
    refundFields(child, { careDate: '', amountClaimedCents: -5 }),
  );
  assert.deepEqual(body.errors, [
    { field: 'careDate', code: 'required' },
    { field: 'amountClaimedCents', code: 'amount_not_positive' },
  ]);
});

test("a line's fault is named by its place, and restaging replaces all the lines", async () => {
  const { client, child } = await server.family();
  const { id } = refundFields(child);
  const stage = (...lineItems) => client.post('/refunds', refundFields(child, { id, lineItems }));
  const first = lineItem('PHY', 1000);
  await assertRefused(stage(first, lineItem('OPT', 500, 0)), 422, 'quantity_invalid', 'lineItems.1.quantity');
  await assertRefused(stage(first, lineItem('OPT', 500, 1.5)), 422, 'invalid', 'lineItems.1.quantity');
  await assertRefused(
    stage(first, lineItem('\u0000', 500)),
    422,
    'unknown_care_type',
    'lineItems.1.careTypeCode',
  );
  await assertRefused(stage(first, lineItem('OPT', 999_001)), 422, 'amount_too_high', 'amountClaimedCents');
  await assertRefused(stage(), 422, 'required', 'lineItems');

  await bodyOf(stage(first, first, first));
  const { lineItems, quantity, reference } = await bodyOf(stage(lineItem('OPT', 500, 2), first));
  assert.deepEqual(
    [lineItems.map(({ careTypeCode }) => careTypeCode), quantity, reference],
    [['OPT', 'PHY'], 3, null],
  );
});

test("care before the member's birth or after their card is refused, on submit too", async () => {
  const { client, child } = await server.family({
    dependants: [{ birthDate: '2027-01-10', cardValidUntil: '2027-03-01' }],
  });
  const stage = (careDate) => client.post('/refunds', refundFields(child, { careDate }));
  await assertRefused(stage('2027-01-09'), 422, 'care_before_birth', 'careDate');
  await assertRefused(stage('2027-03-02'), 422, 'care_after_card', 'careDate');

  const { id, submit } = await stageWithFile(client, refundFields(child, { careDate: '2027-03-01' }));
  await server.db.query(`update members set card_valid_until = '2027-02-28' where id = $1`, [child.id]);
  await assertRefused(submit(), 422, 'care_after_card', 'careDate');
  assert.equal((await bodyOf(client.get(`/refunds/${id}`))).state, 'draft');
});

test("six months are clamped to the month's end, and counted from the scheme's own day", async () => {
  server.setTime('2027-08-30T23:30:00Z');
  const { client, child } = await server.family();
  const stage = (careDate) => client.post('/refunds', refundFields(child, { careDate }));
  assert.equal((await bodyOf(stage('2027-08-31'))).careDate, '2027-08-31');
  assert.equal((await bodyOf(stage('2027-02-28'))).careDate, '2027-02-28');
  await assertRefused(stage('2027-02-27'), 422, 'care_date_too_old');
});

test('values are tidied, and restaging replaces the fields but keeps the files', async () => {
  const { client, child, holder } = await server.family();
  const fields = refundFields(child, { providerTaxId: 'PT 599 990 015', invoiceNumber: ' FT  1 ' });
  const { file } = await stageWithFile(client, fields);
  const changes = {
    id: fields.id.toUpperCase(),
    beneficiaryId: holder.id.toUpperCase(),
    amountClaimedCents: 1_000_000,
  };
  const draft = await bodyOf(client.post('/refunds', { ...fields, ...changes }));
  assert.deepEqual(
    [draft.state, draft.beneficiaryId, draft.providerTaxId, draft.invoiceNumber, draft.amountClaimedCents],
    ['draft', holder.id, '599990015', 'FT 1', 1_000_000],
  );
  assert.deepEqual([draft.timeline, draft.documents.map(({ id }) => id)], [[], [file.id]]);
});

test('the care type is the one in force on the care date, and a retired member cannot claim', async () => {
  await addCareType(server.db, { code: 'SPA', category: 'Spa', from: '2026-01-01' });
  await addCareType(server.db, { code: 'SPA', category: 'Spa', from: '2027-02-01', active: false });
  const { client, holder, child } = await server.family({ dependants: [{ active: false }] });
  const stage = (careDate) =>
    client.post('/refunds', refundFields(holder, { careTypeCode: 'SPA', careDate }));
  await bodyOf(stage('2027-01-31'));
  await assertRefused(stage('2027-02-01'), 422, 'unknown_care_type');
  await assertRefused(client.post('/refunds', refundFields(child)), 422, 'unknown_member', 'beneficiaryId');
});

test('a staged draft is in no list, counts for nothing and blocks no invoice', async () => {
  const { client, child } = await server.family();
  const fields = refundFields(child);
  await stageWithFile(client, fields);
  assert.deepEqual((await bodyOf(client.get('/refunds'))).items, []);
  assert.deepEqual((await bodyOf(client.get('/movements'))).items, []);
  assert.ok((await bodyOf(client.get('/limits'))).items.every(({ pendingQty }) => pendingQty === 0));
  await assertRefused(server.operator.get(`/operator/refunds/${fields.id}`), 404, 'not_found');
  await bodyOf((await stageWithFile(client, { ...fields, id: randomUUID() })).submit());
});

test('a sent id answers a repeat, even after its deadline, and refuses a change', async () => {
  const { client, child, holder } = await server.family();
  const fields = refundFields(child, { careDate: '2026-09-15' });
  const sent = await bodyOf((await stageWithFile(client, fields)).submit());
  await assertRefused(client.post('/refunds', { ...fields, amountClaimedCents: 1 }), 409, 'already_sent');
  server.setTime('2027-03-20T10:00:00Z');
  assert.deepEqual(await bodyOf((await server.signIn(holder)).post('/refunds', fields)), sent);
});

test('only a draft can be deleted', async () => {
  const { client, child } = await server.family();
  const draft = await stageWithFile(client, refundFields(child));
  assert.equal((await client.delete(`/refunds/${draft.id}`)).status, 204);
  await assertRefused(client.get(`/refunds/${draft.id}`), 404, 'not_found');

  const sent = await bodyOf((await stageWithFile(client, refundFields(child))).submit());
  await assertRefused(client.delete(`/refunds/${sent.id}`), 409, 'wrong_state');
});

test('drafts and their files are swept after 7 days; sent requests stay', async () => {
  const { client, child } = await server.family();
  const draft = await stageWithFile(client, refundFields(child));
  const sent = await bodyOf((await stageWithFile(client, refundFields(child))).submit());
  const withFiles = async () => {
    await sweepStagedDrafts(server);
    const rows = await server.db.query(
      'select refund_id from documents where refund_id in ($1, $2) order by seq',
      [draft.id, sent.id],
    );
    return rows.map((row) => row.refund_id);
  };
  server.advanceTime(7 * 86_400_000);
  assert.deepEqual(await withFiles(), [draft.id, sent.id]);
  server.advanceTime(1);
  assert.deepEqual(await withFiles(), [sent.id]);
});

test("a household's staged drafts are bounded, and those it has can still be restaged", async () => {
  const { client, child } = await server.family();
  const drafts = Array.from({ length: MAX_STAGED_DRAFTS }, () => refundFields(child));
  for (const fields of drafts) await bodyOf(client.post('/refunds', fields));
  await assertRefused(client.post('/refunds', refundFields(child)), 429, 'rate_limited');
  await bodyOf(client.post('/refunds', drafts[0]));
});
