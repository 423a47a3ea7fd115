// Real invoices against the documented sample tariff, from sending to Paid.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { estimateRefund, tariffFromReply } from '@beneficiary/rules';
import {
  addHousehold,
  advanceTo,
  bodyOf,
  lineItem,
  refundFields,
  sendRefund,
  startTestApp,
} from '../../testing/index.js';
import { importSamples } from '../../testing/imports.js';

const server = await startTestApp();
after(server.close);
await importSamples(server, 'care-types', 'category-limits');

/** The lines, each one's refund, and the acts and cents that each category has then used. */
const INVOICES = {
  'ten sessions': [[lineItem('PHY', 35_000, 10)], [12_000], { Therapies: [10, 12_000] }],
  'a scaling, a filling and a consultation': [
    [lineItem('DEN-SC', 4500), lineItem('DEN-FI', 6000), lineItem('CON-SP', 4500)],
    [2000, 2250, 2500],
    { Consultations: [1, 2500], Dental: [2, 4250] },
  ],
  'three scalings, of which two are covered': [[lineItem('DEN-SC', 6000, 3)], [3200], { Dental: [2, 3200] }],
  'two lenses that reach the limit': [
    [lineItem('OPT', 15_000), lineItem('OPT', 15_000)],
    [12_000, 6000],
    { Optical: [2, 18_000] },
  ],
  'two tests, one over the cap': [
    [lineItem('LAB', 2000), lineItem('LAB', 9000)],
    [1500, 4000],
    { Diagnostics: [2, 5500] },
  ],
};

const calculationOf = ({ lineItems }) =>
  lineItems.map((line) =>
    ['refundedCents', 'refundedQuantity', 'decidedBy', 'refundRate', 'capPerActCents', 'formulaCents'].map(
      (field) => line[field],
    ),
  );

for (const [name, [lineItems, refunds, used]] of Object.entries(INVOICES)) {
  test(`${name}: the estimate, the payment, the detail and the limits agree`, async () => {
    const { holder } = await addHousehold(server.db);
    const client = await server.signIn(holder);
    const limits = async () =>
      (await bodyOf(client.get(`/limits?inUse=true&beneficiaryId=${holder.id}`))).items;
    const fields = refundFields(holder, { lineItems });
    const tariff = tariffFromReply(await bodyOf(client.get('/care-types')));
    const estimate = estimateRefund(fields, { tariff, usage: await limits() });
    assert.deepEqual(
      estimate.lineItems.map(({ refundedCents }) => refundedCents),
      refunds,
    );

    const sent = await sendRefund(client, holder, fields);
    const shown = await bodyOf(server.operator.get(`/operator/refunds/${sent.id}`));
    assert.deepEqual(calculationOf(shown.estimate), calculationOf(estimate));
    await advanceTo(server.operator, sent, 'paid', {
      checked: shown.missingEvidence.map(() => 'document_missing'),
    });

    const paid = await bodyOf(client.get(`/refunds/${sent.id}`));
    assert.deepEqual([calculationOf(paid), paid.claimedLineItems], [calculationOf(estimate), null]);
    assert.deepEqual(
      Object.fromEntries((await limits()).map((usage) => [usage.category, [usage.usedQty, usage.usedCents]])),
      used,
    );
    const [payment] = (await bodyOf(client.get('/movements'))).items;
    const position = await bodyOf(client.get('/global-position'));
    assert.deepEqual(
      [paid.amountRefundedCents, payment.amountCents, position.refundedCents],
      Array(3).fill(estimate.payableCents),
    );
    assert.deepEqual(
      [payment.lineCount, position.expensesCents],
      [lineItems.length, fields.amountClaimedCents],
    );
  });
}
