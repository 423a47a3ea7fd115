// How many taps a pile takes, and what an unsteady thumb cannot do.
import { button, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const { doubleTap, expectStep, invoiceFor, lookAtScreen, next, sentBy, startFromInvoice } = wizard;

test('eight invoices from providers used before take 18 taps and no typing', async ({
  page,
  scheme,
  household,
}) => {
  const careAt = { 599990015: 'CON-GP', 500000000: 'DEN-FI' };
  for (const [providerTaxId, careTypeCode] of Object.entries(careAt))
    await household.fileRefund({ providerTaxId, careTypeCode });
  const expected = Array.from({ length: 8 }, (_, at) => ({
    member: at % 3 === 0 ? household.holder : household.dependant,
    providerTaxId: Object.keys(careAt)[at % 2],
    invoiceNumber: `FR 9/${at + 1}`,
    totalCents: 2001 + at,
  }));
  const files = await Promise.all(
    expected.map(({ member, ...fields }) => invoiceFor(member, scheme.today, fields)),
  );

  await signIn(page, household.holder);
  const effort = await wizard.countEffort(page);
  await startFromInvoice(page, files);
  for (let number = 1; number <= 8; number++) {
    await expect(shown(page, `Invoice ${number} of 8`)).toBeVisible();
    await expect(shown(page, 'The same as last time with this provider.')).toBeVisible();
    await next(page);
    await button(page, 'Submit').click();
  }
  await expect(shown(page, 'Request sent')).toBeVisible();

  expect(await effort()).toEqual({ taps: 18, characters: 0 });
  expect((await sentBy(household)).slice(0, 8).reverse()).toMatchObject(
    expected.map(({ member, totalCents, ...invoice }) => ({
      ...invoice,
      beneficiaryId: member.id,
      careTypeCode: careAt[invoice.providerTaxId],
      amountClaimedCents: totalCents,
    })),
  );
});

test('a double tap on Next stops at Review, on a bin removes one file, and on a stepper counts twice', async ({
  page,
  scheme,
  household,
}) => {
  const staged = [];
  page.on(
    'request',
    (call) => call.method() === 'POST' && call.url().endsWith('/refunds') && staged.push(call),
  );
  await signIn(page, household.holder);
  await startFromInvoice(page, await invoiceFor(household.dependant, scheme.today));
  await wizard.pick(page, 'Care type', wizard.CARE_TYPE);
  await lookAtScreen();
  await doubleTap(page, button(page, /^One more/), 120);
  await expect(wizard.field(page, 'Number of acts')).toHaveValue('3');

  for (const apartMs of [120, 300]) {
    await doubleTap(page, button(page, 'Next'), apartMs);
    await lookAtScreen();
    await expectStep(page, 'Review');
    expect(staged).toEqual([]);
    await button(page, 'Edit care').click();
    await lookAtScreen();
  }

  await next(page);
  await button(page, 'Edit documents').click();
  const { buffer } = await wizard.plainInvoice();
  await wizard.attach(
    page,
    ['a.pdf', 'b.pdf'].map((name) => wizard.asFile(name, Buffer.concat([buffer, Buffer.from(`%${name}`)]))),
  );
  await expect(button(page, /^Remove /)).toHaveCount(3);
  await lookAtScreen();
  await doubleTap(page, button(page, 'Remove a.pdf'), 200);
  await lookAtScreen();
  await expect(button(page, /^Remove /)).toHaveCount(2);
});

for (const pointer of ['mouse', 'finger']) {
  test.describe(`with a ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'finger' });

    test('the second tap of a double tap does not land in a field', async ({ page, scheme, household }) => {
      await signIn(page, household.holder);
      await startFromInvoice(page, await invoiceFor(household.dependant, scheme.today));
      await wizard.pick(page, 'Care type', wizard.CARE_TYPE);
      await lookAtScreen();
      const quantity = wizard.field(page, 'Number of acts');
      await quantity.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await quantity.boundingBox();
      // The thumb slips from the stepper onto the number beside it.
      const spots = [12, -12].map((offset) => ({ x: x + width + offset, y: y + height / 2 }));
      await wizard.tapTwice(page, spots, 200, pointer);
      await lookAtScreen();
      await expect(quantity).toHaveValue('2');
      await expect(quantity).not.toBeFocused();
      await quantity.click();
      await expect(quantity).toBeFocused();
    });
  });
}
