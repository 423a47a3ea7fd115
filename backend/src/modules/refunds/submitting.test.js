import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import {
  HOLDER_IBAN,
  TEST_NOW,
  aFile,
  advanceTo,
  assertRefused,
  bodyOf,
  correct,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  uploadFiles,
} from '../../testing/index.js';

const OTHER_IBAN = 'PT50999900010000000000264';

const server = await startWithTariff();
afterEach(() => server.setTime(TEST_NOW));

test("a request with only the spec's fields is one act, dated when it was sent", async () => {
  const { client, child, holder } = await server.family();
  const fields = refundFields(child);
  const { submit, file } = await stageWithFile(client, fields);
  server.advanceTime(60_100);
  const at = '2027-03-15T10:01:00.100Z';
  const care = {
    careTypeCode: 'CON-GP',
    careTypeName: 'General practice consultation',
    quantity: 1,
    category: 'Consultations',
  };
  const undecided = {
    refundedQuantity: null,
    refundedCents: null,
    decidedBy: null,
    refundRate: null,
    capPerActCents: null,
    formulaCents: null,
    allowedCents: null,
  };

  const { reference, ...sent } = await bodyOf(submit());
  assert.match(reference, /^R\d+-\d\d$/);
  assert.deepEqual(sent, {
    ...fields,
    ...care,
    beneficiaryName: child.fullName,
    state: 'submitted',
    source: 'app',
    amountRefundedCents: null,
    rejectionReason: null,
    resendable: false,
    replacesId: null,
    replacedById: null,
    iban: HOLDER_IBAN,
    payeeName: holder.fullName,
    evidence: {},
    expected: null,
    claimedLineItems: null,
    createdAt: at,
    updatedAt: at,
    timeline: [{ state: 'submitted', at, message: null, event: null, amountCents: 3000 }],
    lineItems: [{ ...care, claimedCents: 3000, ...undecided }],
    documents: [
      {
        id: file.id,
        refundId: fields.id,
        fileName: 'invoice.pdf',
        mimeType: 'application/pdf',
        sizeBytes: file.bytes.length,
        uploadedAt: TEST_NOW,
      },
    ],
  });
});

test('submit tapped twice at once, or repeated later, makes one request and one movement', async () => {
  const { client, child } = await server.family();
  const { submit, id, file } = await stageWithFile(client, refundFields(child));
  const [first, second] = await Promise.all([bodyOf(submit()), bodyOf(submit())]);
  assert.deepEqual(first, second);
  assert.equal((await bodyOf(client.get('/refunds'))).items.length, 1);
  assert.equal((await bodyOf(client.get('/movements'))).items.length, 1);

  await advanceTo(server.operator, first, 'awaiting_documents');
  const waiting = await bodyOf(client.get(`/refunds/${id}`));
  assert.deepEqual(await bodyOf(submit()), waiting);
  assert.deepEqual(await bodyOf(uploadFiles(client, id, [file])), waiting);
});

test('nothing is submitted without every listed file, and unlisted ones are dropped', async () => {
  const { client, child } = await server.family();
  const { id, file } = await stageWithFile(client, refundFields(child));
  const submit = (documentIds) => client.post(`/refunds/${id}/submit`, { documentIds });
  const late = await aFile();

  await assertRefused(submit([]), 422, 'no_documents', 'documents');
  await assertRefused(
    submit(Array.from({ length: 6 }, () => randomUUID())),
    422,
    'too_many_documents',
    'documents',
  );
  await assertRefused(submit([late.id]), 422, 'document_missing', late.id);
  const draft = await bodyOf(uploadFiles(client, id, [late]));
  assert.deepEqual([draft.state, ...draft.documents.map((each) => each.id)], ['draft', file.id, late.id]);

  assert.deepEqual(
    (await bodyOf(submit([late.id]))).documents.map((each) => each.id),
    [late.id],
  );
});

test('submit checks the fields again', async () => {
  server.setTime('2027-03-15T23:59:00Z');
  const { client, child } = await server.family();
  const { submit } = await stageWithFile(client, refundFields(child, { careDate: '2026-09-15' }));
  server.advanceTime(120_000);
  await assertRefused(submit(), 422, 'care_date_too_old', 'careDate');
});

test('an invoice is a duplicate whatever its case and spaces, but only for that member and provider', async () => {
  const { client, child, holder } = await server.family();
  await sendRefund(client, child, { invoiceNumber: 'FT 2026/15' });
  const again = refundFields(child, { invoiceNumber: 'ft2026/15 ' });
  await assertRefused(client.post('/refunds', again), 409, 'duplicate_invoice', 'invoiceNumber');
  await assertRefused(client.get(`/refunds/${again.id}`), 404, 'not_found');

  await sendRefund(client, holder, { invoiceNumber: 'FT 2026/15' });
  await sendRefund(client, child, { invoiceNumber: 'FT 2026/15', providerTaxId: '599990023' });
});

test('of several drafts of one invoice submitted at once, one is sent', async () => {
  const { client, child } = await server.family();
  const drafts = await Promise.all(
    [1, 2, 3, 4].map(() => stageWithFile(client, refundFields(child, { invoiceNumber: '123' }))),
  );
  const replies = await Promise.all(drafts.map(({ submit }) => submit()));
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.state).sort(), [
    ...Array(3).fill('duplicate_invoice'),
    'submitted',
  ]);
});

test('a rejected request blocks its invoice, unless it may be sent again', async () => {
  const { client, child } = await server.family();
  const { id } = await advanceTo(
    server.operator,
    await sendRefund(client, child, { invoiceNumber: '1' }),
    'rejected',
  );
  await assertRefused(
    client.post('/refunds', refundFields(child, { invoiceNumber: '1' })),
    409,
    'duplicate_invoice',
  );
  const { state, timeline } = await bodyOf(correct(server.operator, id, { resendable: true }));
  assert.deepEqual([state, timeline.at(-1).event], ['rejected', 'made_resendable']);
  await assertRefused(correct(server.operator, id, { resendable: true }), 409, 'wrong_state');
  assert.equal((await sendRefund(client, child, { invoiceNumber: '1' })).replacesId, id);

  await advanceTo(server.operator, await sendRefund(client, child, { invoiceNumber: '2' }), 'rejected', {
    resendable: true,
  });
  assert.equal((await sendRefund(client, child, { invoiceNumber: '2' })).state, 'submitted');
});

test('a rejected request and its replacement name each other, once, and only within their household', async () => {
  const { client, child } = await server.family();
  const { id } = await advanceTo(server.operator, await sendRefund(client, child), 'rejected', {
    resendable: true,
  });
  const stranger = await server.family();
  assert.equal((await sendRefund(stranger.client, stranger.child, { replacesId: id })).replacesId, null);

  const fields = refundFields(child, { replacesId: id });
  assert.deepEqual((await bodyOf(client.post('/invoice-checks', fields))).similar, []);
  const rivals = await Promise.all([1, 2].map(() => sendRefund(client, child, { replacesId: id })));
  const { replacedById } = await bodyOf(client.get(`/refunds/${id}`));
  assert.deepEqual(
    rivals.filter(({ replacesId }) => replacesId === id).map((each) => each.id),
    [replacedById],
  );
});

test('evidence must be one of the files sent', async () => {
  const { client, child } = await server.family();
  const { submit } = await stageWithFile(client, refundFields(child, { evidence: { report: randomUUID() } }));
  await assertRefused(submit(), 422, 'invalid', 'evidence');
});

test("the refund goes to the member's accepted IBAN, and the request keeps it", async () => {
  const { client, child } = await server.family({ dependants: [{ iban: OTHER_IBAN }] });
  const { id } = await sendRefund(client, child);
  await server.db.query('update members set iban = null where id = $1', [child.id]);
  assert.equal((await bodyOf(client.get(`/refunds/${id}`))).iban, OTHER_IBAN);
});

test('with no accepted IBAN the draft is kept, even if one is pending', async () => {
  const { client, child, holder } = await server.family({ holder: { iban: null } });
  await server.db.query(
    'insert into contact_changes (member_id, fields, created_at) values ($1, $2, now())',
    [holder.id, JSON.stringify({ iban: OTHER_IBAN })],
  );
  const { id, submit } = await stageWithFile(client, refundFields(child));
  await assertRefused(submit(), 422, 'no_iban');
  const draft = await bodyOf(client.get(`/refunds/${id}`));
  assert.deepEqual([draft.state, draft.documents.length], ['draft', 1]);
});
