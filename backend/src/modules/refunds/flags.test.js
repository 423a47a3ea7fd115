import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import Fastify from 'fastify';
import {
  HOLDER_IBAN,
  aFile,
  addCareType,
  advanceTo,
  assertRefused,
  bodyOf,
  correct,
  lineItem,
  refundFields,
  sendRefund,
  stageWithFile,
  startWithTariff,
  transition,
  uploadFiles,
} from '../../testing/index.js';
import { makeInvoicePdf, makePlainPdf } from '../../testing/invoices.js';
import { readInBackground, readSentInvoices } from './sentInvoices.js';
import { submitRefund } from './submitting.js';

const OTHER_IBAN = 'PT50999900010000000000264';

const server = await startWithTariff();
const { operator, db } = server;

/** An invoice of its own → its number, and a `file` with its QR code. */
async function anInvoice(code) {
  const { invoiceNumber } = refundFields({});
  return {
    invoiceNumber,
    file: { bytes: await makeInvoicePdf({ invoiceNumber, totalCents: 2500, ...code }) },
  };
}

const underReview = async (client, member, { file, ...fields } = {}) =>
  (
    await advanceTo(
      operator,
      await sendRefund(client, member, { amountClaimedCents: 2500, ...fields }, file),
      'under_review',
    )
  ).id;
const show = (id) => bodyOf(operator.get(`/operator/refunds/${id}`));
const flagsOf = async (id) => (await show(id)).flags;
const approve = (id, decision) => transition(operator, id, 'approved', decision);

test('the code in the file is held against what the holder stated', async () => {
  const { client, child, holder } = await server.family();
  const cases = [
    [{}, []],
    [{ buyerTaxId: holder.taxId }, []],
    [{ buyerTaxId: '123456789' }, ['buyer_differs']],
    [{ invoiceNumber: 'FT another' }, ['invoice_differs']],
    [{ providerTaxId: '599990023' }, ['invoice_differs']],
    [{ documentType: 'NC' }, ['not_an_invoice']],
    [{ documentType: 'OR' }, ['not_an_invoice']],
    [{ annulled: true }, ['not_an_invoice']],
  ];
  for (const [code, flags] of cases) {
    assert.deepEqual(
      await flagsOf(await underReview(client, child, await anInvoice(code))),
      flags,
      JSON.stringify(code),
    );
  }
  assert.deepEqual(
    await flagsOf(await underReview(client, child, { file: { bytes: await makePlainPdf() } })),
    [],
  );
});

test("40.00 claimed of a stranger's invoice of 10.00 is flagged, held to 10.00, and the check is audited", async () => {
  const { client, child } = await server.family();
  const invoice = await anInvoice({ totalCents: 1000, buyerTaxId: '123456789' });
  const id = await underReview(client, child, { ...invoice, amountClaimedCents: 4000 });
  const { errors } = await assertRefused(approve(id, { checked: ['payee_retired'] }), 409, 'flags_unchecked');
  assert.deepEqual(errors, [{ field: 'checked', code: 'buyer_differs' }]);

  const checked = ['buyer_differs', 'payee_retired'];
  await assertRefused(approve(id, { checked }), 409, 'invoice_exhausted');
  const approved = await bodyOf(approve(id, { checked, lineItems: [lineItem('CON-GP', 1000)] }));
  assert.deepEqual([approved.amountRefundedCents, approved.checkedFlags], [800, ['buyer_differs']]);
  assert.deepEqual(
    (await bodyOf(operator.get(`/operator/audit?subject=${id}`))).items[0].details.checked,
    checked,
  );
  await assertRefused(
    correct(operator, id, { lineItems: [lineItem('CON-GP', 1001)] }),
    409,
    'invoice_exhausted',
  );
});

test('one invoice of 25.00, claimed for two members and from a second household, is refunded once', async () => {
  const [ours, theirs] = [await server.family(), await server.family()];
  const invoice = await anInvoice();
  const { invoiceNumber } = invoice;
  const first = await underReview(ours.client, ours.child, invoice);
  const second = await underReview(ours.client, ours.holder, { invoiceNumber: invoiceNumber.toLowerCase() });
  assert.deepEqual(await flagsOf(second), []);
  const third = await underReview(theirs.client, theirs.child, { invoiceNumber });
  const { flags, sameInvoice, invoiceTotalCents } = await show(third);
  assert.deepEqual(
    [flags, sameInvoice.map(({ id }) => id), invoiceTotalCents],
    [['claimed_elsewhere'], [first, second], 2500],
  );

  const checked = ['claimed_elsewhere'];
  await bodyOf(approve(second, { checked }));
  for (const id of [first, third]) await assertRefused(approve(id, { checked }), 409, 'invoice_exhausted');

  await bodyOf(transition(operator, third, 'rejected', { rejectionReason: 'Not their invoice' }));
  await bodyOf(correct(operator, second, { lineItems: [lineItem('CON-GP', 1500)] }));
  assert.equal(
    (await bodyOf(approve(first, { lineItems: [lineItem('CON-GP', 1000)] }))).amountRefundedCents,
    800,
  );
});

test('an invoice sent again without its code is still held to its total', async () => {
  const { client, child } = await server.family();
  const { invoiceNumber, file } = await anInvoice({ totalCents: 1000 });
  await advanceTo(operator, await sendRefund(client, child, { invoiceNumber }, file), 'rejected', {
    resendable: true,
  });
  const id = await underReview(client, child, { invoiceNumber });
  const { flags, sameInvoice } = await show(id);
  assert.deepEqual([flags, sameInvoice], [[], []]);
  await assertRefused(approve(id), 409, 'invoice_exhausted');
});

test('an invoice shared with no code is flagged, until an answer brings its code', async () => {
  const { client, child, holder } = await server.family();
  const { invoiceNumber, file } = await anInvoice({ totalCents: 5000 });
  const [first, second] = [
    await underReview(client, child, { invoiceNumber }),
    await underReview(client, holder, { invoiceNumber }),
  ];
  assert.deepEqual(await flagsOf(first), ['claimed_elsewhere']);
  await bodyOf(transition(operator, second, 'awaiting_documents', { message: 'Send the whole page' }));
  await bodyOf(uploadFiles(client, second, [await aFile(file)]));
  assert.deepEqual(await flagsOf(first), []);
});

test('a request is flagged for each required document that it was sent without', async () => {
  await addCareType(db, { code: 'AID', category: 'Hearing', requires: ['prescription', 'report'] });
  const { client, child } = await server.family();
  const id = randomUUID();
  const findings = async (evidence) => {
    const lineItems = [lineItem('PHY', 1000), lineItem('AID', 1500)];
    const { flags, missingEvidence } = await show(
      await underReview(client, child, { lineItems, evidence, file: { id } }),
    );
    return [flags, missingEvidence];
  };
  assert.deepEqual(await findings(), [['document_missing'], ['prescription', 'report']]);
  assert.deepEqual(await findings({ prescription: id, report: null }), [['document_missing'], ['report']]);
  assert.deepEqual(await findings({ prescription: id, report: id.toUpperCase() }), [[], []]);
});

test("a retired holder's account is flagged, also when they had entered it for a dependant", async () => {
  const { client, child, holder } = await server.family({ dependants: [{ iban: HOLDER_IBAN }] });
  const [first, second] = [await underReview(client, child), await underReview(client, child)];
  // Confirmed before there was anything to look at, it does not count.
  await bodyOf(correct(operator, first, { account: 'same' }));
  await db.query('update members set active = false where id = $1', [holder.id]);
  await assertRefused(approve(first), 409, 'flags_unchecked');

  const confirmed = await bodyOf(correct(operator, first, { account: 'same' }));
  assert.deepEqual([confirmed.state, confirmed.timeline.at(-1).event], ['under_review', 'account_confirmed']);
  assert.equal((await bodyOf(approve(first))).iban, HOLDER_IBAN);

  await db.query(`update members set role = 'holder', iban = null where id = $1`, [child.id]);
  await assertRefused(correct(operator, second, { account: 'current' }), 422, 'no_iban');
  await db.query('update members set iban = $2 where id = $1', [child.id, OTHER_IBAN]);
  const changed = await bodyOf(correct(operator, second, { account: 'current' }));
  assert.deepEqual(
    [changed.iban, changed.payeeName, await flagsOf(second)],
    [OTHER_IBAN, child.fullName, []],
  );
});

test('an account is flagged when its owner moves to another household', async () => {
  const { client, child } = await server.family({ dependants: [{ iban: OTHER_IBAN }] });
  const id = await underReview(client, child, await anInvoice({ buyerTaxId: child.taxId }));
  const { holder } = await server.family();
  await db.query('update members set household_id = $2 where id = $1', [child.id, holder.householdId]);
  assert.deepEqual(await flagsOf(id), ['payee_retired']);
});

test(
  "the back office's list gets its flags without anyone opening the request",
  { timeout: 120_000 },
  async () => {
    const { client, child } = await server.family();
    const { invoiceNumber, file } = await anInvoice({ annulled: true });
    const { reference } = await sendRefund(client, child, { invoiceNumber }, file);
    let row;
    while (!row?.filesRead) [row] = (await bodyOf(operator.get(`/operator/refunds?q=${reference}`))).items;
    assert.deepEqual(row.flags, ['not_an_invoice']);
  },
);

test('a reading that fails in the background is left for later; one that an operator waited for stands', async () => {
  const { client, child, holder } = await server.family();
  for (const failure of [{ invoices: [], gaveUp: true }, { error: 'file_damaged' }]) {
    // Submitted past the routes, so that the server's own reader leaves it alone.
    const { id, file } = await stageWithFile(client, refundFields(child));
    await submitRefund(server, holder, id, { documentIds: [file.id] });
    const stored = async () =>
      (await db.query('select invoices from documents where refund_id = $1', [id]))[0].invoices;

    const readInvoices = mock.fn(async () => failure);
    const context = { db, fileReader: { readInvoices } };
    const app = Fastify();
    readInBackground(app, context)(id);
    await app.close();
    assert.deepEqual([readInvoices.mock.callCount(), await stored()], [1, null]);
    await readSentInvoices(context, id, 'ana');
    assert.deepEqual(await stored(), []);
  }
});
