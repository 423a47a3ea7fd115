import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REFUND_STATES, SENT_STATES } from '@beneficiary/rules';
import {
  HOLDER_IBAN,
  addCareType,
  addCategoryLimit,
  advanceTo,
  assertRefused,
  bodyOf,
  correct,
  lineItem,
  refundFields,
  sendRefund,
  startWithTariff,
  transition,
} from '../../testing/index.js';

const server = await startWithTariff();
const { operator } = server;

const underReview = async ({ client, child }, fields) =>
  (await advanceTo(operator, await sendRefund(client, child, fields), 'under_review')).id;
const approve = (id, decision) => transition(operator, id, 'approved', decision);
const approvedCents = async (id, decision) => (await bodyOf(approve(id, decision))).amountRefundedCents;
const show = (id) => bodyOf(operator.get(`/operator/refunds/${id}`));

test("the back office has the spec's transitions and no other", async () => {
  const allowed = {
    submitted: ['under_review'],
    under_review: ['awaiting_documents', 'approved', 'rejected'],
    approved: ['paid'],
  };
  const { client, child } = await server.family();
  for (const from of SENT_STATES) {
    const { id, timeline } = await advanceTo(operator, await sendRefund(client, child), from);
    for (const to of REFUND_STATES.filter((state) => !allowed[from]?.includes(state))) {
      await assertRefused(
        transition(operator, id, to, { message: 'm', rejectionReason: 'r' }),
        409,
        'wrong_state',
      );
    }
    const after = await show(id);
    assert.deepEqual([after.state, after.timeline.length], [from, timeline.length]);
  }
});

test('each transition writes its timeline entry, with who made it, and its movement', async () => {
  const { client, child, holder } = await server.family();
  const { id } = await advanceTo(operator, await sendRefund(client, child), 'paid');
  assert.deepEqual(
    (await show(id)).timeline.map(({ actor }) => actor),
    [`holder:${holder.id}`, ...Array(3).fill('operator:ana')],
  );
  const { items } = await bodyOf(client.get('/movements'));
  assert.deepEqual(
    items.map(({ state, kind, amountCents }) => [state, kind, amountCents]),
    [
      ['paid', 'payment', 2000],
      ['approved', 'state_change', 2000],
      ['under_review', 'state_change', null],
      ['submitted', 'submitted', 3000],
    ],
  );
  assert.ok((await bodyOf(client.get(`/refunds/${id}`))).timeline.every((entry) => !('actor' in entry)));
});

test('a decision needs its message, its reason or a fitting amount', async () => {
  const id = await underReview(await server.family());
  await assertRefused(
    transition(operator, id, 'awaiting_documents', { message: ' ' }),
    422,
    'required',
    'message',
  );
  await assertRefused(transition(operator, id, 'rejected'), 422, 'required', 'rejectionReason');
  for (const [amountRefundedCents, code] of [
    [0, 'amount_not_positive'],
    [3001, 'amount_above_claimed'],
    [2001, 'amount_above_tariff'],
  ]) {
    await assertRefused(approve(id, { amountRefundedCents }), 422, code, 'amountRefundedCents');
  }
  await assertRefused(approve(id, { quantity: 0 }), 422, 'quantity_invalid', 'quantity');
  await assertRefused(approve(id, { amountRefundedCents: 1500 }), 422, 'required', 'message');
  const approved = await bodyOf(
    approve(id, {
      amountRefundedCents: 1500,
      message: 'The parking is not care',
      rejectionReason: 'stray',
      resendable: true,
    }),
  );
  assert.deepEqual(
    [approved.amountRefundedCents, approved.rejectionReason, approved.resendable],
    [1500, null, false],
  );
  const [{ decidedBy, allowedCents }] = approved.lineItems;
  assert.deepEqual(
    [decidedBy, allowedCents, approved.timeline.at(-1).message],
    ['operator', 2000, 'The parking is not care'],
  );
});

test('approval rounds half-up, and the cap and the quantity limits count each act', async () => {
  const family = await server.family();
  const physio = (amountClaimedCents) => underReview(family, { careTypeCode: 'PHY', amountClaimedCents });
  assert.equal(await approvedCents(await physio(1285)), 900);
  assert.equal(await approvedCents(await physio(45)), 32);
  const { lineItems } = await bodyOf(approve(await physio(30_000), { quantity: 10 }));
  assert.deepEqual([lineItems[0].quantity, lineItems[0].refundedCents], [10, 12_000]);

  const [partly] = (await bodyOf(approve(await physio(5000), { quantity: 50 }))).lineItems;
  assert.deepEqual([partly.refundedQuantity, partly.refundedCents], [48, 3360]);
  await assertRefused(approve(await physio(5000)), 409, 'limit_exceeded');
});

test('approval pays no more than the money left, and `show` says so first', async () => {
  const family = await server.family();
  const glasses = () => underReview(family, { careTypeCode: 'OPT', amountClaimedCents: 21_000 });
  const [first, second] = [await glasses(), await glasses()];
  assert.equal(await approvedCents(first), 16_800);

  const { estimate, limits, member, similar, iban } = await show(second);
  assert.deepEqual(
    [estimate.payableCents, estimate.lineItems[0].formulaCents, estimate.lineItems[0].decidedBy],
    [1200, 16_800, 'category_money'],
  );
  assert.deepEqual([limits.remainingCents, member.taxId, iban], [1200, family.child.taxId, HOLDER_IBAN]);
  assert.deepEqual(
    similar.map(({ id }) => id),
    [first],
  );

  await assertRefused(
    approve(second, { amountRefundedCents: 1201 }),
    409,
    'limit_exceeded',
    'amountRefundedCents',
  );
  assert.equal(await approvedCents(second), 1200);
  const decided = await show(second);
  assert.deepEqual(
    [decided.estimate, decided.limits.usedCents, decided.limits.pendingCents],
    [null, 18_000, 0],
  );
  await assertRefused(approve(await glasses()), 409, 'limit_exceeded');
});

test("December's care uses December's tariff and limits", async () => {
  await addCareType(server.db, { code: 'LAB', category: 'Tests', capPerActCents: 500 });
  await addCareType(server.db, { code: 'LAB', category: 'Tests', from: '2027-01-01', capPerActCents: 900 });
  await addCategoryLimit(server.db, { category: 'Tests', year: 2026, limitQty: 1 });
  const family = await server.family();
  const lab = (careDate) => underReview(family, { careTypeCode: 'LAB', careDate });
  assert.equal(await approvedCents(await lab('2026-12-31')), 500);
  await assertRefused(approve(await lab('2026-12-30')), 409, 'limit_exceeded');
  assert.equal(await approvedCents(await lab('2027-01-01')), 900);
});

test('a request stays readable after its member and care type are retired', async () => {
  await addCareType(server.db, { code: 'OLD', category: 'Old' });
  const { client, child } = await server.family();
  const { id } = await advanceTo(
    operator,
    await sendRefund(client, child, { careTypeCode: 'OLD' }),
    'rejected',
  );
  await server.db.query(`update care_types set active = false where code = 'OLD'`);
  await server.db.query('update members set active = false where id = $1', [child.id]);
  const { limits, member } = await show(id);
  assert.deepEqual([limits.category, member.active], ['Old', false]);
  assert.equal((await bodyOf(client.get(`/refunds/${id}`))).careTypeName, 'OLD');
});

const claims = (lines) => lines?.map((line) => lineItem(line.careTypeCode, line.claimedCents, line.quantity));

test('restated lines are what counts, and what the holder claimed stays on record', async () => {
  const { client, child } = await server.family();
  const fields = refundFields(child, { careTypeCode: 'CON-GP', amountClaimedCents: 12_000 });
  const { id } = await sendRefund(client, child, fields);
  const lineItems = [lineItem('DEN-SC', 4500), lineItem('DEN-FI', 6000, 2)];
  await advanceTo(operator, { id }, 'approved', { lineItems });

  const detail = await bodyOf(client.post('/refunds', fields));
  assert.deepEqual(
    [
      claims(detail.lineItems),
      claims(detail.claimedLineItems),
      detail.amountClaimedCents,
      detail.amountRefundedCents,
    ],
    [lineItems, [lineItem('CON-GP', 12_000)], 12_000, 6500],
  );
  const { items } = await bodyOf(client.get('/limits?inUse=true'));
  assert.deepEqual(
    items.map((usage) => [usage.category, usage.usedQty, usage.usedCents]),
    [['Dental', 3, 6500]],
  );
  assert.equal((await bodyOf(client.get('/global-position'))).expensesCents, 10_500);

  const undone = await bodyOf(correct(operator, id, { lineItems: [lineItem('CON-GP', 12_000)] }));
  assert.deepEqual(
    [undone.claimedLineItems, undone.lineItems.length, undone.amountRefundedCents],
    [null, 1, 2000],
  );
});

test('a correction has the room that its approval took, and the timeline keeps each amount', async () => {
  const family = await server.family();
  const glasses = () => underReview(family, { careTypeCode: 'OPT', amountClaimedCents: 21_000 });
  const [id, other] = [await glasses(), await glasses()];
  await assertRefused(correct(operator, id, { quantity: 1 }), 409, 'wrong_state');
  await bodyOf(approve(id));
  await assertRefused(correct(operator, id, { quantity: 1, message: ' ' }), 422, 'required', 'message');
  await assertRefused(correct(operator, id, { resendable: true }), 409, 'wrong_state');

  await bodyOf(correct(operator, id, { amountRefundedCents: 10_000 }));
  assert.equal(await approvedCents(other, { amountRefundedCents: 5000, message: 'Only the lenses' }), 5000);
  await assertRefused(correct(operator, id, { amountRefundedCents: 13_001 }), 409, 'limit_exceeded');
  await bodyOf(correct(operator, id, { quantity: 1 }));
  const { timeline } = await bodyOf(transition(operator, id, 'paid'));
  assert.deepEqual(
    timeline.slice(2).map(({ state, event, amountCents }) => [state, event, amountCents]),
    [
      ['approved', null, 16_800],
      ['approved', 'corrected', 10_000],
      ['approved', 'corrected', 13_000],
      ['paid', null, 13_000],
    ],
  );
  await assertRefused(correct(operator, id, { quantity: 1 }), 409, 'wrong_state');
  await assertRefused(correct(operator, id, { account: 'current' }), 409, 'wrong_state');
});

test('a correction that names nothing, or two things, leaves a reduced refund as it was', async () => {
  const id = await underReview(await server.family(), { careTypeCode: 'OPT', amountClaimedCents: 21_000 });
  await bodyOf(approve(id, { amountRefundedCents: 5000, message: 'Only the lenses' }));
  for (const correction of [{}, { checked: ['payee_retired'] }, { quantity: 2, account: 'current' }]) {
    await assertRefused(correct(operator, id, correction), 422, 'needs_one_correction');
  }
  assert.equal((await bodyOf(transition(operator, id, 'paid'))).amountRefundedCents, 5000);
});

test('the back office resumes a request whose holder never answers, and decides it', async () => {
  const { client, child } = await server.family();
  const { id } = await advanceTo(operator, await sendRefund(client, child), 'awaiting_documents');
  const resume = (message) => operator.post(`/operator/refunds/${id}/resume`, { message });
  await assertRefused(resume(' '), 422, 'required', 'message');
  const { state, timeline } = await bodyOf(resume('It came by post'));
  assert.deepEqual([state, timeline.at(-1).message], ['under_review', 'It came by post']);
  await assertRefused(resume('Again'), 409, 'wrong_state');
  assert.equal(await approvedCents(id), 2000);
});

test('a change in mid-year, or a retirement, leaves earlier care as it was', async () => {
  await addCareType(server.db, { code: 'SPA', category: 'Spa' });
  const family = await server.family();
  const spa = (careDate) => underReview(family, { careTypeCode: 'SPA', careDate });
  const [before, after] = [await spa('2027-01-31'), await spa('2027-02-01')];
  await addCareType(server.db, { code: 'SPA', category: 'Spa', from: '2027-02-01', capPerActCents: 1000 });
  await addCareType(server.db, { code: 'SPA', category: 'Spa', from: '2027-03-01', active: false });
  assert.deepEqual(
    [await approvedCents(before), await approvedCents(after), await approvedCents(await spa('2027-02-28'))],
    [2000, 1000, 1000],
  );
});
