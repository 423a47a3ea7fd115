// Real invoices from the wizard to Paid, with Review, the detail and Limits agreeing to the cent.
import { button, chooseFiles, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const { countEffort, field, invoiceFor, next, pick, sentBy, startFromInvoice, submit } = wizard;

const estimate = (page) => page.getByRole('group', { name: 'Estimated refund' });

async function expectPaid({ page, scheme, household }, { amounts, limits }) {
  const [{ id }] = await sentBy(household);
  await scheme.advance(id, 'paid');
  await page.goto(`/refund/${id}`);
  await expect(shown(page, 'Amount refunded')).toBeVisible();
  for (const amount of amounts) await expect(shown(page, amount).first()).toBeVisible();

  // The phone trusts its limits for a few seconds, which is all that the back office took here.
  await expect(async () => {
    await page.goto('/benefits/limits');
    await page.getByRole('radio', { name: household.dependant.fullName }).click();
    for (const limit of limits) await expect(button(page, limit)).toBeVisible({ timeout: 5_000 });
  }).toPass({ timeout: 60_000 });
}

test('ten sessions with a prescription take 9 taps and 2 characters, and are paid 120.00', async ({
  page,
  scheme,
  household,
}) => {
  const invoice = await invoiceFor(household.dependant, scheme.today, {
    invoiceNumber: 'FR 5/1',
    totalCents: 35_000,
  });
  const prescription = { ...(await wizard.plainInvoice()), name: 'prescription.pdf' };
  await signIn(page, household.holder);
  const effort = await countEffort(page);
  await startFromInvoice(page, invoice);
  await pick(page, 'Care type', 'Physiotherapy session');
  await field(page, 'Number of acts').click();
  await page.keyboard.type('10');
  await next(page);
  await chooseFiles(page, button(page, 'Choose a file: Prescription'), prescription);
  await expect(page.getByRole('radio', { name: 'It is in prescription.pdf' })).toBeChecked();
  await next(page);
  await expect(estimate(page)).toContainText('Estimated refund€120.00');
  await submit(page);

  expect(await effort()).toEqual({ taps: 9, characters: 2 });
  const { evidence, documents } = await household.call('GET', `/refunds/${(await sentBy(household))[0].id}`);
  expect(documents.find(({ id }) => id === evidence.prescription).fileName).toBe('prescription.pdf');
  await expectPaid(
    { page, scheme, household },
    { amounts: ['€120.00', /10 acts/], limits: [/^Therapies: €480\.00 left.*50 acts/] },
  );
});

test('a scaling, a filling and a consultation on one invoice are paid 67.50', async ({
  page,
  scheme,
  household,
}) => {
  await signIn(page, household.holder);
  await startFromInvoice(
    page,
    await invoiceFor(household.dependant, scheme.today, { invoiceNumber: 'FR 5/2', totalCents: 15_000 }),
  );
  await pick(page, 'Care type', 'Dental scaling');
  for (const [number, careType] of [
    [2, 'Dental filling'],
    [3, 'Specialist consultation'],
  ]) {
    await button(page, 'Add another care type').click();
    await pick(page, `Care type \\(line ${number}\\)`, careType);
  }
  await field(page, 'Amount (line 1)').fill('45');
  await field(page, 'Amount (line 2)').fill('60');
  await button(page, 'Use what is left, €45.00').click();
  await next(page);
  await expect(estimate(page)).toContainText(/€67\.50.*scaling€20\.00.*filling€22\.50.*consultation€25\.00/);
  await submit(page);

  await expectPaid(
    { page, scheme, household },
    {
      amounts: ['€67.50', '€20.00', '€22.50', '€25.00'],
      limits: [/^Dental: €257\.50 left.*10 acts/, /^Consultations: .*€25\.00 used; 23 acts left/],
    },
  );
});
