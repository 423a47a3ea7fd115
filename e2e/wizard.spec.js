import { makeInvoicePhoto } from '../backend/src/testing/invoices.js';
import { button, heading, openTab, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const { countEffort, expectStep, field, next, pick, reachReview, sentBy, startFromInvoice, submit } = wizard;

test('acceptance 3: a refund for a dependant is Submitted, and first on Home', async ({
  page,
  household,
}) => {
  await household.fileRefund({ beneficiaryId: household.holder.id, amountClaimedCents: 1111 });
  const file = await wizard.plainInvoice();
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { file, amount: '12,85' });
  await expect(shown(page, '€10.28')).toBeVisible();
  await expect(shown(page, 'PT50 9999 0001 0000 0000 0016 7')).toBeVisible();
  await submit(page);
  await expect(shown(page, 'Submitted').first()).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Submitted/).first()).toHaveAccessibleName(/Duarte.*€12\.85|€12\.85.*Duarte/);
  const [{ id }] = await sentBy(household);
  const { documents, ...refund } = await household.call('GET', `/refunds/${id}`);
  expect(refund).toMatchObject({ beneficiaryId: household.dependant.id, amountClaimedCents: 1285 });
  const stored = await household.call('GET', `/refunds/${id}/documents/${documents[0].id}`);
  expect(Buffer.from(stored).equals(file.buffer)).toBe(true);
});

test('acceptance 4: a duplicate invoice shows an inline error and creates no request', async ({
  page,
  household,
  expectedErrors,
}) => {
  expectedErrors.push(/409/);
  const duplicate = /This invoice was already sent for this member/;
  await signIn(page, household.holder);
  await reachReview(page, household.dependant, { invoiceNumber: '123' });
  // Only the server can know of one sent since, from another phone.
  await page.waitForLoadState('networkidle');
  await household.fileRefund({ invoiceNumber: '123' });
  await button(page, 'Submit').click();
  await expect(shown(page, duplicate)).toBeVisible();
  await expect(field(page, 'Invoice number')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Invoice number').fill('124');
  await expect(shown(page, duplicate)).toBeHidden();
  await field(page, 'Invoice number').fill('1 23');
  await expect(shown(page, duplicate)).toBeVisible();
  await next(page);
  await expectStep(page, 'The invoice');
  expect(await sentBy(household)).toHaveLength(1);
});

test('acceptance 12: deleting a saved draft removes it from the list', async ({ page, household }) => {
  await signIn(page, household.holder);
  await reachReview(page, household.dependant);
  await button(page, 'Close and keep the draft').click();
  await openTab(page, 'Refunds');
  await page.reload();
  await expect(button(page, /Draft/)).toBeVisible();
  await button(page, /^Delete draft/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(shown(page, 'No requests')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No requests')).toBeVisible();
});

test.describe('from Home to Submitted', () => {
  test('a QR invoice takes 6 taps and no typing', async ({ page, household, scheme }) => {
    await signIn(page, household.holder);
    const effort = await countEffort(page);
    await startFromInvoice(page, await wizard.invoiceFor(household.dependant, scheme.today));
    await pick(page, 'Care type', wizard.CARE_TYPE);
    await next(page);
    await submit(page);

    expect(await effort()).toEqual({ taps: 6, characters: 0 });
    expect(await sentBy(household)).toMatchObject([
      {
        state: 'submitted',
        beneficiaryId: household.dependant.id,
        careDate: scheme.today,
        providerTaxId: '599990015',
        invoiceNumber: 'FR 2026/118',
        amountClaimedCents: 4500,
      },
    ]);
  });

  test('a photo from a provider used before takes 4', async ({ page, household, scheme }) => {
    await household.fileRefund({ careTypeCode: 'DEN-SC' });
    const photo = await makeInvoicePhoto({ buyerTaxId: household.dependant.taxId, date: scheme.today });
    await signIn(page, household.holder);
    const effort = await countEffort(page);
    await startFromInvoice(page, wizard.asFile('photo.jpg', photo, 'image/jpeg'));
    await expect(shown(page, 'The same as last time with this provider.')).toBeVisible();
    await next(page);
    await submit(page);

    expect(await effort()).toEqual({ taps: 4, characters: 0 });
    expect((await sentBy(household))[0]).toMatchObject({ careTypeCode: 'DEN-SC', amountClaimedCents: 4500 });
  });

  test('typing takes 12, and the three values', async ({ page, household }) => {
    await signIn(page, household.holder);
    const effort = await countEffort(page);
    await reachReview(page, household.dependant);
    await submit(page);
    expect(await effort()).toEqual({ taps: 12, characters: 22 });
  });
});

test("a draft and its file outlive a reload, and the browser's Back goes one step back", async ({
  page,
  household,
}) => {
  await signIn(page, household.holder);
  await reachReview(page, household.dependant);
  await page.goBack();
  await expectStep(page, 'Documents');
  // The navigator puts its history entry back a moment later.
  await expect(page).toHaveURL(/new-refund/);
  await page.goBack();
  await expect(field(page, 'Amount paid')).toHaveValue('30,00');
  await expect(page).toHaveURL(/new-refund/);
  await page.reload();
  await expect(field(page, 'Invoice number')).toHaveValue('FT 1/118');
  await next(page);
  await submit(page);
  await expect(button(page, /invoice\.pdf/)).toBeVisible();
});

test("a new step's heading takes the focus, unless a field has it", async ({ page, household }) => {
  await signIn(page, household.holder);
  await wizard.typeRequest(page, household.dependant);
  await expect(field(page, 'Amount paid')).toBeFocused();
  await next(page);
  await expect(heading(page, 'Documents')).toBeFocused();
});
