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
  onPostgres,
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
  await assertRefused(approve(id, { quantity: 0 }), 422, 'invalid', 'quantity');
  const approved = await bodyOf(
    approve(id, { amountRefundedCents: 1500, rejectionReason: 'stray', resendable: true }),
  );
  assert.deepEqual(
    [approved.amountRefundedCents, approved.rejectionReason, approved.resendable],
    [1500, null, false],
  );
});

test('approval rounds half-up, and the cap and the quantity limits count each act', async () => {
  const family = await server.family();
  const physio = (amountClaimedCents) => underReview(family, { careTypeCode: 'PHY', amountClaimedCents });
  assert.equal(await approvedCents(await physio(1285)), 900);
  assert.equal(await approvedCents(await physio(45)), 32);
  const { lineItems } = await bodyOf(approve(await physio(30_000), { quantity: 10 }));
  assert.deepEqual([lineItems[0].quantity, lineItems[0].refundedCents], [10, 12_000]);

  const last = await physio(5000);
  await assertRefused(approve(last, { quantity: 49 }), 409, 'limit_exceeded', 'quantity');
  assert.equal(await approvedCents(last, { quantity: 48 }), 3500);
  await assertRefused(approve(await physio(5000)), 409, 'limit_exceeded', 'quantity');
});

test('approval pays no more than the money left, and `show` says so first', async () => {
  const family = await server.family();
  const glasses = () => underReview(family, { careTypeCode: 'OPT', amountClaimedCents: 21_000 });
  const [first, second] = [await glasses(), await glasses()];
  assert.equal(await approvedCents(first), 16_800);

  const { estimate, limits, member, similar, iban } = await show(second);
  assert.deepEqual(
    [estimate.payableCents, estimate.formulaCents, estimate.decidedBy],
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
  assert.equal((await show(second)).estimate, null);
  await assertRefused(approve(await glasses()), 409, 'limit_exceeded');
});

test("December's care uses December's tariff and limits", async () => {
  await addCareType(server.db, { code: 'LAB', category: 'Tests', year: 2026, capPerActCents: 500 });
  await addCareType(server.db, { code: 'LAB', category: 'Tests', year: 2027, capPerActCents: 900 });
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

const race = { skip: !onPostgres && 'the embedded database never interleaves requests' };

test('approvals at once never pass a limit of acts or of money', race, async () => {
  for (let round = 0; round < 5; round += 1) {
    const family = await server.family();
    const approveTogether = async (fields) => {
      const ids = await Promise.all([1, 2, 3, 4, 5, 6].map(() => underReview(family, fields)));
      const replies = await Promise.all(ids.map((id) => approve(id)));
      return replies.map(({ body }) => body.amountRefundedCents ?? body.code).sort();
    };
    const refusals = Array(4).fill('limit_exceeded');
    assert.deepEqual(await approveTogether({ careTypeCode: 'DEN-SC' }), [2000, 2000, ...refusals]);
    assert.deepEqual(await approveTogether({ careTypeCode: 'OPT', amountClaimedCents: 21_000 }), [
      1200,
      16_800,
      ...refusals,
    ]);
  }
});

test('of two decisions at once on one request, one stands', race, async () => {
  const id = await underReview(await server.family());
  const replies = await Promise.all([
    approve(id),
    transition(operator, id, 'rejected', { rejectionReason: 'No' }),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await show(id)).timeline.length, 3);
});
