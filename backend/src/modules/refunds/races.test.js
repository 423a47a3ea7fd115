// Operators at work at once. A deadlock would be answered as `busy`, which no test here accepts.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sumOf } from '@beneficiary/rules';
import {
  advanceTo,
  bodyOf,
  correct,
  lineItem,
  onPostgres,
  refundFields,
  sendRefund,
  startWithTariff,
  transition,
} from '../../testing/index.js';
import { importRows } from '../../testing/imports.js';
import { makeInvoicePdf } from '../../testing/invoices.js';

const ROUNDS = process.env.LONG_TESTS === '1' ? 10 : 2;
const checked = ['claimed_elsewhere'];

describe('races', { skip: !onPostgres && 'the embedded database never interleaves requests' }, async () => {
  const server = await startWithTariff();
  const { operator } = server;

  /** Its files are read beforehand, so that the decisions really meet. */
  async function underReview(client, member, fields, file) {
    const { id } = await advanceTo(operator, await sendRefund(client, member, fields, file), 'under_review');
    await show(id);
    return id;
  }
  const show = (id) => bodyOf(operator.get(`/operator/refunds/${id}`));
  const approve = (id, decision) => transition(operator, id, 'approved', { checked, ...decision });
  const outcomesOf = async (calls) =>
    (await Promise.all(calls)).map(({ body }) => body.code ?? body.state).sort();
  const inRounds = (name, round) =>
    test(name, async () => {
      for (let count = 0; count < ROUNDS; count += 1) await round();
    });

  inRounds(
    'approvals and corrections of lines in opposite orders, beside imports, pass no limit',
    async () => {
      const { client, child, holder } = await server.family();
      const lines = [lineItem('DEN-SC', 2500), lineItem('OPT', 10_000)];
      const ids = await Promise.all(
        [0, 1, 2, 3, 4, 5].map((index) =>
          underReview(client, child, { lineItems: index % 2 ? lines : lines.toReversed() }),
        ),
      );
      const [approved, ...rivals] = ids;
      await bodyOf(approve(approved, { lineItems: [lineItem('OPT', 100)] }));

      const settled = {
        beneficiaryNumber: holder.beneficiaryNumber,
        careTypeCode: 'OPT',
        careDate: '2027-01-05',
        providerTaxId: '599990015',
        invoiceNumber: holder.id,
        amountClaimed: '10',
        amountRefunded: '8',
        paidOn: '2027-02-01',
      };
      const newType = {
        code: holder.beneficiaryNumber,
        name: 'New',
        category: 'Dental',
        refundRate: 80,
        capPerAct: 20,
        annualQtyLimit: '',
        active: 'yes',
      };
      const [outcomes, ...imports] = await Promise.all([
        outcomesOf([correct(operator, approved, { lineItems: lines }), ...rivals.map((id) => approve(id))]),
        importRows(server, 'settled-refunds', [settled]),
        importRows(server, 'care-types', [newType]),
      ]);
      assert.deepEqual([...new Set(outcomes)], ['approved', 'limit_exceeded']);
      assert.deepEqual(
        imports.map(({ added }) => added),
        [1, 1],
      );
      const [dental, optical] = (await bodyOf(client.get(`/limits?inUse=true&beneficiaryId=${child.id}`)))
        .items;
      assert.deepEqual([dental.usedQty, optical.usedCents], [2, 18_000]);
    },
  );

  inRounds("members and households that share two invoices never pass either's total", async () => {
    const families = [await server.family(), await server.family()];
    const idsByInvoice = await Promise.all(
      [1, 2].map(async () => {
        const fields = { invoiceNumber: refundFields({}).invoiceNumber, amountClaimedCents: 1000 };
        const bytes = await makeInvoicePdf({ ...fields, totalCents: 2500 });
        return Promise.all(
          families.flatMap(({ client, holder, child }) =>
            [holder, child].map((member) => underReview(client, member, fields, { bytes })),
          ),
        );
      }),
    );
    await Promise.all(
      idsByInvoice.map(async ([approved, ...rivals]) => {
        await bodyOf(approve(approved, { lineItems: [lineItem('CON-GP', 100)] }));
        const raising = correct(operator, approved, { lineItems: [lineItem('CON-GP', 1000)] });
        const outcomes = await outcomesOf([raising, ...rivals.map((id) => approve(id))]);
        assert.deepEqual(outcomes, ['approved', 'approved', 'invoice_exhausted', 'invoice_exhausted']);
        const shown = await Promise.all([approved, ...rivals].map(show));
        const lines = shown.filter(({ state }) => state === 'approved').flatMap(({ lineItems }) => lineItems);
        assert.ok(sumOf(lines, 'claimedCents') <= 2500);
      }),
    );
  });

  inRounds('of two decisions at once on one request, one stands', async () => {
    const { client, child } = await server.family();
    const id = await underReview(client, child);
    const replies = await Promise.all([
      approve(id),
      transition(operator, id, 'rejected', { rejectionReason: 'No' }),
    ]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    assert.equal((await show(id)).timeline.length, 3);
  });
});
