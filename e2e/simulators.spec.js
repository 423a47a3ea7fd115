import { button, openTab, picture, shown, signIn } from './support/app.js';
import { expect, test } from './support/test.js';
import { CARE_TYPE, field, pick } from './support/wizard.js';

const estimate = (page) => page.getByRole('group', { name: 'Estimated refund' });

async function open(page, simulator) {
  await openTab(page, 'Benefits');
  await button(page, simulator).click();
}

async function visit(page, simulator) {
  await page.goto('/');
  await button(page, 'Continue without signing in').click();
  await open(page, simulator);
}

test('acceptance 7: at 80% with a cap of 20.00, a price of 30.00 gives 20.00 and 10.00 out of pocket', async ({
  page,
  household,
}) => {
  await signIn(page, household.holder);
  await open(page, /^Free-regime simulator/);
  await pick(page, 'Member', household.dependant.fullName);
  await pick(page, 'Care type', CARE_TYPE);
  await picture(page, 'refund-simulator-waiting');
  await field(page, 'Price').pressSequentially('30.00');
  await expect(estimate(page)).toContainText('Estimated refund€20.00Out of pocket€10.00The cap decides');
  await expect(estimate(page)).not.toContainText('not counted');
});

test("a visitor's estimate has no member, and counts the limits as unused", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await visit(page, /^Free-regime simulator/);
  await button(page, /^Care type, /).click();
  await field(page, 'Search').fill('phy');
  await page.getByRole('radio', { name: 'Physiotherapy session' }).click();
  await field(page, 'Price').pressSequentially('12,85');
  await expect(estimate(page)).toContainText('Estimated refund€9.00Out of pocket€3.85');
  await expect(estimate(page)).toContainText('as for someone who has used nothing');
  await expect(button(page, /^Member/)).toHaveCount(0);
  await expect(shown(page, '€3.85')).toBeInViewport();
  await expect(field(page, 'Price')).toBeInViewport();
  await picture(page, 'refund-simulator-visitor');
});

test('ten sessions are one tap and two keys', async ({ page }) => {
  await visit(page, /^Free-regime simulator/);
  await pick(page, 'Care type', 'Physiotherapy session');
  await field(page, 'Number of acts').click();
  await page.keyboard.type('10');
  await field(page, 'Price').fill('350');
  await expect(estimate(page)).toContainText('Estimated refund€120.00Out of pocket€230.00');
});

test('a visitor estimates home support, on both sides of a bracket', async ({ page }) => {
  const support = page.getByRole('group', { name: 'Estimated monthly support' });
  await visit(page, /^Homes and home support/);
  await page.getByRole('radio', { name: 'Home support' }).click();
  await field(page, 'Monthly cost').fill('250');
  await field(page, 'Household size').fill('2');
  for (const [income, expected] of [
    ['1000', 'support€150.00'],
    ['1000,01', 'support€100.00'],
    ['2 000,01 €', 'No support applies'],
  ]) {
    await field(page, 'Monthly household income').fill(income);
    await expect(support).toContainText(expected);
  }
});
