import { parseAmount, yearOf } from '@beneficiary/rules';
import {
  button,
  cutOffBackend,
  DEMO_FAMILY,
  heading,
  NO_CONNECTION,
  openTab,
  picture,
  shown,
  signIn,
} from './support/app.js';
import { PROVIDER_TAX_ID } from './support/scheme.js';
import { expect, test } from './support/test.js';
import * as wizard from './support/wizard.js';

const group = (page, name) => page.getByRole('group', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const back = (page) => button(page, 'Back').click();

test('a request goes from pending to used, and after the last act both estimates are 0.00', async ({
  page,
  scheme,
  household,
}) => {
  const ownLimitReached =
    /Estimated refund€0\.00Out of pocket€45\.00.*the acts allowed for this care type are used up/;

  async function reviewScaling(invoiceNumber) {
    await button(page, 'New refund: Dental scaling').click();
    await wizard.next(page);
    await choose(page, 'Today');
    await wizard.next(page);
    await wizard.field(page, 'Provider tax number').fill(PROVIDER_TAX_ID);
    await wizard.field(page, 'Invoice number').fill(invoiceNumber);
    await wizard.field(page, 'Amount paid').fill('45');
    await wizard.next(page);
    await wizard.attach(page, await wizard.plainInvoice());
    await expect(button(page, /^Remove /)).toBeVisible();
    await wizard.next(page);
    await wizard.expectStep(page, 'Review');
  }
  async function reopenDental() {
    await back(page);
    await button(page, /^Dental:/).click();
  }

  await signIn(page, household.holder);
  await button(page, 'Limits').click();
  await choose(page, household.dependant.fullName);
  await button(page, /^Dental: €300.00 left/).click();
  await reviewScaling('FT 1');
  await expect(group(page, 'Estimated refund')).toContainText('€20.00');
  await wizard.submit(page);
  await back(page);
  await expect(group(page, /^Dental: €300.00 left.* €45.00 pending/)).toBeVisible();
  await expect(group(page, 'Total pending, €45.00 claimed, 1 act')).toBeVisible();

  const { items } = await household.call('GET', '/refunds');
  await scheme.advance(items[0].id, 'approved');
  await reopenDental();
  await expect(group(page, /^Dental: €280.00 left of €300.00, €20.00 used; 11 acts left/)).toBeVisible();
  await expect(group(page, /^Total pending/)).toHaveCount(0);
  await button(page, /Approved, €20.00 refunded, 1 act$/).click();
  await expect(page).toHaveURL(new RegExp(items[0].id));
  await back(page);

  await household.fileRefund({ careTypeCode: 'DEN-SC', state: 'paid' });
  await reopenDental();
  await expect(group(page, 'Total used, €40.00 refunded, 2 acts')).toBeVisible();
  await expect(shown(page, /^Used up: available again in /)).toBeVisible();
  await picture(page, 'limit-category-own-limit');

  await button(page, 'Simulate: Dental scaling').click();
  await wizard.field(page, 'Price').fill('45');
  await expect(group(page, 'Estimated refund')).toContainText(ownLimitReached);
  await back(page);
  await reviewScaling('FT 2');
  await expect(group(page, 'Estimated refund')).toContainText(ownLimitReached);
  await picture(page, 'review-used-up');
});

test("the global position's refunds are what Limits shows as used, for each member and year", async ({
  page,
  scheme,
}) => {
  const members = ['Inês Conceição Exemplo', 'João Exemplo', 'Maria do Céu Exemplo'];
  const years = [0, 1].map((yearsAgo) => String(yearOf(scheme.today) - yearsAgo));
  const centsIn = (text, pattern) => parseAmount(text.match(pattern)?.[1] ?? '0').cents;

  async function forEachMemberAndYear(read) {
    const cents = {};
    for (const year of years) {
      await choose(page, year);
      for (const member of members) cents[`${member} ${year}`] = await read(member, year);
    }
    return cents;
  }

  await signIn(page, DEMO_FAMILY);
  await button(page, 'Limits').click();
  const used = await forEachMemberAndYear(async (member, year) => {
    await choose(page, member);
    await expect(button(page, /^Dental:/)).toBeVisible();
    const rows = await button(page, / used[;.]/).evaluateAll((all) => all.map((row) => row.ariaLabel));
    // Maria's hearing aids of last year still count in this year's period.
    const ofThisYear = rows.filter((row) => year !== years[0] || !row.startsWith('Hearing'));
    return ofThisYear.reduce((total, row) => total + centsIn(row, /(€[\d,.]+) used/), 0);
  });

  await openTab(page, 'Home');
  await button(page, 'Global position').click();
  await expect(heading(page, 'Global position')).toBeVisible();
  const refunded = await forEachMemberAndYear(async (member) =>
    centsIn(await group(page, member).textContent(), /Refunded(€[\d,.]+)/),
  );
  expect(refunded).toEqual(used);
  expect(Math.min(...Object.values(used))).toBeGreaterThan(0);
});

test('five categories show at once, under a name and year that stay, and Back leads Home', async ({
  page,
  scheme,
}) => {
  await signIn(page, DEMO_FAMILY);
  await button(page, 'Limits').click();
  const fifth = await button(page, /^[\w ]+: /)
    .nth(4)
    .boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(fifth.y + fifth.height).toBeLessThan(tabBar.y);

  await choose(page, 'Maria do Céu Exemplo');
  await button(page, /^Thermal spa: Not covered/).scrollIntoViewIfNeeded();
  await expect(shown(page, `Maria do Céu Exemplo · ${yearOf(scheme.today)}`)).toBeInViewport();
  await back(page);
  await expect(heading(page, /^Hello/)).toBeVisible();
});

test('the drawer is closed when the user comes back to it', async ({ page }) => {
  const drawer = page.getByRole('navigation', { name: 'Benefits' });
  await signIn(page, DEMO_FAMILY);
  await openTab(page, 'Benefits');
  await button(page, /^Limits/).click();
  await button(page, 'Benefits menu').click();
  await expect(drawer).toBeVisible();
  await openTab(page, 'Home');
  await expect(heading(page, /^Hello/)).toBeVisible();
  await expect(page.locator('[role=navigation][aria-label=Benefits]')).toHaveAttribute('inert');
  await button(page, 'Limits').click();
  await expect(heading(page, 'Limits')).toBeVisible();
  await expect(drawer).toHaveCount(0);
});

test.describe('on a Portuguese phone', () => {
  test.use({ locale: 'pt-PT' });

  test('the search answers in Portuguese, also with no signal', async ({ page, scheme, expectedErrors }) => {
    expectedErrors.push(NO_CONNECTION);
    await signIn(page, DEMO_FAMILY);
    await button(page, 'Limites').click();
    await expect(button(page, /^Ótica: Esgotado/)).toBeVisible();
    await page.waitForFunction(
      () => localStorage.replies?.includes('["tariff"') && localStorage.replies.includes('["limits"'),
    );
    await cutOffBackend(page);
    await page.reload();

    const search = wizard.field(page, 'Tem cobertura?');
    await search.fill('oculos');
    await expect(shown(page, `Esgotado: de novo disponível em ${yearOf(scheme.today) + 1}`)).toBeVisible();
    await search.fill('joelho ecografia');
    await expect(button(page, /^Simular: /)).toHaveAccessibleName('Simular: Ecografia do joelho');
    await expect(shown(page, 'Exige receita médica')).toBeVisible();
  });
});

test('offline, Limits keeps every member and both years, with their time', async ({
  page,
  context,
  scheme,
  expectedErrors,
}) => {
  expectedErrors.push(NO_CONNECTION);
  await signIn(page, DEMO_FAMILY);
  await button(page, 'Limits').click();
  for (const yearsAgo of [1, 0]) {
    await choose(page, String(yearOf(scheme.today) - yearsAgo));
    await expect(button(page, /^Optical:/)).toBeVisible();
  }
  await picture(page, 'limits');
  await context.setOffline(true);
  await expect(shown(page, /^Last updated /)).toBeVisible();

  await choose(page, 'Maria do Céu Exemplo');
  await expect(button(page, /^Optical: Nearly used up; €12.00 left/)).toBeVisible();
  await choose(page, String(yearOf(scheme.today) - 1));
  await expect(button(page, /^Therapies: €528.00 left/)).toBeVisible();
  await picture(page, 'limits-offline');
});
